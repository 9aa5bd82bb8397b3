import { METERS_PER_UNIT } from '@/contract/layers';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { UnitSystem } from '@/domain/settings/settings';
import { convertToLatinDigits } from '@/domain/units/latinDigits';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';
import { roundHalfUp } from '@/domain/units/roundHalfUp';
import { MS_PER_MINUTE } from '@/domain/units/timeUnits';

import { i18n } from '../i18n/i18n';

/** Formats values in the user's locale and unit system. */
export interface Formatter {
  locale: string;
  units: UnitSystem;
  formatNumber(value: number, decimalPlaces?: number): string;
  /** `1.5 m` or `4.9 ft`. */
  formatLength(lengthM: number, decimalPlaces?: number): string;
  /** `+0.5 m`, `0.0 m` or `−0.5 m`. */
  formatSignedLength(lengthM: number, decimalPlaces?: number): string;
  /** `+1.5°`, `0.0°` or `−1.5°`. */
  formatSignedAngle(angleDeg: number, decimalPlaces?: number): string;
  /** A distance rounded to the last digit that `accuracyM` supports. */
  formatDistance(distanceM: number, accuracyM: number): string;
  /** `±0.02 m`, rounded up so that it never claims better accuracy. */
  formatAccuracy(accuracyM: number): string;
  /** `450 mm` or `17.7 in`. */
  formatDiameter(diameterM: number): string;
  formatArea(areaKm2: number): string;
  formatBytes(byteCount: number): string;
  formatDate(isoTime: string): string;
  formatDateTime(isoTime: string): string;
  /** `just now`, `5 min ago`, `3 h ago` or `2 days ago`. */
  formatAge(isoTime: string, nowMs: number): string;
}

const LONG_UNIT_BY_SYSTEM = {
  metric: { name: 'km', lengthM: 1000 },
  imperial: { name: 'mi', lengthM: 1609.344 },
};
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
/** Keeps 0.07 × 100, which is 7.000000000000001, from being rounded up to 8. */
const ROUNDING_EPSILON = 1e-9;

/** Always uses a decimal point, so that the text can be pasted into a map or a GIS. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(7)}, ${lon.toFixed(7)}`;
}

function formatElapsedTime(elapsedMs: number): string {
  const minuteCount = Math.floor(elapsedMs / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('common.age.now');
  if (hourCount < 1) return i18n.t('common.age.minutes', { count: minuteCount });
  if (hourCount < 24) return i18n.t('common.age.hours', { count: hourCount });
  return i18n.t('common.age.days', { count: Math.floor(hourCount / 24) });
}

/** Returns the decimal position of the leading digit of `accuracy`: 2 for 0.03, -1 for 12. */
function getSupportedDecimalPlaces(accuracy: number): number {
  return Math.min(2, -Math.floor(Math.log10(accuracy)));
}

export function createFormatter(units: UnitSystem, locale: string): Formatter {
  const unit = BASE_UNIT_BY_SYSTEM[units];
  const unitLengthM = METERS_PER_UNIT[unit];
  const longUnit = LONG_UNIT_BY_SYSTEM[units];
  // Constructing an Intl formatter is a native call on Hermes, so each one is created once.
  const numberFormats: Intl.NumberFormat[] = [];
  const dateFormat = new Intl.DateTimeFormat(locale, DATE_OPTIONS);
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });

  function formatNumber(value: number, decimalPlaces = 0): string {
    numberFormats[decimalPlaces] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimalPlaces,
      maximumFractionDigits: decimalPlaces,
    });
    const roundedValue = roundHalfUp(value, decimalPlaces);
    const digits = numberFormats[decimalPlaces].format(Math.abs(roundedValue));
    return (roundedValue < 0 ? '−' : '') + convertToLatinDigits(digits);
  }

  function formatLength(lengthM: number, decimalPlaces = 1): string {
    return `${formatNumber(lengthM / unitLengthM, decimalPlaces)} ${unit}`;
  }

  function formatDate(isoTime: string): string {
    return dateFormat.format(new Date(isoTime));
  }

  return {
    locale,
    units,
    formatNumber,
    formatLength,
    formatDate,
    formatAge(isoTime, nowMs) {
      const elapsedMs = nowMs - Date.parse(isoTime);
      // After the clock is set back, old data must not read as "just now".
      if (elapsedMs < -MS_PER_MINUTE) {
        return i18n.t('common.age.date', { date: formatDate(isoTime) });
      }
      return formatElapsedTime(elapsedMs);
    },
    formatSignedLength(lengthM, decimalPlaces = 1) {
      const isPositive = Number((lengthM / unitLengthM).toFixed(decimalPlaces)) > 0;
      return (isPositive ? '+' : '') + formatLength(lengthM, decimalPlaces);
    },
    formatSignedAngle: (angleDeg, decimalPlaces = 1) =>
      `${angleDeg > 0 ? '+' : ''}${formatNumber(angleDeg, decimalPlaces)}°`,
    formatDistance(distanceM, accuracyM) {
      if (distanceM >= longUnit.lengthM) {
        return `${formatNumber(distanceM / longUnit.lengthM, 1)} ${longUnit.name}`;
      }
      const decimalPlaces = getSupportedDecimalPlaces(accuracyM / unitLengthM);
      return formatLength(distanceM, Math.max(0, decimalPlaces));
    },
    formatAccuracy(accuracyM) {
      const accuracy = accuracyM / unitLengthM;
      const decimalPlaces = Math.max(0, getSupportedDecimalPlaces(accuracy / 10));
      const scale = 10 ** decimalPlaces;
      const roundedAccuracy = Math.ceil(accuracy * scale - ROUNDING_EPSILON) / scale;
      return `±${formatNumber(roundedAccuracy, decimalPlaces)} ${unit}`;
    },
    formatDiameter(diameterM) {
      return units === 'metric'
        ? `${formatNumber(diameterM / METERS_PER_UNIT.mm)} mm`
        : `${formatNumber(diameterM / METERS_PER_UNIT.in, 1)} in`;
    },
    formatArea(areaKm2) {
      const area = (areaKm2 * 1e6) / longUnit.lengthM ** 2;
      return `${formatNumber(area, area < 1 ? 2 : 1)} ${longUnit.name}²`;
    },
    formatBytes(byteCount) {
      if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 1)} GB`;
      if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6, 1)} MB`;
      return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
    },
    formatDateTime: (isoTime) => `${formatDate(isoTime)}, ${timeFormat.format(new Date(isoTime))}`,
  };
}
