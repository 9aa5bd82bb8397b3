import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';

import {
  combineQuaternions,
  computeDotProduct,
  computeSeparationDeg,
  copyQuaternion,
  createIdentityQuaternion,
  scaleQuaternion,
  type Quaternion,
} from './quaternion';

export interface OrientationFilter {
  /** The filtered value. Each sample updates it in place. */
  orientation: Readonly<Quaternion>;
  addSample(sample: Readonly<Quaternion>, sensorTimeMs: number): void;
}

const MIN_CUTOFF_HZ = 0.3;
/** The turn rate that adds 1 Hz to the cutoff. */
const REFERENCE_SPEED_DEG_PER_S = 5;
const SPEED_CUTOFF_HZ = 1;
/** After a longer pause of the sensor, the previous orientation says nothing about the next. */
const MAX_SAMPLE_INTERVAL_S = 0.5;
/** A change beyond these is faster than a hand turns a phone. */
const MAX_SPEED_DEG_PER_S = 360;
const JUMP_MARGIN_DEG = 3;

function computeSmoothingWeight(cutoffHz: number, intervalS: number): number {
  return 1 - Math.exp(-2 * Math.PI * cutoffHz * intervalS);
}

/**
 * A one-euro filter (Casiez et al., 2012) on quaternions: a low-pass whose cutoff rises with the
 * turn rate. Here it rises with the square of the rate, which is steadier at rest and lags less.
 */
export function createOrientationFilter(): OrientationFilter {
  const orientation = createIdentityQuaternion();
  const previousSample = createIdentityQuaternion();
  const currentSample = createIdentityQuaternion();
  const derivative: Quaternion = { x: 0, y: 0, z: 0, w: 0 };
  let previousTimeMs = -Infinity;
  let isJumpPending = false;

  function resetFilter(sample: Readonly<Quaternion>): void {
    copyQuaternion(sample, orientation);
    copyQuaternion(sample, previousSample);
    scaleQuaternion(derivative, 0);
  }

  function measureSpeedDegPerS(intervalS: number): number {
    const weight = computeSmoothingWeight(SPEED_CUTOFF_HZ, intervalS);
    combineQuaternions(derivative, 1 - weight, currentSample, weight / intervalS);
    combineQuaternions(derivative, 1, previousSample, -weight / intervalS);
    // A unit quaternion changes at half the angular speed.
    return (2 * Math.sqrt(computeDotProduct(derivative, derivative))) / RADIANS_PER_DEGREE;
  }

  function blendSample(sample: Readonly<Quaternion>, intervalS: number): void {
    // q and -q are one rotation. Interpolation needs the one nearer to the previous sample.
    copyQuaternion(sample, currentSample);
    if (computeDotProduct(sample, previousSample) < 0) scaleQuaternion(currentSample, -1);
    const cutoffHz =
      MIN_CUTOFF_HZ + (measureSpeedDegPerS(intervalS) / REFERENCE_SPEED_DEG_PER_S) ** 2;
    const weight = computeSmoothingWeight(cutoffHz, intervalS);
    combineQuaternions(orientation, 1 - weight, currentSample, weight);
    scaleQuaternion(orientation, 1 / Math.sqrt(computeDotProduct(orientation, orientation)));
    copyQuaternion(currentSample, previousSample);
  }

  function addSample(sample: Readonly<Quaternion>, sensorTimeMs: number): void {
    const intervalS = (sensorTimeMs - previousTimeMs) / 1000;
    if (intervalS === 0) return;
    const isContinuous = intervalS > 0 && intervalS <= MAX_SAMPLE_INTERVAL_S;
    const maxChangeDeg = JUMP_MARGIN_DEG + MAX_SPEED_DEG_PER_S * intervalS;
    const isJump = isContinuous && computeSeparationDeg(sample, previousSample) > maxChangeDeg;

    // Android's Euler angles give isolated outliers when the phone is exactly upright, so a jump
    // counts only once the next sample confirms it.
    isJumpPending = isJump && !isJumpPending;
    if (isJumpPending) return;
    if (isContinuous && !isJump) blendSample(sample, intervalS);
    else resetFilter(sample);
    previousTimeMs = sensorTimeMs;
  }

  return { orientation, addSample };
}
