import type { Enu, LatLon } from '@/domain/geodesy/localFrame';
import type { Quaternion } from '@/domain/positioning/quaternion';

export type CameraLens =
  { type: 'perspective'; focalLengthPx: number } | { type: 'orthographic'; metersPerPx: number };

/** An asset has faded out at this multiple of a camera's `rangeM`. */
export const RANGE_FADE_END_RATIO = 1.25;
/** Further than any two points on Earth, and finite so that a shader can divide by it. */
export const UNLIMITED_RANGE_M = 1e9;

/** A camera in map coordinates, so that callers need not know the scene's local origin. */
export interface SceneCamera {
  /** The ground position of interest: the user in AR, the centre of a map or an orbit. */
  anchor: LatLon;
  /** From `anchor` to the eye. */
  offset: Enu;
  /** Camera-to-ENU rotation at `anchor`. The identity looks straight down with north up. */
  orientation: Quaternion;
  lens: CameraLens;
  /** Assets further than this from `anchor` fade out. Without it, none does. */
  rangeM?: number;
}
