import type { LengthUnit } from '@/contract/layers';
import type { UnitSystem } from '@/domain/settings/settings';

/** The unit in which lengths are shown and typed. */
export const BASE_UNIT_BY_SYSTEM = {
  metric: 'm',
  imperial: 'ft',
} as const satisfies Record<UnitSystem, LengthUnit>;
