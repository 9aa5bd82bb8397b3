import type { Feature } from '@/contract/features';
import { listPaths, type Position } from '@/contract/geometry';
import { computeBearingDeg } from '@/domain/geodesy/angles';
import { computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import { getGeometryType } from '@/domain/geometry/geometryType';

import type { OrientedPosition } from './content/portalMap';

/** About 220 m of latitude, which is close to the radius that AR loads. */
const AREA_CELL_SIZE_DEG = 0.002;
/** About 22 m, which holds the assets of one junction. */
const JUNCTION_CELL_SIZE_DEG = 0.0002;
/** The user stands this far before a vertex, where a network usually has a junction to look at. */
const VIEWING_DISTANCE_M = 12;

/** Returns a function that counts the features with a vertex in the grid cell of a position. */
function createCellCounter(
  features: Feature[],
  cellSizeDeg: number,
): (position: Position) => number {
  const getCellKey = ([lon, lat]: Position): string =>
    `${Math.floor(lon / cellSizeDeg)},${Math.floor(lat / cellSizeDeg)}`;
  const featureCounts = new Map<string, number>();
  for (const { geometry } of features) {
    for (const cellKey of new Set(listPaths(geometry).flat().map(getCellKey))) {
      featureCounts.set(cellKey, (featureCounts.get(cellKey) ?? 0) + 1);
    }
  }
  return (position) => featureCounts.get(getCellKey(position)) ?? 0;
}

/** Without lines, each vertex is approached from the south. */
function listApproaches(features: Feature[]): { start: Position; end: Position }[] {
  const segments = features
    .filter(({ geometry }) => getGeometryType(geometry) === 'polyline')
    .flatMap(({ geometry }) => listPaths(geometry))
    .flatMap((path) => path.slice(1).map((end, index) => ({ start: path[index], end })));
  if (segments.length > 0) return segments;
  return features
    .flatMap(({ geometry }) => listPaths(geometry).flat())
    .map((end) => ({ start: [end[0], end[1] - AREA_CELL_SIZE_DEG], end }));
}

/** Finds a position on a line in the densest part of `features`, facing along that line. */
export function findStartPosition(features: Feature[]): OrientedPosition {
  const countInArea = createCellCounter(features, AREA_CELL_SIZE_DEG);
  const countAtJunction = createCellCounter(features, JUNCTION_CELL_SIZE_DEG);
  const candidates = listApproaches(features).map(({ start, end }) => {
    const target = { lat: end[1], lon: end[0] };
    const { eastM, northM } = computeOffset(target, { lat: start[1], lon: start[0] });
    const lengthM = Math.hypot(eastM, northM);
    const score = countInArea(end) * countAtJunction(end) * Math.min(lengthM, VIEWING_DISTANCE_M);
    return { target, eastM, northM, lengthM, score };
  });
  const { target, eastM, northM, lengthM } = candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best,
  );
  const fraction = Math.min(VIEWING_DISTANCE_M / lengthM, 1);
  return {
    ...translatePosition(target, eastM * fraction, northM * fraction),
    headingDeg: computeBearingDeg(-eastM, -northM),
  };
}
