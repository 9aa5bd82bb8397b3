import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { MotionSample } from '@/domain/positioning/motionSample';
import type { Pose } from '@/domain/positioning/pose';
import type { PositionFix } from '@/domain/positioning/positionFix';

import { TEST_ORIGIN } from './layerBuilders';

interface ViewAngles {
  /** Clockwise from true north. */
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export interface MotionValues extends ViewAngles, Omit<MotionSample, 'rotation'> {
  declinationDeg: number;
}

// Rotations are composed with three.js, independently of the app's own quaternion code.

function buildZRotation(angleDeg: number): Quaternion {
  return new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), MathUtils.degToRad(angleDeg));
}

function buildCameraRotation(angles: Partial<ViewAngles>): Quaternion {
  const { headingDeg = 0, pitchDeg = -20, rollDeg = 0 } = angles;
  const tilt = new Quaternion().setFromEuler(new Euler(MathUtils.degToRad(90 + pitchDeg), 0, 0));
  return buildZRotation(-headingDeg).multiply(tilt).multiply(buildZRotation(-rollDeg));
}

/** Builds the position at an offset from `TEST_ORIGIN`. */
export function buildLatLon(eastM: number, northM = 0): LatLon {
  return translatePosition(TEST_ORIGIN, eastM, northM);
}

export function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    ...TEST_ORIGIN,
    hAccM: 3,
    isAccuracyEstimated: false,
    source: 'device',
    fixQuality: 'autonomous',
    time: '2027-01-08T10:00:00.000Z',
    ...overrides,
  };
}

export function buildRtkFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return buildFix({
    source: 'receiver',
    fixQuality: 'rtkFixed',
    hAccM: 0.02,
    vAccM: 0.03,
    altM: 346,
    ...overrides,
  });
}

export function buildPose(values: Partial<LatLon & ViewAngles> = {}): Pose {
  const { lat, lon } = { ...TEST_ORIGIN, ...values };
  const { x, y, z, w } = buildCameraRotation(values);
  return { lat, lon, hasPosition: true, hasOrientation: true, orientation: { x, y, z, w } };
}

/** Builds what DeviceMotion reports for a camera with the given true angles. */
export function buildMotionSample(values: Partial<MotionValues> = {}): MotionSample {
  const { platform = 'ios', screenRotationDeg = 0, declinationDeg = 0 } = values;
  const { accelerationMps2 = 0, sensorTimeMs = 0 } = values;
  const deviceRotation = buildZRotation(declinationDeg - (platform === 'ios' ? 90 : 0))
    .multiply(buildCameraRotation(values))
    .multiply(buildZRotation(screenRotationDeg));
  const { x: beta, y: gamma, z: alpha } = new Euler().setFromQuaternion(deviceRotation, 'ZXY');
  const rotation = { alpha, beta, gamma };
  return { platform, rotation, screenRotationDeg, accelerationMps2, sensorTimeMs };
}
