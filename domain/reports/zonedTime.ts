import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/units/timeUnits';

/**
 * ISO 8601 local time with its UTC offset, such as `2027-01-08T10:22:33-08:00`. It keeps the time
 * at the site, also when the report is sent later from another time zone.
 */
export type ZonedTime = string;

export function createZonedTime(
  timeMs: number,
  offsetMinutes = -new Date(timeMs).getTimezoneOffset(),
): ZonedTime {
  const offsetMs = offsetMinutes * MS_PER_MINUTE;
  const localTime = new Date(timeMs + offsetMs).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${localTime}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

/** `2027-01-08`. */
export function getLocalDate(time: ZonedTime): string {
  return time.slice(0, 10);
}

/** `2027-01-08 10:22:33 UTC-08:00`, which reads the same in every locale. */
export function formatZonedTime(time: ZonedTime): string {
  return `${getLocalDate(time)} ${time.slice(11, 19)} UTC${time.slice(19)}`;
}

/** `20270108-102233`. */
export function formatCompactTime(time: ZonedTime): string {
  return time.slice(0, 19).replace(/[-:]/g, '').replace('T', '-');
}

export function countCalendarDays(from: ZonedTime, to: ZonedTime): number {
  return (Date.parse(getLocalDate(to)) - Date.parse(getLocalDate(from))) / MS_PER_DAY;
}
