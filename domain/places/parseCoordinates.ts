import type { LatLon } from '@/domain/geodesy/localFrame';

import { convertToLatinDigits } from '../units/latinDigits';
import { parseAngle, type Angle, type AngleProblem } from './parseAngle';

export type CoordinateProblem =
  | AngleProblem
  | 'unreadable'
  | 'ambiguous'
  | 'sameAxis'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'projected';

export type ParsedCoordinates =
  | { status: 'valid'; position: LatLon }
  | { status: 'invalid'; problem: CoordinateProblem }
  /** A name or an address, for the locator. */
  | { status: 'notCoordinates' };

type AnglePair = [Angle, Angle];

const TOKEN_PATTERN = /\d+(?:\.\d+)?|[A-Z]+|\S/g;
const COORDINATE_TOKEN_PATTERN = /^(?:\d.*|LAT|LON|[NSEW+\-°'",.])$/;
/** No angle is this large, but eastings and northings are. */
const MIN_PROJECTED_VALUE = 1000;

function normalizeText(text: string): string {
  const plainText = convertToLatinDigits(text)
    .replace(/[º˚]/g, '°')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]:=\u200B-\u200F]/g, ' ')
    .replace(/LATITUDE/g, 'LAT')
    .replace(/LONGITUDE|LONG|LNG/g, 'LON')
    // Surveyors write 49-29-38.4.
    .replace(/(\d)-(\d\d?)-(\d)/g, '$1 $2 $3');
  const hasDecimalCommas = !plainText.includes('.');
  const dottedText = hasDecimalCommas ? plainText.replace(/(\d+),(\d+)/g, '$1.$2') : plainText;
  return dottedText.replace(/[;/]/g, ',').replace(/[,.\s]+$/, '');
}

/** Returns every way to read `tokens` as two angles. Pairs in one format exclude mixed ones. */
function listReadings(tokens: string[]): AnglePair[] {
  const readings = tokens.flatMap((token, index): AnglePair[] => {
    const first = parseAngle(tokens.slice(0, index));
    const second = parseAngle(tokens.slice(token === ',' ? index + 1 : index));
    return first && second ? [[first, second]] : [];
  });
  const uniformReadings = readings.filter(
    ([first, second]) => first.partCount === second.partCount,
  );
  return uniformReadings.length > 0 ? uniformReadings : readings;
}

function createRefusal(problem: CoordinateProblem): ParsedCoordinates {
  return { status: 'invalid', problem };
}

function combineAngles([first, second]: AnglePair): ParsedCoordinates {
  const problem = first.problem ?? second.problem;
  if (problem) return createRefusal(problem);
  if (first.axis !== null && first.axis === second.axis) return createRefusal('sameAxis');

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const lat = (isLongitudeFirst ? second : first).valueDeg;
  const lon = (isLongitudeFirst ? first : second).valueDeg;
  if (Math.min(Math.abs(lat), Math.abs(lon)) >= MIN_PROJECTED_VALUE)
    return createRefusal('projected');
  if (Math.abs(lat) > 90) return createRefusal('latitudeRange');
  if (Math.abs(lon) > 180) return createRefusal('longitudeRange');
  return { status: 'valid', position: { lat, lon } };
}

function readTokens(tokens: string[]): ParsedCoordinates {
  const readings = listReadings(tokens);
  if (readings.length === 1) return combineAngles(readings[0]);
  return createRefusal(readings.length === 0 ? 'unreadable' : 'ambiguous');
}

/**
 * Reads a typed WGS84 position in decimal degrees, degrees and minutes, or degrees, minutes and
 * seconds. Latitude comes first unless letters or labels say otherwise.
 */
export function parseCoordinates(text: string): ParsedCoordinates {
  // In 49,5,119 either comma could be the decimal one.
  if (/^\D*\d+,\d+,\d+\s*$/.test(convertToLatinDigits(text)) && !/[a-z]{2}/i.test(text))
    return createRefusal('ambiguous');

  const normalizedText = normalizeText(text);
  const tokens = normalizedText.match(TOKEN_PATTERN) ?? [];
  if (!tokens.every((token) => COORDINATE_TOKEN_PATTERN.test(token))) {
    return { status: 'notCoordinates' };
  }
  const result = readTokens(tokens);
  // Whole numbers alone may be a postcode or a grid address, such as 450 S 900 E.
  const isPossibleAddress = !/\d\.\d|°/.test(normalizedText);
  return result.status === 'invalid' && isPossibleAddress ? { status: 'notCoordinates' } : result;
}
