import { useWindowDimensions } from 'react-native';

import { clamp } from '@/domain/math/numberRange';

/** Leaves the highlighted asset or the section line visible above the sheet. */
const PREFERRED_RATIO = 0.54;
const MAX_RATIO = 0.64;
/** A heading, a warning, the profile and the buttons need this much, within `MAX_RATIO`. */
const MIN_HEIGHT_PX = 410;

export function useSheetHeightRatio(): number {
  const { height, fontScale } = useWindowDimensions();
  return clamp((MIN_HEIGHT_PX * fontScale) / height, PREFERRED_RATIO, MAX_RATIO);
}
