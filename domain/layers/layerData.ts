import type { Feature } from '@/contract/features';

import type { MapLayer } from './mapLayer';

/** What is known about one layer in the area being viewed. `fetchedAt` is the oldest tile's. */
export type LayerState =
  /** Stored features, if any, are drawn while the request runs. */
  | { status: 'loading'; fetchedAt: string | null }
  /** The portal delivered every feature of the area during this visit. */
  | { status: 'complete'; fetchedAt: string }
  /** Stored features cover the whole area, but the portal has not confirmed them. */
  | { status: 'cached'; fetchedAt: string; hasRefreshFailed: boolean }
  | {
      status: 'partial';
      fetchedAt: string | null;
      cause: 'missingGeometry' | 'incompleteCoverage' | 'mixedAges' | 'tooManyFeatures';
    }
  | { status: 'failed'; fetchedAt: string | null }
  /** Offline, and nothing is stored for the area. */
  | { status: 'notDownloaded' }
  | { status: 'hidden' }
  | { status: 'noAccess' }
  | { status: 'unsupported' };

export interface LayerData {
  layer: MapLayer;
  /** Keeps its identity until its content changes. Empty when hidden or without access. */
  features: readonly Feature[];
  state: LayerState;
}

export interface LayerFeature {
  layer: MapLayer;
  feature: Feature;
}

/** Whether every recorded asset of the layer is drawn in the area being viewed. */
export function isLayerComplete(state: LayerState): boolean {
  return state.status === 'complete' || state.status === 'cached';
}

export function getFeatureKey({ layer, feature }: LayerFeature): string {
  return `${layer.id}/${feature.objectId}`;
}
