import type { MapSymbol } from '@/contract/renderer';

/** The alternating lengths of marks and gaps, in multiples of the line's width. */
export const DASH_PATTERNS: Record<MapSymbol['dashStyle'], readonly number[]> = {
  solid: [],
  dash: [3, 2],
  dot: [1, 2],
  dashDot: [4, 2, 1, 2],
  dashDotDot: [4, 2, 1, 2, 1, 2],
  longDash: [7, 2],
};
