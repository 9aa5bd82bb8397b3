import { clamp } from '@/domain/math/numberRange';

/**
 * Moves the overlay east, north and up, and turns it clockwise (seen from above) about the user.
 * It is applied to the pose: the camera moves by the opposite shift and its heading decreases
 * by `rotDeg`.
 */
export interface Nudge {
  dEastM: number;
  dNorthM: number;
  dUpM: number;
  rotDeg: number;
}

export const ZERO_NUDGE: Nudge = { dEastM: 0, dNorthM: 0, dUpM: 0, rotDeg: 0 };

export type NudgeAxis = keyof Nudge;

/** Each value is limited to this magnitude in both directions. */
export const NUDGE_LIMITS: Nudge = { dEastM: 20, dNorthM: 20, dUpM: 10, rotDeg: 180 };
export const NUDGE_STEPS: Nudge = { dEastM: 0.1, dNorthM: 0.1, dUpM: 0.1, rotDeg: 0.5 };
export const LONG_PRESS_NUDGE_STEPS: Nudge = { ...NUDGE_STEPS, dEastM: 1, dNorthM: 1 };

export function isZeroNudge({ dEastM, dNorthM, dUpM, rotDeg }: Nudge): boolean {
  return dEastM === 0 && dNorthM === 0 && dUpM === 0 && rotDeg === 0;
}

/** Rounds to thousandths, so that steps do not accumulate binary error. Never returns -0. */
export function roundNudgeValue(value: number): number {
  return Math.round(value * 1000) / 1000 + 0;
}

/** Adds `amount` to one value, which stops at its limit. */
export function stepNudge(nudge: Nudge, axis: NudgeAxis, amount: number): Nudge {
  const limit = NUDGE_LIMITS[axis];
  const value = clamp(nudge[axis] + amount, -limit, limit);
  return { ...nudge, [axis]: roundNudgeValue(value) };
}
