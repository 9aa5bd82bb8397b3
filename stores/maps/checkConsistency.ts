import { shallow } from 'zustand/vanilla/shallow';

import type { Feature } from '@/contract/features';
import { intersectsExtent } from '@/domain/geometry/intersectsExtent';
import {
  selectBaseline,
  selectWeakerConsistency,
  type Consistency,
} from '@/domain/layers/consistency';
import { planReads, type Snapshot } from '@/domain/layers/coverage';
import { convertToExtent, type TileRange } from '@/domain/tiles/tileRange';
import type { FeatureRepository, StoredSnapshot } from '@/repositories/maps/featureRepository';

/** The object ids that the portal listed for `range`. */
export interface IdList {
  range: TileRange;
  objectIds: number[];
  /** No snapshot that existed when the list arrived has a higher one. */
  sequenceNumber: number;
}

type ReadableSnapshot = StoredSnapshot | (Snapshot & { features: Feature[] });

interface MergedView {
  /** Newest first. */
  snapshots: ReadableSnapshot[];
  features: readonly Feature[];
  idLists: IdList[];
}

/**
 * Whether `baseline` has an asset in `range` that is not among `objectIds`. Each snapshot is read
 * also where a newer one covers it, because an asset may have moved from there to its other tiles.
 */
async function hasOtherAsset(
  repository: FeatureRepository,
  baseline: ReadableSnapshot[],
  range: TileRange,
  objectIds: Set<number>,
): Promise<boolean> {
  const extent = convertToExtent(range);
  for (const snapshot of baseline) {
    const otherFeatures =
      'features' in snapshot
        ? snapshot.features.filter(({ objectId }) => !objectIds.has(objectId))
        : await repository.readFeatures({
            snapshotId: snapshot.id,
            ranges: [range],
            excludedRanges: [],
            excludedObjectIds: [...objectIds],
            maxCount: Number.MAX_SAFE_INTEGER,
          });
    // The index finds bounding boxes, while the portal returns only geometry that intersects.
    if (otherFeatures.some(({ geometry }) => intersectsExtent(geometry, extent))) return true;
  }
  return false;
}

async function checkRange(
  repository: FeatureRepository,
  range: TileRange,
  { snapshots, features, idLists }: MergedView,
): Promise<Consistency> {
  const { coveringSnapshots } = planReads([range], snapshots);
  if (coveringSnapshots.length === 1) return { status: 'verified' };

  const objectIds = new Set(features.map(({ objectId }) => objectId));
  const oldestNumber = coveringSnapshots[coveringSnapshots.length - 1].sequenceNumber;
  const idList = idLists.find((list) => shallow(list.range, range));
  if (idList && idList.sequenceNumber >= oldestNumber) {
    const hasListedAssets = idList.objectIds.every((objectId) => objectIds.has(objectId));
    return { status: hasListedAssets ? 'verified' : 'contradicted' };
  }
  const baseline = selectBaseline(range, snapshots);
  if (!baseline || (await hasOtherAsset(repository, baseline, range, objectIds))) {
    return { status: 'unverified' };
  }
  const { sequenceNumber, fetchedAt } = baseline[baseline.length - 1];
  return sequenceNumber >= oldestNumber
    ? { status: 'verified' }
    : { status: 'verifiedByOlderData', fetchedAt };
}

/**
 * Compares the merged features with the assets that the view held at one time: the portal's list of
 * them, else a baseline. The snapshots must cover `viewRanges`.
 */
export async function checkConsistency(
  repository: FeatureRepository,
  viewRanges: TileRange[],
  view: MergedView,
): Promise<Consistency> {
  const results = await Promise.all(viewRanges.map((range) => checkRange(repository, range, view)));
  return results.reduce(selectWeakerConsistency);
}
