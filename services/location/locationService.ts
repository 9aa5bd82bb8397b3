import type { PositionFix } from '@/domain/positioning/positionFix';

import type { Unsubscribe } from '../subscription';

/** Both subscriptions need the location permission, and resume by themselves after a failure. */
export interface LocationService {
  /**
   * Reports each fix, and null when location becomes unavailable. The first fix can be an old one
   * from the system's cache, and a phone that does not move may report nothing.
   */
  watchPosition(onFix: (fix: PositionFix | null) => void): Unsubscribe;
  /** Reports the approximate compass accuracy in degrees, or null when it is unknown. */
  watchHeadingAccuracy(onAccuracy: (headingAccDeg: number | null) => void): Unsubscribe;
}
