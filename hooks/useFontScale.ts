import { useWindowDimensions } from 'react-native';

import { LARGE_TEXT_MIN_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/theme';

import { useIsTablet } from './useDevice';

/** The multiple of its normal size at which text is drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether a row in a card or a sheet, which is as narrow on a tablet as on a phone, must stack. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_FONT_SCALE;
}

/** Whether the bars that span the screen must use their large-text layout. */
export function useHasLargeTextOnPhone(): boolean {
  const isTablet = useIsTablet();
  return useHasLargeText() && !isTablet;
}
