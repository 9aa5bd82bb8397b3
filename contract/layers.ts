import { z } from 'zod';

import { rendererSchema } from './renderer';

/** Domain labels, keyed by the code as a string. */
const codedValuesSchema = z.record(z.string(), z.string());

const fieldSchema = z.object({
  name: z.string(),
  alias: z.string(),
  /** `date` holds epoch milliseconds; `dateOnly`, `timeOnly` and `timestamp` hold ISO strings. */
  type: z.enum(['string', 'integer', 'double', 'date', 'dateOnly', 'timeOnly', 'timestamp', 'id']),
  codedValues: codedValuesSchema.nullable(),
});
export type Field = z.infer<typeof fieldSchema>;

const subtypeSchema = z.object({
  code: z.string(),
  name: z.string(),
  /** Replaces the `codedValues` of the named fields for features of this subtype. */
  codedValuesByField: z.record(z.string(), codedValuesSchema),
});
export type Subtype = z.infer<typeof subtypeSchema>;

const popupSchema = z.object({
  /** Text with `{fieldName}` placeholders. */
  titleTemplate: z.string().nullable(),
  /** The visible fields, in the author's order. */
  fields: z.array(
    z.object({
      name: z.string(),
      label: z.string(),
      decimalPlaces: z.number().nullable(),
      hasDigitSeparator: z.boolean(),
      isTimeVisible: z.boolean(),
    }),
  ),
});
export type Popup = z.infer<typeof popupSchema>;

export const zModeSchema = z.enum(['relative', 'elevation']);
export type ZMode = z.infer<typeof zModeSchema>;

export const lengthUnitSchema = z.enum(['m', 'cm', 'mm', 'ft', 'usFt', 'in']);
export type LengthUnit = z.infer<typeof lengthUnitSchema>;

export const METERS_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  cm: 0.01,
  mm: 0.001,
  ft: 0.3048,
  usFt: 1200 / 3937,
  in: 0.0254,
};

const geometryTypeSchema = z.enum(['point', 'polyline', 'polygon']);
export type GeometryType = z.infer<typeof geometryTypeSchema>;

export const layerSchema = z.object({
  id: z.string(),
  webMapId: z.string(),
  name: z.string(),
  /** Titles of the enclosing groups, outermost first. */
  groupNames: z.array(z.string()),
  status: z.enum(['available', 'noAccess', 'unsupported', 'failed']),
  /** The cause of an `unsupported` or `failed` status. */
  statusReason: z
    .enum(['tiles', 'imagery', 'layerType', 'blockedHost', 'timeout', 'notFound', 'serviceError'])
    .nullable(),
  /** Null when the layer's definition could not be read. */
  geometryType: geometryTypeSchema.nullable(),
  renderer: rendererSchema,
  visible: z.boolean(),
  opacity: z.number().min(0).max(1),
  /** Null unless the map's author set an offset below the ground. */
  depthOffsetM: z.number().nullable(),
  fields: z.array(fieldSchema),
  displayField: z.string().nullable(),
  subtypeField: z.string().nullable(),
  subtypes: z.array(subtypeSchema),
  popup: popupSchema.nullable(),
  hasZ: z.boolean(),
  zMode: zModeSchema.nullable(),
  zUnit: lengthUnitSchema,
  lastEditedAt: z.iso.datetime().nullable(),
});
export type Layer = z.infer<typeof layerSchema>;
