import type { OfflinePackage } from '@/domain/offline/offlinePackage';
import type { AccountScope } from '@/stores/session/accountScope';

import { listViolations } from './checkAssets';
import { convertToEastM, type PublishedMap } from './portalModel';
import type { ActiveAccount, Simulation } from './simulation';

// Read directly, because in a view the browsing cache could fill a gap in the package.
const SELECT_PACKAGE_FEATURES = `
  SELECT feature_json AS json FROM package_copies
    JOIN snapshots ON copy_id = package_copies.id JOIN features ON snapshot_id = snapshots.id
  WHERE package_id = ? AND is_complete`;

/** Compares the package's complete copy with the portal's history since `fetchedAt`. */
export async function listPackageViolations(
  { database }: AccountScope,
  map: PublishedMap,
  { id, extent, copy }: OfflinePackage,
  fetchedAt: string | null,
): Promise<string[]> {
  const rows = await database.selectRows<{ json: string }>(SELECT_PACKAGE_FEATURES, [id]);
  const storedFeatures = rows.map(({ json }) => JSON.parse(json));
  const interval = { westM: convertToEastM(extent.xmin), eastM: convertToEastM(extent.xmax) };
  return map.layers
    .filter(({ name, hasBeenDenied }) => !(hasBeenDenied && copy!.deniedLayerNames.includes(name)))
    .flatMap((layer) => {
      const features = storedFeatures.filter(({ attributes }) =>
        attributes.TAG.startsWith(layer.name),
      );
      return listViolations({ layer, features, interval, fetchedAt });
    })
    .map((violation) => `package ${id}, ${violation}`);
}

export async function checkPackages(simulation: Simulation, account: ActiveAccount) {
  const { scope, completedPackageIds, discardedPackageIds } = account;
  const { packages } = scope.maps.packageStore.getState();
  const map = simulation.portalModel.maps.find(({ owner }) => owner === account.user);
  expect(packages.filter(({ webMapId }) => webMapId !== map?.id)).toEqual([]);

  const usablePackages = packages.filter(
    ({ status, copy }) => copy || status === 'ready' || status === 'stale',
  );
  for (const offlinePackage of usablePackages) {
    const { createdAt } = offlinePackage.copy!;
    expect(await listPackageViolations(scope, map!, offlinePackage, createdAt)).toEqual([]);
    completedPackageIds.add(offlinePackage.id);
  }
  const lostPackageIds = [...completedPackageIds].filter(
    (id) => !discardedPackageIds.has(id) && !usablePackages.some((usable) => usable.id === id),
  );
  expect(lostPackageIds).toEqual([]);
}
