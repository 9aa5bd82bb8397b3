import { useCallback } from 'react';
import { Dimensions } from 'react-native';

import type { LatLon } from '@/domain/geodesy/localFrame';
import { convertToScreenPoint, panViewport } from '@/domain/viewport/viewport';
import { useIsTablet } from '@/hooks/useDevice';
import type { ViewportStore } from '@/stores/viewportStore';

/** In window heights from the pane's top: between the search field and a phone's tallest sheet. */
const UNCOVERED_OFFSET_RATIO = 0.21;

/** Returns the action that pans the map when a bottom sheet would cover `position`. */
export function useMoveAboveSheet(store: ViewportStore): (position: LatLon) => void {
  const hasSidePanels = useIsTablet();
  return useCallback(
    (position) => {
      const { viewport, size, setViewport } = store.getState();
      const { yPx } = convertToScreenPoint(viewport, size, position);
      const uncoveredYPx = UNCOVERED_OFFSET_RATIO * Dimensions.get('window').height;
      const isCovered = !hasSidePanels && yPx > uncoveredYPx && yPx <= size.heightPx;
      if (isCovered) setViewport(panViewport(viewport, 0, uncoveredYPx - yPx));
    },
    [store, hasSidePanels],
  );
}
