import type { LatLon } from '@/domain/geodesy/localFrame';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';

/** Half of the 48 dp touch target. */
const TAP_RADIUS_PX = 24;
/** A longer list is of no use: the map is zoomed out too far to tell the features apart. */
export const MAX_HIT_COUNT = 50;

export type PickResult = { status: 'picked'; hits: LayerFeature[] } | { status: 'tooMany' };

/** Returns every feature under a finger at `position`, ordered by the distance to its drawn edge. */
export function pickAtPosition(
  layers: readonly LayerData[],
  position: LatLon,
  metersPerPx: number,
): PickResult {
  const radiusM = TAP_RADIUS_PX * metersPerPx;
  const drawnLayers = layers.filter(({ state }) => state.status !== 'hidden');
  const nearestFeatures = findNearestFeatures(drawnLayers, position, MAX_HIT_COUNT + 1, radiusM);
  if (nearestFeatures.length > MAX_HIT_COUNT) return { status: 'tooMany' };
  const hits = nearestFeatures
    .sort((first, second) => first.nearestPoint.distanceM - second.nearestPoint.distanceM)
    .map(({ layer, feature }) => ({ layer, feature }));
  return { status: 'picked', hits };
}
