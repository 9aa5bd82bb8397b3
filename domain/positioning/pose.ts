import type { LatLon } from '@/domain/geodesy/localFrame';

import { createIdentityQuaternion, type Quaternion } from './quaternion';

/** The filtered position and orientation of the phone, without the nudge. Reused every frame. */
export interface Pose extends LatLon {
  hasPosition: boolean;
  hasOrientation: boolean;
  /** Camera-to-ENU rotation. The camera looks along its -Z axis, and +Y is up on the screen. */
  orientation: Quaternion;
}

/** Creates a pose that has neither a position nor an orientation yet. */
export function createPose(): Pose {
  return {
    lat: 0,
    lon: 0,
    hasPosition: false,
    hasOrientation: false,
    orientation: createIdentityQuaternion(),
  };
}
