import type { ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

import type { LatLon } from '@/domain/geodesy/localFrame';
import { convertToLatLon, panViewport, zoomViewport } from '@/domain/viewport/viewport';
import type { ViewportStore } from '@/stores/viewportStore';

import { createMapGesture } from './createMapGesture';
import { useViewportAnimation } from './useViewportAnimation';

const DOUBLE_TAP_ZOOM_FACTOR = 2;
const ZOOM_TIMING = { duration: 200 };
/** A slower release positions the map exactly, as when framing a download. */
const MIN_FLING_SPEED_PX_PER_S = 300;
/** Ends a fling within a second, because features load only once the map is at rest. */
const FLING_DECELERATION = 0.995;

/** The gestures of `FallbackMap`: drag, fling, pinch, double tap and tap. */
export function usePlanGesture(
  store: ViewportStore,
  onTap: (position: LatLon) => void,
): ComposedGesture {
  const fling = useViewportAnimation(store);
  const zoom = useViewportAnimation(store);
  const hasPinched = useSharedValue(false);

  return createMapGesture({
    onTouchStart() {
      hasPinched.set(false);
      fling.stopAnimation();
    },
    onDrag(deltaXPx, deltaYPx) {
      const { viewport, setViewport } = store.getState();
      setViewport(panViewport(viewport, deltaXPx, deltaYPx));
    },
    onDragEnd(velocityXPxPerS, velocityYPxPerS) {
      const speedPxPerS = Math.hypot(velocityXPxPerS, velocityYPxPerS);
      // The last finger of a pinch leaves the screen at speed.
      if (hasPinched.get() || speedPxPerS < MIN_FLING_SPEED_PX_PER_S) return;
      const { viewport } = store.getState();
      const directionX = velocityXPxPerS / speedPxPerS;
      const directionY = velocityYPxPerS / speedPxPerS;
      fling.startAnimation(
        withDecay({ velocity: speedPxPerS, deceleration: FLING_DECELERATION }),
        (distancePx) => panViewport(viewport, directionX * distancePx, directionY * distancePx),
      );
    },
    onPinch(factor, focus) {
      const { viewport, size, setViewport } = store.getState();
      hasPinched.set(true);
      setViewport(zoomViewport(viewport, size, factor, focus));
    },
    onDoubleTap(point) {
      const { viewport, size } = store.getState();
      zoom.startAnimation(withTiming(1, ZOOM_TIMING), (progress) =>
        zoomViewport(viewport, size, DOUBLE_TAP_ZOOM_FACTOR ** progress, point),
      );
    },
    onTap(point) {
      const { viewport, size } = store.getState();
      onTap(convertToLatLon(viewport, size, point));
    },
  });
}
