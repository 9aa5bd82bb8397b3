import type { Attributes, AttributeValue } from '@/contract/features';
import { METERS_PER_UNIT, type Field, type LengthUnit } from '@/contract/layers';
import type { LengthFieldMapping, MapLayer } from '@/domain/layers/mapLayer';
import type { NumberRange } from '@/domain/math/numberRange';
import { parseLength } from '@/domain/units/parseLength';

import { MAX_RELATIVE_Z_M } from './depthRules';

export const DEPTH_RANGE_M: NumberRange = { min: 0.01, max: MAX_RELATIVE_Z_M };
export const DIAMETER_RANGE_M: NumberRange = { min: 0.005, max: 8 };

/** Returns a length in metres, or null when the feature has none. */
export type LengthReader = (attributes: Attributes) => number | null;

/** These stand for "unknown", but would be plausible lengths in a small unit. */
function isPlaceholder(value: string | number): boolean {
  const magnitude = Math.abs(Number(value));
  return magnitude === 999 || magnitude === 9999;
}

/** Returns null for a missing value: null, `Unknown`, 0, -9999 or anything outside `rangeM`. */
export function readLengthAttribute(
  value: AttributeValue | undefined,
  unit: LengthUnit,
  rangeM: NumberRange,
): number | null {
  if (value === null || value === undefined || isPlaceholder(value)) return null;
  if (typeof value === 'string') {
    const parsedLength = parseLength(value, unit, rangeM);
    return parsedLength.status === 'valid' ? parsedLength.lengthM : null;
  }
  const lengthM = value * METERS_PER_UNIT[unit];
  return lengthM >= rangeM.min && lengthM <= rangeM.max ? lengthM : null;
}

function readNegatedAttribute(
  value: AttributeValue | undefined,
  unit: LengthUnit,
  rangeM: NumberRange,
): number | null {
  const lengthM = readLengthAttribute(value, unit, { min: -rangeM.max, max: -rangeM.min });
  return lengthM === null ? null : -lengthM;
}

/** A coded value is read from its label: the code 3 can stand for `12"`. */
export function createLengthReader(
  { fields, subtypes, subtypeField }: Pick<MapLayer, 'fields' | 'subtypes' | 'subtypeField'>,
  mapping: LengthFieldMapping | null,
  rangeM: NumberRange,
): LengthReader {
  if (!mapping) return () => null;
  const { name, unit } = mapping;
  const readValue = mapping.isNegated ? readNegatedAttribute : readLengthAttribute;

  function createLabelReader(labels: Field['codedValues'] | undefined): LengthReader {
    // A layer repeats a few values, and reading one costs more than the rest of a feature's build.
    const lengthsByValue = new Map<AttributeValue, number | null>();
    return (attributes) => {
      const value = attributes[name];
      let lengthM = lengthsByValue.get(value);
      if (lengthM === undefined) {
        lengthM = readValue(labels?.[String(value)] ?? value, unit, rangeM);
        lengthsByValue.set(value, lengthM);
      }
      return lengthM;
    };
  }

  const fieldLabels = fields.find((field) => field.name === name)?.codedValues;
  const readWithFieldLabels = createLabelReader(fieldLabels);
  if (subtypeField === null) return readWithFieldLabels;
  const readersBySubtype = new Map(
    subtypes.map(({ code, codedValuesByField }) => [
      code,
      createLabelReader(codedValuesByField[name] ?? fieldLabels),
    ]),
  );
  return (attributes) => {
    const readLength =
      readersBySubtype.get(String(attributes[subtypeField])) ?? readWithFieldLabels;
    return readLength(attributes);
  };
}
