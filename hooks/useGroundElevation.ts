import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { NEARBY_RADIUS_M } from '@/domain/layers/viewPolicy';

import { usePositionValue } from './usePosition';

/**
 * Returns the receiver's ground elevation while `position` is within AR's range of the receiver.
 * It is rounded to 0.1 m, so that the receiver's noise seldom renders the caller.
 */
export function useGroundElevationM(position: LatLon): number | null {
  return usePositionValue(({ groundPoint }) => {
    if (!groundPoint || computeDistanceM(groundPoint, position) > NEARBY_RADIUS_M) return null;
    return Number(groundPoint.elevationM.toFixed(1));
  });
}
