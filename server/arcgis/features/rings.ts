import type { Position } from '@/contract/geometry';

import { MAX_HOLE_EDGE_TEST_COUNT } from '../../limits';

type Ring = Position[];

interface MeasuredRing {
  ring: Ring;
  /** Positive for a counterclockwise ring, which is a hole in ArcGIS. */
  signedArea: number;
}

function measureRing(ring: Ring): MeasuredRing {
  // Offsets from the first vertex keep the precision that a ring of a few centimetres needs.
  const [originX, originY] = ring[0];
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const [startX, startY] = ring[index - 1];
    const [endX, endY] = ring[index];
    doubleArea += (startX - originX) * (endY - originY) - (endX - originX) * (startY - originY);
  }
  return { ring, signedArea: doubleArea / 2 };
}

function containsPoint(ring: Ring, x: number, y: number): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1];
    const end = ring[index];
    if (start[1] > y === end[1] > y) continue;
    const crossingX = start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
    if (x < crossingX) isInside = !isInside;
  }
  return isInside;
}

/** Tests the middle of an edge, because a hole may touch its outer ring at a vertex. */
function containsHole(outer: MeasuredRing, hole: MeasuredRing): boolean {
  const [[startX, startY], [endX, endY]] = hole.ring;
  return (
    -outer.signedArea > hole.signedArea &&
    containsPoint(outer.ring, (startX + endX) / 2, (startY + endY) / 2)
  );
}

export function closeRing(ring: Ring): Ring {
  const first = ring[0];
  const last = ring[ring.length - 1];
  return first[0] === last[0] && first[1] === last[1] && first[2] === last[2]
    ? ring
    : [...ring, first];
}

/**
 * Groups ArcGIS's flat list of closed rings into GeoJSON polygons, whose winding is the reverse.
 * A hole belongs to the smallest outer ring around it. One without any is an outer ring that was
 * digitised in the wrong direction, and is drawn. Returns no polygon beyond the complexity limit.
 */
export function groupRings(rings: Ring[]): Ring[][] {
  const measuredRings = rings.map(measureRing);
  const polygons = measuredRings
    .filter(({ signedArea }) => signedArea <= 0)
    .map((outer) => ({ outer, rings: [outer.ring.toReversed()] }));
  const smallestFirst = polygons.toSorted(
    (left, right) => right.outer.signedArea - left.outer.signedArea,
  );

  const holes = measuredRings.filter(({ signedArea }) => signedArea > 0);
  const outerVertexCount = polygons.reduce((count, { outer }) => count + outer.ring.length, 0);
  if (holes.length * outerVertexCount > MAX_HOLE_EDGE_TEST_COUNT) return [];

  const unenclosedPolygons: Ring[][] = [];
  for (const hole of holes) {
    const polygon = smallestFirst.find(({ outer }) => containsHole(outer, hole));
    if (polygon === undefined) unenclosedPolygons.push([hole.ring]);
    else polygon.rings.push(hole.ring.toReversed());
  }
  return [...polygons.map((polygon) => polygon.rings), ...unenclosedPolygons];
}
