import { convertToLatinDigits } from '@/domain/units/latinDigits';

export type CoordinateAxis = 'lat' | 'lon';

export type SurveyedAngle =
  { status: 'valid'; angleDeg: number } | { status: 'notACoordinate' | 'outOfRange' | 'imprecise' };

const AXES = {
  lat: { maxDeg: 90, positiveMarks: ['', '+', 'N'], negativeMarks: ['-', 'S', '-S'] },
  lon: { maxDeg: 180, positiveMarks: ['', '+', 'E'], negativeMarks: ['-', 'W', '-W'] },
};

const MAX_TEXT_LENGTH = 40;
/** A sign or hemisphere, up to three numbers of which only the last has decimals, a hemisphere. */
const COORDINATE = /^([NSEW+-]?) ?((?:\d+ ){0,2}\d+(?:\.(\d+))?) ?([NSEW]?)$/;
/** About 3 cm. A coarser figure would put its rounding error into every later position. */
const MAX_RESOLUTION_DEG = 3e-7;

function normalizeText(text: string): string {
  return convertToLatinDigits(text)
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(',', '.')
    .replace(/[\s°º'‘’′"“”″:]+/g, ' ')
    .trim();
}

/** Reads a surveyed coordinate: `49.8880012`, `-119,4960034` or `119°29'45.612"W`. */
export function parseSurveyedAngle(text: string, axis: CoordinateAxis): SurveyedAngle {
  const match = text.trim().length <= MAX_TEXT_LENGTH && COORDINATE.exec(normalizeText(text));
  if (!match) return { status: 'notACoordinate' };
  const [, prefix, numbersText, decimals = '', suffix] = match;
  const { maxDeg, positiveMarks, negativeMarks } = AXES[axis];
  const isNegative = negativeMarks.includes(prefix + suffix);
  if (!isNegative && !positiveMarks.includes(prefix + suffix)) return { status: 'notACoordinate' };

  const numbers = numbersText.split(' ').map(Number);
  const [degrees, minutes = 0, seconds = 0] = numbers;
  const angleDeg = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60 || angleDeg > maxDeg) return { status: 'outOfRange' };
  const resolutionDeg = 10 ** -decimals.length / 60 ** (numbers.length - 1);
  if (resolutionDeg > MAX_RESOLUTION_DEG) return { status: 'imprecise' };
  return { status: 'valid', angleDeg: isNegative ? -angleDeg : angleDeg };
}
