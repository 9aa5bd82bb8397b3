import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET_PX = 48;
const DRAG_THRESHOLD_PX = 8;
const CLOSE_DISTANCE_PX = 80;
const CLOSE_VELOCITY_PX_PER_S = 800;
const TIMING = { duration: 180 };

interface SheetDrag {
  dragGesture: PanGesture;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Slides a sheet in on mount, and calls `onClose` when the user drags or flicks it down. */
export function useSheetDrag(onClose: () => void): SheetDrag {
  const offsetPx = useSharedValue(ENTRY_OFFSET_PX);
  useEffect(() => offsetPx.set(withTiming(0, TIMING)), [offsetPx]);

  // A new gesture is sent to the UI thread, and a tool's sheet renders with every position.
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(DRAG_THRESHOLD_PX)
        .onUpdate(({ translationY }) => offsetPx.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
          if (translationY > CLOSE_DISTANCE_PX || velocityY > CLOSE_VELOCITY_PX_PER_S) {
            scheduleOnRN(onClose);
          }
          offsetPx.set(withTiming(0, TIMING));
        }),
    [offsetPx, onClose],
  );
  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetPx.get() }],
  }));

  return { dragGesture, dragStyle };
}
