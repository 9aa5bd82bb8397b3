import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE_PX = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** Called for a horizontal swipe while the view is not zoomed: 1 to the left, -1 to the right. */
  onSwipe(step: number): void;
}

/** Keeps the edges of the scaled content outside the view. */
function clampOffset(offsetPx: number, lengthPx: number, scale: number): number {
  'worklet';
  const maxOffsetPx = (lengthPx * (scale - 1)) / 2;
  return clamp(offsetPx, -maxOffsetPx, maxOffsetPx);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag moves the zoomed content. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, size.get().height, scale.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE_PX;
      if (isSwipe && scale.get() === 1) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, Gesture.Race(pan, doubleTap))}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'none' } });
