import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';

import { applyNudge, computeNudgedCameraHeightM } from './applyNudge';
import type { Nudge } from './nudge';
import { createPose, type Pose } from './pose';
import { computeViewDirection } from './quaternion';

export interface CrosshairGroundPoint extends LatLon {
  /** Horizontal distance from the user. */
  distanceM: number;
}

/** Further away the view is within half a degree of the horizon, which is the sensor's noise. */
const MAX_DISTANCE_M = 200;

/** Returns the map position under the centre of the screen, or null at or above the horizon. */
export function computeCrosshairGroundPoint(
  pose: Readonly<Pose>,
  nudge: Nudge,
  cameraHeightM: number,
): CrosshairGroundPoint | null {
  if (!pose.hasPosition || !pose.hasOrientation) return null;
  const camera = applyNudge(pose, nudge, createPose());
  const heightM = computeNudgedCameraHeightM(cameraHeightM, nudge);
  const view = computeViewDirection(camera.orientation);
  if (heightM <= 0 || view.upM >= 0) return null;

  const rayLengthM = heightM / -view.upM;
  const eastM = view.eastM * rayLengthM;
  const northM = view.northM * rayLengthM;
  const distanceM = Math.hypot(eastM, northM);
  if (distanceM > MAX_DISTANCE_M) return null;
  return { ...translatePosition(camera, eastM, northM), distanceM };
}
