import { Orientation } from 'expo-screen-orientation';

import type { DeviceAttitude } from '@/domain/positioning/cameraAttitude';
import { computeDeviceUp } from '@/domain/positioning/deviceUp';

import { isScreenLandscape } from '../system/screenShape';

/** Returns null while the rotation is unknown and the device has lain flat. */
export type ScreenRotationResolver = (
  reportedOrientation: Orientation,
  rotation: DeviceAttitude['rotation'],
) => number | null;

/** These are UIInterfaceOrientation values: in `LANDSCAPE_RIGHT` the top edge points left. */
const ROTATION_BY_ORIENTATION_DEG: Partial<Record<Orientation, number>> = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

/** About 15° from flat. */
const MIN_TILT_SINE = 0.25;

/**
 * expo-screen-orientation reports `UNKNOWN` from launch until the first rotation, and after a
 * rotation that ends face up. The screen's shape and its higher edge then give the rotation.
 */
export function createScreenRotationResolver(): ScreenRotationResolver {
  let heldLandscapeDeg: number | null = null;

  return (reportedOrientation, rotation) => {
    const upX = computeDeviceUp(rotation).x;
    if (Math.abs(upX) > MIN_TILT_SINE) heldLandscapeDeg = Math.sign(upX) * 90;
    const reportedDeg = ROTATION_BY_ORIENTATION_DEG[reportedOrientation] ?? 0;
    const isReportedLandscape = Math.abs(reportedDeg) === 90;
    if (isReportedLandscape === isScreenLandscape()) return reportedDeg;
    return isReportedLandscape ? 0 : heldLandscapeDeg;
  };
}
