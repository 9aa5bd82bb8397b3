import { writeMagneticOrientation } from './cameraAttitude';
import type { MotionSample } from './motionSample';
import { createOrientationFilter } from './orientationFilter';
import type { Pose } from './pose';
import {
  isTrackAtRest,
  updateEstimate,
  writePosition,
  type PositionEstimate,
} from './positionFilter';
import type { PositionFix, TimedFix } from './positionFix';
import { addHeading, copyQuaternion, createIdentityQuaternion } from './quaternion';
import { createStillnessDetector } from './stillnessDetector';

/** Turns fixes and motion samples into a steady pose. Every `nowMs` is on the monotonic clock. */
export interface PoseFilter {
  addFix(timedFix: TimedFix, nowMs: number): void;
  clearPosition(): void;
  addMotionSample(sample: MotionSample, nowMs: number): void;
  /** Whether neither the motion sensors nor the fixes show any movement. */
  isResting(nowMs: number): boolean;
  /** Writes the pose without allocating. This is the only place where declination is applied. */
  writePose(nowMs: number, declinationDeg: number, target: Pose): void;
}

/** With frozen sensors the overlay would turn with the phone, so it is not drawn at all. */
const ORIENTATION_TIMEOUT_MS = 2000;

function isSameMeasurement(left: PositionFix, right: PositionFix): boolean {
  return left.time === right.time && left.lat === right.lat && left.lon === right.lon;
}

export function createPoseFilter(): PoseFilter {
  const orientationFilter = createOrientationFilter();
  const stillness = createStillnessDetector();
  const sampleOrientation = createIdentityQuaternion();
  let estimate: PositionEstimate | null = null;
  let sampledAtMs = -Infinity;

  return {
    addFix(timedFix, nowMs) {
      if (estimate && isSameMeasurement(estimate.fix, timedFix.fix)) return;
      estimate = updateEstimate(estimate, timedFix, stillness.isStill(nowMs), nowMs);
    },
    clearPosition() {
      estimate = null;
    },
    addMotionSample(sample, nowMs) {
      const { alpha, beta, gamma } = sample.rotation;
      if (!Number.isFinite(alpha + beta + gamma + sample.accelerationMps2)) return;
      writeMagneticOrientation(sample, sampleOrientation);
      orientationFilter.addSample(sampleOrientation, sample.sensorTimeMs);
      stillness.addSample(sample.accelerationMps2, nowMs);
      sampledAtMs = nowMs;
    },
    isResting: (nowMs) =>
      estimate !== null && isTrackAtRest(estimate.track) && stillness.isStill(nowMs),
    writePose(nowMs, declinationDeg, target) {
      target.hasPosition = estimate !== null;
      if (estimate) writePosition(estimate, nowMs, target);
      target.hasOrientation = nowMs - sampledAtMs < ORIENTATION_TIMEOUT_MS;
      copyQuaternion(orientationFilter.orientation, target.orientation);
      addHeading(target.orientation, declinationDeg);
    },
  };
}
