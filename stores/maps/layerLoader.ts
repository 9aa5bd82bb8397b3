import type { Feature } from '@/contract/features';
import { deriveLayerState, hasExpired, type LayerProgress } from '@/domain/layers/deriveLayerState';
import type { LayerState } from '@/domain/layers/layerData';
import type { ViewArea, ViewPolicy } from '@/domain/layers/viewPolicy';
import { overlapsAnyRange, WORLD_RANGE } from '@/domain/tiles/tileRange';
import { isConnectionError } from '@/lib/api/apiError';

import { createLayerCache, type LayerContent } from './layerCache';
import {
  createFeatureRequest,
  isContradicted,
  planRequests,
  sendRequests,
  type LayerRequest,
} from './layerRequests';
import type { MapResources } from './mapResources';

export interface LoadedLayer {
  features: readonly Feature[];
  state: LayerState;
  /** Nothing is stored for the centre of the area, and the portal cannot be reached. */
  isOutsideStoredArea: boolean;
}

/** Keeps one layer loaded for a moving area: stored features first, then the portal's. */
export interface LayerLoader {
  getLoadedLayer(): LoadedLayer;
  setArea(area: ViewArea): void;
  /** Reads the stored features again, without a request. */
  readStorage(): Promise<void>;
  /** Fetches the unconfirmed tiles, and shows the layer as loading meanwhile. */
  reloadLayer(): Promise<void>;
  /** Fetches the whole area again. */
  refreshLayer(): Promise<void>;
  /**
   * Repeats a failed load without a change of state, refreshes an expired result, and verifies one
   * that another view's query has changed.
   */
  revalidateLayer(): void;
  close(): void;
}

interface LayerLoaderOptions {
  webMapId: string;
  layerId: string;
  policy: ViewPolicy;
  initialArea: ViewArea;
  onChange(): void;
}

const NO_CONTENT: LayerContent = {
  features: [],
  hasConflict: false,
  coverage: { uncoveredRanges: [WORLD_RANGE], fetchedAt: null, hasOmittedFeatures: false },
  consistency: { status: 'unverified' },
  unconfirmedRanges: [WORLD_RANGE],
  isTruncated: false,
};

/** Starts loading `initialArea`. It never calls `onChange` before it returns. */
export function createLayerLoader(
  resources: MapResources,
  { webMapId, layerId, policy, initialArea, onChange }: LayerLoaderOptions,
): LayerLoader {
  const { access, isOnline } = resources;
  const { maxFeatureCount } = policy;
  const cache = createLayerCache(resources, layerId, maxFeatureCount);
  let area = initialArea;
  /** The latest read, which lags behind `area` for a moment after a move. */
  let lastRead: { area: ViewArea | null; content: LayerContent } = {
    area: null,
    content: NO_CONTENT,
  };
  let activeLoad: { area: ViewArea; controller: AbortController } | null = null;
  let loadError: unknown = null;
  let isResultTruncated = false;

  function hasReadFailed(): boolean {
    return lastRead.area !== null && lastRead.content === NO_CONTENT;
  }

  function getRequestStatus(): LayerProgress['request'] {
    if (lastRead.area !== area) return 'pending';
    if (hasReadFailed()) return 'failed';
    if (!isOnline()) return 'offline';
    if (loadError) return 'failed';
    return activeLoad ? 'pending' : 'succeeded';
  }

  function getLoadedLayer(): LoadedLayer {
    const { features, coverage, unconfirmedRanges, isTruncated } = lastRead.content;
    const isDenied = access.isDenied(layerId);
    const state = deriveLayerState({
      ...lastRead.content,
      request: getRequestStatus(),
      isConfirmed: unconfirmedRanges.length === 0,
      isDenied,
      exceedsLimit: isTruncated || isResultTruncated || area.isTooLarge,
    });
    const isUnreachable = !isOnline() || isConnectionError(loadError);
    const isCenterMissing =
      lastRead.area !== null &&
      overlapsAnyRange(lastRead.area.centerTile, coverage.uncoveredRanges);
    return {
      features,
      state,
      isOutsideStoredArea: isUnreachable && isCenterMissing && !hasReadFailed(),
    };
  }

  async function readStorage(): Promise<void> {
    const readArea = area;
    try {
      lastRead = { area: readArea, content: await cache.readContent(readArea.ranges) };
    } catch (error) {
      lastRead = { area: readArea, content: NO_CONTENT };
      resources.showError(error);
    }
    onChange();
  }

  function planLoad({ ranges, isTooLarge }: ViewArea, content: LayerContent): LayerRequest[] {
    if (!isOnline() || isTooLarge || content.isTruncated) return [];
    // Only a query shows that access was granted, even when every tile is confirmed.
    if (access.isDenied(layerId)) return ranges.map(createFeatureRequest);
    return planRequests(ranges, content);
  }

  function needsVerification(): boolean {
    const { content } = lastRead;
    const isConfirmed = content.unconfirmedRanges.length === 0;
    return isConfirmed && !isResultTruncated && planLoad(area, content).length > 0;
  }

  function recordFailure(error: unknown): void {
    const hasCachedResult = lastRead.content.coverage.uncoveredRanges.length === 0;
    if (!loadError && !hasCachedResult && !access.isDenied(layerId)) resources.showError(error);
    loadError = error;
  }

  async function loadArea(): Promise<void> {
    activeLoad?.controller.abort();
    const load = { area, controller: new AbortController() };
    activeLoad = load;
    await readStorage();
    if (activeLoad !== load) return;
    const { content } = lastRead;
    const requests = planLoad(load.area, content);
    const target = { webMapId, layerId, cache, maxFeatureCount, signal: load.controller.signal };
    const [outcome] = await Promise.allSettled([sendRequests(resources, target, requests)]);
    if (activeLoad === load && requests.length > 0) await readStorage();
    if (activeLoad !== load) return;

    activeLoad = null;
    isResultTruncated = outcome.status === 'fulfilled' && outcome.value;
    if (outcome.status === 'rejected') recordFailure(outcome.reason);
    else loadError = null;
    const hasNewConflict = isContradicted(lastRead.content) && !isContradicted(content);
    if (area !== load.area || hasNewConflict) await loadArea();
    else onChange();
  }

  async function reloadLayer(): Promise<void> {
    loadError = null;
    const pendingLoad = loadArea();
    onChange();
    await pendingLoad;
  }

  async function refreshLayer(): Promise<void> {
    await Promise.all([cache.expireContent(), reloadLayer()]);
  }

  void loadArea();
  return {
    getLoadedLayer,
    readStorage,
    reloadLayer,
    setArea(nextArea) {
      area = nextArea;
      const overlapsRequest = activeLoad?.area.ranges.some((range) =>
        overlapsAnyRange(range, area.ranges),
      );
      void (policy.keepsOverlappingRequests && overlapsRequest ? readStorage() : loadArea());
    },
    refreshLayer,
    revalidateLayer() {
      if (activeLoad || access.isDenied(layerId)) return;
      if (hasExpired(getLoadedLayer().state, resources.getIsoTime())) void refreshLayer();
      else if (loadError || needsVerification()) void loadArea();
    },
    close() {
      activeLoad?.controller.abort();
      activeLoad = null;
    },
  };
}
