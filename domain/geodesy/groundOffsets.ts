import { createLocalFrame, type Enu, type LatLon } from './localFrame';

/** Returns the vector from `start` to `end`, with both on the ellipsoid. */
export function computeOffset(start: LatLon, end: LatLon): Enu {
  const frame = createLocalFrame({ lat: start.lat, lon: start.lon });
  return frame.convertToEnu({ lat: end.lat, lon: end.lon });
}

/** Returns the chord length, which is within 1 mm of the geodesic distance up to 9 km. */
export function computeDistanceM(start: LatLon, end: LatLon): number {
  const { eastM, northM, upM } = computeOffset(start, end);
  return Math.hypot(eastM, northM, upM);
}

export function translatePosition(start: LatLon, eastM: number, northM: number): LatLon {
  const frame = createLocalFrame({ lat: start.lat, lon: start.lon });
  const { lat, lon } = frame.convertToGeodetic({ eastM, northM, upM: 0 });
  return { lat, lon };
}
