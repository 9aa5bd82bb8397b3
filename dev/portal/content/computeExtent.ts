import type { Extent, Geometry } from '@/contract/geometry';
import { listPaths } from '@/domain/measurement/geometryPaths';

export function computeExtent(geometries: Geometry[]): Extent {
  const extent = { xmin: Infinity, ymin: Infinity, xmax: -Infinity, ymax: -Infinity };
  for (const [lon, lat] of geometries.flatMap(listPaths).flat()) {
    extent.xmin = Math.min(extent.xmin, lon);
    extent.ymin = Math.min(extent.ymin, lat);
    extent.xmax = Math.max(extent.xmax, lon);
    extent.ymax = Math.max(extent.ymax, lat);
  }
  return extent;
}
