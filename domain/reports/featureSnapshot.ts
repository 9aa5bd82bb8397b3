import { describeFeature } from '@/domain/attributes/describeFeature';
import { describeDepth } from '@/domain/depth/describeDepth';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { getFirstVertex } from '@/domain/geometry/geometryPoints';
import { findNearestPoint } from '@/domain/geometry/nearestPoint';
import { getFeatureKey, type LayerFeature } from '@/domain/layers/layerData';
import { createAssetRef } from '@/domain/measurement/assetRef';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import type { FeatureItem } from './report';

export interface SnapshotContext {
  /** Without the nudge. */
  position: LatLon | null;
  groundPoint: GroundPoint | null;
}

/** Copies everything that a report shows of a feature, so that it outlives the map's data. */
export function createFeatureSnapshot(
  hit: LayerFeature,
  { position, groundPoint }: SnapshotContext,
  locale: string,
): FeatureItem {
  const { layer, feature } = hit;
  const point = position
    ? findNearestPoint(feature.geometry, position)
    : getFirstVertex(feature.geometry);
  const isOnGround = layer.geometryType === 'polygon';
  return {
    kind: 'feature',
    id: getFeatureKey(hit),
    file: null,
    ...createAssetRef(hit, locale),
    attributes: describeFeature(layer, feature, locale).rows,
    geometry: feature.geometry,
    geometryType: layer.geometryType,
    symbol: createSymbolResolver(layer.renderer)(feature.attributes),
    position: { lat: point.lat, lon: point.lon },
    depth: isOnGround ? null : describeDepth(layer, feature, point, groundPoint),
  };
}
