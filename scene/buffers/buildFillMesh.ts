import { ShapeUtils, Vector2 } from 'three';

import type { Feature } from '@/contract/features';
import { listPolygons, type Position } from '@/contract/geometry';
import type { LocalFrame } from '@/domain/geodesy/localFrame';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import type { BuildSettings } from './buildSettings';
import type { PathGroup } from './groupPaths';
import { packColor } from './packSymbol';
import { splitPolygon } from './splitPolygon';
import { FILL_LAYOUT } from './vertexLayouts';

export interface FillMesh {
  records: Float32Array;
  indices: Uint32Array;
}

function projectRing(ring: Position[], frame: LocalFrame): Vector2[] {
  const enu = { eastM: 0, northM: 0, upM: 0 };
  return ring.map((position) => {
    frame.writeEnu(position[1], position[0], 0, enu);
    return new Vector2(enu.eastM, enu.northM);
  });
}

/** Triangulates the polygons that have a ring in `group`, in `FILL_LAYOUT`. */
export function buildFillMesh(
  group: PathGroup,
  features: readonly Feature[],
  settings: BuildSettings,
  frame: LocalFrame,
): FillMesh {
  const resolveSymbol = createSymbolResolver(settings.renderer);
  const records: number[] = [];
  const indices: number[] = [];

  for (const featureIndex of new Set(group.featureIndices)) {
    const { geometry, attributes } = features[featureIndex];
    const { color } = resolveSymbol(attributes);
    if (color[3] === 0) continue;
    const packedColor = packColor(color);
    const pieces = listPolygons(geometry).flatMap((polygon) =>
      splitPolygon(polygon.map((ring) => projectRing(ring, frame))),
    );
    for (const rings of pieces) {
      const firstIndex = records.length / FILL_LAYOUT.stride;
      // This removes each ring's closing vertex, so it must precede the copy of the vertices.
      for (const triangle of ShapeUtils.triangulateShape(rings[0], rings.slice(1))) {
        indices.push(firstIndex + triangle[0], firstIndex + triangle[1], firstIndex + triangle[2]);
      }
      for (const { x, y } of rings.flat()) records.push(x, y, packedColor, color[3], featureIndex);
    }
  }
  return { records: new Float32Array(records), indices: new Uint32Array(indices) };
}
