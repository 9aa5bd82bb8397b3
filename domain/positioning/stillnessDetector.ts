export interface StillnessDetector {
  addSample(accelerationMps2: number, nowMs: number): void;
  /** Whether no steps shake the phone. False without recent samples. */
  isStill(nowMs: number): boolean;
}

/** Between a standing person's hand tremor, about 0.2 m/s², and walking, over 1 m/s². */
const MAX_STILL_ACCELERATION_MPS2 = 0.5;
/** About one step, so that a tap on the screen does not count as movement. */
const AVERAGING_TIME_MS = 500;
const MIN_STILL_DURATION_MS = 500;
const SAMPLE_TIMEOUT_MS = 2000;

/** Steady travel in a vehicle also reads as still: an accelerometer cannot sense velocity. */
export function createStillnessDetector(): StillnessDetector {
  let meanAccelerationMps2 = 0;
  let sampledAtMs = -Infinity;
  let movedAtMs = 0;

  return {
    addSample(accelerationMps2, nowMs) {
      const intervalMs = nowMs - sampledAtMs;
      const weight = 1 - Math.exp(-intervalMs / AVERAGING_TIME_MS);
      meanAccelerationMps2 += weight * (accelerationMps2 - meanAccelerationMps2);
      sampledAtMs = nowMs;
      if (meanAccelerationMps2 > MAX_STILL_ACCELERATION_MPS2 || intervalMs >= SAMPLE_TIMEOUT_MS) {
        movedAtMs = nowMs;
      }
    },
    isStill: (nowMs) =>
      nowMs - sampledAtMs < SAMPLE_TIMEOUT_MS && sampledAtMs - movedAtMs >= MIN_STILL_DURATION_MS,
  };
}
