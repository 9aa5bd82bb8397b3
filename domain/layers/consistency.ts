import { containsRange, type TileRange } from '@/domain/tiles/tileRange';

import { planReads, type Snapshot } from './coverage';

/**
 * An asset that moves between two queries, from the tiles of the later one into those of the
 * earlier one, is in neither result. This says whether that is ruled out for a view.
 */
export type Consistency =
  | { status: 'verified' }
  /** Ruled out only for the assets that were in view at `fetchedAt`, which precedes every tile. */
  | { status: 'verifiedByOlderData'; fetchedAt: string }
  | { status: 'unverified' }
  /** The portal lists an asset that the view lacks. */
  | { status: 'contradicted' };

const STATUSES_BY_STRENGTH: Consistency['status'][] = [
  'contradicted',
  'unverified',
  'verifiedByOlderData',
  'verified',
];

export function selectWeakerConsistency(first: Consistency, second: Consistency): Consistency {
  const [firstStrength, secondStrength] = [first, second].map(({ status }) =>
    STATUSES_BY_STRENGTH.indexOf(status),
  );
  return firstStrength <= secondStrength ? first : second;
}

/** Returns the packages that cover `range`, if each was verified when the newest was downloaded. */
function selectVerifiedPackages<Source extends Snapshot>(
  range: TileRange,
  snapshots: Source[],
): Source[] | null {
  const packages = snapshots.filter(({ verifiedThrough }) => verifiedThrough !== null);
  const { coveringSnapshots, coverage } = planReads([range], packages);
  const areVerified = coveringSnapshots.every(
    ({ verifiedThrough }) => (verifiedThrough ?? 0) >= coveringSnapshots[0].sequenceNumber,
  );
  return areVerified && coverage.uncoveredRanges.length === 0 ? coveringSnapshots : null;
}

/**
 * Returns the newest snapshots that together hold every asset that `range` had at one time, or null
 * if there are none. `snapshots` and the result are newest first.
 */
export function selectBaseline<Source extends Snapshot>(
  range: TileRange,
  snapshots: Source[],
): Source[] | null {
  const index = snapshots.findIndex((snapshot) => containsRange(snapshot.range, range));
  if (index === -1) return selectVerifiedPackages(range, snapshots);
  return selectVerifiedPackages(range, snapshots.slice(0, index)) ?? [snapshots[index]];
}
