import { z } from 'zod';

import type { Field } from '@/contract/layers';
import { scaleAlpha, type VisualVariable } from '@/contract/renderer';

import { resolveField, resolveInputField } from './resolveField';
import { colorSchema, sizePxSchema } from './symbolProperties';

const MAX_STOP_COUNT = 64;
const MAX_VARIABLE_COUNT = 8;

function createStopsSchema<Stop extends { value: number }>(
  stopSchema: z.ZodType<Stop>,
): z.ZodType<Stop[]> {
  return z
    .array(stopSchema)
    .min(1)
    .max(MAX_STOP_COUNT)
    .transform((stops) => stops.sort((first, second) => first.value - second.value));
}

const sizeStopsSchema = createStopsSchema(z.object({ value: z.number(), size: sizePxSchema }));

/** A size that follows the map scale takes its value at the closest zoom, as on a site. */
const sizeBoundSchema = z.union([
  sizePxSchema,
  z.object({ stops: sizeStopsSchema }).transform(({ stops }) => stops[0].size),
]);

const sizeRangeSchema = z
  .object({
    minDataValue: z.number(),
    maxDataValue: z.number(),
    minSize: sizeBoundSchema,
    maxSize: sizeBoundSchema,
  })
  .refine(({ minDataValue, maxDataValue }) => minDataValue <= maxDataValue)
  .transform(({ minDataValue, maxDataValue, minSize, maxSize }) => ({
    stops: [
      { value: minDataValue, size: minSize },
      { value: maxDataValue, size: maxSize },
    ],
  }));

const inputSchema = z.object({
  field: z.string().nullish(),
  normalizationField: z.string().nullish(),
  valueExpression: z.string().nullish(),
});

const variableSchema = z.union([
  inputSchema.extend({
    type: z.literal('colorInfo'),
    stops: createStopsSchema(z.object({ value: z.number(), color: colorSchema })),
  }),
  inputSchema.extend({
    type: z.literal('transparencyInfo'),
    stops: createStopsSchema(
      z.object({ value: z.number(), transparency: z.number().min(0).max(100) }),
    ),
  }),
  inputSchema.extend({ type: z.literal('sizeInfo'), stops: sizeStopsSchema }),
  inputSchema.extend({ type: z.literal('sizeInfo') }).and(sizeRangeSchema),
]);

/** Marker rotation and variables of the map scale have no meaning in a perspective view. */
const irrelevantVariableSchema = z.union([
  z.object({ type: z.literal('rotationInfo') }),
  z.object({ target: z.literal('outline') }),
  z.object({ valueExpression: z.literal('$view.scale') }),
  z.object({ expression: z.literal('view.scale') }),
]);

function normalizeVariable(
  rawVariable: unknown,
  fields: Field[],
  layerOpacity: number,
): VisualVariable | null {
  const { data: variable } = variableSchema.safeParse(rawVariable);
  if (!variable) return null;
  const field = resolveInputField(variable.field, variable.valueExpression, fields);
  const normalizationField = resolveField(variable.normalizationField, fields);
  if (!field || (variable.normalizationField && !normalizationField)) return null;

  if (variable.type === 'colorInfo') {
    const stops = variable.stops.map(({ value, color }) => ({
      value,
      color: scaleAlpha(color, layerOpacity),
    }));
    return { type: 'color', field, normalizationField, stops };
  }
  if (variable.type === 'sizeInfo') {
    const stops = variable.stops.map(({ value, size }) => ({ value, sizePx: size }));
    return { type: 'size', field, normalizationField, stops };
  }
  const stops = variable.stops.map(({ value, transparency }) => ({
    value,
    opacity: 1 - transparency / 100,
  }));
  return { type: 'opacity', field, normalizationField, stops };
}

/** `isSimplified` is true when a variable that carries information had to be left out. */
export function normalizeVisualVariables(
  rawVariables: unknown[],
  fields: Field[],
  layerOpacity: number,
): { visualVariables: VisualVariable[]; isSimplified: boolean } {
  const relevantVariables = rawVariables.filter(
    (variable) => !irrelevantVariableSchema.safeParse(variable).success,
  );
  const visualVariables = relevantVariables
    .slice(0, MAX_VARIABLE_COUNT)
    .flatMap((variable) => normalizeVariable(variable, fields, layerOpacity) ?? []);
  return { visualVariables, isSimplified: visualVariables.length < relevantVariables.length };
}
