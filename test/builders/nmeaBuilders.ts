import type { LatLon } from '@/domain/geodesy/localFrame';
import { computeChecksum } from '@/domain/nmea/checksum';
import { createNmeaParser } from '@/domain/nmea/nmeaParser';
import type { FixQuality, PositionFix } from '@/domain/positioning/positionFix';

import { TEST_ORIGIN } from './layerBuilders';

export interface EpochValues extends LatLon {
  timeMs: number;
  fixQuality: FixQuality;
  /** Altitude of the antenna above sea level. */
  altM: number;
  satellites: number;
  hdop: number;
  /** Null leaves the GST sentence out. */
  hAccM: number | null;
  vAccM: number;
}

export const DEFAULT_EPOCH: EpochValues = {
  ...TEST_ORIGIN,
  timeMs: Date.parse('2027-01-08T10:00:00.000Z'),
  fixQuality: 'rtkFixed',
  altM: 346,
  satellites: 24,
  hdop: 0.6,
  hAccM: 0.02,
  vAccM: 0.03,
};

const GGA_QUALITY_CODES = { none: 0, autonomous: 1, dgps: 2, rtkFixed: 4, rtkFloat: 5 };

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function splitIntoChunks(bytes: Uint8Array, chunkSize: number): Uint8Array[] {
  const chunks = [];
  for (let start = 0; start < bytes.length; start += chunkSize) {
    chunks.push(bytes.subarray(start, start + chunkSize));
  }
  return chunks;
}

export function parseInChunks(bytes: Uint8Array, chunkSize: number): PositionFix[] {
  const parser = createNmeaParser(DEFAULT_EPOCH.timeMs);
  return splitIntoChunks(bytes, chunkSize).flatMap((chunk) => parser.parseChunk(chunk));
}

export function buildSentence(body: string): string {
  return `$${body}*${computeChecksum(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23).replaceAll(':', '');
}

function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(8));
  const degrees = String(Math.floor(totalMinutes / 60)).padStart(degreeDigitCount, '0');
  return degrees + (totalMinutes % 60).toFixed(8).padStart(11, '0');
}

function formatPosition({ lat, lon, fixQuality }: EpochValues): string {
  if (fixQuality === 'none') return ',,,';
  return [
    formatAngle(lat, 2),
    lat < 0 ? 'S' : 'N',
    formatAngle(lon, 3),
    lon < 0 ? 'W' : 'E',
  ].join();
}

export function buildGga(overrides: Partial<EpochValues> = {}): string {
  const epoch = { ...DEFAULT_EPOCH, ...overrides };
  const quality = `${GGA_QUALITY_CODES[epoch.fixQuality]},${epoch.satellites},${epoch.hdop}`;
  const altitude = `${epoch.altM.toFixed(3)},M,-16.5,M`;
  return buildSentence(
    `GNGGA,${formatTime(epoch.timeMs)},${formatPosition(epoch)},${quality},${altitude},,`,
  );
}

/** Reports mode D for every fix, as some receivers do during RTK. */
export function buildRmc(overrides: Partial<EpochValues> = {}): string {
  const epoch = { ...DEFAULT_EPOCH, ...overrides };
  const date = new Date(epoch.timeMs).toISOString().slice(2, 10).split('-').reverse().join('');
  const [status, mode] = epoch.fixQuality === 'none' ? 'VN' : 'AD';
  return buildSentence(
    `GNRMC,${formatTime(epoch.timeMs)},${status},${formatPosition(epoch)},0.0,,${date},,,${mode}`,
  );
}

export function buildGst(overrides: Partial<EpochValues> = {}): string {
  const { timeMs, hAccM, vAccM } = { ...DEFAULT_EPOCH, ...overrides };
  if (hAccM === null) return '';
  // The two horizontal sigmas are the legs of a 3-4-5 triangle.
  const sigmas = [hAccM * 0.6, hAccM * 0.8, vAccM].map((sigmaM) => sigmaM.toFixed(4));
  return buildSentence(`GNGST,${formatTime(timeMs)},,,,,${sigmas.join()}`);
}

/** Builds one epoch in the order in which u-blox receivers send it. */
export function buildEpoch(overrides: Partial<EpochValues> = {}): string {
  return buildRmc(overrides) + buildGga(overrides) + buildGst(overrides);
}
