import type { ZMode } from '@/contract/layers';
import type { MapLayer } from '@/domain/layers/mapLayer';
import type { NumberRange } from '@/domain/math/numberRange';

/** The value that decides the depth of one vertex. */
export type DepthBasis = 'relativeZ' | 'depthField' | 'inferredZ' | 'elevation' | 'depthOffset';

export type DepthReference = MapLayer['depthReference'];

/** A z of greater magnitude is an elevation even when `zMode` is `relative`. */
export const MAX_RELATIVE_Z_M = 60;

/** An elevation further from the receiver's ground has another datum or unit, or is wrong. */
export const MAX_ELEVATION_DIFFERENCE_M = 15;

/** Without a `zMode`, a z from this value to 0 is relative to the ground. */
const MIN_INFERRED_Z_M = -10;

/** Includes all land, and excludes a placeholder such as -9999 in metres or feet. */
export const ELEVATION_RANGE_M: NumberRange = { min: -500, max: 9000 };

/** `zM` is 0 for a vertex without z. Returns null when z is missing. */
export function classifyZ(
  zM: number,
  zMode: ZMode | null,
): 'relativeZ' | 'inferredZ' | 'elevation' | null {
  const isPresent = zM !== 0 && zM > ELEVATION_RANGE_M.min && zM < ELEVATION_RANGE_M.max;
  if (!isPresent) return null;
  if (zMode === 'relative' && zM >= -MAX_RELATIVE_Z_M && zM <= MAX_RELATIVE_Z_M) return 'relativeZ';
  if (zMode === null && zM >= MIN_INFERRED_Z_M && zM < 0) return 'inferredZ';
  return 'elevation';
}

/** A recorded value takes precedence over an estimate, and an estimate over the layer's offset. */
export function selectDepthBasis(
  zM: number,
  zMode: ZMode | null,
  hasFieldDepth: boolean,
): DepthBasis {
  const zBasis = classifyZ(zM, zMode);
  if (hasFieldDepth && zBasis !== 'relativeZ') return 'depthField';
  return zBasis ?? 'depthOffset';
}

export function isElevationNearGround(elevationM: number, groundElevationM: number): boolean {
  return Math.abs(elevationM - groundElevationM) <= MAX_ELEVATION_DIFFERENCE_M;
}

/** Returns the height of a pipe's axis above the part that its depth refers to. */
export function computeCenterOffsetM(reference: DepthReference, diameterM: number | null): number {
  if (diameterM === null) return 0;
  if (reference === 'top') return -diameterM / 2;
  return reference === 'invert' ? diameterM / 2 : 0;
}
