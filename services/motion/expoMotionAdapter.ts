import * as ScreenOrientation from 'expo-screen-orientation';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '@/domain/positioning/motionSample';

import type { Unsubscribe } from '../subscription';
import { createScreenRotationResolver, type ScreenRotationResolver } from './iosScreenRotation';
import type { MotionService } from './motionService';

/** Just under one frame: Android sends on a frame only when more than this has elapsed. */
const UPDATE_INTERVAL_MS = 15;

function watchSamples(
  platform: MotionSample['platform'],
  getScreenRotationDeg: (measurement: DeviceMotionMeasurement) => number | null,
  onSample: (sample: MotionSample) => void,
): Unsubscribe {
  let previousTimestampS: number | undefined;
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener((measurement) => {
    const { rotation, acceleration } = measurement;
    // Android's first events have no rotation, and later ones repeat the latest sample.
    if (!rotation || rotation.timestamp === previousTimestampS) return;
    previousTimestampS = rotation.timestamp;
    const screenRotationDeg = getScreenRotationDeg(measurement);
    if (screenRotationDeg === null) return;
    onSample({
      platform,
      rotation,
      screenRotationDeg,
      accelerationMps2: acceleration
        ? Math.hypot(acceleration.x, acceleration.y, acceleration.z)
        : 0,
      sensorTimeMs: rotation.timestamp * 1000,
    });
  });
  return () => subscription.remove();
}

/** The event's `orientation` is the display's rotation from the sensor axes, on any tablet. */
function watchAndroidMotion(onSample: (sample: MotionSample) => void): Unsubscribe {
  return watchSamples('android', ({ orientation }) => orientation, onSample);
}

/** The event's `orientation` is how the device is held, which ignores the orientation lock. */
function watchIosMotion(
  resolveRotationDeg: ScreenRotationResolver,
  onSample: (sample: MotionSample) => void,
): Unsubscribe {
  let orientation = ScreenOrientation.Orientation.UNKNOWN;
  function updateOrientation(reportedOrientation: ScreenOrientation.Orientation): void {
    orientation = reportedOrientation;
  }

  void ScreenOrientation.getOrientationAsync().then(updateOrientation);
  const subscription = ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) =>
    updateOrientation(orientationInfo.orientation),
  );
  const stopSamples = watchSamples(
    'ios',
    ({ rotation }) => resolveRotationDeg(orientation, rotation),
    onSample,
  );
  return () => {
    subscription.remove();
    stopSamples();
  };
}

export function createExpoMotion(): MotionService {
  const resolveRotationDeg = createScreenRotationResolver();
  return {
    isAvailable: () => DeviceMotion.isAvailableAsync(),
    watchMotion: (onSample) =>
      Platform.OS === 'ios'
        ? watchIosMotion(resolveRotationDeg, onSample)
        : watchAndroidMotion(onSample),
  };
}
