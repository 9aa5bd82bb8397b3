import { hasErrorCode } from '@/lib/api/apiError';

import type { MapResources } from './mapResources';

/** A list that the portal cannot deliver is no reason to withhold the package. */
function ignorePortalFailure(error: unknown): null {
  if (hasErrorCode(error, 'cancelled', 'unreachable')) throw error;
  return null;
}

/**
 * Checks that no asset has entered the packages around a copy whose pages are all stored. One that
 * moved there from the copy's area would be in neither, so a view across an unverified boundary is
 * partial.
 */
export async function verifyAdjacentParts(
  { source, downloads }: MapResources,
  copyId: number,
  signal: AbortSignal,
): Promise<void> {
  const parts = await downloads.listAdjacentParts(copyId);
  for (const { snapshotId, pendingSnapshotId, layerId, ...range } of parts) {
    await downloads.withdrawVerification(snapshotId, pendingSnapshotId);
    const objectIds = await source
      .fetchObjectIds({ layerId, range }, signal)
      .catch(ignorePortalFailure);
    if (objectIds) await downloads.verifyPart(snapshotId, objectIds);
  }
}
