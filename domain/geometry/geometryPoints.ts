import { listPaths, type Geometry, type Position } from '@/contract/geometry';
import type { LatLon } from '@/domain/geodesy/localFrame';

/** A position on a geometry. `z` is in the layer's `zUnit`, and null when it is missing. */
export interface GeometryPoint extends LatLon {
  z: number | null;
}

/** These stand for "no z". Interpolating towards one would give a plausible but invented height. */
const Z_PLACEHOLDERS = new Set([0, -999, -9999, -99999]);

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
export function getFirstVertex(geometry: Geometry): GeometryPoint {
  const position = listPaths(geometry)[0][0];
  return { lat: position[1], lon: position[0], z: readZ(position) };
}
