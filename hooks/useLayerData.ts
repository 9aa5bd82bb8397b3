import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Extent } from '@/contract/geometry';
import {
  computeNearbyExtent,
  EXTENT_POLICY,
  NEARBY_POLICY,
  NEARBY_STEP_M,
  type ViewPolicy,
} from '@/domain/layers/viewPolicy';
import type { LayerViewState } from '@/stores/maps/layerViewStore';

import { useDemoAnchor } from './useDemoAnchor';
import { useCoarsePosition } from './usePosition';
import { useAccountScope } from './useSession';

export type LayerDataResult = Omit<LayerViewState, 'openView' | 'setExtent'>;

function useLayerView(
  webMapId: string,
  extent: Extent | null,
  policy: ViewPolicy,
): LayerDataResult {
  const { maps } = useAccountScope();
  const store = useMemo(
    () => maps.createLayerViewStore(webMapId, policy),
    [maps, webMapId, policy],
  );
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
  return useLayerView(webMapId, extent, EXTENT_POLICY);
}

/** Keeps the layers loaded to at least 200 m around the user. */
export function useNearbyLayerData(webMapId: string): LayerDataResult {
  const position = useCoarsePosition(NEARBY_STEP_M);
  const extent = useMemo(() => position && computeNearbyExtent(position), [position]);
  return useLayerView(webMapId, extent, NEARBY_POLICY);
}

/** Returns the map that was last opened in AR or 2D since the app started. */
export function useLastViewedWebMapId(): string | null {
  return useStore(useAccountScope().maps.lastViewedMapStore).webMapId;
}
