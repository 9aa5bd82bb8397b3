import { z } from 'zod';

import { lengthUnitSchema, zModeSchema, type Layer } from '@/contract/layers';

/** The usual tolerance zone on each side of a marked utility. */
const DEFAULT_RECORD_ACCURACY_M = 0.6;

const lengthFieldSchema = z.object({
  name: z.string(),
  unit: lengthUnitSchema,
  /** The field records a depth of 1.2 as -1.2. Its positive values then count as missing. */
  isNegated: z.boolean().optional(),
});
export type LengthFieldMapping = z.infer<typeof lengthFieldSchema>;

const layerSettingsSchema = z.object({
  visible: z.boolean(),
  opacity: z.number(),
  depthOffsetM: z.number(),
  zMode: zModeSchema.nullable(),
  zUnit: lengthUnitSchema,
  depthField: lengthFieldSchema.nullable(),
  diameterField: lengthFieldSchema.nullable(),
  /** The part of the pipe that recorded depths and z values refer to; null when unknown. */
  depthReference: z.enum(['top', 'center', 'invert']).nullable(),
  recordAccuracyM: z.number(),
});
export type LayerSettings = z.infer<typeof layerSettingsSchema>;

/** The settings that the user changed. The others follow the web map and the app settings. */
export const layerOverridesSchema = layerSettingsSchema.partial();
export type LayerOverrides = z.infer<typeof layerOverridesSchema>;

/** A web map layer with the user's settings applied. */
export type MapLayer = Omit<Layer, keyof LayerSettings> & LayerSettings;

export function applyLayerOverrides(
  layer: Layer,
  overrides: LayerOverrides,
  defaultDepthOffsetM: number,
): MapLayer {
  return {
    ...layer,
    depthOffsetM: layer.depthOffsetM ?? defaultDepthOffsetM,
    depthField: null,
    diameterField: null,
    depthReference: null,
    recordAccuracyM: DEFAULT_RECORD_ACCURACY_M,
    ...overrides,
  };
}

export function isLayerDrawn({ visible, opacity }: MapLayer): boolean {
  return visible && opacity > 0;
}
