import { useCallback } from 'react';
import { Dimensions } from 'react-native';

import { SIDE_PANEL_WIDTH_PX } from '@/constants/theme';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { convertToScreenPoint, panViewport } from '@/domain/viewport/viewport';
import { useHasSidePanels } from '@/hooks/useDevice';
import type { ViewportStore } from '@/stores/viewportStore';

/** In window heights from the pane's top: between the search field and a phone's tallest sheet. */
const UNCOVERED_OFFSET_RATIO = 0.21;
const SIDE_PANEL_CLEARANCE_PX = 72;

/** Returns the action that pans the map when a sheet would cover `position`. */
export function useUncoverPosition(store: ViewportStore): (position: LatLon) => void {
  const hasSidePanels = useHasSidePanels();
  return useCallback(
    (position) => {
      const { viewport, size, setViewport } = store.getState();
      const { xPx, yPx } = convertToScreenPoint(viewport, size, position);
      if (xPx > size.widthPx || yPx > size.heightPx) return;

      const { width, height } = Dimensions.get('window');
      const maxXPx = width - SIDE_PANEL_WIDTH_PX - SIDE_PANEL_CLEARANCE_PX;
      const maxYPx = UNCOVERED_OFFSET_RATIO * height;
      if (hasSidePanels && xPx > maxXPx) setViewport(panViewport(viewport, maxXPx - xPx, 0));
      if (!hasSidePanels && yPx > maxYPx) setViewport(panViewport(viewport, 0, maxYPx - yPx));
    },
    [store, hasSidePanels],
  );
}
