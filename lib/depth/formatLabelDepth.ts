import { listPolygons } from '@/contract/geometry';
import { describeDepth } from '@/domain/depth/describeDepth';
import type { GeometryPoint } from '@/domain/geometry/geometryPoints';
import type { LayerFeature } from '@/domain/layers/layerData';
import type { GroundPoint } from '@/domain/positioning/positionFix';

import type { Formatter } from '../format/formatter';
import { formatStandaloneDepth } from './formatDepth';

/** Returns the depth line of a label that stands at `point`, or null for a polygon. */
export function formatLabelDepth(
  { layer, feature }: LayerFeature,
  point: GeometryPoint,
  groundPoint: GroundPoint | null,
  formatter: Formatter,
): string | null {
  if (listPolygons(feature.geometry).length > 0) return null;
  return formatStandaloneDepth(describeDepth(layer, feature, point, groundPoint), formatter);
}
