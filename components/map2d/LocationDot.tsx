import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';
import type { UserLocation } from '@/domain/viewport/mapOverlay';
import type { ScreenPoint } from '@/domain/viewport/screenGeometry';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { Unsubscribe } from '@/services/subscription';

import { UserIcon } from './mapIcons';

/** Larger than any screen, and small enough for a native view. */
const MAX_RADIUS_PX = 1500;

type AccuracyCircle = ScreenPoint & { radiusPx: number };

interface LocationDotProps {
  /** The stores whose changes move the pane's camera. */
  cameraStores: { subscribe(onChange: () => void): Unsubscribe }[];
  /** Returns null for a location that is behind the camera. */
  projectLocation(location: UserLocation): AccuracyCircle | null;
  /** The heading is drawn only on a north-up pane. */
  isNorthUp: boolean;
}

/** The user on a GL pane. It moves with the camera without a React render. */
export function LocationDot({
  cameraStores,
  projectLocation,
  isNorthUp,
}: LocationDotProps): ReactElement {
  const location = useUserLocation();
  const circle = useSharedValue<AccuracyCircle | null>(null);
  const headingDeg = isNorthUp && location ? location.headingDeg : null;

  useEffect(() => {
    const updateCircle = (): void => circle.set(location && projectLocation(location));
    updateCircle();
    const subscriptions = cameraStores.map((store) => store.subscribe(updateCircle));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [cameraStores, projectLocation, location, circle]);

  const circleStyle = useAnimatedStyle(() => {
    const { xPx = 0, yPx = 0, radiusPx = 0 } = circle.get() ?? {};
    const sizePx = 2 * Math.min(MAX_RADIUS_PX, radiusPx);
    return {
      opacity: circle.get() ? 1 : 0,
      width: sizePx,
      height: sizePx,
      transform: [{ translateX: xPx - sizePx / 2 }, { translateY: yPx - sizePx / 2 }],
    };
  });

  return (
    <Animated.View style={[styles.circle, circleStyle]}>
      <View style={{ transform: [{ rotate: `${headingDeg ?? 0}deg` }] }}>
        <UserIcon hasHeading={headingDeg !== null} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MAX_RADIUS_PX,
    backgroundColor: COLORS['location-accuracy'],
    pointerEvents: 'none',
  },
});
