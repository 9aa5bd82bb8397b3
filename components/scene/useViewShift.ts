import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { computeViewShiftPx } from '@/scene/cameras/viewShift';
import type { ViewInsets } from '@/scene/labels/labelLayout';

interface ViewShift {
  shiftStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** The covered edges, in the coordinates of the shifted view. */
  insets: ViewInsets;
  recordTap(yPx: number): void;
}

/** While `isActive`, moves the tapped point, or else the view's centre, from under a bottom sheet. */
export function useViewShift(isActive: boolean, insets: ViewInsets): ViewShift {
  const { height } = useWindowDimensions();
  const [tapYPx, setTapYPx] = useState<number | null>(null);
  const shiftPx = isActive ? computeViewShiftPx(tapYPx ?? height / 2, height, insets) : 0;

  useEffect(() => {
    if (isActive) return () => setTapYPx(null);
  }, [isActive]);

  const shiftStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: withTiming(-shiftPx, { duration: 180 }) }],
  }));

  return {
    shiftStyle,
    insets: { ...insets, top: insets.top + shiftPx, bottom: insets.bottom - shiftPx },
    recordTap(yPx) {
      // A tap beside an open sheet is already in sight.
      if (!isActive) setTapYPx(yPx);
    },
  };
}
