import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { StoreApi } from 'zustand/vanilla';

import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import { computeHorizonRatio, turnOrbit, type Orbit } from '@/scene/cameras/orbitCamera';

interface IndicatorProps {
  orbitStore: StoreApi<Orbit>;
}

/** Mirrors a figure of the orbit in a shared value, so that a drag causes no React render. */
function useOrbitValue(
  orbitStore: StoreApi<Orbit>,
  getValue: (orbit: Orbit) => number,
): SharedValue<number> {
  const value = useSharedValue(getValue(orbitStore.getState()));
  useEffect(
    () => orbitStore.subscribe((orbit) => value.set(getValue(orbit))),
    [orbitStore, getValue, value],
  );
  return value;
}

function getHeadingDeg(orbit: Orbit): number {
  return orbit.headingDeg;
}

/** A pane-sized gradient whose middle is kept on the horizon. */
export function Sky({ orbitStore }: IndicatorProps): ReactElement {
  const horizonRatio = useOrbitValue(orbitStore, computeHorizonRatio);
  const skyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${-100 * horizonRatio.get()}%` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, skyStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.22} stopColor={COLORS.sky} />
            <Stop offset={0.5} stopColor={COLORS.horizon} />
            <Stop offset={0.505} stopColor={COLORS.horizon} stopOpacity={0.45} />
            <Stop offset={0.8} stopColor={COLORS.horizon} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sky)" />
      </Svg>
    </Animated.View>
  );
}

/** Points north, and turns the view in steps for those who cannot drag it. */
export function CompassButton({ orbitStore }: IndicatorProps): ReactElement {
  const { t } = useTranslation();
  const headingDeg = useOrbitValue(orbitStore, getHeadingDeg);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  return (
    <Touchable
      aria-label={t('map2d.turnView')}
      onPress={() => orbitStore.setState(turnOrbit)}
      className="absolute left-3 top-3 h-12 w-12 items-center justify-center rounded-full bg-surface"
    >
      <Animated.View style={needleStyle}>
        <Svg width={40} height={40} viewBox="-20 -20 40 40">
          <Path d="M0 -19L6 -9H-6Z" fill={COLORS.danger} />
          <Path
            d="M-4.5 8V-4L4.5 8V-4"
            fill="none"
            stroke={COLORS.text}
            strokeWidth={2}
            strokeLinejoin="bevel"
          />
        </Svg>
      </Animated.View>
    </Touchable>
  );
}
