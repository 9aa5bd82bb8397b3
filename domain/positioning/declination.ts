import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import type { GeodeticPoint } from '@/domain/geodesy/localFrame';
import { clamp } from '@/domain/math/numberRange';
import { MS_PER_DAY } from '@/domain/units/timeUnits';

const MS_PER_YEAR = 365.2425 * MS_PER_DAY;
const LAST_MODEL_YEAR = MODEL_VALID_UNTIL - 0.001;

/**
 * Returns the angle from true to magnetic north, positive to the east. Outside the five years of
 * the World Magnetic Model it returns the value of the nearest valid date.
 */
export function computeDeclinationDeg(
  { lat, lon, altM = 0 }: GeodeticPoint,
  timeMs: number,
): number {
  const decimalYear = 1970 + timeMs / MS_PER_YEAR;
  const modelYear = clamp(decimalYear, MODEL_EPOCH, LAST_MODEL_YEAR);
  return magvar(lat, lon, altM / 1000, modelYear);
}
