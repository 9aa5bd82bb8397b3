import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LayerOverrides } from '@/domain/layers/mapLayer';
import type { WebMapLoadResult } from '@/stores/maps/webMapStore';

import { useAccountScope } from './useAccountScope';

export type WebMapResult = WebMapLoadResult & { refresh(): Promise<void> };

/** Returns the stored map at once, and the portal's when it arrives. */
export function useWebMap(webMapId: string): WebMapResult {
  const store = useAccountScope().maps.getWebMapStore(webMapId);
  const { result, retainMap, refreshMap } = useStore(store);
  useEffect(() => retainMap(), [retainMap]);
  return { ...result, refresh: refreshMap };
}

/** The change applies at once and is then stored. An `undefined` value removes that override. */
export function useUpdateLayer(
  webMapId: string,
): (layerId: string, changes: LayerOverrides) => void {
  return useAccountScope().maps.getWebMapStore(webMapId).getInitialState().updateLayer;
}
