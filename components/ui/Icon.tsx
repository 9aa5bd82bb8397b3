import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLORS, type ColorToken } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'on-secondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
