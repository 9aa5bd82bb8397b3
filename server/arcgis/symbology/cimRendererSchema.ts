import { z } from 'zod';

import type { EsriRenderer } from './esriRendererSchema';

const labeledSymbol = { symbol: z.unknown().optional(), label: z.string().optional() };
const commonProperties = { visualVariables: z.array(z.unknown()).optional() };
const classifiedProperties = {
  ...commonProperties,
  valueExpressionInfo: z.object({ expression: z.string() }).optional(),
  useDefaultSymbol: z.boolean().optional(),
  defaultSymbol: z.unknown().optional(),
  defaultLabel: z.string().optional(),
};

const fieldValuesSchema = z
  .object({ fieldValues: z.array(z.string()) })
  .transform(({ fieldValues }) => fieldValues);

const rawRendererSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('CIMSimpleRenderer'), ...commonProperties, ...labeledSymbol }),
  z.object({
    type: z.literal('CIMUniqueValueRenderer'),
    ...classifiedProperties,
    fields: z.array(z.string()).default([]),
    groups: z.array(
      z.object({
        classes: z.array(z.object({ values: z.array(fieldValuesSchema), ...labeledSymbol })),
      }),
    ),
  }),
  z.object({
    type: z.literal('CIMClassBreaksRenderer'),
    ...classifiedProperties,
    field: z.string().optional(),
    minimumBreak: z.number().optional(),
    normalizationType: z.enum(['Nothing', 'Field', 'Log', 'PercentOfTotal']).default('Nothing'),
    normalizationField: z.string().optional(),
    normalizationTotal: z.number().optional(),
    // ArcGIS Pro omits a property whose value is 0.
    breaks: z.array(z.object({ upperBound: z.number().default(0), ...labeledSymbol })),
  }),
]);

function convertToWebRenderer(renderer: z.infer<typeof rawRendererSchema>): EsriRenderer {
  if (renderer.type === 'CIMSimpleRenderer') return { ...renderer, type: 'simple' };
  const properties = {
    ...renderer,
    valueExpression: renderer.valueExpressionInfo?.expression,
    defaultSymbol: renderer.useDefaultSymbol ? renderer.defaultSymbol : null,
  };
  if (renderer.type === 'CIMUniqueValueRenderer') {
    const [field1, field2, field3] = renderer.fields;
    const uniqueValueGroups = renderer.groups;
    return { ...properties, type: 'uniqueValue', field1, field2, field3, uniqueValueGroups };
  }
  return {
    ...properties,
    type: 'classBreaks',
    minValue: renderer.minimumBreak,
    normalizationType: `esriNormalizeBy${renderer.normalizationType}`,
    classBreakInfos: renderer.breaks.map((info) => ({ ...info, classMaxValue: info.upperBound })),
  };
}

/** Parses an ArcGIS Pro renderer into the equivalent web map renderer. */
export const cimRendererSchema = rawRendererSchema.transform(convertToWebRenderer);
