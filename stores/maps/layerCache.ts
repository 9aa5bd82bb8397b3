import createLimiter from 'p-limit';

import type { Feature, FeaturePage } from '@/contract/features';
import type { Consistency } from '@/domain/layers/consistency';
import { planReads, type Coverage, type ReadPlan, type Snapshot } from '@/domain/layers/coverage';
import {
  mergeSnapshots,
  type MergedFeatures,
  type SnapshotFeatures,
} from '@/domain/layers/mergeSnapshots';
import {
  computeBoundingRange,
  containsRange,
  doRangesOverlap,
  overlapsAnyRange,
  selectFeaturesInRanges,
  subtractRanges,
  WORLD_RANGE,
  type TileRange,
} from '@/domain/tiles/tileRange';
import type { StoredSnapshot } from '@/repositories/maps/featureRepository';
import { DeletedSnapshotError } from '@/repositories/maps/featureRows';
import type { SnapshotHeader } from '@/repositories/maps/snapshotRows';

import { checkConsistency, type IdList } from './checkConsistency';
import { haveSameItems } from './haveSameItems';
import type { MapResources } from './mapResources';
import { NO_TILES, readTiles, type ParsedTiles } from './readTiles';

export interface LayerContent extends MergedFeatures {
  coverage: Coverage;
  consistency: Consistency;
  /** The tiles that the portal has not delivered since the cache was created or expired. */
  unconfirmedRanges: TileRange[];
  /** Whether the snapshots hold more than `maxFeatureCount` features in the view. */
  isTruncated: boolean;
}

/** One view's features of one layer. Each stored tile is parsed once while it stays in view. */
export interface LayerCache {
  readContent(viewRanges: TileRange[]): Promise<LayerContent>;
  /** A `result` that has a `nextCursor` is drawn, but is not stored and covers no tile. */
  addResult(header: SnapshotHeader, result: FeaturePage): Promise<void>;
  /** Records which assets the portal has in `range` now. */
  addIdList(range: TileRange, objectIds: number[]): Promise<void>;
  /** Makes every tile unconfirmed. */
  expireContent(): Promise<void>;
}

/** A result of the demo, or one that met a full disk. */
interface UnsavedSnapshot extends Snapshot {
  features: Feature[];
  isExpired: boolean;
}

type AnySnapshot = StoredSnapshot | UnsavedSnapshot;

export function createLayerCache(
  { features: repository, source, emitEvent }: MapResources,
  layerId: string,
  maxFeatureCount: number,
): LayerCache {
  const enqueue = createLimiter(1);
  let tilesBySnapshotId = new Map<number, ParsedTiles>();
  /** Newest first. */
  let unsavedSnapshots: UnsavedSnapshot[] = [];
  let idLists: IdList[] = [];
  let truncatedResult: Feature[] = [];
  let lastExpiredSnapshotId: number | null = null;
  let lastFeatures: readonly Feature[] = [];

  /** What is held in memory sorts between the stored snapshots that came before and after it. */
  async function readSequenceNumber(): Promise<number> {
    return (await repository.readLatestSnapshotId()) + 0.5;
  }

  /** Stops after the snapshot that exceeds `maxFeatureCount`. */
  async function executeReads(
    reads: ReadPlan<AnySnapshot>['reads'],
  ): Promise<{ parts: SnapshotFeatures[]; isTruncated: boolean }> {
    const previousTiles = tilesBySnapshotId;
    const parts: SnapshotFeatures[] = [];
    let remainingCount = maxFeatureCount;
    tilesBySnapshotId = new Map();
    for (const { snapshot, ranges } of reads) {
      const features =
        'features' in snapshot
          ? selectFeaturesInRanges(snapshot.features, ranges)
          : await readTiles(
              repository,
              { snapshotId: snapshot.id, ranges, maxCount: remainingCount + 1 },
              previousTiles.get(snapshot.id) ?? NO_TILES,
            );
      parts.push({ range: snapshot.range, features });
      remainingCount -= features.length;
      if (remainingCount < 0) return { parts, isTruncated: true };
      if ('id' in snapshot) tilesBySnapshotId.set(snapshot.id, { ranges, features });
    }
    return { parts, isTruncated: false };
  }

  async function readContent(viewRanges: TileRange[]): Promise<LayerContent> {
    const expiredId = (lastExpiredSnapshotId ??= await repository.readLatestSnapshotId());
    const storedSnapshots = await repository.listSnapshots(
      layerId,
      viewRanges.reduce(computeBoundingRange),
    );
    unsavedSnapshots = unsavedSnapshots.filter(({ range }) => overlapsAnyRange(range, viewRanges));
    idLists = idLists.filter(({ range }) => overlapsAnyRange(range, viewRanges));
    const confirmedRanges = [
      ...unsavedSnapshots.filter(({ isExpired }) => !isExpired),
      ...storedSnapshots.filter(({ id }) => id > expiredId),
    ].map(({ range }) => range);
    const unconfirmedRanges = subtractRanges(viewRanges, confirmedRanges);

    const snapshots = [...unsavedSnapshots, ...storedSnapshots].sort(
      (left, right) => right.sequenceNumber - left.sequenceNumber,
    );
    const { reads, coverage } = planReads(viewRanges, snapshots);
    const { parts, isTruncated } = await executeReads(reads);
    const extraFeatures = selectFeaturesInRanges(truncatedResult, coverage.uncoveredRanges);
    if (extraFeatures.length > 0) parts.push({ range: null, features: extraFeatures });
    const { features, hasConflict } = mergeSnapshots(parts);
    const isCovered = !isTruncated && coverage.uncoveredRanges.length === 0;
    const consistency: Consistency = isCovered
      ? await checkConsistency(repository, viewRanges, { snapshots, features, idLists })
      : { status: 'unverified' };
    const drawnFeatures = features.slice(0, maxFeatureCount);
    if (!haveSameItems(drawnFeatures, lastFeatures)) lastFeatures = drawnFeatures;
    return {
      features: lastFeatures,
      hasConflict,
      coverage,
      consistency,
      unconfirmedRanges,
      isTruncated,
    };
  }

  async function readLatestContent(viewRanges: TileRange[]): Promise<LayerContent> {
    try {
      return await readContent(viewRanges);
    } catch (error) {
      if (error instanceof DeletedSnapshotError) return readLatestContent(viewRanges);
      throw error;
    }
  }

  async function saveResult(header: SnapshotHeader, result: FeaturePage): Promise<boolean> {
    const [outcome] = await Promise.allSettled([repository.saveSnapshot(header, result)]);
    if (outcome.status === 'rejected') return false;
    tilesBySnapshotId.set(outcome.value, { ranges: [WORLD_RANGE], features: result.features });
    emitEvent('snapshotSaved', layerId);
    // No reader sees orphaned rows, and the next call deletes any that this one leaves.
    void Promise.allSettled([repository.deleteOrphanedFeatures()]);
    return true;
  }

  async function addResult(header: SnapshotHeader, result: FeaturePage): Promise<void> {
    const isComplete = result.nextCursor === null;
    truncatedResult = isComplete ? [] : result.features;
    if (!isComplete) return;
    const isSaved = !source.isBundled && (await saveResult(header, result));
    unsavedSnapshots = unsavedSnapshots.filter(({ range }) => !containsRange(header.range, range));
    if (isSaved) return;
    // An earlier list can have the same sequence number as this result.
    idLists = idLists.filter(({ range }) => !doRangesOverlap(range, header.range));
    const sequenceNumber = await readSequenceNumber();
    unsavedSnapshots.unshift({
      ...header,
      ...result,
      bounds: WORLD_RANGE,
      sequenceNumber,
      verifiedThrough: null,
      isExpired: false,
    });
  }

  async function addIdList(range: TileRange, objectIds: number[]): Promise<void> {
    const otherLists = idLists.filter((list) => !doRangesOverlap(list.range, range));
    idLists = [...otherLists, { range, objectIds, sequenceNumber: await readSequenceNumber() }];
  }

  function expireContent(): void {
    lastExpiredSnapshotId = null;
    unsavedSnapshots = unsavedSnapshots.map((snapshot) => ({ ...snapshot, isExpired: true }));
  }

  return {
    readContent: (viewRanges) => enqueue(() => readLatestContent(viewRanges)),
    addResult: (header, result) => enqueue(() => addResult(header, result)),
    addIdList: (range, objectIds) => enqueue(() => addIdList(range, objectIds)),
    expireContent: () => enqueue(expireContent),
  };
}
