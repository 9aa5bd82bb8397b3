import type { Geometry } from '@/contract/geometry';
import type { GeometryType } from '@/contract/layers';

/** Classifies a feature's own geometry, which can contradict the `geometryType` of its layer. */
export function getGeometryType({ type }: Geometry): GeometryType {
  if (type === 'Point' || type === 'MultiPoint') return 'point';
  return type === 'Polygon' || type === 'MultiPolygon' ? 'polygon' : 'polyline';
}
