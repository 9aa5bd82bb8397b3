import type { PositionFix } from '@/domain/positioning/positionFix';
import { MS_PER_DAY } from '@/domain/units/timeUnits';

import { decodeSentence, type Sentence } from './decodeSentence';
import { addSentence, convertEpochToFix, type Epoch } from './epoch';
import { createSentenceFramer } from './sentenceFramer';

export interface NmeaStatus {
  /** Null from the moment the receiver reports that it has no fix. */
  fix: PositionFix | null;
  /** From GGA or GNS, else from GSA. Both are known without a fix too. */
  satellites?: number;
  hdop?: number;
  /** Sentences of any type with a valid checksum. */
  sentenceCount: number;
  /** GGA and GNS sentences, which unlike RMC state the altitude and the true fix quality. */
  fixDataSentenceCount: number;
}

export interface NmeaParser {
  /** Returns one fix for each sentence that changes the current fix. `bytes` can be any fragment. */
  parseChunk(bytes: Uint8Array): PositionFix[];
  getStatus(): Readonly<NmeaStatus>;
}

/** Returns the instant with the given time of day that is within 12 h of `referenceMs`. */
function resolveTimeMs(timeOfDayMs: number, referenceMs: number): number {
  return timeOfDayMs + Math.round((referenceMs - timeOfDayMs) / MS_PER_DAY) * MS_PER_DAY;
}

/** Only RMC has a date. Until one arrives, the date is taken from `initialTimeMs`. */
export function createNmeaParser(initialTimeMs = Date.now()): NmeaParser {
  const framer = createSentenceFramer();
  const status: NmeaStatus = { fix: null, sentenceCount: 0, fixDataSentenceCount: 0 };
  let epoch: Epoch = {};
  let referenceMs = initialTimeMs;

  function startEpoch(timeOfDayMs: number | undefined): Epoch {
    if (timeOfDayMs === undefined) return {};
    referenceMs = resolveTimeMs(timeOfDayMs, referenceMs);
    return { timeOfDayMs, time: new Date(referenceMs).toISOString() };
  }

  function updateEpoch(sentence: Sentence): void {
    // GSA has no time field, and belongs to the epoch in progress.
    if (sentence.type !== 'GSA' && (!epoch.time || sentence.timeOfDayMs !== epoch.timeOfDayMs)) {
      epoch = startEpoch(sentence.timeOfDayMs);
    }
    if (sentence.type === 'RMC' && sentence.dateMs && sentence.timeOfDayMs !== undefined) {
      referenceMs = sentence.dateMs + sentence.timeOfDayMs;
    }
    addSentence(epoch, sentence);
  }

  function updateSatellites(sentence: Sentence): void {
    if (sentence.type === 'GGA' || sentence.type === 'GNS') {
      status.fixDataSentenceCount++;
      status.satellites = epoch.positionSentence?.satellites;
      status.hdop = epoch.positionSentence?.hdop;
    } else if (sentence.type === 'GSA' && status.fixDataSentenceCount === 0) {
      status.satellites = epoch.gsa?.satelliteCount;
      status.hdop = epoch.gsa?.hdop;
    }
  }

  /** Returns the current fix when `body` changed it to a position. */
  function parseSentence(body: string): PositionFix | null {
    status.sentenceCount++;
    const sentence = decodeSentence(body);
    if (!sentence) return null;
    updateEpoch(sentence);
    updateSatellites(sentence);
    if (!epoch.positionSentence) return null;

    const fix = convertEpochToFix(epoch);
    if (JSON.stringify(fix) === JSON.stringify(status.fix)) return null;
    status.fix = fix;
    return fix;
  }

  return {
    parseChunk: (bytes) =>
      framer.extractSentences(bytes).flatMap((body) => parseSentence(body) ?? []),
    getStatus: () => status,
  };
}
