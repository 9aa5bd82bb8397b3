import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';
import { normalizeSignedDeg } from '@/domain/geodesy/angles';
import type { Guidance } from '@/domain/measurement/guidance';

const SVG_PROPS = { width: 128, height: 128, viewBox: '-64 -64 128 128' };
const ARROW_PATH = 'M0 -36L25 30L0 17L-25 30Z';
const BULLSEYE_RADIUS = 42;
/** The interval between position updates. */
const TURN_DURATION_MS = 250;

/** Returns an angle equivalent to `angleDeg` that never jumps by a whole turn between renders. */
function useContinuousAngleDeg(angleDeg: number): number {
  const [previousDeg, setPreviousDeg] = useState(angleDeg);
  const changeDeg = normalizeSignedDeg(angleDeg - previousDeg);
  if (Math.abs(changeDeg) >= 1) setPreviousDeg(previousDeg + changeDeg);
  return previousDeg + changeDeg;
}

function Bullseye(): ReactElement {
  const strokeProps = { stroke: COLORS['primary-dark'], strokeWidth: 2 };
  return (
    <>
      <Circle r={BULLSEYE_RADIUS} fill={COLORS.surface} {...strokeProps} />
      <Circle r={BULLSEYE_RADIUS / 2} fill={COLORS['primary-light']} {...strokeProps} />
      <Path d="M-8 0H8M0 -8V8" strokeLinecap="round" {...strokeProps} />
    </>
  );
}

/**
 * An arrow to the asset, or on arrival a bullseye with the user at its centre and the asset as a
 * dot. Up is straight ahead, or north when there is no heading.
 */
export function GuidanceDial({ guidance }: { guidance: Guidance }): ReactElement {
  const { t } = useTranslation();
  const { target, turnDeg, hasArrived, arrivalRadiusM } = guidance;
  const angleDeg = useContinuousAngleDeg(turnDeg ?? target.bearingDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(`${Math.round(angleDeg)}deg`, { duration: TURN_DURATION_MS }) },
    ],
  }));
  const dotOffset = target.isInside ? 0 : (target.distanceM / arrivalRadiusM) * BULLSEYE_RADIUS;

  return (
    <View aria-hidden>
      <Svg {...SVG_PROPS}>
        <Circle r={64} fill={COLORS[hasArrived ? 'primary-light' : 'background']} />
        {hasArrived ? <Bullseye /> : <Circle r={46} fill={COLORS.surface} />}
        {turnDeg === null && (
          <SvgText
            y={-50}
            textAnchor="middle"
            fontSize={13}
            fontFamily={FONT_FAMILIES['mono-bold']}
            fill={COLORS['on-secondary']}
          >
            {t('tools.guidance.northMark')}
          </SvgText>
        )}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg {...SVG_PROPS}>
          {hasArrived ? (
            <Circle
              cy={-dotOffset}
              r={8}
              fill={COLORS.heading}
              stroke={COLORS.surface}
              strokeWidth={2}
            />
          ) : (
            <Path
              d={ARROW_PATH}
              fill={COLORS.primary}
              stroke={COLORS.primary}
              strokeWidth={5}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}
