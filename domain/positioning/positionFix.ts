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
