import type { Attributes, AttributeValue } from '@/contract/features';

function convertToNumber(value: AttributeValue | undefined): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

/** Returns `field`, divided by `divisorField` if given. A missing value or zero divisor is NaN. */
export function readNumericValue(
  attributes: Attributes,
  field: string,
  divisorField: string | null,
): number {
  const divisor = divisorField === null ? 1 : convertToNumber(attributes[divisorField]);
  return divisor === 0 ? NaN : convertToNumber(attributes[field]) / divisor;
}
