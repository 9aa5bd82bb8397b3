import type { Geometry, Position } from '@/contract/geometry';
import type { LatLon } from '@/domain/geodesy/localFrame';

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

/** Returns z at `ratio` along a segment, or null when it depends on a missing z (absent or 0). */
export function interpolateZ(start: Position, end: Position, ratio: number): number | null {
  if (ratio === 0) return start[2] || null;
  if (ratio === 1) return end[2] || null;
  return start[2] && end[2] ? start[2] + (end[2] - start[2]) * ratio : null;
}

/** The backend omits features without vertices, so every geometry has one. */
export function getFirstVertex(geometry: Geometry): LatLon & { z: number | null } {
  const [lon, lat, z] = listPaths(geometry)[0][0];
  return { lat, lon, z: z || null };
}
