import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { isInRange, type NumberRange } from '@/domain/math/numberRange';
import type { Settings } from '@/domain/settings/settings';
import type { ViewSize } from '@/domain/viewport/screenGeometry';

export type LensSettings = Pick<Settings, 'focalLength35Mm' | 'fieldOfViewAdjustmentDeg'>;

/** Typical of a phone's main camera. */
const DEFAULT_FOCAL_LENGTH_35_MM = 26;
/** Some devices write 0 or the physical focal length, about 5 mm, in the EXIF field. */
const MAIN_CAMERA_FOCAL_LENGTH_RANGE_35_MM: NumberRange = { min: 18, max: 45 };
/** Half the long side of a 4:3 frame with the diagonal of 35 mm film. */
const HALF_FRAME_LENGTH_MM = 17.31;
export const SENSOR_ASPECT_RATIO = 4 / 3;

export function isPlausibleFocalLength(focalLength35Mm: number): boolean {
  return isInRange(focalLength35Mm, MAIN_CAMERA_FOCAL_LENGTH_RANGE_35_MM);
}

/** Returns the angle across the long side of the uncropped frame, with the user's adjustment. */
export function computeFieldOfViewDeg(settings: LensSettings): number {
  const focalLengthMm = settings.focalLength35Mm ?? DEFAULT_FOCAL_LENGTH_35_MM;
  const lensAngleDeg = (2 * Math.atan(HALF_FRAME_LENGTH_MM / focalLengthMm)) / RADIANS_PER_DEGREE;
  return lensAngleDeg + settings.fieldOfViewAdjustmentDeg;
}

/** Returns the focal length in the pixels of a view that the 4:3 frame is centre-cropped to fill. */
export function computeFocalLengthPx(
  { widthPx, heightPx }: ViewSize,
  settings: LensSettings,
): number {
  const shortSidePx = Math.min(widthPx, heightPx);
  const frameLengthPx = Math.max(widthPx, heightPx, shortSidePx * SENSOR_ASPECT_RATIO);
  return frameLengthPx / 2 / Math.tan((computeFieldOfViewDeg(settings) * RADIANS_PER_DEGREE) / 2);
}
