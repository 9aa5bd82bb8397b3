import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import type { Enu } from '@/domain/geodesy/localFrame';

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

// The functions that run for every frame or sensor sample modify an argument and allocate nothing.

export function createIdentityQuaternion(): Quaternion {
  return { x: 0, y: 0, z: 0, w: 1 };
}

export function copyQuaternion(source: Readonly<Quaternion>, target: Quaternion): void {
  target.x = source.x;
  target.y = source.y;
  target.z = source.z;
  target.w = source.w;
}

/** Turns a camera-to-ENU rotation about the vertical, so that its heading grows by `angleDeg`. */
export function addHeading(orientation: Quaternion, angleDeg: number): void {
  const { x, y, z, w } = orientation;
  const sine = Math.sin((-angleDeg * RADIANS_PER_DEGREE) / 2);
  const cosine = Math.cos((angleDeg * RADIANS_PER_DEGREE) / 2);
  orientation.x = cosine * x - sine * y;
  orientation.y = cosine * y + sine * x;
  orientation.z = cosine * z + sine * w;
  orientation.w = cosine * w - sine * z;
}

/** Turns the camera about its view direction, so that its right edge drops by `angleDeg`. */
export function addRoll(orientation: Quaternion, angleDeg: number): void {
  const { x, y, z, w } = orientation;
  const sine = Math.sin((-angleDeg * RADIANS_PER_DEGREE) / 2);
  const cosine = Math.cos((angleDeg * RADIANS_PER_DEGREE) / 2);
  orientation.x = cosine * x + sine * y;
  orientation.y = cosine * y - sine * x;
  orientation.z = cosine * z + sine * w;
  orientation.w = cosine * w - sine * z;
}

export function computeDotProduct(left: Quaternion, right: Quaternion): number {
  return left.x * right.x + left.y * right.y + left.z * right.z + left.w * right.w;
}

/** Returns the angle of the shortest rotation between two orientations. */
export function computeSeparationDeg(left: Quaternion, right: Quaternion): number {
  const cosine = Math.min(1, Math.abs(computeDotProduct(left, right)));
  return (2 * Math.acos(cosine)) / RADIANS_PER_DEGREE;
}

/** Sets `target` to `targetWeight × target + otherWeight × other`, component by component. */
export function combineQuaternions(
  target: Quaternion,
  targetWeight: number,
  other: Readonly<Quaternion>,
  otherWeight: number,
): void {
  target.x = targetWeight * target.x + otherWeight * other.x;
  target.y = targetWeight * target.y + otherWeight * other.y;
  target.z = targetWeight * target.z + otherWeight * other.z;
  target.w = targetWeight * target.w + otherWeight * other.w;
}

export function scaleQuaternion(target: Quaternion, factor: number): void {
  combineQuaternions(target, factor, target, 0);
}

/** Returns the unit vector along which the camera looks: its -Z axis. */
export function computeViewDirection({ x, y, z, w }: Readonly<Quaternion>): Enu {
  return {
    eastM: -2 * (x * z + w * y),
    northM: -2 * (y * z - w * x),
    upM: 2 * (x * x + y * y) - 1,
  };
}

/** Returns the unit vector that points up the screen: the camera's +Y axis. */
export function computeScreenUpDirection({ x, y, z, w }: Readonly<Quaternion>): Enu {
  return {
    eastM: 2 * (x * y - w * z),
    northM: 1 - 2 * (x * x + z * z),
    upM: 2 * (y * z + w * x),
  };
}
