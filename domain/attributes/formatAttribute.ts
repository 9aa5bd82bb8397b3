import type { Field, Popup } from '@/contract/layers';
import { clamp } from '@/domain/math/numberRange';
import { MS_PER_DAY } from '@/domain/units/timeUnits';

import { roundHalfUp } from '../units/roundHalfUp';

export type FieldFormat = Omit<Popup['fields'][number], 'name' | 'label'>;

/** Hides the rounding error of single-precision fields and keeps a coordinate to about 0.1 m. */
const DEFAULT_MAX_DECIMAL_PLACES = 6;
/** `Intl.NumberFormat` throws above this value. */
const MAX_DECIMAL_PLACES = 20;

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

/** Constructing an `Intl` formatter calls into the operating system on Hermes, which is slow. */
function memoizeFormatter<Options, Formatter>(
  FormatterClass: new (locale: string, options: Options) => Formatter,
): (locale: string, options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const formatter = formatters.get(key) ?? new FormatterClass(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

const getNumberFormatter = memoizeFormatter(Intl.NumberFormat);
const getDateFormatter = memoizeFormatter(Intl.DateTimeFormat);

export function formatNumber(
  value: number,
  { decimalPlaces, hasDigitSeparator }: Omit<FieldFormat, 'isTimeVisible'>,
  locale: string,
): string {
  const digitCount = decimalPlaces === null ? null : clamp(decimalPlaces, 0, MAX_DECIMAL_PLACES);
  return getNumberFormatter(locale, {
    useGrouping: hasDigitSeparator,
    minimumFractionDigits: digitCount ?? 0,
    maximumFractionDigits: digitCount ?? DEFAULT_MAX_DECIMAL_PLACES,
  }).format(roundHalfUp(value, digitCount ?? DEFAULT_MAX_DECIMAL_PLACES));
}

/**
 * ArcGIS stores a calendar date as midnight UTC, which the device's time zone would show as the
 * previous day west of Greenwich. Any other instant is shown in the device's time zone.
 */
function formatInstant(epochMs: number, isTimeVisible: boolean, locale: string): string | null {
  if (Number.isNaN(new Date(epochMs).getTime())) return null;
  if (epochMs % MS_PER_DAY === 0) {
    return getDateFormatter(locale, { ...DATE_OPTIONS, timeZone: 'UTC' }).format(epochMs);
  }
  const options = isTimeVisible ? { ...DATE_OPTIONS, ...TIME_OPTIONS } : DATE_OPTIONS;
  return getDateFormatter(locale, options).format(epochMs);
}

function formatTimeOfDay(isoTime: string, locale: string): string | null {
  const epochMs = Date.parse(`1970-01-01T${isoTime}Z`);
  if (Number.isNaN(epochMs)) return null;
  return getDateFormatter(locale, { ...TIME_OPTIONS, timeZone: 'UTC' }).format(epochMs);
}

/** A value that does not fit its field's `type` is shown as it was recorded. */
export function formatAttribute(
  value: string | number,
  type: Field['type'],
  format: FieldFormat,
  locale: string,
): string {
  const text = String(value);
  if (type === 'date' || type === 'dateOnly' || type === 'timestamp') {
    const epochMs = typeof value === 'number' ? value : Date.parse(value);
    return formatInstant(epochMs, format.isTimeVisible, locale) ?? text;
  }
  if (type === 'timeOnly') return formatTimeOfDay(text, locale) ?? text;
  const isQuantity = typeof value === 'number' && (type === 'integer' || type === 'double');
  return isQuantity ? formatNumber(value, format, locale) : text;
}
