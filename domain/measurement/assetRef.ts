import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import type { LayerFeature } from '@/domain/layers/layerData';

/** Names an asset in a measurement, and stays valid after the map has changed. */
export interface AssetRef {
  layerId: string;
  layerName: string;
  objectId: number;
  title: string;
}

export function createAssetRef({ layer, feature }: LayerFeature, locale: string): AssetRef {
  return {
    layerId: layer.id,
    layerName: layer.name,
    objectId: feature.objectId,
    title: getFeatureTitle(layer, feature, locale),
  };
}
