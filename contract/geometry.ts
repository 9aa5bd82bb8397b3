import { z } from 'zod';

/** `[lon, lat]` or `[lon, lat, z]` in WGS84 degrees. z is in the layer's `zUnit`; 0 means missing. */
export type Position = number[];

export type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'MultiPoint'; coordinates: Position[] }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiLineString'; coordinates: Position[][] }
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

/** West, south, east and north bounds in WGS84 degrees. */
export const extentSchema = z.object({
  xmin: z.number(),
  ymin: z.number(),
  xmax: z.number(),
  ymax: z.number(),
});
export type Extent = z.infer<typeof extentSchema>;

/** Formats the `bbox` query parameter. */
export function formatBbox(extent: Extent): string {
  return [extent.xmin, extent.ymin, extent.xmax, extent.ymax].join(',');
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

/** Returns the rings of each part of a polygon, and nothing for another geometry. */
export function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}
