import { createLocalFrame, type LatLon } from '@/domain/geodesy/localFrame';
import { visitFeaturesNear } from '@/domain/geometry/featureBounds';
import {
  computeProximityM,
  findNearestPoint,
  type NearestPoint,
} from '@/domain/geometry/nearestPoint';

import type { LayerData, LayerFeature } from './layerData';

export interface NearestFeature extends LayerFeature {
  nearestPoint: NearestPoint;
}

/** Returns the nearest features in ascending order. A polygon that contains `from` ranks as 0 m. */
export function findNearestFeatures(
  layers: readonly LayerData[],
  from: LatLon,
  maxCount: number,
  maxDistanceM = Infinity,
): NearestFeature[] {
  if (maxCount < 1) return [];
  const frame = createLocalFrame({ lat: from.lat, lon: from.lon });
  const ranking: (LayerFeature & { proximityM: number })[] = [];
  let radiusM = maxDistanceM;

  for (const { layer, features } of layers) {
    visitFeaturesNear(features, from, radiusM, (feature) => {
      const proximityM = computeProximityM(feature.geometry, frame);
      if (proximityM >= radiusM) return radiusM;
      const nextIndex = ranking.findIndex((entry) => entry.proximityM > proximityM);
      ranking.splice(nextIndex < 0 ? ranking.length : nextIndex, 0, { layer, feature, proximityM });
      if (ranking.length > maxCount) ranking.pop();
      if (ranking.length === maxCount) radiusM = ranking[maxCount - 1].proximityM;
      return radiusM;
    });
  }

  return ranking.map(({ layer, feature }) => ({
    layer,
    feature,
    nearestPoint: findNearestPoint(feature.geometry, from),
  }));
}
