import type { Extent } from '@/contract/geometry';
import { computeOffset } from '@/domain/geodesy/groundOffsets';

import type { ViewSize } from './screenGeometry';
import { computeVisibleExtent, type Viewport } from './viewport';

/** The area whose features are loaded and drawn: the view, with a margin for small moves. */
export interface LoadArea {
  /** The viewport for which the area was chosen. */
  viewport: Viewport;
  halfWidthM: number;
  halfHeightM: number;
  extent: Extent;
}

const MARGIN_FACTOR = 1.5;
/** Bounds the growth of the simplification error, and ends a cap soon after zooming in. */
const MAX_MAGNIFICATION = 1.5;

export function createLoadArea(viewport: Viewport, size: ViewSize): LoadArea {
  const widthPx = size.widthPx * MARGIN_FACTOR;
  const heightPx = size.heightPx * MARGIN_FACTOR;
  return {
    viewport,
    halfWidthM: (widthPx / 2) * viewport.metersPerPx,
    halfHeightM: (heightPx / 2) * viewport.metersPerPx,
    extent: computeVisibleExtent(viewport, { widthPx, heightPx }),
  };
}

/** Returns `area` itself while it contains the view at a similar scale, and a new one otherwise. */
export function updateLoadArea(area: LoadArea, viewport: Viewport, size: ViewSize): LoadArea {
  const { metersPerPx } = viewport;
  const { eastM, northM } = computeOffset(area.viewport.center, viewport.center);
  const isReusable =
    Math.abs(eastM) + (size.widthPx / 2) * metersPerPx <= area.halfWidthM &&
    Math.abs(northM) + (size.heightPx / 2) * metersPerPx <= area.halfHeightM &&
    area.viewport.metersPerPx / metersPerPx <= MAX_MAGNIFICATION;
  return isReusable ? area : createLoadArea(viewport, size);
}

/** A perspective pane looks past the edges of the north-up one, so it loads this far all round. */
export function computePerspectiveRadiusPx(size: ViewSize): number {
  return Math.max(size.widthPx, size.heightPx);
}

export function computeViewedSize(size: ViewSize, hasPerspective: boolean): ViewSize {
  if (!hasPerspective) return size;
  const sidePx = 2 * computePerspectiveRadiusPx(size);
  return { widthPx: sidePx, heightPx: sidePx };
}
