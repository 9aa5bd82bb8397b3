import type { FixQuality, PositionFix } from '@/domain/positioning/positionFix';

import type { GsaSentence, GstSentence, PositionSentence, Sentence } from './decodeSentence';

/** What the consecutive sentences with one time field have said so far. */
export interface Epoch {
  timeOfDayMs?: number;
  /** ISO 8601. It is set when the epoch starts, so that all its fixes share it. */
  time?: string;
  positionSentence?: PositionSentence;
  gst?: GstSentence;
  /** The sum of the epoch's GSA sentences, of which there is one for each constellation. */
  gsa?: GsaSentence;
}

const PRECEDENCE_BY_TYPE = { RMC: 1, GNS: 2, GGA: 3 };

/** Typical range errors, which HDOP multiplies. No standard defines them. */
export const RANGE_ERROR_BY_QUALITY_M: Record<Exclude<FixQuality, 'none'>, number> = {
  autonomous: 4,
  dgps: 1.5,
  rtkFloat: 0.5,
  rtkFixed: 0.02,
};
/** Mediocre geometry, for a receiver that reports no HDOP at all. */
const ASSUMED_HDOP = 2;

export function addSentence(epoch: Epoch, sentence: Sentence): void {
  if (sentence.type === 'GSA') {
    const satelliteCount = sentence.satelliteCount + (epoch.gsa?.satelliteCount ?? 0);
    epoch.gsa = { ...(epoch.gsa ?? sentence), satelliteCount };
  } else if (sentence.type === 'GST') {
    epoch.gst ??= sentence;
  } else {
    const { positionSentence } = epoch;
    const currentPrecedence = positionSentence ? PRECEDENCE_BY_TYPE[positionSentence.type] : 0;
    if (PRECEDENCE_BY_TYPE[sentence.type] > currentPrecedence) epoch.positionSentence = sentence;
  }
}

/** Returns null unless the epoch has a time, a position and a valid fix quality. */
export function convertEpochToFix({ time, positionSentence, gst, gsa }: Epoch): PositionFix | null {
  if (!time || !positionSentence?.position || positionSentence.fixQuality === 'none') return null;
  const { position, fixQuality, satellites, hdop, altM } = positionSentence;
  const estimatedHAccM = (hdop ?? gsa?.hdop ?? ASSUMED_HDOP) * RANGE_ERROR_BY_QUALITY_M[fixQuality];
  return {
    lat: position.lat,
    lon: position.lon,
    altM,
    hAccM: gst?.hAccM ?? estimatedHAccM,
    isAccuracyEstimated: gst?.hAccM === undefined,
    vAccM: gsa?.isTwoDimensional ? undefined : gst?.vAccM,
    source: 'receiver',
    fixQuality,
    satellites,
    hdop,
    time,
  };
}
