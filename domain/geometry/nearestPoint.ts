import { listPaths, listPolygons, type Geometry, type Position } from '@/contract/geometry';
import { computeBearingDeg } from '@/domain/geodesy/angles';
import {
  createLocalFrame,
  type Enu,
  type LatLon,
  type LocalFrame,
} from '@/domain/geodesy/localFrame';

import { interpolateZ, type GeometryPoint } from './geometryPoints';

/** For a polygon this is the nearest point of its boundary, also from the inside. */
export interface NearestPoint extends GeometryPoint {
  /** Horizontal distance. It is `Infinity` for a geometry without vertices. */
  distanceM: number;
  /** Direction to the point, clockwise from true north. */
  bearingDeg: number;
  isInside: boolean;
}

/** The nearest point found so far. */
interface Candidate extends Enu {
  squaredDistance: number;
  z: number | null;
  /** The vector of the segment that holds the point. */
  deltaEastM: number;
  deltaNorthM: number;
}

/** Returns the position, from 0 to 1, of the segment's nearest point to the origin. */
function computeNearestRatio(start: Enu, deltaEastM: number, deltaNorthM: number): number {
  const projection = -(start.eastM * deltaEastM + start.northM * deltaNorthM);
  if (projection <= 0) return 0;
  const squaredLength = deltaEastM * deltaEastM + deltaNorthM * deltaNorthM;
  return projection >= squaredLength ? 1 : projection / squaredLength;
}

function crossesEastAxis(start: Enu, end: Enu): boolean {
  if (start.northM > 0 === end.northM > 0) return false;
  const ratio = start.northM / (start.northM - end.northM);
  return start.eastM + (end.eastM - start.eastM) * ratio > 0;
}

/**
 * Updates `nearest` with the segments of `path` and returns how many of them cross the positive
 * east axis. A ring starts at its last vertex, which closes it if the data did not.
 */
function scanPath(
  path: Position[],
  isRing: boolean,
  frame: LocalFrame,
  nearest: Candidate,
): number {
  if (path.length === 0) return 0;
  let previous = path[isRing ? path.length - 1 : 0];
  const start = frame.convertToEnu({ lat: previous[1], lon: previous[0] });
  const end = { eastM: 0, northM: 0, upM: 0 };
  let crossingCount = 0;
  for (const vertex of path) {
    frame.writeEnu(vertex[1], vertex[0], 0, end);
    const deltaEastM = end.eastM - start.eastM;
    const deltaNorthM = end.northM - start.northM;
    const ratio = computeNearestRatio(start, deltaEastM, deltaNorthM);
    const eastM = start.eastM + deltaEastM * ratio;
    const northM = start.northM + deltaNorthM * ratio;
    const squaredDistance = eastM * eastM + northM * northM;
    const hasLength = deltaEastM !== 0 || deltaNorthM !== 0;
    const isTie = squaredDistance === nearest.squaredDistance;
    if (squaredDistance < nearest.squaredDistance || (isTie && hasLength)) {
      nearest.squaredDistance = squaredDistance;
      nearest.eastM = eastM;
      nearest.northM = northM;
      nearest.upM = start.upM + (end.upM - start.upM) * ratio;
      nearest.z = interpolateZ(previous, vertex, ratio);
      nearest.deltaEastM = deltaEastM;
      nearest.deltaNorthM = deltaNorthM;
    }
    if (isRing && crossesEastAxis(start, end)) crossingCount++;
    start.eastM = end.eastM;
    start.northM = end.northM;
    start.upM = end.upM;
    previous = vertex;
  }
  return crossingCount;
}

function scanGeometry(geometry: Geometry, frame: LocalFrame): Candidate & { isInside: boolean } {
  const nearest = {
    eastM: 0,
    northM: 0,
    upM: 0,
    squaredDistance: Infinity,
    z: null,
    deltaEastM: 0,
    deltaNorthM: 0,
    isInside: false,
  };
  const polygons = listPolygons(geometry);
  if (polygons.length === 0) {
    for (const path of listPaths(geometry)) scanPath(path, false, frame, nearest);
  }
  for (const rings of polygons) {
    let crossingCount = 0;
    for (const ring of rings) crossingCount += scanPath(ring, true, frame, nearest);
    // The even-odd rule excludes holes whatever the winding order of the rings.
    if (crossingCount % 2 === 1) nearest.isInside = true;
  }
  return nearest;
}

/** Returns the distance from the origin of `frame` to `geometry`, which is 0 inside a polygon. */
export function computeProximityM(geometry: Geometry, frame: LocalFrame): number {
  const { squaredDistance, isInside } = scanGeometry(geometry, frame);
  return isInside ? 0 : Math.sqrt(squaredDistance);
}

export function findNearestPoint(geometry: Geometry, from: LatLon): NearestPoint {
  const frame = createLocalFrame({ lat: from.lat, lon: from.lon });
  const nearest = scanGeometry(geometry, frame);
  const { lat, lon } = frame.convertToGeodetic(nearest);
  // A long segment is a chord below the ellipsoid, so the distance is taken to the point above it.
  const { eastM, northM, upM } = frame.convertToEnu({ lat, lon });
  return {
    lat,
    lon,
    z: nearest.z,
    distanceM: nearest.squaredDistance === Infinity ? Infinity : Math.hypot(eastM, northM, upM),
    bearingDeg: computeBearingDeg(eastM, northM),
    isInside: nearest.isInside,
  };
}

/** Returns the bearing of the segment of `geometry` that is nearest to `from`. */
export function findNearestSegmentBearingDeg(geometry: Geometry, from: LatLon): number {
  const frame = createLocalFrame({ lat: from.lat, lon: from.lon });
  const { deltaEastM, deltaNorthM } = scanGeometry(geometry, frame);
  return computeBearingDeg(deltaEastM, deltaNorthM);
}
