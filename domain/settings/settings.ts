import { z } from 'zod';

import type { NumberRange } from '@/domain/math/numberRange';

export const DEPTH_OFFSET_RANGE_M: NumberRange = { min: 0, max: 10 };
export const CAMERA_HEIGHT_RANGE_M: NumberRange = { min: 0.5, max: 3 };
export const AS_BUILT_TOLERANCE_RANGE_M: NumberRange = { min: 0.01, max: 10 };
export const FIELD_OF_VIEW_ADJUSTMENT_RANGE_DEG: NumberRange = { min: -15, max: 15 };

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** Settings belong to the device, not to an account. A missing key takes its default. */
export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']).default('metric'),
  defaultDepthOffsetM: createRangeSchema(DEPTH_OFFSET_RANGE_M).default(1),
  cameraHeightM: createRangeSchema(CAMERA_HEIGHT_RANGE_M).default(1.5),
  asBuiltToleranceM: createRangeSchema(AS_BUILT_TOLERANCE_RANGE_M).default(0.3),
  isPhotoOverlayEnabled: z.boolean().default(true),
  /** The 35 mm equivalent focal length from the camera's EXIF data; null until one is read. */
  focalLength35Mm: z.number().positive().nullable().default(null),
  fieldOfViewAdjustmentDeg: createRangeSchema(FIELD_OF_VIEW_ADJUSTMENT_RANGE_DEG).default(0),
  preferredPositionSource: z.enum(['receiver', 'device']).default('receiver'),
  isTraceVisible: z.boolean().default(true),
  isBandVisible: z.boolean().default(true),
  areLabelsVisible: z.boolean().default(true),
  basemapType: z.enum(['standard', 'satellite']).default('standard'),
  hasSeenArGuide: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UnitSystem = Settings['units'];
