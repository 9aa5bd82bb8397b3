import { Magnetometer } from 'expo-sensors';

import type { Unsubscribe } from '../subscription';
import type { LocationService } from './locationService';

/** The widest figure without a calibration prompt, which a good compass could never clear. */
const MIN_HEADING_ACCURACY_DEG = 15;
/** The Earth's field is between 22 and 67 µT everywhere, by the World Magnetic Model. */
const MIN_FIELD_STRENGTH_UT = 20;
const MAX_FIELD_STRENGTH_UT = 70;
const UPDATE_INTERVAL_MS = 250;

/**
 * On Android, expo-location reports the latest status of the magnetometer or the accelerometer, so
 * the best level does not prove a good compass. This widens that level, and reports an unknown
 * accuracy while the measured field cannot be the Earth's.
 */
export function watchAndroidHeadingAccuracy(
  watchReportedAccuracy: LocationService['watchHeadingAccuracy'],
  onAccuracy: (headingAccDeg: number | null) => void,
): Unsubscribe {
  let accuracyDeg: number | null = null;
  let isFieldPlausible = false;

  function publishAccuracy(): void {
    onAccuracy(isFieldPlausible ? accuracyDeg : null);
  }

  const stopReports = watchReportedAccuracy((reportedDeg) => {
    accuracyDeg = reportedDeg === null ? null : Math.max(reportedDeg, MIN_HEADING_ACCURACY_DEG);
    publishAccuracy();
  });
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = Magnetometer.addListener(({ x, y, z }) => {
    const strengthUt = Math.hypot(x, y, z);
    isFieldPlausible = strengthUt >= MIN_FIELD_STRENGTH_UT && strengthUt <= MAX_FIELD_STRENGTH_UT;
    publishAccuracy();
  });
  return () => {
    stopReports();
    subscription.remove();
  };
}
