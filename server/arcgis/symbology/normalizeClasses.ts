import type { Field } from '@/contract/layers';
import type { ClassBreaksRenderer, SymbolClass, UniqueValueRenderer } from '@/contract/renderer';

import type {
  ClassValue,
  EsriClassBreaksRenderer,
  EsriUniqueValueRenderer,
} from './esriRendererSchema';
import { resolveField, resolveInputField } from './resolveField';

export type ClassReader = (info: { symbol?: unknown; label?: ClassValue }) => SymbolClass;

export const MAX_CLASS_COUNT = 10_000;
/** Bounds the readings of one joined value, whose number grows with the square of this count. */
const MAX_VALUE_PART_COUNT = 8;

function normalizeValue(value: ClassValue): string | null {
  return value === null || value === '<Null>' ? null : String(value);
}

/** Lists every reading of `joinedValue`, since a field's own value may contain the delimiter. */
function splitValue(
  joinedValue: ClassValue,
  delimiter: string,
  fieldCount: number,
): ClassValue[][] {
  if (fieldCount === 1) return [[joinedValue]];
  const parts = String(joinedValue).split(delimiter);
  return parts.slice(1, MAX_VALUE_PART_COUNT).flatMap((_part, index) => {
    const head = parts.slice(0, index + 1).join(delimiter);
    const tail = parts.slice(index + 1).join(delimiter);
    return splitValue(tail, delimiter, fieldCount - 1).map((values) => [head, ...values]);
  });
}

/** Returns null when the renderer needs Arcade, reads an unknown field or has too many classes. */
export function normalizeUniqueValues(
  renderer: EsriUniqueValueRenderer,
  layerFields: Field[],
  readClass: ClassReader,
): Pick<UniqueValueRenderer, 'type' | 'fields' | 'classes'> | null {
  const { field1, field2, field3, valueExpression, fieldDelimiter } = renderer;
  const otherFieldNames = valueExpression ? [] : [field2, field3].filter(Boolean);
  const fields = [
    resolveInputField(field1, valueExpression, layerFields),
    ...otherFieldNames.map((name) => resolveField(name, layerFields)),
  ];
  if (!fields.every((field) => field !== null)) return null;

  const groupedInfos = renderer.uniqueValueGroups?.flatMap((group) => group.classes ?? []);
  const infos = groupedInfos?.length ? groupedInfos : (renderer.uniqueValueInfos ?? []);
  if (infos.length > MAX_CLASS_COUNT) return null;

  const classes = infos.map((info) => {
    const tuples =
      'values' in info ? info.values : splitValue(info.value, fieldDelimiter || ',', fields.length);
    const values = tuples
      .filter((tuple) => tuple.length >= fields.length)
      .map((tuple) => tuple.slice(0, fields.length).map(normalizeValue));
    return { ...readClass(info), values };
  });
  return { type: 'uniqueValue', fields, classes };
}

/** Returns undefined when the normalisation lacks its field or total. */
function readNormalization(
  { normalizationType, normalizationField, normalizationTotal }: EsriClassBreaksRenderer,
  layerFields: Field[],
): ClassBreaksRenderer['normalization'] | undefined {
  switch (normalizationType) {
    case 'esriNormalizeByField': {
      const field = resolveField(normalizationField, layerFields);
      return field ? { type: 'field', field } : undefined;
    }
    case 'esriNormalizeByPercentOfTotal':
      return normalizationTotal ? { type: 'percentOfTotal', total: normalizationTotal } : undefined;
    case 'esriNormalizeByLog':
      return { type: 'log' };
    default:
      return null;
  }
}

/** Returns null when the renderer needs Arcade, reads an unknown field or has too many classes. */
export function normalizeClassBreaks(
  renderer: EsriClassBreaksRenderer,
  layerFields: Field[],
  readClass: ClassReader,
): Pick<ClassBreaksRenderer, 'type' | 'field' | 'normalization' | 'classes'> | null {
  const field = resolveInputField(renderer.field, renderer.valueExpression, layerFields);
  const normalization = readNormalization(renderer, layerFields);
  if (!field || normalization === undefined) return null;
  if (renderer.classBreakInfos.length > MAX_CLASS_COUNT) return null;

  const infos = [...renderer.classBreakInfos].sort(
    (first, second) => first.classMaxValue - second.classMaxValue,
  );
  const classes = infos.map((info, index) => {
    const previousMaxValue = index === 0 ? renderer.minValue : infos[index - 1].classMaxValue;
    const minValue = info.classMinValue ?? previousMaxValue ?? null;
    return { ...readClass(info), minValue, maxValue: info.classMaxValue };
  });
  return { type: 'classBreaks', field, normalization, classes };
}
