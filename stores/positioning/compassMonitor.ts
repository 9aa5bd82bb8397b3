import { isHeadingAccuracyLow } from '@/domain/positioning/uncertainty';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';

export interface CompassMonitor {
  watchCompass(): Unsubscribe;
  getAccuracyDeg(): number | null;
  isCalibrationNeeded(): boolean;
}

/** Both systems report a poor level for a moment after the compass starts. */
const POOR_ACCURACY_DURATION_MS = 3000;

export function createCompassMonitor({ location, clock }: Services): CompassMonitor {
  let accuracyDeg: number | null = null;
  let poorSinceMs = Infinity;

  return {
    watchCompass() {
      const unsubscribe = location.watchHeadingAccuracy((headingAccDeg) => {
        const isPoor = isHeadingAccuracyLow(headingAccDeg);
        accuracyDeg = headingAccDeg;
        poorSinceMs = isPoor ? Math.min(poorSinceMs, clock.getMonotonicMs()) : Infinity;
      });
      return () => {
        unsubscribe();
        accuracyDeg = null;
        poorSinceMs = Infinity;
      };
    },
    getAccuracyDeg: () => accuracyDeg,
    isCalibrationNeeded: () => clock.getMonotonicMs() - poorSinceMs >= POOR_ACCURACY_DURATION_MS,
  };
}
