import type { Feature } from '@/contract/features';
import { selectFeaturesInRanges, subtractRanges, type TileRange } from '@/domain/tiles/tileRange';
import type { FeatureRepository } from '@/repositories/maps/featureRepository';

/** Every feature of one snapshot that overlaps `ranges`. */
export interface ParsedTiles {
  ranges: TileRange[];
  features: readonly Feature[];
}

export const NO_TILES: ParsedTiles = { ranges: [], features: [] };

interface TileRequest {
  snapshotId: number;
  ranges: TileRange[];
  maxCount: number;
}

/**
 * Returns a snapshot's features in `ranges`, reading and parsing only those that `previousTiles`
 * lacks.
 */
export async function readTiles(
  repository: FeatureRepository,
  { snapshotId, ranges, maxCount }: TileRequest,
  previousTiles: ParsedTiles,
): Promise<readonly Feature[]> {
  const keepsAllTiles = subtractRanges(previousTiles.ranges, ranges).length === 0;
  const keptFeatures = keepsAllTiles
    ? previousTiles.features
    : selectFeaturesInRanges(previousTiles.features, ranges);
  const newRanges = subtractRanges(ranges, previousTiles.ranges);
  if (newRanges.length === 0) return keptFeatures;

  const newFeatures = await repository.readFeatures({
    snapshotId,
    ranges: newRanges,
    excludedRanges: previousTiles.ranges,
    maxCount,
  });
  return keptFeatures.concat(newFeatures);
}
