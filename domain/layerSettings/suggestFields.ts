import type { Feature } from '@/contract/features';
import type { Field, LengthUnit } from '@/contract/layers';
import type { LengthFieldMapping } from '@/domain/layers/mapLayer';
import type { UnitSystem } from '@/domain/settings/settings';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';

import { findUnitInName, isElevationField, isNamedForRole, type FieldRole } from './fieldNames';
import { groupByValue, listFieldSamples, listLengthFields, type LayerSample } from './fieldSamples';

/** A typical depth above this is not in metres or feet, and above the next not in centimetres. */
const MAX_DEPTH_IN_LARGE_UNIT = 20;
const MAX_DEPTH_IN_CENTIMETERS = 400;
const MAX_DIAMETER_IN_INCHES = 48;
/** Service pipe sizes that no pipe has in inches. */
const SMALL_METRIC_DIAMETERS_MM = [19, 25, 32, 38, 40];

/** As negative numbers, these usually stand for "unknown". */
const PLACEHOLDER_MAGNITUDE_PATTERN = /^(1|9+)$/;

/** Returns the magnitudes of the distinct values that have `sign`, in ascending order. */
function listMagnitudes(features: readonly Feature[], field: Field, sign: 1 | -1): number[] {
  return [...groupByValue(features, field).keys()]
    .map((text) => sign * Number.parseFloat(text.replace(',', '.')))
    .filter((value) => value > 0)
    .sort((left, right) => left - right);
}

function listNegatedDepths(features: readonly Feature[], field: Field): number[] {
  return listMagnitudes(features, field, -1).filter(
    (value) => !PLACEHOLDER_MAGNITUDE_PATTERN.test(String(value)),
  );
}

export function hasNegativeValues(features: readonly Feature[], field: Field): boolean {
  return listMagnitudes(features, field, -1).length > 0;
}

function getLowerMedian(sortedValues: number[]): number {
  return sortedValues[Math.floor((sortedValues.length - 1) / 2)];
}

function inferDepthUnit(values: number[], units: UnitSystem): LengthUnit {
  const median = values.length > 0 ? getLowerMedian(values) : 0;
  if (median > MAX_DEPTH_IN_CENTIMETERS) return 'mm';
  if (median > MAX_DEPTH_IN_LARGE_UNIT) return units === 'metric' ? 'cm' : 'in';
  return BASE_UNIT_BY_SYSTEM[units];
}

function inferDiameterUnit(values: number[], units: UnitSystem): LengthUnit {
  if (values.length === 0) return units === 'metric' ? 'mm' : 'in';
  const median = getLowerMedian(values);
  if (median > MAX_DIAMETER_IN_INCHES || SMALL_METRIC_DIAMETERS_MM.includes(median)) return 'mm';
  const areEighthsOfAnInch = values.every((value) => Number.isInteger(value * 8));
  return median < 2 && !areEighthsOfAnInch ? 'm' : 'in';
}

/** No depth is finer than a centimetre or an eighth of an inch, so 342.35 is an elevation. */
export function isLikelyElevation(features: readonly Feature[], field: Field): boolean {
  const values = listMagnitudes(features, field, 1);
  const elevations = values.filter(
    (value) => value > MAX_DEPTH_IN_LARGE_UNIT && !Number.isInteger(value * 8),
  );
  return isElevationField(field) || elevations.length > values.length / 2;
}

/** Takes the unit from the field's name, else from the size of its values and the user's units. */
export function suggestMapping(
  features: readonly Feature[],
  role: FieldRole,
  field: Field,
  units: UnitSystem,
): LengthFieldMapping {
  const positiveValues = listMagnitudes(features, field, 1);
  const negatedDepths = role === 'depthField' ? listNegatedDepths(features, field) : [];
  const isNegated = negatedDepths.length > positiveValues.length;
  const inferUnit = role === 'depthField' ? inferDepthUnit : inferDiameterUnit;
  // Read as centimetres, an elevation of 342.35 would pass for a depth of 3.42 m.
  const inferredUnit =
    role === 'depthField' && isLikelyElevation(features, field)
      ? BASE_UNIT_BY_SYSTEM[units]
      : inferUnit(isNegated ? negatedDepths : positiveValues, units);
  const unit = findUnitInName(field) ?? inferredUnit;
  return { name: field.name, unit, ...(isNegated && { isNegated }) };
}

/** Lists the fields that probably hold `role`. Without sample features, only names decide. */
export function suggestFields(
  sample: LayerSample,
  role: FieldRole,
  units: UnitSystem,
): LengthFieldMapping[] {
  const { layer, features } = sample;
  return listLengthFields(layer)
    .filter((field) => isNamedForRole(field, role))
    .filter((field) => role !== 'depthField' || !isLikelyElevation(features, field))
    .flatMap((field) => {
      const mapping = suggestMapping(features, role, field, units);
      const hasLength = listFieldSamples(sample, role, field, mapping).some(
        ({ lengthM }) => lengthM !== null,
      );
      return hasLength || features.length === 0 ? [mapping] : [];
    });
}
