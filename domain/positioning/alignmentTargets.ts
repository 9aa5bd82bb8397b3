import type { LatLon } from '@/domain/geodesy/localFrame';
import type { LayerData } from '@/domain/layers/layerData';
import { findNearestFeatures, type NearestFeature } from '@/domain/layers/nearestFeatures';

import { computeMinAimDistanceM } from './alignToAsset';

/** Both lists are sorted by distance, and no feature is in both. */
export interface AlignmentTargets {
  nearest: NearestFeature[];
  /** Far enough away to aim at from here. */
  distant: NearestFeature[];
}

const LIST_LENGTH = 8;
const SEARCH_COUNT = 300;

/** Returns the mapped points that the user at `position` can stand on or aim at. */
export function findAlignmentTargets(
  layers: LayerData[],
  position: LatLon,
  hAccM: number,
): AlignmentTargets {
  const pointLayers = layers.filter(({ layer }) => layer.geometryType === 'point');
  const points = findNearestFeatures(pointLayers, position, SEARCH_COUNT);
  const minAimDistanceM = computeMinAimDistanceM(hAccM);
  return {
    nearest: points.slice(0, LIST_LENGTH),
    distant: points
      .slice(LIST_LENGTH)
      .filter(({ nearestPoint }) => nearestPoint.distanceM >= minAimDistanceM)
      .slice(0, LIST_LENGTH),
  };
}
