import type { Enu, LatLon } from '@/domain/geodesy/localFrame';

export type PositionSource = 'device' | 'receiver';
export type FixQuality = 'none' | 'autonomous' | 'dgps' | 'rtkFloat' | 'rtkFixed';

export interface PositionFix extends LatLon {
  altM?: number;
  hAccM: number;
  /** True when `hAccM` is derived from HDOP instead of reported by the source. */
  isAccuracyEstimated: boolean;
  vAccM?: number;
  source: PositionSource;
  fixQuality: FixQuality;
  satellites?: number;
  hdop?: number;
  headingDeg?: number;
  headingAccDeg?: number;
  /** ISO 8601, UTC. */
  time: string;
  /** The receiver's datum offset, included in the coordinates. Absent until the user sets it. */
  datumOffset?: Enu;
}

/** The ground under a receiver whose vertical accuracy is good enough to relate elevations to. */
export interface GroundPoint extends LatLon {
  /** Orthometric altitude of the antenna less the antenna height. */
  elevationM: number;
  vAccM: number;
}

export interface TimedFix {
  fix: PositionFix;
  /** On the monotonic clock. */
  receivedAtMs: number;
}

export function isRtkFix({ fixQuality }: PositionFix): boolean {
  return fixQuality === 'rtkFixed' || fixQuality === 'rtkFloat';
}

/**
 * Identifies the source, corrections and datum of a fix. Positions with different keys have
 * different systematic errors: they are never blended, and a nudge for one does not suit the other.
 */
export function getSourceKey(fix: PositionFix): string {
  const solution = isRtkFix(fix) ? 'rtk' : 'standalone';
  const { eastM = 0, northM = 0, upM = 0 } = fix.datumOffset ?? {};
  return [fix.source, solution, eastM, northM, upM].join();
}
