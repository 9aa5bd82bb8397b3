import { useCallback, useMemo, useState, type ComponentType } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { LayerData } from '@/domain/layers/layerData';
import type { LoadArea } from '@/domain/viewport/loadArea';
import { selectOverlays, type OverlaySelection } from '@/domain/viewport/selectOverlays';
import type { BasemapProps } from '@/services/basemap/basemapService';

import { useIsDemo } from './useAccountScope';
import { useServices } from './useAppScope';
import { useDevice } from './useDevice';

export interface AvailableBasemap extends OverlaySelection {
  status: 'available';
  Basemap: ComponentType<BasemapProps>;
  reportFailure(): void;
}

/** Every status other than `available` is a reason to draw on grey. */
export type BasemapState =
  | AvailableBasemap
  | { status: 'demo' | 'noKey' | 'offline' }
  | { status: 'failed'; retryLoad(): void };

/** Returns one value per layer, in an array that keeps its identity while the values do. */
function useLayerValues<Value>(
  layers: readonly LayerData[],
  getValue: (data: LayerData) => Value,
): Value[] {
  const selectValues = useShallow((allLayers: readonly LayerData[]) => allLayers.map(getValue));
  return selectValues(layers);
}

/** Decides whether the basemap can be shown, and selects the overlays that draw `layers` on it. */
export function useBasemap(layers: readonly LayerData[], loadArea: LoadArea): BasemapState {
  const { Basemap } = useServices().basemap;
  const { isOnline } = useDevice();
  const isDemo = useIsDemo();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);
  // Going offline clears the failure, so that the basemap loads again when the network returns.
  if (hasFailed && !isOnline) setHasFailed(false);

  const isAvailable = Basemap !== null && !isDemo && isOnline && !hasFailed;
  const featuresByLayer = useLayerValues(layers, (data) => data.features);
  const renderers = useLayerValues(layers, (data) => data.layer.renderer);
  const selection = useMemo(
    () => (isAvailable ? selectOverlays(featuresByLayer, renderers, loadArea) : null),
    [isAvailable, featuresByLayer, renderers, loadArea],
  );

  if (isDemo) return { status: 'demo' };
  if (!Basemap) return { status: 'noKey' };
  if (!isOnline) return { status: 'offline' };
  if (!selection) return { status: 'failed', retryLoad: () => setHasFailed(false) };
  return { status: 'available', Basemap, reportFailure, ...selection };
}
