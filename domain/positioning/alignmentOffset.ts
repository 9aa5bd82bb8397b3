import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { MS_PER_HOUR } from '@/domain/units/timeUnits';

import type { Nudge } from './nudge';
import { getSourceKey, type PositionFix } from './positionFix';

/** A saved nudge, with the time, location and position source whose error it corrects. */
export interface AlignmentOffset {
  webMapId: string;
  nudge: Nudge;
  /** ISO 8601, UTC. */
  savedAt: string;
  position: LatLon;
  sourceKey: string;
}

/** In the demo, `position` can be known without a fix. */
export interface AlignmentContext {
  fix: PositionFix | null;
  position: LatLon | null;
}

export type SuspensionReason = 'distance' | 'age' | 'source';

export const MAX_OFFSET_DISTANCE_M = 200;
export const MAX_OFFSET_AGE_HOURS = 4;

function getContextSourceKey({ fix }: AlignmentContext): string {
  return fix ? getSourceKey(fix) : 'fallback';
}

/** Returns null without a position, because the offset could then never expire by distance. */
export function createAlignmentOffset(
  webMapId: string,
  nudge: Nudge,
  context: AlignmentContext,
  timeMs: number,
): AlignmentOffset | null {
  if (!context.position) return null;
  const position = { lat: context.position.lat, lon: context.position.lon };
  const savedAt = new Date(timeMs).toISOString();
  return { webMapId, nudge, savedAt, position, sourceKey: getContextSourceKey(context) };
}

/** Returns why `offset` no longer describes the user's error, or null while it does. */
export function findSuspensionReason(
  offset: AlignmentOffset,
  context: AlignmentContext,
  timeMs: number,
): SuspensionReason | null {
  if (context.position) {
    if (computeDistanceM(offset.position, context.position) > MAX_OFFSET_DISTANCE_M)
      return 'distance';
    if (getContextSourceKey(context) !== offset.sourceKey) return 'source';
  }
  // The absolute value keeps a clock that was set back from extending the offset for ever.
  const ageHours = Math.abs(timeMs - Date.parse(offset.savedAt)) / MS_PER_HOUR;
  return ageHours > MAX_OFFSET_AGE_HOURS ? 'age' : null;
}
