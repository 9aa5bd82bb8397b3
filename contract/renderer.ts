import { z } from 'zod';

/** Red, green, blue and alpha, each from 0 to 255. */
const colorSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Color = z.infer<typeof colorSchema>;

/** One flat description for line, marker and fill symbols. */
const symbolSchema = z.object({
  /** Line colour, marker fill or polygon fill. Alpha is 0 for an outline-only symbol. */
  color: colorSchema,
  /** Line width or marker size. Polygons ignore it. */
  sizePx: z.number(),
  outlineColor: colorSchema.nullable(),
  outlineWidthPx: z.number(),
  /** Applies to a line, or to a polygon's outline. */
  dashStyle: z.enum(['solid', 'dash', 'dot', 'dashDot', 'dashDotDot', 'longDash']),
  shape: z.enum(['circle', 'square', 'diamond', 'triangle', 'cross', 'x']),
  /** A picture marker, as the data URI of an 8-bit RGBA PNG of at most 64 × 64 px. */
  imageUri: z.string().nullable(),
});
export type MapSymbol = z.infer<typeof symbolSchema>;

/** Stops are sorted by `value`. Values between stops are interpolated; others are clamped. */
const visualVariableInput = { field: z.string(), normalizationField: z.string().nullable() };
const visualVariableSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('color'),
    ...visualVariableInput,
    stops: z.array(z.object({ value: z.number(), color: colorSchema })).min(1),
  }),
  z.object({
    type: z.literal('size'),
    ...visualVariableInput,
    stops: z.array(z.object({ value: z.number(), sizePx: z.number() })).min(1),
  }),
  z.object({
    type: z.literal('opacity'),
    ...visualVariableInput,
    stops: z.array(z.object({ value: z.number(), opacity: z.number() })).min(1),
  }),
]);
export type VisualVariable = z.infer<typeof visualVariableSchema>;

const commonProperties = {
  /** True when the author's symbology could not be reproduced. */
  isSimplified: z.boolean(),
  visualVariables: z.array(visualVariableSchema),
};
const labeledSymbol = { symbol: symbolSchema, label: z.string() };
const symbolClassSchema = z.object(labeledSymbol);
export type SymbolClass = z.infer<typeof symbolClassSchema>;

export const rendererSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('simple'), ...commonProperties, ...labeledSymbol }),
  z.object({
    type: z.literal('uniqueValue'),
    ...commonProperties,
    fields: z.array(z.string()),
    /** Each entry of `values` has one element per entry of `fields`. */
    classes: z.array(
      z.object({ values: z.array(z.array(z.string().nullable())), ...labeledSymbol }),
    ),
    defaultClass: symbolClassSchema.nullable(),
  }),
  z.object({
    type: z.literal('classBreaks'),
    ...commonProperties,
    field: z.string(),
    normalization: z
      .discriminatedUnion('type', [
        z.object({ type: z.literal('field'), field: z.string() }),
        z.object({ type: z.literal('log') }),
        z.object({ type: z.literal('percentOfTotal'), total: z.number() }),
      ])
      .nullable(),
    /** Ascending and inclusive; a shared bound belongs to the lower class. Null is unbounded. */
    classes: z.array(
      z.object({ minValue: z.number().nullable(), maxValue: z.number(), ...labeledSymbol }),
    ),
    defaultClass: symbolClassSchema.nullable(),
  }),
]);
export type Renderer = z.infer<typeof rendererSchema>;
export type UniqueValueRenderer = Extract<Renderer, { type: 'uniqueValue' }>;
export type ClassBreaksRenderer = Extract<Renderer, { type: 'classBreaks' }>;

/** The grey symbol of unsupported renderers and of features that match no class. */
export const FALLBACK_SYMBOL: MapSymbol = {
  color: [150, 150, 150, 255],
  sizePx: 4,
  outlineColor: [90, 90, 90, 255],
  outlineWidthPx: 1,
  dashStyle: 'solid',
  shape: 'circle',
  imageUri: null,
};

export function scaleAlpha(color: Color, opacity: number): Color {
  return [color[0], color[1], color[2], Math.round(color[3] * opacity)];
}

export function createSimpleRenderer(symbol: MapSymbol): Renderer {
  return { type: 'simple', symbol, label: '', isSimplified: false, visualVariables: [] };
}
