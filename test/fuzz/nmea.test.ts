import fc from 'fast-check';

import { createNmeaParser } from '@/domain/nmea/nmeaParser';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import {
  buildEpoch,
  buildGga,
  buildGst,
  buildRmc,
  buildSentence,
  encodeAscii,
  parseInChunks,
} from '../builders/nmeaBuilders';
import { FUZZ_PARAMETERS } from './fuzzParameters';

const EXPECTED_POSITION = {
  lat: expect.closeTo(TEST_ORIGIN.lat, 9),
  lon: expect.closeTo(TEST_ORIGIN.lon, 9),
};
const VALID_BODIES = [
  ...[buildGga(), buildRmc(), buildGst()].map((sentence) => sentence.slice(1, -'*00\r\n'.length)),
  'GNGNS,100000.000,4953.28,N,11929.76,W,RRNN,13,0.9,346.0,-16.5,,',
  'GNGSA,A,3,04,05,09,12,,,,,,,,,2.5,1.3,2.1',
];

const noiseArbitrary = fc.uint8Array({ maxLength: 600, size: 'max' });
const fieldArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    '0',
    '-1',
    '.',
    'NaN',
    'Infinity',
    '1e999',
    '0x10',
    '9999.99',
    '9'.repeat(330),
  ),
  fc.double().map(String),
  fc.string({ maxLength: 8 }),
);

/** Sentences with a valid checksum and malformed or missing fields. */
const malformedTextArbitrary = fc
  .array(
    fc
      .tuple(
        fc.constantFrom(...VALID_BODIES),
        fc.integer({ min: 1, max: 17 }),
        fc.nat(3),
        fieldArbitrary,
      )
      .map(([body, fieldIndex, removedCount, field]) => {
        const fields = body.split(',');
        fields.splice(fieldIndex, removedCount, field);
        return buildSentence(fields.join());
      }),
  )
  .map((sentences) => sentences.join(''));

it('finds exactly the real position between runs of arbitrary bytes', () => {
  const property = fc.property(noiseArbitrary, noiseArbitrary, (prefix, suffix) => {
    const bytes = Uint8Array.of(...prefix, ...encodeAscii(buildGga()), ...suffix);

    expect(parseInChunks(bytes, 20)).toMatchObject([EXPECTED_POSITION]);
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('invents no position from an epoch with one corrupted byte', () => {
  const property = fc.property(fc.nat(buildEpoch().length - 1), fc.nat(255), (byteIndex, byte) => {
    const bytes = encodeAscii(buildEpoch());
    bytes[byteIndex] = byte;

    const fixes = parseInChunks(bytes, 20);

    expect(fixes).toMatchObject(Array(Math.max(1, fixes.length)).fill(EXPECTED_POSITION));
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('gives only well-formed fixes for malformed fields', () => {
  const property = fc.property(malformedTextArbitrary, (text) => {
    for (const { lat, lon, hAccM, altM = 0, time } of parseInChunks(encodeAscii(text), 244)) {
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      expect(hAccM).toBeGreaterThan(0);
      expect(Number.isFinite(hAccM + altM + Date.parse(time))).toBe(true);
    }
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('reads the next epoch after malformed fields', () => {
  const nextEpoch = encodeAscii(buildGga({ timeMs: Date.parse('2027-01-08T10:00:01.234Z') }));
  const property = fc.property(malformedTextArbitrary, (text) => {
    const parser = createNmeaParser();
    parser.parseChunk(encodeAscii(text));

    expect(parser.parseChunk(nextEpoch)).toMatchObject([EXPECTED_POSITION]);
  });

  fc.assert(property, FUZZ_PARAMETERS);
});

it('gives the same fixes at any chunk size', () => {
  const property = fc.property(
    malformedTextArbitrary,
    fc.integer({ min: 1, max: 300 }),
    (text, chunkSize) => {
      const bytes = encodeAscii(text);

      expect(parseInChunks(bytes, chunkSize)).toEqual(parseInChunks(bytes, Infinity));
    },
  );

  fc.assert(property, FUZZ_PARAMETERS);
});
