import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { Nudge } from '@/domain/positioning/nudge';
import type { PositionFix } from '@/domain/positioning/positionFix';
import {
  computeHeadingUncertaintyDeg,
  computePositionUncertaintyM,
} from '@/domain/positioning/uncertainty';

/** Common national datums lie up to this far from WGS84. */
export const DATUM_ALLOWANCE_M = 2;
/** About the width of a trench. Only a corrected receiver with a datum offset achieves it. */
const MAX_ACCURATE_UNCERTAINTY_M = 1;
/** The demo street is built around the fallback position, so this only sets the rounding. */
const FALLBACK_ACCURACY_M = 0.1;

/** Where the user stands and faces. Accuracies are at 95%. */
export interface Viewpoint {
  position: LatLon;
  /** Against the map, so it includes `datumAllowanceM`. */
  accuracyM: number;
  /** Zero once the position's datum is confirmed. */
  datumAllowanceM: number;
  headingDeg: number | null;
  headingUncertaintyDeg: number;
}

interface ViewpointInput {
  position: LatLon;
  /** Null when `position` is the demo's fallback position. */
  fix: PositionFix | null;
  headingDeg: number | null;
  headingAccDeg: number | null;
}

export function getDatumAllowanceM(fix: PositionFix): number {
  return fix.datumOffset ? 0 : DATUM_ALLOWANCE_M;
}

/** Returns how far `fix` can be from the map at 95%. A datum shift is a bias, so it adds in full. */
export function computeMapUncertaintyM(fix: PositionFix): number {
  return computePositionUncertaintyM(fix.hAccM) + getDatumAllowanceM(fix);
}

export function isUncertaintyLow(uncertaintyM: number): boolean {
  return uncertaintyM <= MAX_ACCURATE_UNCERTAINTY_M;
}

export function createViewpoint({
  position,
  fix,
  headingDeg,
  headingAccDeg,
}: ViewpointInput): Viewpoint {
  return {
    position: { lat: position.lat, lon: position.lon },
    accuracyM: fix ? computeMapUncertaintyM(fix) : FALLBACK_ACCURACY_M,
    datumAllowanceM: fix ? getDatumAllowanceM(fix) : 0,
    headingDeg,
    headingUncertaintyDeg: computeHeadingUncertaintyDeg(headingAccDeg),
  };
}

/** Returns the viewpoint from which the map agrees with the nudged overlay. */
export function nudgeViewpoint(viewpoint: Viewpoint, nudge: Nudge): Viewpoint {
  const { position, headingDeg } = viewpoint;
  return {
    ...viewpoint,
    position: translatePosition(position, -nudge.dEastM, -nudge.dNorthM),
    headingDeg: headingDeg === null ? null : normalizeBearingDeg(headingDeg - nudge.rotDeg),
  };
}

/** Returns how far the heading error can move a point that is `distanceM` away. */
export function computeHeadingErrorM(
  { headingUncertaintyDeg }: Viewpoint,
  distanceM: number,
): number {
  return distanceM * headingUncertaintyDeg * RADIANS_PER_DEGREE;
}
