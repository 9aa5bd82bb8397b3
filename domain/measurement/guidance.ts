import { normalizeSignedDeg } from '@/domain/geodesy/angles';
import { findNearestPoint, type NearestPoint } from '@/domain/geometry/nearestPoint';
import type { LayerFeature } from '@/domain/layers/layerData';

import type { Viewpoint } from './viewpoint';

const MIN_ARRIVAL_RADIUS_M = 1;

export interface Guidance {
  target: NearestPoint;
  /** The turn to the target, positive to the right. Null without a heading. */
  turnDeg: number | null;
  /** Of the position and the record together, since the user is looking for the real asset. */
  accuracyM: number;
  arrivalRadiusM: number;
  hasArrived: boolean;
}

export function computeGuidance({ layer, feature }: LayerFeature, viewpoint: Viewpoint): Guidance {
  const { position, headingDeg } = viewpoint;
  const target = findNearestPoint(feature.geometry, position);
  const accuracyM = Math.hypot(viewpoint.accuracyM, layer.recordAccuracyM);
  const arrivalRadiusM = Math.max(MIN_ARRIVAL_RADIUS_M, accuracyM);
  return {
    target,
    turnDeg: headingDeg === null ? null : normalizeSignedDeg(target.bearingDeg - headingDeg),
    accuracyM,
    arrivalRadiusM,
    hasArrived: target.isInside || target.distanceM <= arrivalRadiusM,
  };
}

/** Returns how far from the user the real asset can be: `accuracyM` surrounds the recorded point. */
export function computeSearchRadiusM({ target, accuracyM }: Guidance): number {
  return (target.isInside ? 0 : target.distanceM) + accuracyM;
}
