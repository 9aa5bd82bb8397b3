import type { Geometry, Position } from '@/contract/geometry';
import type { LatLon } from '@/domain/geodesy/localFrame';

/** These stand for "no z". Interpolating towards one would give a plausible but invented height. */
const Z_PLACEHOLDERS = new Set([0, -999, -9999, -99999]);

/** Returns the rings of each part of a polygon, and nothing for another geometry. */
export function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Returns every line or ring of `geometry`. A point is a path of one vertex. */
export function listPaths(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

function readZ(position: Position): number | null {
  const z = position[2] ?? 0;
  return Z_PLACEHOLDERS.has(z) ? null : z;
}

/** Returns z at `ratio` along a segment, or null when it depends on a missing z. */
export function interpolateZ(start: Position, end: Position, ratio: number): number | null {
  const startZ = readZ(start);
  const endZ = readZ(end);
  if (ratio === 0) return startZ;
  if (ratio === 1) return endZ;
  return startZ === null || endZ === null ? null : startZ + (endZ - startZ) * ratio;
}

/** The backend omits features without vertices, so every geometry has one. */
export function getFirstVertex(geometry: Geometry): LatLon & { z: number | null } {
  const position = listPaths(geometry)[0][0];
  return { lat: position[1], lon: position[0], z: readZ(position) };
}
