/** Keeps 1.005 × 100, which is 100.49999999999999, from being rounded down. */
const TIE_TOLERANCE = 1e-9;

/** Rounds a tie away from zero. `Intl.NumberFormat` does so on Android, but to even on iOS. */
export function roundHalfUp(value: number, decimalPlaces: number): number {
  if (Number(value.toFixed(decimalPlaces)) === value) return value;
  const scale = 10 ** decimalPlaces;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + TIE_TOLERANCE)) / scale;
}
