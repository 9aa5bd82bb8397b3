import type { Feature, FeaturePage } from '@/contract/features';
import type { FeatureQuery, MapSource } from '@/repositories/maps/mapSource';

/** Joins the pages of `query`. The result has a `nextCursor` if it stopped at `maxFeatureCount`. */
export async function fetchFeatures(
  source: MapSource,
  query: FeatureQuery,
  maxFeatureCount: number,
  signal: AbortSignal,
): Promise<FeaturePage> {
  // The backend starts again from the first record when a service turns out to page unreliably.
  const featuresById = new Map<number, Feature>();
  let omittedFeatureCount = 0;
  let nextCursor: string | null = null;
  do {
    const page: FeaturePage = await source.fetchFeaturePage(query, nextCursor, signal);
    page.features.forEach((feature) => featuresById.set(feature.objectId, feature));
    omittedFeatureCount += page.omittedFeatureCount;
    nextCursor = page.nextCursor;
  } while (nextCursor !== null && featuresById.size <= maxFeatureCount);
  return { features: [...featuresById.values()], omittedFeatureCount, nextCursor };
}
