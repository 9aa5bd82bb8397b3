import type { LatLon } from '@/domain/geodesy/localFrame';
import type { FixQuality } from '@/domain/positioning/positionFix';

import {
  parseDateMs,
  parsePosition,
  parsePositive,
  parseSigned,
  parseTimeOfDayMs,
  parseUnsigned,
} from './parseFields';

export interface PositionSentence {
  type: 'GGA' | 'GNS' | 'RMC';
  timeOfDayMs?: number;
  position?: LatLon;
  fixQuality: FixQuality;
  satellites?: number;
  hdop?: number;
  /** Above mean sea level. */
  altM?: number;
  dateMs?: number;
}

export interface GstSentence {
  type: 'GST';
  timeOfDayMs?: number;
  hAccM?: number;
  vAccM?: number;
}

export interface GsaSentence {
  type: 'GSA';
  /** A 2D fix repeats an old or assumed altitude. */
  isTwoDimensional: boolean;
  satelliteCount: number;
  hdop?: number;
}

export type Sentence = PositionSentence | GstSentence | GsaSentence;

/** Dead reckoning (6), manual input (7) and simulation (8) are not measurements of a position. */
const QUALITY_BY_GGA_CODE: Partial<Record<number, FixQuality>> = {
  1: 'autonomous',
  2: 'dgps',
  3: 'autonomous',
  4: 'rtkFixed',
  5: 'rtkFloat',
  9: 'dgps',
};

/** Best first, because GNS has one mode letter for each constellation. */
const MODE_QUALITIES: [letter: string, quality: FixQuality][] = [
  ['R', 'rtkFixed'],
  ['F', 'rtkFloat'],
  ['D', 'dgps'],
  ['P', 'autonomous'],
  ['A', 'autonomous'],
];

function decodeMode(modeLetters: string): FixQuality {
  return MODE_QUALITIES.find(([letter]) => modeLetters.includes(letter))?.[1] ?? 'none';
}

/** GGA and GNS differ only in how field 6 states the quality. */
function decodeFixData(type: 'GGA' | 'GNS', fields: string[], quality: FixQuality): Sentence {
  const satellites = parseUnsigned(fields[7]);
  return {
    type,
    timeOfDayMs: parseTimeOfDayMs(fields[1]),
    position: parsePosition(fields, 2),
    fixQuality: satellites === 0 ? 'none' : quality,
    satellites,
    hdop: parsePositive(fields[8]),
    altM: parseSigned(fields[9]),
  };
}

function decodeRmc(fields: string[]): Sentence {
  // The mode field exists from NMEA 2.3 on.
  const modeLetter = fields[12] || 'A';
  return {
    type: 'RMC',
    timeOfDayMs: parseTimeOfDayMs(fields[1]),
    position: parsePosition(fields, 3),
    fixQuality: fields[2] === 'A' ? decodeMode(modeLetter) : 'none',
    dateMs: fields[2] === 'A' ? parseDateMs(fields[9]) : undefined,
  };
}

function decodeGst(fields: string[]): Sentence {
  const sigmaLatM = parsePositive(fields[6]);
  const sigmaLonM = parsePositive(fields[7]);
  return {
    type: 'GST',
    timeOfDayMs: parseTimeOfDayMs(fields[1]),
    hAccM: sigmaLatM && sigmaLonM ? Math.hypot(sigmaLatM, sigmaLonM) : undefined,
    vAccM: parsePositive(fields[8]),
  };
}

function decodeGsa(fields: string[]): Sentence {
  return {
    type: 'GSA',
    isTwoDimensional: fields[2] === '2',
    satelliteCount: fields.slice(3, 15).filter((satelliteId) => satelliteId !== '').length,
    hdop: parsePositive(fields[16]),
  };
}

/** Decodes the text between `$` and `*`, from any talker. Other sentence types give null. */
export function decodeSentence(body: string): Sentence | null {
  // Garmin's proprietary PGRMC would otherwise pass for an RMC.
  if (body.startsWith('P')) return null;
  const fields = body.split(',');
  switch (fields[0].slice(2)) {
    case 'GGA':
      return decodeFixData('GGA', fields, QUALITY_BY_GGA_CODE[Number(fields[6])] ?? 'none');
    case 'GNS':
      // A GNS without mode letters only adds the correction data of one constellation.
      return fields[6] ? decodeFixData('GNS', fields, decodeMode(fields[6])) : null;
    case 'RMC':
      return decodeRmc(fields);
    case 'GST':
      return decodeGst(fields);
    case 'GSA':
      return decodeGsa(fields);
    default:
      return null;
  }
}
