import type { Unsubscribe } from '../subscription';

export interface MotionSample {
  /** Selects the world frame of `rotation`. */
  platform: 'ios' | 'android';
  /** DeviceMotion's Euler angles in radians, from magnetic north. */
  rotation: { alpha: number; beta: number; gamma: number };
  /** Rotation of the user interface: 90 when the top edge of the phone points left. */
  screenRotationDeg: number;
  /** Magnitude of the acceleration without gravity. */
  accelerationMps2: number;
}

export interface MotionService {
  isAvailable(): Promise<boolean>;
  watchMotion(onSample: (sample: MotionSample) => void): Unsubscribe;
}
