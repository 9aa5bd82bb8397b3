import { computeDeclinationDeg } from '@/domain/positioning/declination';
import type { MotionSample } from '@/domain/positioning/motionSample';
import type { MotionService } from '@/services/motion/motionService';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { buildMotionSample, type MotionValues } from '../builders/positioningBuilders';
import { createPeriodicSource } from './periodicSource';

export interface FakeMotion extends MotionService {
  /** Changes the given values. The pose follows at once, as after a pause of the sensor. */
  setAttitude(changes: Partial<MotionValues>): void;
  setAvailable(isAvailable: boolean): void;
  getSubscriberCount(): number;
}

export const WALKING_ACCELERATION_MPS2 = 1.5;
const SAMPLE_INTERVAL_MS = 100;
const SENSOR_PAUSE_MS = 1000;

/** Keeps reporting a walking user at `TEST_ORIGIN` who looks true north and 20° down. */
export function createFakeMotion(): FakeMotion {
  let isAvailable = true;
  let pausedMs = 0;
  const values: Partial<MotionValues> = {
    declinationDeg: computeDeclinationDeg(TEST_ORIGIN, Date.now()),
    accelerationMps2: WALKING_ACCELERATION_MPS2,
  };

  const readSample = (): MotionSample =>
    buildMotionSample({ ...values, sensorTimeMs: performance.now() + pausedMs });
  const samples = createPeriodicSource(readSample, SAMPLE_INTERVAL_MS);

  return {
    isAvailable: async () => isAvailable,
    watchMotion: (onSample) => samples.subscribe((sample) => isAvailable && onSample(sample)),
    setAttitude(changes) {
      Object.assign(values, changes);
      pausedMs += SENSOR_PAUSE_MS;
      samples.emitValue(readSample());
    },
    setAvailable: (value) => void (isAvailable = value),
    getSubscriberCount: samples.getSubscriberCount,
  };
}
