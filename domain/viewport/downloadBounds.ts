import type { Extent } from '@/contract/geometry';

/** Longitudes are compared as numbers, so an extent that wraps at ±180° encloses nothing. */
export function findEnclosingExtent(extents: Extent[], view: Extent): Extent | undefined {
  return extents.find(
    ({ xmin, ymin, xmax, ymax }) =>
      xmin <= view.xmin && ymin <= view.ymin && view.xmax <= xmax && view.ymax <= ymax,
  );
}

/** Returns the part of `extent` inside `bounds`, or all of `extent` when they do not overlap. */
export function limitExtent(extent: Extent, bounds: Extent): Extent {
  const overlap = {
    xmin: Math.max(extent.xmin, bounds.xmin),
    ymin: Math.max(extent.ymin, bounds.ymin),
    xmax: Math.min(extent.xmax, bounds.xmax),
    ymax: Math.min(extent.ymax, bounds.ymax),
  };
  return overlap.xmin < overlap.xmax && overlap.ymin < overlap.ymax ? overlap : extent;
}
