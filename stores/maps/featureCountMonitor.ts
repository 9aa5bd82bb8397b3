import type { WebMap } from '@/contract/maps';
import type { UndatedPart } from '@/repositories/maps/packageRepository';

import type { MapResources } from './mapResources';

/** A map that has a failing layer is fetched every 30 s, which must not repeat every count. */
const RECOUNT_INTERVAL_MS = 600_000;

/**
 * Detects additions and deletions in downloaded layers that have no last edit date: whenever a map
 * is fetched, it compares the portal's feature counts with those at the download.
 */
export function startFeatureCountMonitor(resources: MapResources, onCountChange: () => void): void {
  const { source, packages } = resources;
  const countedAtMsBySnapshotId = new Map<number, number>();

  async function hasCountChanged(part: UndatedPart): Promise<boolean> {
    const { snapshotId, layerId, portalCount } = part;
    const nowMs = resources.getMonotonicMs();
    const countedAtMs = countedAtMsBySnapshotId.get(snapshotId) ?? -Infinity;
    if (nowMs - countedAtMs < RECOUNT_INTERVAL_MS) return false;
    countedAtMsBySnapshotId.set(snapshotId, nowMs);

    const [count] = await Promise.allSettled([source.fetchFeatureCount({ layerId, range: part })]);
    if (count.status === 'fulfilled') return count.value !== portalCount;
    // The views report a failing layer, and the next fetch of the map counts it again.
    countedAtMsBySnapshotId.delete(snapshotId);
    return false;
  }

  async function compareCounts(map: WebMap): Promise<void> {
    for (const part of await packages.listUndatedParts(map.id)) {
      const layer = map.layers.find(({ id }) => id === part.layerId);
      if (layer?.status === 'available' && (await hasCountChanged(part))) {
        await packages.recordCountChange(part.copyId);
        onCountChange();
      }
    }
  }

  resources.watchEvent(
    'webMapFetched',
    ({ map }) => void compareCounts(map).catch(resources.showError),
  );
}
