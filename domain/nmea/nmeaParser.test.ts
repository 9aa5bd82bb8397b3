import {
  buildEpoch,
  buildGga,
  buildGst,
  buildSentence,
  encodeAscii,
  parseInChunks,
} from '@/test/builders/nmeaBuilders';

import { createNmeaParser } from './nmeaParser';

const TEXTBOOK_GGA = '$GPGGA,123519,4807.038,N,01131.000,E,1,08,0.9,545.4,M,46.9,M,,*47\r\n';
const POSITION = '4807.038,N,01131.000,E';

function parseText(text: string) {
  return parseInChunks(encodeAscii(text), Infinity);
}

function parseBodies(...bodies: string[]) {
  return parseText(bodies.map(buildSentence).join(''));
}

function readStatusAfter(text: string) {
  const parser = createNmeaParser();
  parser.parseChunk(encodeAscii(text));
  return parser.getStatus();
}

describe('position sentences', () => {
  it('reads a GGA', () => {
    expect(parseText(TEXTBOOK_GGA)).toMatchObject([
      {
        lat: expect.closeTo(48.1173, 9),
        lon: expect.closeTo(11.516666667, 9),
        altM: 545.4,
        satellites: 8,
        hdop: 0.9,
        fixQuality: 'autonomous',
      },
    ]);
  });

  it('makes south and west negative', () => {
    expect(parseBodies('GLGGA,123519,3330.0,S,07045.0,W,1,08,0.9,,,,,,')).toMatchObject([
      { lat: -33.5, lon: -70.75 },
    ]);
  });

  it.each([
    [2, 'dgps'],
    [4, 'rtkFixed'],
    [5, 'rtkFloat'],
    [9, 'dgps'],
  ])('reads GGA quality %d as %s', (code, fixQuality) => {
    expect(parseBodies(`GNGGA,123519,${POSITION},${code},08,0.9,,,,,,`)).toMatchObject([
      { fixQuality },
    ]);
  });

  it('takes the best mode letter of a GNS', () => {
    expect(parseBodies(`GNGNS,123519,${POSITION},AFNN,10,1.2,403.6,,,`)).toMatchObject([
      { fixQuality: 'rtkFloat' },
    ]);
  });

  it('keeps the quality of a GGA when a coarser RMC follows', () => {
    const fixes = parseBodies(
      `GNGGA,123519,${POSITION},5,10,1.2,,,,,,`,
      `GNRMC,123519,A,${POSITION},0,0,201226,,,D`,
    );

    expect(fixes).toMatchObject([{ fixQuality: 'rtkFloat' }]);
  });

  it.each([
    ['dead reckoning', `GPGGA,123519,${POSITION},6,08,0.9,,,,,,`],
    ['a simulator', `GPGGA,123519,${POSITION},8,08,0.9,,,,,,`],
    ['no satellites', `GPGGA,123519,${POSITION},1,00,0.9,,,,,,`],
    ['empty coordinates', 'GPGGA,123519,,N,,E,1,08,0.9,,,,,,'],
    ['zero coordinates', 'GPGGA,123519,0000.000,N,00000.000,E,1,08,0.9,,,,,,'],
    ['60 minutes', 'GPGGA,123519,8960.000,N,01131.000,E,1,08,0.9,,,,,,'],
    ['no hemisphere', 'GPGGA,123519,4807.038,,01131.000,E,1,08,0.9,,,,,,'],
    ['RMC status V', `GPRMC,123519,V,${POSITION},0,0,201226,,`],
    ['a proprietary sentence', `PGRMC,123519,A,${POSITION},0,0,201226,,`],
  ])('gives no position for %s', (_name, body) => {
    expect(parseBodies(body)).toEqual([]);
  });

  it('ends the current fix at a GGA without a position or a time', () => {
    expect(readStatusAfter(`${TEXTBOOK_GGA}$GPGGA,,,,,,0,,,,M,,M,,*66\r\n`).fix).toBeNull();
  });

  it('counts the satellites of every constellation’s GSA when there is no GGA', () => {
    const bodies = [
      `GNRMC,123519,A,${POSITION},0,0,201226,,`,
      'GNGSA,A,3,04,05,09,,,,,,,,,,2.5,1.3,2.1,1',
      'GNGSA,A,3,65,66,,,,,,,,,,,2.5,1.3,2.1,2',
    ];

    expect(readStatusAfter(bodies.map(buildSentence).join('')).satellites).toBe(5);
  });
});

describe('accuracy', () => {
  it('comes from the sigmas of GST', () => {
    const fixes = parseText(TEXTBOOK_GGA + buildSentence('GPGST,123519,9999,,,,0.3,0.4,0.7'));

    expect(fixes[1]).toMatchObject({ hAccM: 0.5, vAccM: 0.7, isAccuracyEstimated: false });
  });

  it('is estimated from HDOP and the quality without GST', () => {
    expect(parseText(TEXTBOOK_GGA)).toMatchObject([{ hAccM: 3.6, isAccuracyEstimated: true }]);
  });

  it('is estimated from the HDOP of GSA for an RMC', () => {
    const fixes = parseBodies(
      `GPRMC,123519,A,${POSITION},0,0,201226,,`,
      'GPGSA,A,3,04,05,09,12,,,,,,,,,2.5,1.5,2.1',
    );

    expect(fixes[1].hAccM).toBe(6);
  });

  it('ignores sigmas of zero', () => {
    expect(parseText(buildGga() + buildGst({ hAccM: 0, vAccM: 0 }))).toMatchObject([
      { isAccuracyEstimated: true },
    ]);
  });
});

describe('time', () => {
  it('is the same for every fix of an epoch that brings the first date', () => {
    const fixes = parseBodies(
      `GNGGA,123519,${POSITION},1,10,1.2,,,,,,`,
      `GNRMC,123519,A,${POSITION},0,0,201217,,`,
      'GNGST,123519,,,,,0.3,0.4,0.7',
    );

    expect(fixes.map(({ time }) => time)).toEqual(Array(2).fill('2027-01-08T12:35:19.000Z'));
  });

  it('moves to the next day at midnight', () => {
    const fixes = parseBodies(
      `GPRMC,235959,A,${POSITION},0,0,311226,,`,
      `GPGGA,000000,${POSITION},1,08,0.9,,,,,,`,
    );

    expect(fixes[1].time).toBe('2027-01-01T00:00:00.000Z');
  });
});

describe('framing', () => {
  it('gives the same fixes byte by byte', () => {
    expect(parseInChunks(encodeAscii(buildEpoch()), 1)).toEqual(parseText(buildEpoch()));
  });

  it.each([
    ['a wrong checksum', TEXTBOOK_GGA.replace('4807', '4808')],
    ['no checksum', TEXTBOOK_GGA.replace('*47', '')],
    ['over 512 characters', buildSentence(`GPGGA,123519,${POSITION},1,08${','.repeat(512)}`)],
  ])('drops a sentence with %s', (_name, text) => {
    expect(parseText(text)).toEqual([]);
  });

  it.each([
    ['a binary frame', '\xb5\x62\x01$G\n\xd3*\x00'],
    ['a truncated sentence', '$GPRMC,000346.03,A,4808'],
    ['a line that never ends', `$GPGGA,${'9'.repeat(100_000)}`],
  ])('reads the sentence after %s', (_name, prefix) => {
    expect(parseText(prefix + TEXTBOOK_GGA)).toMatchObject([{ altM: 545.4 }]);
  });
});
