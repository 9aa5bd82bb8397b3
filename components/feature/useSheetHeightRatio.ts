import { useWindowDimensions } from 'react-native';

/** Leaves the highlighted asset or the section line visible above the sheet. */
const PREFERRED_RATIO = 0.54;
/** A heading, a warning, the profile and the buttons need this much on a short phone. */
const MIN_HEIGHT_PX = 410;

export function useSheetHeightRatio(): number {
  return Math.max(PREFERRED_RATIO, MIN_HEIGHT_PX / useWindowDimensions().height);
}
