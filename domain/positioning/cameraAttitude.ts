import { computeBearingDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';

import {
  addHeading,
  addRoll,
  computeScreenUpDirection,
  computeViewDirection,
  createIdentityQuaternion,
  type Quaternion,
} from './quaternion';

export interface DeviceAttitude {
  /** Selects the world frame of `rotation`. */
  platform: 'ios' | 'android';
  /** DeviceMotion's Euler angles in radians, from magnetic north. */
  rotation: { alpha: number; beta: number; gamma: number };
  /** Rotation of the user interface: 90 when the top edge of the phone points left. */
  screenRotationDeg: number;
}

export interface CameraAttitude {
  /** Direction of the view, clockwise from true north. Meaningless when the view is vertical. */
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
  /** Positive when the right edge of the screen is lower. */
  rollDeg: number;
  forwardEnu: [east: number, north: number, up: number];
  upEnu: [east: number, north: number, up: number];
  orientation: Quaternion;
}

/** North is the X axis of the world frame on iOS and the Y axis on Android. */
const FRAME_HEADING_DEG = { ios: -90, android: 0 };
/** Below this pitch the phone lies flat, and a slight tilt reverses the view's heading. */
const FLAT_PITCH_DEG = -70;

/** Writes the rotation from the camera to east/north/up axes that point at magnetic north. */
export function writeMagneticOrientation(attitude: DeviceAttitude, target: Quaternion): void {
  const { alpha, beta, gamma } = attitude.rotation;
  const sinX = Math.sin(beta / 2);
  const cosX = Math.cos(beta / 2);
  const sinY = Math.sin(gamma / 2);
  const cosY = Math.cos(gamma / 2);
  // Both platforms compose their angles as Rz(alpha) · Rx(beta) · Ry(gamma).
  target.x = sinX * cosY;
  target.y = cosX * sinY;
  target.z = sinX * sinY;
  target.w = cosX * cosY;
  addHeading(target, FRAME_HEADING_DEG[attitude.platform] - alpha / RADIANS_PER_DEGREE);
  addRoll(target, attitude.screenRotationDeg);
}

export function convertToAttitude(orientation: Quaternion): CameraAttitude {
  const forward = computeViewDirection(orientation);
  const up = computeScreenUpDirection(orientation);
  const rightEdgeDrop = forward.northM * up.eastM - forward.eastM * up.northM;
  const pitchRad = Math.atan2(forward.upM, Math.hypot(forward.eastM, forward.northM));
  return {
    headingDeg: computeBearingDeg(forward.eastM, forward.northM),
    pitchDeg: pitchRad / RADIANS_PER_DEGREE,
    rollDeg: Math.atan2(rightEdgeDrop, up.upM) / RADIANS_PER_DEGREE,
    forwardEnu: [forward.eastM, forward.northM, forward.upM],
    upEnu: [up.eastM, up.northM, up.upM],
    orientation,
  };
}

/** Returns the pose of the rear camera. `declinationDeg` is positive to the east. */
export function computeCameraAttitude(
  input: DeviceAttitude & { declinationDeg: number },
): CameraAttitude {
  const orientation = createIdentityQuaternion();
  writeMagneticOrientation(input, orientation);
  addHeading(orientation, input.declinationDeg);
  return convertToAttitude(orientation);
}

/** Returns where the user faces: along the view, or along the top edge of a phone held flat. */
export function computeFacingDeg(orientation: Quaternion): number {
  const { headingDeg, pitchDeg, upEnu } = convertToAttitude(orientation);
  return pitchDeg < FLAT_PITCH_DEG ? computeBearingDeg(upEnu[0], upEnu[1]) : headingDeg;
}
