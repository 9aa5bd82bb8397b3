import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './angles';

export interface LatLon {
  lat: number;
  lon: number;
}

/** `altM` is the height above the WGS84 ellipsoid and defaults to 0. */
export interface GeodeticPoint extends LatLon {
  altM?: number;
}

export interface Enu {
  eastM: number;
  northM: number;
  upM: number;
}

export interface LocalFrame {
  origin: GeodeticPoint;
  convertToEnu(point: GeodeticPoint): Enu;
  /** The allocation-free form of `convertToEnu`, for per-vertex and per-frame code. */
  writeEnu(lat: number, lon: number, altM: number, target: Enu): void;
  convertToGeodetic(enu: Enu): Required<GeodeticPoint>;
}

const SEMI_MAJOR_AXIS_M = 6378137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const POLAR_SCALE = 1 - ECCENTRICITY_SQUARED;
/** Each iteration divides the latitude error by about 150. */
const LATITUDE_ITERATION_COUNT = 5;

const { sin, cos, sqrt, atan2, hypot } = Math;

function computePrimeVerticalRadiusM(sinLat: number): number {
  return SEMI_MAJOR_AXIS_M / sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
}

/**
 * Creates the east/north/up frame at `origin`. Conversions are exact: they go through
 * Earth-centred coordinates whose x axis is rotated to the origin's meridian.
 */
export function createLocalFrame(origin: GeodeticPoint): LocalFrame {
  const { lon: originLon, altM: originAltM = 0 } = origin;
  const originSinLat = sin(origin.lat * RADIANS_PER_DEGREE);
  const originCosLat = cos(origin.lat * RADIANS_PER_DEGREE);
  const originRadiusM = computePrimeVerticalRadiusM(originSinLat);
  const originX = (originRadiusM + originAltM) * originCosLat;
  const originZ = (originRadiusM * POLAR_SCALE + originAltM) * originSinLat;

  function writeEnu(lat: number, lon: number, altM: number, target: Enu): void {
    const latRad = lat * RADIANS_PER_DEGREE;
    const deltaLonRad = (lon - originLon) * RADIANS_PER_DEGREE;
    const sinLat = sin(latRad);
    const radiusM = computePrimeVerticalRadiusM(sinLat);
    const axisDistanceM = (radiusM + altM) * cos(latRad);
    const deltaX = axisDistanceM * cos(deltaLonRad) - originX;
    const deltaZ = (radiusM * POLAR_SCALE + altM) * sinLat - originZ;
    target.eastM = axisDistanceM * sin(deltaLonRad);
    target.northM = originCosLat * deltaZ - originSinLat * deltaX;
    target.upM = originCosLat * deltaX + originSinLat * deltaZ;
  }

  function convertToEnu({ lat, lon, altM = 0 }: GeodeticPoint): Enu {
    const enu = { eastM: 0, northM: 0, upM: 0 };
    writeEnu(lat, lon, altM, enu);
    return enu;
  }

  function convertToGeodetic({ eastM, northM, upM }: Enu): Required<GeodeticPoint> {
    const x = originX + originCosLat * upM - originSinLat * northM;
    const z = originZ + originSinLat * upM + originCosLat * northM;
    const axisDistanceM = hypot(x, eastM);
    let latRad = atan2(z, axisDistanceM * POLAR_SCALE);
    for (let iteration = 0; iteration < LATITUDE_ITERATION_COUNT; iteration++) {
      const radiusM = computePrimeVerticalRadiusM(sin(latRad));
      latRad = atan2(z + ECCENTRICITY_SQUARED * radiusM * sin(latRad), axisDistanceM);
    }
    const surfaceDistanceM = SEMI_MAJOR_AXIS_M ** 2 / computePrimeVerticalRadiusM(sin(latRad));
    return {
      lat: latRad / RADIANS_PER_DEGREE,
      lon: normalizeSignedDeg(originLon + atan2(eastM, x) / RADIANS_PER_DEGREE),
      altM: axisDistanceM * cos(latRad) + z * sin(latRad) - surfaceDistanceM,
    };
  }

  return { origin, convertToEnu, writeEnu, convertToGeodetic };
}
