import { computeOffset, translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';

import type { Rectangle, ViewSize } from './screenGeometry';
import { clampViewport, convertToScreenPoint, panViewport, type Viewport } from './viewport';

/** Room for the user's dot and its heading arrow. */
const MIN_CLEARANCE_PX = 18;
/** Larger than `MIN_CLEARANCE_PX`, so that position noise does not move the map again. */
const FITTED_CLEARANCE_PX = 28;
/** Where notices and a sheet leave less room than this, the two markers must still be apart. */
const MIN_SPAN_PX = 32;
/** About a street's width across a phone. */
const MIN_FITTED_METERS_PER_PX = 0.1;
const MAX_UNUSED_MAGNIFICATION = 2;

interface GuidanceLayout {
  size: ViewSize;
  /** The part of the pane that nothing covers. */
  bounds: Rectangle;
}

function fitPositions(start: LatLon, end: LatLon, { size, bounds }: GuidanceLayout): Viewport {
  const { left, top, right, bottom } = bounds;
  const { eastM, northM } = computeOffset(start, end);
  const centeredViewport = clampViewport({
    center: translatePosition(start, eastM / 2, northM / 2),
    metersPerPx: Math.max(
      MIN_FITTED_METERS_PER_PX,
      Math.abs(eastM) / Math.max(MIN_SPAN_PX, right - left - 2 * FITTED_CLEARANCE_PX),
      Math.abs(northM) / Math.max(MIN_SPAN_PX, bottom - top - 2 * FITTED_CLEARANCE_PX),
    ),
  });
  const deltaXPx = (left + right - size.widthPx) / 2;
  const deltaYPx = (top + bottom - size.heightPx) / 2;
  return clampViewport(panViewport(centeredViewport, deltaXPx, deltaYPx));
}

function isUncovered(viewport: Viewport, position: LatLon, layout: GuidanceLayout): boolean {
  const { left, top, right, bottom } = layout.bounds;
  const { xPx, yPx } = convertToScreenPoint(viewport, layout.size, position);
  return Math.min(xPx - left, right - xPx, yPx - top, bottom - yPx) >= MIN_CLEARANCE_PX;
}

/** Returns `viewport` itself while it shows both positions at a useful scale, else one that does. */
export function frameGuidance(
  viewport: Viewport,
  user: LatLon,
  target: LatLon,
  layout: GuidanceLayout,
): Viewport {
  const fittedViewport = fitPositions(user, target, layout);
  const isReusable =
    isUncovered(viewport, user, layout) &&
    isUncovered(viewport, target, layout) &&
    viewport.metersPerPx / fittedViewport.metersPerPx <= MAX_UNUSED_MAGNIFICATION;
  return isReusable ? viewport : fittedViewport;
}
