import { METERS_PER_UNIT, type LengthUnit } from '@/contract/layers';
import { isInRange, type NumberRange } from '@/domain/math/numberRange';

import { convertToLatinDigits } from './latinDigits';

export type ParsedLength =
  { status: 'valid'; lengthM: number } | { status: 'notALength' | 'outOfRange' | 'ambiguous' };

const MAX_TEXT_LENGTH = 40;

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['m', /^(m|met(er|re)s?)\.?$/],
  ['cm', /^(cm|centimet(er|re)s?)\.?$/],
  ['mm', /^(mm|millimet(er|re)s?)\.?$/],
  ['ft', /^(ft|feet|foot|')\.?$/],
  ['in', /^(in|inch|inches|"|'')\.?$/],
];

const QUANTITY = /^([\d., /-]*\d[.,]?) ?(\D*)$/;
const FEET_AND_INCHES = /^(\d+) ?(?:'|ft|feet|foot)[ -]*([\d., /]*\d) ?(?:"|''|in|inch|inches)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FRACTION = /^(?:(\d+)[ -])?(\d{1,2})\/(2|4|8|16)$/;

function normalizeText(text: string): string {
  return convertToLatinDigits(text)
    .toLowerCase()
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ');
}

/** Returns every number that `text` can mean: `1,200` is both 1.2 and 1200. */
function listNumberCandidates(text: string): number[] {
  const candidates = DECIMAL.test(text) ? [Number(text.replace(',', '.'))] : [];
  const grouped = GROUPED.exec(text);
  if (grouped) {
    candidates.push(Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`));
  }
  const fraction = FRACTION.exec(text);
  if (fraction && Number(fraction[2]) < Number(fraction[3])) {
    candidates.push(Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]));
  }
  return candidates;
}

function listLengthCandidatesM(unsignedText: string, defaultUnit: LengthUnit): number[] {
  const feetAndInches = FEET_AND_INCHES.exec(unsignedText);
  if (feetAndInches) {
    const feetM = Number(feetAndInches[1]) * METERS_PER_UNIT.ft;
    return listNumberCandidates(feetAndInches[2]).map(
      (inches) => feetM + inches * METERS_PER_UNIT.in,
    );
  }
  const quantity = QUANTITY.exec(unsignedText);
  if (!quantity) return [];
  const [, numberText, unitText] = quantity;
  const unit = unitText
    ? UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0]
    : defaultUnit;
  return unit ? listNumberCandidates(numberText).map((value) => value * METERS_PER_UNIT[unit]) : [];
}

/**
 * Reads a length as people write it: `2,0`, `450 mm`, `12"`, `1 1/2 in`, `5' 6"`. `rangeM` decides
 * between a decimal and a thousands separator; when both readings fit, the text is ambiguous.
 */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
  rangeM: NumberRange,
): ParsedLength {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return { status: 'notALength' };

  const signedText = normalizeText(trimmedText);
  const isNegative = signedText.startsWith('-');
  const candidatesM = listLengthCandidatesM(signedText.replace(/^[+-] ?/, ''), defaultUnit);
  if (candidatesM.length === 0) return { status: 'notALength' };

  const lengthsM = candidatesM
    .map((lengthM) => (isNegative ? 0 - lengthM : lengthM))
    .filter((lengthM) => isInRange(lengthM, rangeM));
  if (lengthsM.length === 0) return { status: 'outOfRange' };
  return lengthsM.length === 1
    ? { status: 'valid', lengthM: lengthsM[0] }
    : { status: 'ambiguous' };
}
