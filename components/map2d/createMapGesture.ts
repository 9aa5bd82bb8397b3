import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { ScreenPoint } from '@/domain/viewport/screenGeometry';

/** A gloved finger slides a little during a tap. */
const MAX_TAP_DISTANCE_PX = 12;
/** Android measures this from the first tap to the second. */
const MAX_DOUBLE_TAP_DISTANCE_PX = 40;
/** The longest pause between two taps, and therefore the delay of a single tap. */
const DOUBLE_TAP_TIMEOUT_MS = 200;

interface MapGestureHandlers {
  onTouchStart?(): void;
  onDrag(deltaXPx: number, deltaYPx: number): void;
  onDragEnd?(velocityXPxPerS: number, velocityYPxPerS: number): void;
  onPinch(factor: number, focus: ScreenPoint): void;
  onTap(point: ScreenPoint): void;
  /** Without it, a tap is reported at once. */
  onDoubleTap?(point: ScreenPoint): void;
}

/** The gestures of a GL pane. They run on the JavaScript thread, where three.js renders. */
export function createMapGesture(handlers: MapGestureHandlers): ComposedGesture {
  const { onTouchStart, onDrag, onDragEnd, onPinch, onTap, onDoubleTap } = handlers;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE_PX)
    .averageTouches(true)
    .onBegin(() => onTouchStart?.())
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY))
    .onEnd(
      ({ velocityX, velocityY }, isSuccessful) => isSuccessful && onDragEnd?.(velocityX, velocityY),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onPinch(scaleChange, { xPx: focalX, yPx: focalY }),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onEnd(({ x, y }, isSuccessful) => isSuccessful && onTap({ xPx: x, yPx: y }));
  const move = Gesture.Simultaneous(drag, pinch);
  if (!onDoubleTap) return Gesture.Race(move, tap);

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE_PX)
    .onEnd(({ x, y }, isSuccessful) => isSuccessful && onDoubleTap({ xPx: x, yPx: y }));
  return Gesture.Race(move, Gesture.Exclusive(doubleTap, tap));
}
