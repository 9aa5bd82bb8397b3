import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { computeDeviceUp } from '@/domain/positioning/deviceUp';
import type { MotionSample } from '@/domain/positioning/motionSample';

/** The rear sensor of every iOS device is upright when the top edge points left. */
const IOS_DEVICE_ROTATION_BY_EXIF_ORIENTATION_DEG: Record<number, number> = {
  6: 0,
  1: 90,
  8: 180,
  3: 270,
};

export interface StillRotationTracker {
  addSample(sample: MotionSample): void;
  /**
   * Call at the shutter: the device may turn while the still is processed. The returned function
   * gives the clockwise rotation that gives that still the orientation of the screen.
   */
  freezeRotation(): (exifOrientation: number | undefined) => number;
}

/**
 * expo-camera turns a still upright for how the device is held, even when the interface does not
 * rotate. The overlay follows the interface, so the still must be turned back to match it.
 */
export function createStillRotationTracker(): StillRotationTracker {
  let latestSample: MotionSample | null = null;
  let androidDeviceRotationDeg: number | undefined;

  return {
    // Android may rotate the pixels instead of setting EXIF, so this follows the same rule as its
    // OrientationEventListener, which keeps the previous value while the device lies flat.
    addSample(sample) {
      latestSample = sample;
      const { x, y, z } = computeDeviceUp(sample.rotation);
      if (2 * Math.hypot(x, y) >= Math.abs(z)) {
        androidDeviceRotationDeg = Math.round(Math.atan2(x, y) / RADIANS_PER_DEGREE / 90) * 90;
      }
    },
    freezeRotation() {
      if (!latestSample) return () => 0;
      const { platform, screenRotationDeg } = latestSample;
      const androidRotationDeg = androidDeviceRotationDeg;
      return (exifOrientation = 0) => {
        const deviceRotationDeg =
          platform === 'ios'
            ? IOS_DEVICE_ROTATION_BY_EXIF_ORIENTATION_DEG[exifOrientation]
            : androidRotationDeg;
        return normalizeBearingDeg((deviceRotationDeg ?? screenRotationDeg) - screenRotationDeg);
      };
    },
  };
}
