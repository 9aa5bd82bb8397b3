import { Box2, Vector2 } from 'three';

type Axis = 'x' | 'y';

/** Ear clipping takes quadratic time, so larger polygons are cut into pieces first. */
const MAX_PIECE_VERTEX_COUNT = 256;
/** Ends the recursion on a ring that repeats one position many times. */
const MAX_SPLIT_DEPTH = 16;
const MIN_RING_VERTEX_COUNT = 3;

/** Sutherland–Hodgman clipping against both sides of one line. */
function splitRing(ring: Vector2[], axis: Axis, limit: number): [Vector2[], Vector2[]] {
  const lower: Vector2[] = [];
  const upper: Vector2[] = [];
  let previous = ring[ring.length - 1];
  let wasLower = previous[axis] < limit;
  for (let index = 0; index < ring.length; index++) {
    const vertex = ring[index];
    const isLower = (axis === 'x' ? vertex.x : vertex.y) < limit;
    if (isLower !== wasLower) {
      const ratio = (limit - previous[axis]) / (vertex[axis] - previous[axis]);
      const crossing = new Vector2().lerpVectors(previous, vertex, ratio);
      crossing[axis] = limit;
      lower.push(crossing);
      upper.push(crossing);
    }
    (isLower ? lower : upper).push(vertex);
    previous = vertex;
    wasLower = isLower;
  }
  return [lower, upper];
}

function splitWithinBounds(rings: Vector2[][], bounds: Box2, depth: number): Vector2[][][] {
  if (rings[0].length < MIN_RING_VERTEX_COUNT) return [];
  const validRings = rings.filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT);
  const vertexCount = validRings.reduce((sum, ring) => sum + ring.length, 0);
  if (vertexCount <= MAX_PIECE_VERTEX_COUNT || depth === MAX_SPLIT_DEPTH) return [validRings];

  const size = bounds.getSize(new Vector2());
  const axis = size.x > size.y ? 'x' : 'y';
  const limit = bounds.min[axis] + size[axis] / 2;
  const halves = validRings.map((ring) => splitRing(ring, axis, limit));
  const lowerRings = halves.map(([lower]) => lower);
  const upperRings = halves.map(([, upper]) => upper);
  const lowerBounds = bounds.clone();
  const upperBounds = bounds.clone();
  lowerBounds.max[axis] = limit;
  upperBounds.min[axis] = limit;
  return [
    ...splitWithinBounds(lowerRings, lowerBounds, depth + 1),
    ...splitWithinBounds(upperRings, upperBounds, depth + 1),
  ];
}

/** Returns polygons of few vertices that together cover exactly `rings`: an outline, then its holes. */
export function splitPolygon(rings: Vector2[][]): Vector2[][][] {
  return rings.length === 0 ? [] : splitWithinBounds(rings, new Box2().setFromPoints(rings[0]), 0);
}
