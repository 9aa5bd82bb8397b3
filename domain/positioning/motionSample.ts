import type { DeviceAttitude } from './cameraAttitude';

export interface MotionSample extends DeviceAttitude {
  /** Magnitude of the acceleration without gravity. */
  accelerationMps2: number;
  /** When the sensor measured the sample, on a clock of its own. Only differences have meaning. */
  sensorTimeMs: number;
}
