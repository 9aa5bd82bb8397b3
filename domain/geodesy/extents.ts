import { listPaths, type Extent, type Geometry } from '@/contract/geometry';

import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './angles';
import { translatePosition } from './groundOffsets';
import type { LatLon } from './localFrame';

// An extent crosses the antimeridian when xmin > xmax, or when either lies beyond ±180.

/** The WGS84 ellipsoid's mean radius of curvature at the equator, and its growth to the poles. */
const EQUATORIAL_RADIUS_KM = 6356.752;
const POLAR_RADIUS_GAIN_KM = 42.842;

function computeWidthDeg({ xmin, xmax }: Extent): number {
  return Math.min(360, xmax >= xmin ? xmax - xmin : xmax - xmin + 360);
}

/** Unlike `normalizeSignedDeg`, it keeps a valid longitude exact, and 180 positive. */
function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : normalizeSignedDeg(lon);
}

/** Returns one extent, or two at the antimeridian, each with -180 <= xmin <= xmax <= 180. */
export function splitAtAntimeridian(extent: Extent): Extent[] {
  if (computeWidthDeg(extent) === 360) return [{ ...extent, xmin: -180, xmax: 180 }];
  const xmin = wrapLongitude(extent.xmin);
  const xmax = wrapLongitude(extent.xmax);
  if (xmin <= xmax) return [{ ...extent, xmin, xmax }];
  return [
    { ...extent, xmin, xmax: 180 },
    { ...extent, xmin: -180, xmax },
  ];
}

export function computeExtentAround(center: LatLon, radiusM: number): Extent {
  return {
    xmin: translatePosition(center, -radiusM, 0).lon,
    ymin: translatePosition(center, 0, -radiusM).lat,
    xmax: translatePosition(center, radiusM, 0).lon,
    ymax: translatePosition(center, 0, radiusM).lat,
  };
}

export function computeExtentCenter(extent: Extent): LatLon {
  return {
    lat: (extent.ymin + extent.ymax) / 2,
    lon: wrapLongitude(extent.xmin + computeWidthDeg(extent) / 2),
  };
}

export function computeAreaKm2(extent: Extent): number {
  const widthRad = computeWidthDeg(extent) * RADIANS_PER_DEGREE;
  const sinNorth = Math.sin(extent.ymax * RADIANS_PER_DEGREE);
  const sinSouth = Math.sin(extent.ymin * RADIANS_PER_DEGREE);
  const radiusKm = EQUATORIAL_RADIUS_KM + POLAR_RADIUS_GAIN_KM * ((sinNorth + sinSouth) / 2) ** 2;
  return radiusKm ** 2 * widthRad * (sinNorth - sinSouth);
}

export function doExtentsIntersect(first: Extent, second: Extent): boolean {
  if (first.ymin > second.ymax || second.ymin > first.ymax) return false;
  return splitAtAntimeridian(first).some((left) =>
    splitAtAntimeridian(second).some((right) => left.xmin <= right.xmax && right.xmin <= left.xmax),
  );
}

export function containsPosition(extent: Extent, { lat, lon }: LatLon): boolean {
  return doExtentsIntersect(extent, { xmin: lon, ymin: lat, xmax: lon, ymax: lat });
}

/** A geometry on both sides of the antimeridian gets the whole range of longitudes. */
export function computeGeometryExtent(geometry: Geometry): Extent {
  let xmin = 180;
  let ymin = 90;
  let xmax = -180;
  let ymax = -90;
  for (const path of listPaths(geometry)) {
    for (let index = 0; index < path.length; index++) {
      const lon = path[index][0];
      const lat = path[index][1];
      if (lon < xmin) xmin = lon;
      if (lon > xmax) xmax = lon;
      if (lat < ymin) ymin = lat;
      if (lat > ymax) ymax = lat;
    }
  }
  return xmax - xmin > 180 ? { xmin: -180, ymin, xmax: 180, ymax } : { xmin, ymin, xmax, ymax };
}
