import { Geodesic } from 'geographiclib-geodesic';

import type { LatLon } from '@/domain/geodesy/localFrame';

// GeographicLib gives the expected values, because it shares no code with the app's geodesy.

export function computeGeodesicEnd(start: LatLon, azimuthDeg: number, distanceM: number): LatLon {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(start.lat, start.lon, azimuthDeg, distanceM);
  return { lat: lat2!, lon: lon2! };
}

export function computeGeodesicDistanceM(start: LatLon, end: LatLon): number {
  return Geodesic.WGS84.Inverse(start.lat, start.lon, end.lat, end.lon).s12!;
}
