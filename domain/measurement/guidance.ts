import type { Geometry } from '@/contract/geometry';
import { normalizeSignedDeg } from '@/domain/geodesy/angles';

import { findNearestPoint, type NearestPoint } from './nearestPoint';
import type { Viewpoint } from './viewpoint';

const MIN_ARRIVAL_RADIUS_M = 1;

export interface Guidance {
  target: NearestPoint;
  /** The turn to the target, positive to the right. Null without a heading. */
  turnDeg: number | null;
  accuracyM: number;
  arrivalRadiusM: number;
  hasArrived: boolean;
}

export function computeGuidance(geometry: Geometry, viewpoint: Viewpoint): Guidance {
  const { position, headingDeg, accuracyM } = viewpoint;
  const target = findNearestPoint(geometry, position);
  const arrivalRadiusM = Math.max(MIN_ARRIVAL_RADIUS_M, accuracyM);
  return {
    target,
    turnDeg: headingDeg === null ? null : normalizeSignedDeg(target.bearingDeg - headingDeg),
    accuracyM,
    arrivalRadiusM,
    hasArrived: target.isInside || target.distanceM <= arrivalRadiusM,
  };
}
