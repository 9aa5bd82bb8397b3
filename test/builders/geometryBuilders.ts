import type { Feature } from '@/contract/features';
import type { Geometry, Position } from '@/contract/geometry';

import { buildFeature, buildPosition } from './layerBuilders';

/** Metres from `TEST_ORIGIN`, and an optional raw z. */
type Offset = [eastM: number, northM: number, z?: number];

export function buildPointGeometry(...offset: Offset): Geometry {
  return { type: 'Point', coordinates: buildPosition(...offset) };
}

export function buildLineGeometry(...offsets: Offset[]): Geometry {
  return { type: 'LineString', coordinates: offsets.map((offset) => buildPosition(...offset)) };
}

/** Builds a main that runs from south to north, `eastM` east of `TEST_ORIGIN`. */
export function buildMainGeometry(eastM: number, z?: number): Geometry {
  return buildLineGeometry([eastM, -50, z], [eastM, 50, z]);
}

/** Builds a closed square ring whose centre is at an offset from `TEST_ORIGIN`. */
export function buildSquareRing(halfSideM: number, eastM = 0, northM = 0): Position[] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([x, y]) => buildPosition(eastM + x * halfSideM, northM + y * halfSideM));
}

export function buildLineFeature(objectId: number, ...coordinates: Position[]): Feature {
  return buildFeature({ objectId, geometry: { type: 'LineString', coordinates } });
}
