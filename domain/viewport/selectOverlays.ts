import type { Feature } from '@/contract/features';
import type { Renderer } from '@/contract/renderer';
import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import { createLocalFrame } from '@/domain/geodesy/localFrame';
import { visitFeaturesNear } from '@/domain/geometry/featureBounds';
import { computeProximityM } from '@/domain/geometry/nearestPoint';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import { createOverlays } from './createOverlays';
import type { LoadArea } from './loadArea';
import type { MapOverlay } from './mapOverlay';

/** Each overlay is a native view, and react-native-maps slows down with thousands of them. */
export const MAX_OVERLAY_COUNT = 800;
const MAX_VERTEX_COUNT = 40_000;

export interface OverlaySelection {
  overlaysByLayer: MapOverlay[][];
  /** True when a feature of the area was left out. */
  isCapped: boolean;
}

interface Candidate {
  layerIndex: number;
  feature: Feature;
  distanceM: number;
}

function listNearestFirst(
  featuresByLayer: readonly (readonly Feature[])[],
  { viewport: { center }, extent }: LoadArea,
): Candidate[] {
  const frame = createLocalFrame(center);
  const radiusM = Math.max(
    computeDistanceM(center, { lat: extent.ymin, lon: extent.xmin }),
    computeDistanceM(center, { lat: extent.ymax, lon: extent.xmax }),
  );
  const candidates: Candidate[] = [];
  featuresByLayer.forEach((features, layerIndex) =>
    visitFeaturesNear(features, center, radiusM, (feature) => {
      const distanceM = computeProximityM(feature.geometry, frame);
      candidates.push({ layerIndex, feature, distanceM });
    }),
  );
  return candidates.sort((first, second) => first.distanceM - second.distanceM);
}

function countVertices(overlay: MapOverlay): number {
  if (overlay.kind === 'marker') return 1;
  return overlay.kind === 'line' ? overlay.path.length : overlay.rings.flat().length;
}

/**
 * Chooses the native overlays for `area`; `renderers` has one entry per layer. Past the caps, the
 * features furthest from the centre are left out, so that no layer vanishes as a whole.
 */
export function selectOverlays(
  featuresByLayer: readonly (readonly Feature[])[],
  renderers: readonly Renderer[],
  area: LoadArea,
): OverlaySelection {
  const symbolResolvers = renderers.map(createSymbolResolver);
  const overlaysByLayer = renderers.map((): MapOverlay[] => []);
  let overlayCount = 0;
  let vertexCount = 0;

  for (const { layerIndex, feature } of listNearestFirst(featuresByLayer, area)) {
    const symbol = symbolResolvers[layerIndex](feature.attributes);
    for (const overlay of createOverlays(feature.geometry, symbol, area)) {
      if (overlayCount >= MAX_OVERLAY_COUNT || vertexCount >= MAX_VERTEX_COUNT) {
        return { overlaysByLayer, isCapped: true };
      }
      overlaysByLayer[layerIndex].push(overlay);
      overlayCount++;
      vertexCount += countVertices(overlay);
    }
  }
  return { overlaysByLayer, isCapped: false };
}
