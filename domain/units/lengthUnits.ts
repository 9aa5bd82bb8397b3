import type { LengthUnit } from '@/contract/layers';
import type { UnitSystem } from '@/domain/settings/settings';

export const METERS_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  cm: 0.01,
  mm: 0.001,
  ft: 0.3048,
  usFt: 1200 / 3937,
  in: 0.0254,
};

/** The unit in which lengths are shown and typed. */
export const BASE_UNIT_BY_SYSTEM = {
  metric: 'm',
  imperial: 'ft',
} as const satisfies Record<UnitSystem, LengthUnit>;
