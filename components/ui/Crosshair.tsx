import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

/** The share of the screen that a sheet can cover while it stays below the crosshair. */
export const CROSSHAIR_SHEET_HEIGHT_RATIO = 0.45;

const SIZE_PX = 56;
const RETICLE_PATH = 'M28 3v14M28 39v14M3 28h14M39 28h14M11 28a17 17 0 1 0 34 0a17 17 0 1 0-34 0';

/** Marks the centre of its parent. The dark casing keeps it visible on concrete and snow. */
export function Crosshair(): ReactElement {
  return (
    <View
      aria-hidden
      testID="crosshair"
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: 'none' }}
    >
      <Svg width={SIZE_PX} height={SIZE_PX} fill="none" strokeLinecap="round">
        <Path d={RETICLE_PATH} stroke={COLORS.overlay} strokeWidth={5} />
        <Path d={RETICLE_PATH} stroke={COLORS['on-overlay']} strokeWidth={2} />
        <Circle cx={28} cy={28} r={2.5} fill={COLORS['on-overlay']} stroke={COLORS.overlay} />
      </Svg>
    </View>
  );
}
