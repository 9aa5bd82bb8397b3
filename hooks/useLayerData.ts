import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Extent } from '@/contract/geometry';
import { computeNearbyExtent, EXTENT_POLICY, NEARBY_STEP_M } from '@/domain/layers/viewPolicy';
import type { LayerViewState, LayerViewStore } from '@/stores/maps/layerViewStore';

import { useAccountScope } from './useAccountScope';
import { useDemoAnchor } from './useDemoAnchor';
import { useCoarsePosition } from './usePosition';

export type LayerDataResult = Omit<LayerViewState, 'openView' | 'setExtent'>;

function useLayerView(
  webMapId: string,
  extent: Extent | null,
  store: LayerViewStore,
): LayerDataResult {
  const { maps } = useAccountScope();
  const view = useStore(store);
  const { openView, setExtent } = view;
  useDemoAnchor();
  useEffect(() => {
    if (extent) setExtent(extent);
  }, [extent, setExtent]);
  useEffect(() => openView(), [openView]);
  useEffect(() => maps.lastViewedMapStore.setState({ webMapId }), [maps, webMapId]);
  return view;
}

/** Loads the layers in `extent`, which the caller debounces. They are `loading` while it is null. */
export function useLayerData(webMapId: string, extent: Extent | null): LayerDataResult {
  const { maps } = useAccountScope();
  const store = useMemo(() => maps.createLayerViewStore(webMapId, EXTENT_POLICY), [maps, webMapId]);
  return useLayerView(webMapId, extent, store);
}

/** Keeps the layers loaded to at least 200 m around the user. */
export function useNearbyLayerData(webMapId: string): LayerDataResult {
  const position = useCoarsePosition(NEARBY_STEP_M);
  const extent = useMemo(() => position && computeNearbyExtent(position), [position]);
  return useLayerView(webMapId, extent, useAccountScope().maps.getNearbyViewStore(webMapId));
}

/** Returns the map that was last opened in AR or 2D since the app started. */
export function useLastViewedWebMapId(): string | null {
  return useStore(useAccountScope().maps.lastViewedMapStore).webMapId;
}
