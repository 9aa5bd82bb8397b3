import { useCallback, useRef } from 'react';
import { cancelAnimation, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '@/domain/viewport/viewport';
import type { ViewportStore } from '@/stores/viewportStore';

type ComputeViewport = (animatedValue: number) => Viewport;

interface ViewportAnimation {
  /** `animation` comes from one of Reanimated's `with…` functions, and starts at 0. */
  startAnimation(animation: number, computeViewport: ComputeViewport): void;
  stopAnimation(): void;
}

/**
 * Moves the map with a Reanimated animation, which jumps to its end under reduced motion. Any other
 * move of the map takes over from it.
 */
export function useViewportAnimation(store: ViewportStore): ViewportAnimation {
  const animatedValue = useSharedValue(0);
  const activeRef = useRef<{ computeViewport: ComputeViewport; lastViewport: Viewport }>(null);

  const applyValue = useCallback(
    (value: number) => {
      const active = activeRef.current;
      if (active?.lastViewport !== store.getState().viewport) return;
      store.getState().setViewport(active.computeViewport(value));
      active.lastViewport = store.getState().viewport;
    },
    [store],
  );
  useAnimatedReaction(
    () => animatedValue.get(),
    (value) => scheduleOnRN(applyValue, value),
  );

  return {
    startAnimation(animation, computeViewport) {
      activeRef.current = { computeViewport, lastViewport: store.getState().viewport };
      animatedValue.set(0);
      animatedValue.set(animation);
    },
    stopAnimation() {
      activeRef.current = null;
      cancelAnimation(animatedValue);
    },
  };
}
