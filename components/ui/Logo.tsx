import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { primary, background, warning } = COLORS;
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinejoin="round"
      aria-hidden
    >
      <Rect width={64} height={64} rx={18} fill={primary} />
      <Path d="M10 22h44" stroke={background} strokeWidth={3.5} strokeLinecap="round" />
      <Path d="M32 22V11l8 3.2-8 3.2" fill={warning} stroke={warning} strokeWidth={2} />
      <Path d="M12 41q20-19 40 0-20 19-40 0z" stroke={background} strokeWidth={3.2} />
      <Circle cx={32} cy={41} r={5} stroke={warning} strokeWidth={3.4} />
    </Svg>
  );
}
