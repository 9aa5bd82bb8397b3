import type { LatLon } from '@/domain/geodesy/localFrame';

// Each function returns undefined for a field that is missing, empty or malformed.

const UNSIGNED_DECIMAL = /^\d{1,9}(\.\d*)?$/;
const SIGNED_DECIMAL = /^[+-]?\d{1,9}(\.\d*)?$/;
const DEGREES_AND_MINUTES = /^(\d{1,3})([0-5]\d(?:\.\d*)?)$/;
const TIME_OF_DAY = /^([01]\d|2[0-3])([0-5]\d)((?:[0-5]\d|60)(?:\.\d*)?)$/;
const DATE = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)$/;
/** GPS time began in 1980. */
const FIRST_TWO_DIGIT_YEAR = 80;

export function parseUnsigned(field = ''): number | undefined {
  return UNSIGNED_DECIMAL.test(field) ? Number(field) : undefined;
}

export function parseSigned(field = ''): number | undefined {
  return SIGNED_DECIMAL.test(field) ? Number(field) : undefined;
}

/** For sigmas and dilutions of precision, where receivers send 0 for "unknown". */
export function parsePositive(field = ''): number | undefined {
  return parseUnsigned(field) || undefined;
}

function parseAngleDeg(field: string, maxDeg: number): number | undefined {
  const match = DEGREES_AND_MINUTES.exec(field);
  if (!match) return undefined;
  const angleDeg = Number(match[1]) + Number(match[2]) / 60;
  return angleDeg <= maxDeg ? angleDeg : undefined;
}

/** Reads the four fields `ddmm.mm,N,dddmm.mm,E` from `startIndex` on. */
export function parsePosition(fields: string[], startIndex: number): LatLon | undefined {
  const [latField, northSouth, lonField, eastWest] = fields.slice(startIndex, startIndex + 4);
  if (!['N', 'S'].includes(northSouth) || !['E', 'W'].includes(eastWest)) return undefined;
  const lat = parseAngleDeg(latField, 90);
  const lon = parseAngleDeg(lonField, 180);
  if (lat === undefined || lon === undefined) return undefined;
  // Zeros are the placeholder of a receiver that has no fix.
  if (lat === 0 && lon === 0) return undefined;
  return { lat: northSouth === 'S' ? -lat : lat, lon: eastWest === 'W' ? -lon : lon };
}

/** Reads `hhmmss.ss` as milliseconds since midnight UTC. */
export function parseTimeOfDayMs(field = ''): number | undefined {
  const match = TIME_OF_DAY.exec(field);
  if (!match) return undefined;
  return Math.round((Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])) * 1000);
}

/** Reads `ddmmyy` as the epoch milliseconds of that day's midnight UTC. */
export function parseDateMs(field = ''): number | undefined {
  const match = DATE.exec(field);
  if (!match) return undefined;
  const twoDigitYear = Number(match[3]);
  const century = twoDigitYear >= FIRST_TWO_DIGIT_YEAR ? 1900 : 2000;
  return Date.UTC(century + twoDigitYear, Number(match[2]) - 1, Number(match[1]));
}
