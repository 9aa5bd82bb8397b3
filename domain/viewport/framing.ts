import type { Extent } from '@/contract/geometry';
import {
  computeExtentAround,
  computeExtentCenter,
  containsPosition,
} from '@/domain/geodesy/extents';
import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';

import type { ViewSize } from './screenGeometry';
import { clampViewport, fitExtent, type Viewport } from './viewport';

const WORLD_EXTENT: Extent = { xmin: -180, ymin: -60, xmax: 180, ymax: 60 };
const FRAME_SIDE_MARGIN_PX = 24;
/** Clears the search field above and the buttons below. */
const FRAME_END_MARGIN_PX = 80;
/** Allows for `fitExtent`, whose spherical earth is up to 0.7% off the ellipsoid. */
const INNER_VIEW_RATIO = 0.98;

/** Returns the size of the centred rectangle that the floating controls leave clear. */
export function computeFrameSize({ widthPx, heightPx }: ViewSize): ViewSize {
  return {
    widthPx: widthPx - 2 * FRAME_SIDE_MARGIN_PX,
    heightPx: Math.max(heightPx / 2, heightPx - 2 * FRAME_END_MARGIN_PX),
  };
}

/** Returns the surroundings of `userPosition` when the map covers it, and else the whole map. */
export function selectInitialExtent(
  mapExtent: Extent | null,
  userPosition: LatLon | null,
  radiusM: number,
): Extent | null {
  const isUserOnMap = userPosition && (!mapExtent || containsPosition(mapExtent, userPosition));
  return isUserOnMap ? computeExtentAround(userPosition, radiusM) : mapExtent;
}

export function fitExtentInFrame(extent: Extent | null, size: ViewSize): Viewport {
  return fitExtent(extent ?? WORLD_EXTENT, computeFrameSize(size));
}

/** Returns the widest viewport that shows no ground outside `extent`. */
export function fitViewInExtent(extent: Extent | null, size: ViewSize): Viewport {
  const fittedToWidth = fitExtent(extent ?? WORLD_EXTENT, { ...size, heightPx: Infinity });
  const fittedToHeight = fitExtent(extent ?? WORLD_EXTENT, { ...size, widthPx: Infinity });
  return clampViewport({
    center: fittedToWidth.center,
    metersPerPx: INNER_VIEW_RATIO * Math.min(fittedToWidth.metersPerPx, fittedToHeight.metersPerPx),
  });
}

/** Returns the extent whose centre is nearest to `position`, or null when there is none. */
export function findNearestExtent(extents: Extent[], position: LatLon): Extent | null {
  const distancesM = extents.map((extent) =>
    computeDistanceM(position, computeExtentCenter(extent)),
  );
  return extents[distancesM.indexOf(Math.min(...distancesM))] ?? null;
}
