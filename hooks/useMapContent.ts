import { useMemo } from 'react';

import type { Extent } from '@/contract/geometry';
import type { WebMapRef } from '@/contract/maps';
import { chooseOpeningExtent } from '@/domain/viewport/framing';
import type { LoadArea } from '@/domain/viewport/loadArea';
import type { ViewportStore } from '@/stores/viewportStore';

import { useBasemap, type BasemapState } from './useBasemap';
import { useDemoAnchor } from './useDemoAnchor';
import { useLayerData, type LayerDataResult } from './useLayerData';
import { useLoadArea } from './useLoadArea';
import { useOfflinePackages } from './useOfflinePackages';
import { useCoarsePosition } from './usePosition';
import { useViewportStore } from './useViewportStore';

interface MapContentOptions {
  map: WebMapRef;
  /** Shown first, in place of the user's surroundings or the map's own extent. */
  requestedExtent?: Extent;
  /** How much ground is shown around the user, or around a place that they go to. */
  focusRadiusM: number;
  hasPerspective?: boolean;
}

export interface MapContent extends LayerDataResult {
  store: ViewportStore;
  loadArea: LoadArea;
  basemap: BasemapState;
  downloadedExtents: Extent[];
  /** True when features are missing because the view is too large. */
  needsZoom: boolean;
}

/** It moves in steps that keep a walking user in view. */
function useDefaultExtent(mapExtent: Extent | null, radiusM: number): Extent | null {
  const userPosition = useCoarsePosition(radiusM / 2);
  const focus = useDemoAnchor() ?? userPosition;
  return useMemo(() => chooseOpeningExtent(mapExtent, focus, radiusM), [mapExtent, focus, radiusM]);
}

/** Everything that the panes of one map screen share. */
export function useMapContent({
  map,
  requestedExtent,
  focusRadiusM,
  hasPerspective = false,
}: MapContentOptions): MapContent {
  const defaultExtent = useDefaultExtent(map.extent, focusRadiusM);
  const store = useViewportStore(requestedExtent ?? defaultExtent, focusRadiusM);
  const loadArea = useLoadArea(store, hasPerspective);
  const layerData = useLayerData(map.id, loadArea.extent);
  const basemap = useBasemap(layerData.layers, loadArea);
  const packages = useOfflinePackages(map.id);
  const downloadedExtents = useMemo(
    () => packages.filter(({ copy }) => copy !== null).map(({ extent }) => extent),
    [packages],
  );
  const needsZoom =
    (basemap.status === 'available' && basemap.isCapped) ||
    layerData.layers.some(
      ({ state }) => state.status === 'partial' && state.cause === 'tooManyFeatures',
    );
  return { ...layerData, store, loadArea, basemap, downloadedExtents, needsZoom };
}
