/** `hAccM` is a radial RMS error. A circular normal error is within √(−ln 0.05) of it 95% of the time. */
const RADIAL_95_FACTOR = 1.73;
const LINEAR_95_FACTOR = 1.96;
/** At this error an asset can lie a whole distance to either side, so more adds nothing. */
const MAX_HEADING_UNCERTAINTY_DEG = 90;
const LOW_ACCURACY_THRESHOLD_M = 5;
const LOW_HEADING_ACCURACY_THRESHOLD_DEG = 15;

/** Returns the radius that holds the true position 95% of the time. */
export function computePositionUncertaintyM(hAccM: number): number {
  return hAccM * RADIAL_95_FACTOR;
}

/** Returns the 95% bound of the altitude error. */
export function computeVerticalUncertaintyM(vAccM: number): number {
  return vAccM * LINEAR_95_FACTOR;
}

/** Returns the 95% bound of the heading error. An unknown accuracy counts as the worst. */
export function computeHeadingUncertaintyDeg(headingAccDeg: number | null | undefined): number {
  return Math.min((headingAccDeg ?? Infinity) * LINEAR_95_FACTOR, MAX_HEADING_UNCERTAINTY_DEG);
}

export function isAccuracyLow(hAccM: number): boolean {
  return hAccM > LOW_ACCURACY_THRESHOLD_M;
}

export function isHeadingAccuracyLow(headingAccDeg: number | null): boolean {
  return headingAccDeg === null || headingAccDeg > LOW_HEADING_ACCURACY_THRESHOLD_DEG;
}
