import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PositionFix } from '@/domain/positioning/positionFix';

import type { Unsubscribe } from '../subscription';
import { watchAndroidHeadingAccuracy } from './androidCompassAdapter';
import type { LocationService } from './locationService';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  // Android's dialog about network location would return with every retry, and GNSS needs none.
  mayShowUserSettingsDialog: false,
};

/** The system reports a level from 0 (unknown) to 3 (best), not an angle. */
const HEADING_ACCURACY_BY_LEVEL_DEG = [null, 50, 35, 10];
const RETRY_DELAY_MS = 3000;

function convertLocation({ coords, timestamp }: Location.LocationObject): PositionFix | null {
  // iOS marks an invalid value with a negative accuracy, and Android a missing one with 0.
  const hAccM = coords.accuracy ?? 0;
  const vAccM = coords.altitudeAccuracy ?? 0;
  if (hAccM <= 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    hAccM,
    ...(coords.altitude !== null && vAccM > 0 && { altM: coords.altitude, vAccM }),
    isAccuracyEstimated: false,
    source: 'device',
    fixQuality: 'autonomous',
    time: new Date(timestamp).toISOString(),
  };
}

/** On iOS an error ends the stream for good, so the watch is started again after a delay. */
function watchWithRetry<Value>(
  startWatch: (
    onValue: (value: Value) => void,
    onError: () => void,
  ) => Promise<Location.LocationSubscription>,
  onValue: (value: Value) => void,
  onFailure: () => void,
): Unsubscribe {
  let stopAttempt: Unsubscribe;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function startAttempt(): void {
    let isActive = true;
    const watch = startWatch((value) => isActive && onValue(value), handleFailure).catch(
      handleFailure,
    );
    stopAttempt = () => {
      if (isActive) void watch.then((subscription) => subscription?.remove());
      isActive = false;
    };

    function handleFailure(): undefined {
      if (!isActive) return;
      stopAttempt();
      retryTimer = setTimeout(startAttempt, RETRY_DELAY_MS);
      onFailure();
    }
  }

  startAttempt();
  return () => {
    clearTimeout(retryTimer);
    stopAttempt();
  };
}

function watchReportedAccuracy(onAccuracy: (headingAccDeg: number | null) => void): Unsubscribe {
  return watchWithRetry<Location.LocationHeadingObject>(
    Location.watchHeadingAsync,
    ({ accuracy }) => onAccuracy(HEADING_ACCURACY_BY_LEVEL_DEG[accuracy] ?? null),
    () => onAccuracy(null),
  );
}

export function createExpoLocation(): LocationService {
  return {
    watchPosition: (onFix) =>
      watchWithRetry<Location.LocationObject>(
        (onLocation, onError) => Location.watchPositionAsync(WATCH_OPTIONS, onLocation, onError),
        (location) => onFix(convertLocation(location)),
        () => onFix(null),
      ),
    watchHeadingAccuracy: (onAccuracy) =>
      Platform.OS === 'android'
        ? watchAndroidHeadingAccuracy(watchReportedAccuracy, onAccuracy)
        : watchReportedAccuracy(onAccuracy),
  };
}
