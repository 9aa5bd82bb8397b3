import fc from 'fast-check';

import { lengthUnitSchema } from '@/contract/layers';
import {
  DEPTH_RANGE_M,
  DIAMETER_RANGE_M,
  readLengthAttribute,
} from '@/domain/depth/readLengthAttribute';
import { parseLength } from '@/domain/units/parseLength';

import { FUZZ_PARAMETERS } from './fuzzParameters';

const TOKENS = [
  ...'0123456789., /-+\'"″′−½\t\u00a0',
  '000',
  '1/2',
  'e',
  'e9',
  'm',
  'mm',
  'cm',
  'ft',
  'in',
  'x',
  'DN',
];

const units = fc.constantFrom(...lengthUnitSchema.options);
const ranges = fc.constantFrom(DEPTH_RANGE_M, DIAMETER_RANGE_M);
const tokenTexts = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 8 });
const texts = fc.oneof(
  tokenTexts,
  fc.string({ unit: 'binary' }),
  fc.tuple(tokenTexts, fc.constantFrom(2, 5, 10_000)).map(([text, count]) => text.repeat(count)),
);

it('parses any text to a length within the range or to a named problem', () => {
  const property = fc.property(texts, units, ranges, (text, unit, rangeM) => {
    const result = parseLength(text, unit, rangeM);

    return result.status === 'valid'
      ? result.lengthM >= rangeM.min && result.lengthM <= rangeM.max
      : ['notALength', 'outOfRange', 'ambiguous'].includes(result.status);
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('reads any attribute value as a plausible length or as missing', () => {
  const values = fc.oneof(texts, fc.double(), fc.integer(), fc.constantFrom(null, undefined));
  const property = fc.property(values, units, ranges, (value, unit, rangeM) => {
    const lengthM = readLengthAttribute(value, unit, rangeM);

    return lengthM === null || (lengthM >= rangeM.min && lengthM <= rangeM.max);
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('reads a written unit in preference to the unit of the field', () => {
  const notations = fc.record({
    hundredthCount: fc.integer({ min: 100, max: 799 }),
    separator: fc.constantFrom('.', ','),
    space: fc.constantFrom('', ' ', '\u00a0'),
    suffix: fc.constantFrom(
      ['m', 1],
      ['Metres', 1],
      ['cm', 0.01],
      ['FT', 0.3048],
      ["'", 0.3048],
      ['"', 0.0254],
      ['in.', 0.0254],
    ),
  });
  const property = fc.property(
    notations,
    units,
    ({ hundredthCount, separator, space, suffix }, fieldUnit) => {
      const [unitText, metersPerUnit] = suffix;
      const value = hundredthCount / 100;
      const text = value.toFixed(2).replace('.', separator) + space + unitText;

      expect(readLengthAttribute(text, fieldUnit, DIAMETER_RANGE_M)).toBeCloseTo(
        value * metersPerUnit,
        9,
      );
    },
  );

  fc.assert(property, FUZZ_PARAMETERS);
});
