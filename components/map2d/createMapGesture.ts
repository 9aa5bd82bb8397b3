import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { ScreenPoint } from '@/domain/viewport/screenGeometry';

/** A gloved finger slides a little during a tap. */
const MAX_TAP_DISTANCE_PX = 12;

interface MapGestureHandlers {
  onDrag(deltaXPx: number, deltaYPx: number): void;
  onPinch(factor: number, focus: ScreenPoint): void;
  onTap(point: ScreenPoint): void;
}

/** Drag, pinch and tap for a GL pane. They run on the JavaScript thread, where three.js renders. */
export function createMapGesture({ onDrag, onPinch, onTap }: MapGestureHandlers): ComposedGesture {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE_PX)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onDrag(changeX, changeY));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onPinch(scaleChange, { xPx: focalX, yPx: focalY }),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onEnd(({ x, y }, isSuccessful) => isSuccessful && onTap({ xPx: x, yPx: y }));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
