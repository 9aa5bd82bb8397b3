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
