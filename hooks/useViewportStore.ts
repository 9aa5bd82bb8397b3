import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { Extent } from '@/contract/geometry';
import type { ViewSize } from '@/domain/viewport/screenGeometry';
import { areViewportsEqual, type Viewport } from '@/domain/viewport/viewport';
import { createViewportStore, type ViewportStore } from '@/stores/viewportStore';

import { useAppScope } from './useAppScope';
import { useIsScreenVisible } from './useDevice';
import { usePositionTracking } from './usePosition';

/**
 * Creates a map screen's camera, which shows `openingExtent` until the user moves it. The position
 * is tracked while the screen is visible.
 */
export function useViewportStore(
  openingExtent: Extent | null,
  focusRadiusM: number,
  fitOpeningExtent: (extent: Extent | null, size: ViewSize) => Viewport,
): ViewportStore {
  const { poseStore } = useAppScope().positioning;
  const { width, height } = useWindowDimensions();
  const [store] = useState(() => {
    const windowSize = { widthPx: width, heightPx: height };
    return createViewportStore(
      fitOpeningExtent(openingExtent, windowSize),
      focusRadiusM,
      windowSize,
    );
  });
  const isMeasured = useStore(store, (state) => state.isMeasured);
  usePositionTracking(useIsScreenVisible());

  useEffect(() => {
    const { mode, size } = store.getState();
    if (mode === 'opening') store.setState({ viewport: fitOpeningExtent(openingExtent, size) });
  }, [store, openingExtent, fitOpeningExtent, isMeasured]);

  useEffect(
    () =>
      poseStore.subscribe(({ position }) => {
        const { mode, viewport, showPosition } = store.getState();
        if (position && mode === 'locating') showPosition(position, 'following');
        if (!position || mode !== 'following') return;
        const nextViewport = { ...viewport, center: { lat: position.lat, lon: position.lon } };
        if (!areViewportsEqual(viewport, nextViewport)) store.setState({ viewport: nextViewport });
      }),
    [store, poseStore],
  );

  return store;
}
