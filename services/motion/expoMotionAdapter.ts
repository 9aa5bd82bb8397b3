import * as ScreenOrientation from 'expo-screen-orientation';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '@/domain/positioning/motionSample';

import type { Unsubscribe } from '../subscription';
import type { MotionService } from './motionService';

/** Just under one frame: Android sends on a frame only when more than this has elapsed. */
const UPDATE_INTERVAL_MS = 15;

/** These are UIInterfaceOrientation values: in `LANDSCAPE_RIGHT` the top edge points left. */
const IOS_ROTATION_BY_ORIENTATION_DEG: Partial<Record<ScreenOrientation.Orientation, number>> = {
  [ScreenOrientation.Orientation.PORTRAIT_UP]: 0,
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 90,
  [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 180,
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: -90,
};

function watchSamples(
  platform: MotionSample['platform'],
  getScreenRotationDeg: (measurement: DeviceMotionMeasurement) => number,
  onSample: (sample: MotionSample) => void,
): Unsubscribe {
  let previousTimestampS: number | undefined;
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener((measurement) => {
    const { rotation, acceleration } = measurement;
    // Android's first events have no rotation, and later ones repeat the latest sample.
    if (!rotation || rotation.timestamp === previousTimestampS) return;
    previousTimestampS = rotation.timestamp;
    onSample({
      platform,
      rotation,
      screenRotationDeg: getScreenRotationDeg(measurement),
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
function watchIosMotion(onSample: (sample: MotionSample) => void): Unsubscribe {
  let screenRotationDeg = 0;
  function updateRotation(orientation: ScreenOrientation.Orientation): void {
    screenRotationDeg = IOS_ROTATION_BY_ORIENTATION_DEG[orientation] ?? screenRotationDeg;
  }

  void ScreenOrientation.getOrientationAsync().then(updateRotation);
  const subscription = ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) =>
    updateRotation(orientationInfo.orientation),
  );
  const stopSamples = watchSamples('ios', () => screenRotationDeg, onSample);
  return () => {
    subscription.remove();
    stopSamples();
  };
}

export function createExpoMotion(): MotionService {
  return {
    isAvailable: () => DeviceMotion.isAvailableAsync(),
    watchMotion: Platform.OS === 'ios' ? watchIosMotion : watchAndroidMotion,
  };
}
