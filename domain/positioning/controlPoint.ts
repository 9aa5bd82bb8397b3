import { computeDistanceM, computeOffset } from '@/domain/geodesy/groundOffsets';
import type { Enu, LatLon } from '@/domain/geodesy/localFrame';

import type { AveragedFix } from './fixAveraging';
import {
  HORIZONTAL_DATUM_OFFSET_RANGE_M,
  VERTICAL_DATUM_OFFSET_RANGE_M,
  ZERO_DATUM_OFFSET,
} from './gnssDevice';

/** A surveyed mark, in the map's datum. */
export interface ControlPoint extends LatLon {
  elevationM: number | null;
}

export type DatumMeasurement =
  | { status: 'measured'; datumOffset: Enu }
  | { status: 'notFixed' | 'moved' | 'noAltitude' | 'wrongElevation' }
  | { status: 'tooFar'; distanceM: number };

const MAX_SPREAD_M = 0.05;

/**
 * Returns the offset that moves the receiver's position onto `controlPoint`. The fixes include the
 * previous offset, whose height is kept when the control point has no elevation.
 */
export function measureDatumOffset(
  { fix, groundPoint, spreadM }: AveragedFix,
  controlPoint: ControlPoint,
): DatumMeasurement {
  if (fix.fixQuality !== 'rtkFixed') return { status: 'notFixed' };
  if (spreadM > MAX_SPREAD_M) return { status: 'moved' };

  const previous = fix.datumOffset ?? ZERO_DATUM_OFFSET;
  const residual = computeOffset(fix, controlPoint);
  const eastM = previous.eastM + residual.eastM;
  const northM = previous.northM + residual.northM;
  // The antipode has no horizontal offset either, so the vertical part is checked too.
  if (
    Math.max(Math.abs(eastM), Math.abs(northM), -residual.upM) > HORIZONTAL_DATUM_OFFSET_RANGE_M.max
  ) {
    return { status: 'tooFar', distanceM: computeDistanceM(fix, controlPoint) };
  }
  if (controlPoint.elevationM === null) {
    return { status: 'measured', datumOffset: { eastM, northM, upM: previous.upM } };
  }

  if (!groundPoint) return { status: 'noAltitude' };
  const upM = previous.upM + controlPoint.elevationM - groundPoint.elevationM;
  if (Math.abs(upM) > VERTICAL_DATUM_OFFSET_RANGE_M.max) return { status: 'wrongElevation' };
  return { status: 'measured', datumOffset: { eastM, northM, upM } };
}
