import { z } from 'zod';

const text = z.string().nullish();
const number = z.number().nullish();
/** Parsed later and one at a time, so that a malformed entry does not discard the others. */
const unparsed = z.unknown().optional();

const classValueSchema = z.union([z.string(), z.number(), z.null()]);
export type ClassValue = z.infer<typeof classValueSchema>;

const labeledSymbol = { symbol: unparsed, label: z.union([z.string(), z.number()]).nullish() };
const commonProperties = { visualVariables: z.array(z.unknown()).nullish() };
const classifiedProperties = {
  ...commonProperties,
  valueExpression: text,
  defaultSymbol: unparsed,
  defaultLabel: text,
};

const uniqueValueRendererSchema = z.object({
  type: z.literal('uniqueValue'),
  ...classifiedProperties,
  field1: text,
  field2: text,
  field3: text,
  fieldDelimiter: text,
  uniqueValueInfos: z.array(z.object({ value: classValueSchema, ...labeledSymbol })).nullish(),
  uniqueValueGroups: z
    .array(
      z.object({
        classes: z
          .array(z.object({ values: z.array(z.array(classValueSchema)), ...labeledSymbol }))
          .nullish(),
      }),
    )
    .nullish(),
});
export type EsriUniqueValueRenderer = z.infer<typeof uniqueValueRendererSchema>;

const classBreaksRendererSchema = z.object({
  type: z.literal('classBreaks'),
  ...classifiedProperties,
  field: text,
  minValue: number,
  normalizationType: text,
  normalizationField: text,
  normalizationTotal: number,
  classBreakInfos: z.array(
    z.object({ classMinValue: number, classMaxValue: z.number(), ...labeledSymbol }),
  ),
});
export type EsriClassBreaksRenderer = z.infer<typeof classBreaksRendererSchema>;

export const esriRendererSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('simple'), ...commonProperties, ...labeledSymbol }),
  uniqueValueRendererSchema,
  classBreaksRendererSchema,
]);
export type EsriRenderer = z.infer<typeof esriRendererSchema>;
