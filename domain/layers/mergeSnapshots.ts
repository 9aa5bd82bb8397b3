import type { Feature } from '@/contract/features';
import { listPaths, type Extent } from '@/contract/geometry';
import { intersectsExtent } from '@/domain/geometry/intersectsExtent';
import {
  computeFeatureRange,
  convertToExtent,
  doRangesOverlap,
  type TileRange,
} from '@/domain/tiles/tileRange';

/**
 * About 5 m. The portal tests intersection in the layer's own projection, so it may leave out a
 * feature that only touches the edge of a query. That must not count as a deletion.
 */
const EDGE_TOLERANCE_DEG = 0.00005;

export interface SnapshotFeatures {
  /** The tiles in which the snapshot has every feature; null for a truncated result. */
  range: TileRange | null;
  features: readonly Feature[];
}

export interface MergedFeatures {
  features: readonly Feature[];
  /**
   * A newer snapshot contradicts an older one. The older tiles may then lack an asset, such as the
   * second half of a main that was split.
   */
  hasConflict: boolean;
}

function computeInterior(range: TileRange): Extent {
  const { xmin, ymin, xmax, ymax } = convertToExtent(range);
  return {
    xmin: xmin + EDGE_TOLERANCE_DEG,
    ymin: ymin + EDGE_TOLERANCE_DEG,
    xmax: xmax - EDGE_TOLERANCE_DEG,
    ymax: ymax - EDGE_TOLERANCE_DEG,
  };
}

/** Whether a query of one of `newerRanges` would have returned `feature` as it is. */
function isSuperseded(feature: Feature, newerRanges: TileRange[]): boolean {
  if (newerRanges.length === 0) return false;
  const featureRange = computeFeatureRange(feature);
  return newerRanges.some(
    (range) =>
      doRangesOverlap(range, featureRange) &&
      intersectsExtent(feature.geometry, computeInterior(range)),
  );
}

function haveSameVertices(first: Feature, second: Feature): boolean {
  const firstVertices = listPaths(first.geometry).flat();
  const secondVertices = listPaths(second.geometry).flat();
  return (
    firstVertices.length === secondVertices.length &&
    firstVertices.every(
      (vertex, index) =>
        vertex[0] === secondVertices[index][0] && vertex[1] === secondVertices[index][1],
    )
  );
}

/**
 * Combines snapshots, newest first. A feature that runs into a newer snapshot's tiles is taken from
 * that snapshot or not at all, so one that was deleted or moved does not reappear.
 */
export function mergeSnapshots(snapshots: SnapshotFeatures[]): MergedFeatures {
  if (snapshots.length === 1) return { features: snapshots[0].features, hasConflict: false };
  const featuresById = new Map<number, Feature>();
  const newerRanges: TileRange[] = [];
  let hasConflict = false;
  for (const { range, features } of snapshots) {
    for (const feature of features) {
      const newerFeature = featuresById.get(feature.objectId);
      if (newerFeature) hasConflict ||= !haveSameVertices(feature, newerFeature);
      else if (isSuperseded(feature, newerRanges)) hasConflict = true;
      else featuresById.set(feature.objectId, feature);
    }
    if (range) newerRanges.push(range);
  }
  return { features: [...featuresById.values()], hasConflict };
}
