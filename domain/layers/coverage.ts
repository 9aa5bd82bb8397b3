import {
  clipRanges,
  computeBoundingRange,
  overlapsAnyRange,
  subtractRanges,
  type TileRange,
} from '@/domain/tiles/tileRange';

/** The complete result of one query: every feature of one layer that intersected `range`. */
export interface Snapshot {
  range: TileRange;
  /** Encloses `range` and the features, which can extend far beyond it. */
  bounds: TileRange;
  fetchedAt: string;
  /** Records in `range` that had no usable geometry. */
  omittedFeatureCount: number;
  /** Higher in a later snapshot, whatever the device's clock says. */
  sequenceNumber: number;
  /**
   * The latest `sequenceNumber` at which `range` is known to have held no asset that the snapshot
   * lacks. Null outside a package.
   */
  verifiedThrough: number | null;
}

export interface Coverage {
  uncoveredRanges: TileRange[];
  /** The time of the oldest snapshot that covers a tile; null when none does. */
  fetchedAt: string | null;
  hasOmittedFeatures: boolean;
}

export interface ReadPlan<Source extends Snapshot> {
  /** For each snapshot, newest first, the tiles that no newer snapshot covers. */
  reads: { snapshot: Source; ranges: TileRange[] }[];
  /** The snapshots that supply a tile, newest first. */
  coveringSnapshots: Source[];
  coverage: Coverage;
}

/**
 * Assigns each tile of `viewRanges` to the newest snapshot that covers it. `snapshots` are in the
 * order of their creation, newest first, so that no change of the clock can reorder them.
 */
export function planReads<Source extends Snapshot>(
  viewRanges: TileRange[],
  snapshots: Source[],
): ReadPlan<Source> {
  const reads: ReadPlan<Source>['reads'] = [];
  const coveringSnapshots: Source[] = [];
  let uncoveredRanges = viewRanges;
  for (const snapshot of snapshots) {
    const ranges = clipRanges(uncoveredRanges, snapshot.bounds);
    if (ranges.length > 0) reads.push({ snapshot, ranges });
    if (!overlapsAnyRange(snapshot.range, ranges)) continue;
    coveringSnapshots.push(snapshot);
    uncoveredRanges = subtractRanges(uncoveredRanges, [snapshot.range]);
  }

  return {
    reads,
    coveringSnapshots,
    coverage: {
      uncoveredRanges,
      fetchedAt: coveringSnapshots.at(-1)?.fetchedAt ?? null,
      hasOmittedFeatures: coveringSnapshots.some(
        ({ omittedFeatureCount }) => omittedFeatureCount > 0,
      ),
    },
  };
}

/** A move exposes at most two strips. More fragments are cheaper as one query around them all. */
const MAX_QUERY_COUNT = 2;

/** Returns the ranges to query for `missingRanges`, without joining any across the antimeridian. */
export function planQueries(viewRanges: TileRange[], missingRanges: TileRange[]): TileRange[] {
  return viewRanges.flatMap((viewRange) => {
    const ranges = clipRanges(missingRanges, viewRange);
    return ranges.length > MAX_QUERY_COUNT ? [ranges.reduce(computeBoundingRange)] : ranges;
  });
}
