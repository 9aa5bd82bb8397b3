import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import type { LatLon } from '@/domain/geodesy/localFrame';

/**
 * Moves `position` in place: the allocation-free form of `translatePosition` for per-frame code.
 * It is within 0.3 mm of the exact result for 20 m on both axes, up to 70° of latitude.
 */
export function shiftPosition(position: LatLon, eastM: number, northM: number): void {
  const latRad = position.lat * RADIANS_PER_DEGREE;
  // The series for the length of one degree on the WGS84 ellipsoid.
  const latDegreeM = 111132.954 - 559.822 * Math.cos(2 * latRad) + 1.175 * Math.cos(4 * latRad);
  const lonDegreeM =
    111412.877 * Math.cos(latRad) - 93.504 * Math.cos(3 * latRad) + 0.118 * Math.cos(5 * latRad);
  position.lat += northM / latDegreeM;
  position.lon += eastM / lonDegreeM;
  if (Math.abs(position.lon) > 180) position.lon = normalizeSignedDeg(position.lon);
}
