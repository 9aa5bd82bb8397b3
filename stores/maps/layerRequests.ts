import { planQueries } from '@/domain/layers/coverage';
import { containsRange, type TileRange } from '@/domain/tiles/tileRange';
import { hasErrorCode } from '@/lib/api/apiError';

import { fetchFeatures } from './fetchFeatures';
import type { LayerCache, LayerContent } from './layerCache';
import type { MapResources } from './mapResources';

export interface LayerRequest {
  kind: 'features' | 'objectIds';
  range: TileRange;
}

interface RequestTarget {
  webMapId: string;
  layerId: string;
  cache: LayerCache;
  maxFeatureCount: number;
  signal: AbortSignal;
}

export function createFeatureRequest(range: TileRange): LayerRequest {
  return { kind: 'features', range };
}

/** Whether the content is proven outdated, which only a query of the whole view settles. */
export function isContradicted({ hasConflict, consistency }: LayerContent): boolean {
  return hasConflict || consistency.status === 'contradicted';
}

/** Requests the unconfirmed tiles, then the object ids of a view that no single query delivers. */
export function planRequests(viewRanges: TileRange[], content: LayerContent): LayerRequest[] {
  if (isContradicted(content)) return viewRanges.map(createFeatureRequest);
  const queryRanges = planQueries(viewRanges, content.unconfirmedRanges);
  if (queryRanges.length === 0 && content.consistency.status === 'verified') return [];
  const idRequests = viewRanges
    .filter((range) => !queryRanges.some((queryRange) => containsRange(queryRange, range)))
    .map((range): LayerRequest => ({ kind: 'objectIds', range }));
  return [...queryRanges.map(createFeatureRequest), ...idRequests];
}

/** Returns false when the service cannot list object ids, or the backend predates their route. */
async function loadIdList(
  { source }: MapResources,
  { layerId, cache, signal }: RequestTarget,
  range: TileRange,
): Promise<boolean> {
  try {
    await cache.addIdList(range, await source.fetchObjectIds({ layerId, range }, signal));
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'upstreamFailed', 'notFound')) return false;
    throw error;
  }
}

/** Adds the replies to the cache, and returns whether a query stopped at the feature limit. */
export async function sendRequests(
  resources: MapResources,
  target: RequestTarget,
  requests: LayerRequest[],
): Promise<boolean> {
  const { webMapId, layerId, cache, maxFeatureCount, signal } = target;
  for (const { kind, range } of requests) {
    // The features of the whole range replace a list that is not available.
    if (kind === 'objectIds' && (await loadIdList(resources, target, range))) continue;
    const header = { webMapId, layerId, range, fetchedAt: resources.getIsoTime() };
    const result = await fetchFeatures(resources.source, header, maxFeatureCount, signal);
    await cache.addResult(header, result);
    if (result.nextCursor !== null) return true;
  }
  return false;
}
