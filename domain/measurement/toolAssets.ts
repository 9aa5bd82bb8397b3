import type { GeometryType } from '@/contract/layers';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';

/** The tools that work on one chosen asset. */
export type AssetTool = 'guidance' | 'asBuilt' | 'boundary';

/** Why assets are listed: to choose one for a tool, or to read one from the Nearby list. */
export type AssetListPurpose = AssetTool | 'nearby';

export const GEOMETRY_TYPES_BY_PURPOSE: Record<AssetListPurpose, GeometryType[]> = {
  nearby: ['point', 'polyline', 'polygon'],
  guidance: ['point', 'polyline', 'polygon'],
  asBuilt: ['point', 'polyline'],
  boundary: ['polygon'],
};

export function isAssetSuitable(tool: AssetTool, { layer }: LayerFeature): boolean {
  return GEOMETRY_TYPES_BY_PURPOSE[tool].some(
    (geometryType) => geometryType === layer.geometryType,
  );
}

/**
 * Returns `asset` with its latest record and layer settings, or null once access is withdrawn.
 * An asset that has left the loaded area keeps the record with which it was chosen.
 */
export function findCurrentAsset(
  layers: readonly LayerData[],
  asset: LayerFeature,
): LayerFeature | null {
  const layerData = layers.find(({ layer }) => layer.id === asset.layer.id);
  if (!layerData) return asset;
  if (layerData.state.status === 'noAccess') return null;
  const feature = layerData.features.find(({ objectId }) => objectId === asset.feature.objectId);
  return { layer: layerData.layer, feature: feature ?? asset.feature };
}
