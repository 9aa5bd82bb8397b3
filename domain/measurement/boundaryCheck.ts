import type { Geometry } from '@/contract/geometry';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { findNearestPoint, type NearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';

import type { Viewpoint } from './viewpoint';

export interface BoundaryCheck {
  verdict: 'inside' | 'outside' | 'inconclusive';
  edge: NearestPoint;
  /** At 95%, including `datumAllowanceM`. */
  accuracyM: number;
  datumAllowanceM: number;
}

export function checkBoundary(polygon: Geometry, viewpoint: Viewpoint): BoundaryCheck {
  const { position, accuracyM, datumAllowanceM } = viewpoint;
  const edge = findNearestPoint(polygon, position);
  const side = edge.isInside ? 'inside' : 'outside';
  const verdict = edge.distanceM > accuracyM ? side : 'inconclusive';
  return { verdict, edge, accuracyM, datumAllowanceM };
}

/** A right-of-way is often a chain of polygons, so outside one of them can be inside the next. */
export function findContainingArea(
  layers: readonly LayerData[],
  layerId: string,
  position: LatLon,
): LayerFeature | null {
  const areaLayers = layers.filter(({ layer }) => layer.id === layerId);
  const nearest = findNearestFeatures(areaLayers, position, 1).at(0);
  return nearest?.nearestPoint.isInside ? { layer: nearest.layer, feature: nearest.feature } : null;
}
