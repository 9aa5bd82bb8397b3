import { z } from 'zod';

import type { Position } from '@/contract/geometry';

import { HttpError } from '../../httpError';
import { optionalInteger, optionalText } from '../replySchemas';

const WGS84_WKID = 4326;
const WEB_MERCATOR_WKIDS = new Set([3857, 102100, 102113, 900913]);
const WEB_MERCATOR_RADIUS_M = 6_378_137;
const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Projected data that ends at the antimeridian or a pole overshoots by rounding. */
const RANGE_TOLERANCE_DEG = 0.001;

export const spatialReferenceSchema = z.object({
  wkid: optionalInteger,
  latestWkid: optionalInteger,
  wkt: optionalText,
});
export type SpatialReference = z.infer<typeof spatialReferenceSchema>;

/** Returns `[lon, lat]` in WGS84 degrees. */
export type Projection = (x: number, y: number) => Position;

function validateWgs84(lon: number, lat: number): Position {
  if (Math.abs(lon) > 180 + RANGE_TOLERANCE_DEG || Math.abs(lat) > 90 + RANGE_TOLERANCE_DEG) {
    throw new HttpError(
      'upstreamFailed',
      'The service returned coordinates that are not WGS84 degrees',
    );
  }
  return [lon, lat];
}

function unprojectWebMercator(x: number, y: number): Position {
  const lon = (x / WEB_MERCATOR_RADIUS_M) * DEGREES_PER_RADIAN;
  const lat = Math.atan(Math.sinh(y / WEB_MERCATOR_RADIUS_M)) * DEGREES_PER_RADIAN;
  // A sketch drawn after panning around the world has x beyond the antimeridian.
  return validateWgs84(
    Math.abs(lon) > 180 + RANGE_TOLERANCE_DEG ? lon - 360 * Math.round(lon / 360) : lon,
    lat,
  );
}

/**
 * An absent spatial reference means the requested one, WGS84. Any system other than that and Web
 * Mercator throws: converting it needs a datum transformation, and a guess is 1 to 2 m wrong.
 */
export function selectProjection(
  spatialReference: SpatialReference | null | undefined,
): Projection {
  if (!spatialReference) return validateWgs84;
  const { latestWkid, wkid = latestWkid, wkt = '' } = spatialReference;
  const wktName = /^\w+\["([^"]{1,100})"/.exec(wkt)?.[1];
  if (wkid === WGS84_WKID || wktName === 'GCS_WGS_1984') return validateWgs84;
  if (WEB_MERCATOR_WKIDS.has(wkid ?? 0) || wktName === 'WGS_1984_Web_Mercator_Auxiliary_Sphere') {
    return unprojectWebMercator;
  }
  throw new HttpError(
    'upstreamFailed',
    `spatialReference must be WGS84 or Web Mercator, received ${wkid ?? wktName ?? 'an unknown system'}`,
  );
}
