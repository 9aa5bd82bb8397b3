import type { PositionFix } from '@/domain/positioning/positionFix';

import type { Unsubscribe } from '../subscription';

export interface LocationService {
  watchPosition(onFix: (fix: PositionFix) => void, onError: (error: Error) => void): Unsubscribe;
  /** Reports the approximate compass accuracy in degrees, or null when it is unknown. */
  watchHeadingAccuracy(onAccuracy: (headingAccDeg: number | null) => void): Unsubscribe;
}
