import type { Geometry } from '@/contract/geometry';

import { findNearestPoint, type NearestPoint } from './nearestPoint';
import type { Viewpoint } from './viewpoint';

export interface BoundaryCheck {
  verdict: 'inside' | 'outside' | 'inconclusive';
  edge: NearestPoint;
  /** At 95%, including `datumAllowanceM`. */
  accuracyM: number;
  datumAllowanceM: number;
}

export function checkBoundary(polygon: Geometry, viewpoint: Viewpoint): BoundaryCheck {
  const { position, datumAllowanceM } = viewpoint;
  const edge = findNearestPoint(polygon, position);
  const accuracyM = viewpoint.accuracyM + datumAllowanceM;
  const side = edge.isInside ? 'inside' : 'outside';
  const verdict = edge.distanceM > accuracyM ? side : 'inconclusive';
  return { verdict, edge, accuracyM, datumAllowanceM };
}
