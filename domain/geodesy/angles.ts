export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps an angle to the range [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps an angle to the range [-180, 180). */
export function normalizeSignedDeg(angleDeg: number): number {
  return normalizeBearingDeg(angleDeg + 180) - 180;
}

/** Returns the direction of a horizontal vector, clockwise from north. */
export function computeBearingDeg(eastM: number, northM: number): number {
  return normalizeBearingDeg(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE);
}
