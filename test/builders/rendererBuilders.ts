import type { ClassBreaksRenderer, UniqueValueRenderer } from '@/contract/renderer';

const DEFAULTS = { classes: [], defaultClass: null, isSimplified: false, visualVariables: [] };

export function buildUniqueValueRenderer(
  overrides: Partial<UniqueValueRenderer> = {},
): UniqueValueRenderer {
  return { type: 'uniqueValue', fields: ['material'], ...DEFAULTS, ...overrides };
}

export function buildClassBreaksRenderer(
  overrides: Partial<ClassBreaksRenderer> = {},
): ClassBreaksRenderer {
  return { type: 'classBreaks', field: 'diameter', normalization: null, ...DEFAULTS, ...overrides };
}
