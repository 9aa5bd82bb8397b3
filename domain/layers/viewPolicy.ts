import type { Extent } from '@/contract/geometry';
import { computeAreaKm2, computeExtentAround, computeExtentCenter } from '@/domain/geodesy/extents';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { convertToTileRanges, type TileRange } from '@/domain/tiles/tileRange';

export const NEARBY_RADIUS_M = 200;
/** The distance that the user moves before the area around them is computed again. */
export const NEARBY_STEP_M = 10;
/** No features are requested for a larger view. */
const MAX_VIEW_AREA_KM2 = 100;

export interface ViewPolicy {
  /** For each layer. */
  maxFeatureCount: number;
  /** Whether a request survives a move to an overlapping area. */
  keepsOverlappingRequests: boolean;
}

/** In a vehicle on a slow network, cancelling at every new tile would let no request finish. */
export const NEARBY_POLICY: ViewPolicy = {
  maxFeatureCount: 50_000,
  keepsOverlappingRequests: true,
};
export const EXTENT_POLICY: ViewPolicy = {
  maxFeatureCount: 10_000,
  keepsOverlappingRequests: false,
};

export interface ViewArea {
  ranges: TileRange[];
  centerTile: TileRange;
  isTooLarge: boolean;
}

/** The margin covers the radius until the next step, also when two screens share one view. */
export function computeNearbyExtent(position: LatLon): Extent {
  return computeExtentAround(position, NEARBY_RADIUS_M + 2 * NEARBY_STEP_M);
}

export function createViewArea(extent: Extent): ViewArea {
  const { lat, lon } = computeExtentCenter(extent);
  return {
    ranges: convertToTileRanges(extent),
    centerTile: convertToTileRanges({ xmin: lon, ymin: lat, xmax: lon, ymax: lat })[0],
    isTooLarge: computeAreaKm2(extent) > MAX_VIEW_AREA_KM2,
  };
}
