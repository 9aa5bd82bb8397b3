import type { ViewInsets } from '../labels/labelLayout';

/** Keeps the camera image behind the rounded corners of a sheet. */
const MIN_OVERLAP_PX = 32;

/** Returns how far to move a view up so that `focusYPx` is in the middle of its uncovered part. */
export function computeViewShiftPx(
  focusYPx: number,
  heightPx: number,
  { top, bottom }: Pick<ViewInsets, 'top' | 'bottom'>,
): number {
  const uncoveredCenterYPx = (top + heightPx - bottom) / 2;
  return Math.max(0, Math.min(focusYPx - uncoveredCenterYPx, bottom - MIN_OVERLAP_PX));
}
