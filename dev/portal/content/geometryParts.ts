import type { Extent, Geometry, Position } from '@/contract/geometry';

/** Lists a geometry's paths or rings. The points of a point geometry form one part. */
export function listParts(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function computeExtent(geometries: Geometry[]): Extent {
  const extent = { xmin: Infinity, ymin: Infinity, xmax: -Infinity, ymax: -Infinity };
  for (const [lon, lat] of geometries.flatMap(listParts).flat()) {
    extent.xmin = Math.min(extent.xmin, lon);
    extent.ymin = Math.min(extent.ymin, lat);
    extent.xmax = Math.max(extent.xmax, lon);
    extent.ymax = Math.max(extent.ymax, lat);
  }
  return extent;
}
