import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { Enu } from '@/domain/geodesy/localFrame';
import type { NumberRange } from '@/domain/math/numberRange';

import type { GroundPoint, PositionFix } from './positionFix';

/** A receiver that has been connected at least once. */
export interface GnssDevice {
  id: string;
  name: string;
  /** ISO 8601, UTC. */
  lastConnected: string;
  /** The preferred receiver connects by itself. There is at most one. */
  isPreferred: boolean;
  antennaHeightM: number;
  /** From the datum of the corrections to that of the map. Null until it is set or confirmed. */
  datumOffset: Enu | null;
}

/** A standard survey pole. With a lower antenna, assets are shown too shallow, never too deep. */
export const DEFAULT_ANTENNA_HEIGHT_M = 2;
export const ANTENNA_HEIGHT_RANGE_M: NumberRange = { min: 0, max: 10 };
export const ZERO_DATUM_OFFSET: Enu = { eastM: 0, northM: 0, upM: 0 };
export const HORIZONTAL_DATUM_OFFSET_RANGE_M: NumberRange = { min: -10, max: 10 };
/** Wide enough for a map with ellipsoidal heights, anywhere on the geoid. */
export const VERTICAL_DATUM_OFFSET_RANGE_M: NumberRange = { min: -110, max: 110 };

const MAX_GROUND_V_ACC_M = 0.3;
/** Satellite geometry makes the vertical error about twice the horizontal one. */
const VERTICAL_ERROR_RATIO = 2;

export function applyDatumOffset(fix: PositionFix, datumOffset: Enu | null): PositionFix {
  if (!datumOffset) return fix;
  return {
    ...fix,
    ...translatePosition(fix, datumOffset.eastM, datumOffset.northM),
    altM: fix.altM === undefined ? undefined : fix.altM + datumOffset.upM,
    datumOffset,
  };
}

/** Returns the ground under the antenna, or null when `fix` has no altitude good enough. */
export function computeGroundPoint(fix: PositionFix, antennaHeightM: number): GroundPoint | null {
  if (fix.source !== 'receiver' || fix.altM === undefined) return null;
  const estimatedVAccM =
    fix.fixQuality === 'rtkFixed' ? fix.hAccM * VERTICAL_ERROR_RATIO : Infinity;
  const vAccM = fix.vAccM ?? estimatedVAccM;
  if (vAccM > MAX_GROUND_V_ACC_M) return null;
  return { lat: fix.lat, lon: fix.lon, elevationM: fix.altM - antennaHeightM, vAccM };
}
