import type { GeometryType } from '@/contract/layers';

import { isLayerComplete, type LayerData } from './layerData';

/** Includes layers whose definition could not be read, since they may be of any type. */
export function filterLayersByType(
  layers: readonly LayerData[],
  geometryTypes: readonly GeometryType[],
): LayerData[] {
  return layers.filter(
    ({ layer }) => layer.geometryType === null || geometryTypes.includes(layer.geometryType),
  );
}

/** Names the layers that may have assets which are not in `features`. */
export function listMissingLayerNames(layers: readonly LayerData[]): string[] {
  return layers.filter(({ state }) => !isLayerComplete(state)).map(({ layer }) => layer.name);
}
