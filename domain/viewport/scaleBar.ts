import { METERS_PER_UNIT } from '@/contract/layers';
import type { UnitSystem } from '@/domain/settings/settings';

const FEET_PER_MILE = 5280;

const SCALE_UNITS = {
  metric: { short: { name: 'm', lengthM: 1 }, long: { name: 'km', lengthM: 1000 } },
  imperial: {
    short: { name: 'ft', lengthM: METERS_PER_UNIT.ft },
    long: { name: 'mi', lengthM: FEET_PER_MILE * METERS_PER_UNIT.ft },
  },
};

export interface ScaleBar {
  /** 1, 2 or 5 times a power of ten. */
  length: number;
  unit: string;
  widthPx: number;
}

/** Returns the longest round length that fits in `maxWidthPx`. */
export function computeScaleBar(
  metersPerPx: number,
  maxWidthPx: number,
  units: UnitSystem,
): ScaleBar {
  const maxLengthM = metersPerPx * maxWidthPx;
  const { short, long } = SCALE_UNITS[units];
  const unit = maxLengthM >= long.lengthM ? long : short;
  const maxLength = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = ([5, 2].find((digit) => digit * magnitude <= maxLength) ?? 1) * magnitude;
  return { length, unit: unit.name, widthPx: (length * unit.lengthM) / metersPerPx };
}
