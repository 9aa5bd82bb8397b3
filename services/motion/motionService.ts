import type { MotionSample } from '@/domain/positioning/motionSample';

import type { Unsubscribe } from '../subscription';

export interface MotionService {
  isAvailable(): Promise<boolean>;
  watchMotion(onSample: (sample: MotionSample) => void): Unsubscribe;
}
