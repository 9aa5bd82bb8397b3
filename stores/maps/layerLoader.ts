import type { Feature } from '@/contract/features';
import { planQueries } from '@/domain/layers/coverage';
import { deriveLayerState, hasExpired, type LayerProgress } from '@/domain/layers/deriveLayerState';
import type { LayerState } from '@/domain/layers/layerData';
import type { ViewArea, ViewPolicy } from '@/domain/layers/viewPolicy';
import { overlapsAnyRange, WORLD_RANGE, type TileRange } from '@/domain/tiles/tileRange';
import { isConnectionError } from '@/lib/api/apiError';

import { fetchFeatures } from './fetchFeatures';
import { createLayerCache, type LayerContent } from './layerCache';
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
  /** Repeats a failed load without a change of state, and refreshes an expired result. */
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
  unconfirmedRanges: [WORLD_RANGE],
  isTruncated: false,
};

/** Starts loading `initialArea`. It never calls `onChange` before it returns. */
export function createLayerLoader(
  resources: MapResources,
  { webMapId, layerId, policy, initialArea, onChange }: LayerLoaderOptions,
): LayerLoader {
  const { source, access, isOnline } = resources;
  const cache = createLayerCache(resources, layerId, policy.maxFeatureCount);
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
    const { features, coverage, unconfirmedRanges, hasConflict, isTruncated } = lastRead.content;
    const isDenied = access.isDenied(layerId);
    const state = deriveLayerState({
      request: getRequestStatus(),
      coverage,
      isConfirmed: unconfirmedRanges.length === 0,
      isDenied,
      exceedsLimit: isTruncated || isResultTruncated || area.isTooLarge,
      hasConflict,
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

  function planLoad({ ranges, isTooLarge }: ViewArea, content: LayerContent): TileRange[] {
    if (!isOnline() || isTooLarge || content.isTruncated) return [];
    // Only a query of the whole area settles a conflict, or shows that access was granted.
    if (content.hasConflict || access.isDenied(layerId)) return ranges;
    return planQueries(ranges, content.unconfirmedRanges);
  }

  /** Returns whether a query stopped at the feature limit. */
  async function fetchRanges(ranges: TileRange[], signal: AbortSignal): Promise<boolean> {
    for (const range of ranges) {
      const header = { webMapId, layerId, range, fetchedAt: resources.getIsoTime() };
      const result = await fetchFeatures(source, header, policy.maxFeatureCount, signal);
      await cache.addResult(header, result);
      if (result.nextCursor !== null) return true;
    }
    return false;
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
    const ranges = planLoad(load.area, content);
    const [outcome] = await Promise.allSettled([fetchRanges(ranges, load.controller.signal)]);
    if (activeLoad === load && ranges.length > 0) await readStorage();
    if (activeLoad !== load) return;

    activeLoad = null;
    isResultTruncated = outcome.status === 'fulfilled' && outcome.value;
    if (outcome.status === 'rejected') recordFailure(outcome.reason);
    else loadError = null;
    const hasNewConflict = lastRead.content.hasConflict && !content.hasConflict;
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
      else if (loadError) void loadArea();
    },
    close() {
      activeLoad?.controller.abort();
      activeLoad = null;
    },
  };
}
