import type { Nudge } from './nudge';
import type { Pose } from './pose';
import { addHeading, copyQuaternion } from './quaternion';
import { shiftPosition } from './shiftPosition';

/** Writes to `target` the pose from which the overlay appears moved by `nudge`, and returns it. */
export function applyNudge(pose: Readonly<Pose>, nudge: Nudge, target: Pose): Pose {
  target.hasPosition = pose.hasPosition;
  target.hasOrientation = pose.hasOrientation;
  target.lat = pose.lat;
  target.lon = pose.lon;
  shiftPosition(target, -nudge.dEastM, -nudge.dNorthM);
  copyQuaternion(pose.orientation, target.orientation);
  addHeading(target.orientation, -nudge.rotDeg);
  return target;
}

/** Returns the height of the camera above the overlay's ground, which `nudge` raises or lowers. */
export function computeNudgedCameraHeightM(cameraHeightM: number, nudge: Nudge): number {
  return cameraHeightM - nudge.dUpM;
}
