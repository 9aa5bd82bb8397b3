import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import type { Extent } from '@/contract/geometry';
import type { WebMapRef } from '@/contract/maps';
import type { LayerData, LayerState } from '@/domain/layers/layerData';
import { limitExtent } from '@/domain/viewport/downloadBounds';
import { fitExtentInFrame, fitViewInExtent, selectInitialExtent } from '@/domain/viewport/framing';
import type { LoadArea } from '@/domain/viewport/loadArea';
import type { ViewportStore } from '@/stores/viewportStore';

import { useBasemap, type BasemapState } from './useBasemap';
import { useDemoAnchor } from './useDemoAnchor';
import { useDevice } from './useDevice';
import { useDownloadInView } from './useDownloadInView';
import { useLayerData, type LayerDataResult } from './useLayerData';
import { useLoadArea } from './useLoadArea';
import { useOfflinePackages } from './useOfflinePackages';
import { useCoarsePosition } from './usePosition';
import { useViewportStore } from './useViewportStore';

/** Avoids a request for the map's whole extent, which the first position usually supersedes. */
const POSITION_TIMEOUT_MS = 2000;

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
  /** True when the centre of the view has data, but some of its surroundings have none. */
  isPartlyCovered: boolean;
  isDownloadEdgeInView: boolean;
}

type PartialCause = Extract<LayerState, { status: 'partial' }>['cause'];

function hasPartialLayer(layers: LayerData[], cause: PartialCause): boolean {
  return layers.some(({ state }) => state.status === 'partial' && state.cause === cause);
}

function useDownloadedExtents(webMapId: string): Extent[] {
  const packages = useOfflinePackages(webMapId);
  return useMemo(
    () => packages.filter(({ copy }) => copy !== null).map(({ extent }) => extent),
    [packages],
  );
}

/** Is true until the first position or a timeout, and from the start when none can arrive. */
function useIsAwaitingPosition(hasStartingPoint: boolean): boolean {
  const canLocate = useDevice().permissions.location === 'granted';
  const [isAwaiting, setIsAwaiting] = useState(canLocate && !hasStartingPoint);
  useEffect(() => {
    if (!isAwaiting) return;
    // A delay of 0 lets the viewport move to the starting point before anything is requested.
    const timer = setTimeout(
      () => setIsAwaiting(false),
      hasStartingPoint ? 0 : POSITION_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isAwaiting, hasStartingPoint]);
  return isAwaiting;
}

/** Everything that the panes of one map screen share. */
export function useMapContent({
  map,
  requestedExtent,
  focusRadiusM,
  hasPerspective = false,
}: MapContentOptions): MapContent {
  // Steps of this size keep a walking user in view until they first move the map.
  const userPosition = useCoarsePosition(focusRadiusM / 2);
  const focus = useDemoAnchor() ?? userPosition;
  const openingExtent = useMemo(
    () => requestedExtent ?? selectInitialExtent(map.extent, focus, focusRadiusM),
    [requestedExtent, map.extent, focus, focusRadiusM],
  );
  const isAwaitingPosition = useIsAwaitingPosition(Boolean(requestedExtent ?? focus));
  const downloadedExtents = useDownloadedExtents(map.id);
  // Offline, a view of a download's whole outline would include ground that has no data.
  const [opensInsideDownload] = useState(
    !useDevice().isOnline && downloadedExtents.some((extent) => shallow(extent, requestedExtent)),
  );
  const fitOpeningExtent = opensInsideDownload ? fitViewInExtent : fitExtentInFrame;
  const store = useViewportStore(openingExtent, focusRadiusM, fitOpeningExtent);
  const loadArea = useLoadArea(store, hasPerspective);
  const { enclosingExtent, isEdgeInView } = useDownloadInView(
    store,
    downloadedExtents,
    hasPerspective,
  );
  // The load area's off-screen margin must not make a view inside a download incomplete.
  const loadExtent = useMemo(
    () => (enclosingExtent ? limitExtent(loadArea.extent, enclosingExtent) : loadArea.extent),
    [loadArea, enclosingExtent],
  );
  const layerData = useLayerData(map.id, isAwaitingPosition ? null : loadExtent);
  const basemap = useBasemap(layerData.layers, loadArea);
  const needsZoom =
    (basemap.status === 'available' && basemap.isCapped) ||
    hasPartialLayer(layerData.layers, 'tooManyFeatures');
  const isPartlyCovered =
    !layerData.isOutsideDownloadedArea && hasPartialLayer(layerData.layers, 'incompleteCoverage');
  return {
    ...layerData,
    store,
    loadArea,
    basemap,
    downloadedExtents,
    needsZoom,
    isPartlyCovered,
    isDownloadEdgeInView: isEdgeInView,
  };
}
