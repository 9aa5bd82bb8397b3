import { bboxClip } from '@turf/bbox-clip';

import { listPaths, type Extent, type Geometry, type Position } from '@/contract/geometry';
import { computeExtentCenter } from '@/domain/geodesy/extents';

import { getGeometryType } from './geometryType';
import { findNearestPoint } from './nearestPoint';

function doesPathIntersect(path: Position[], { xmin, ymin, xmax, ymax }: Extent): boolean {
  if (path.some(([lon, lat]) => lon > xmin && lon < xmax && lat > ymin && lat < ymax)) return true;
  // Planar clipping would take a segment across the antimeridian the long way round.
  if (path.some(([lon]) => Math.abs(lon - path[0][0]) > 180)) return false;
  const clipped = bboxClip({ type: 'LineString', coordinates: path }, [xmin, ymin, xmax, ymax]);
  return clipped.geometry.coordinates.length > 0;
}

export function intersectsExtent(geometry: Geometry, extent: Extent): boolean {
  if (listPaths(geometry).some((path) => doesPathIntersect(path, extent))) return true;
  const isPolygon = getGeometryType(geometry) === 'polygon';
  return isPolygon && findNearestPoint(geometry, computeExtentCenter(extent)).isInside;
}
