import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Extent } from '@/contract/geometry';
import type { WebMapRef } from '@/contract/maps';
import { isLaterTime } from '@/domain/offline/mapVersion';
import type { OfflinePackage } from '@/domain/offline/offlinePackage';
import { checkPackageArea, type PackageRefusal } from '@/domain/offline/packageLimits';
import type { PackageRecord } from '@/repositories/maps/packageRepository';

import { createDownloadQueue } from './downloadQueue';
import { startFeatureCountMonitor } from './featureCountMonitor';
import { unwrapLayerError } from './layerError';
import type { MapResources } from './mapResources';
import type { PackageEstimator } from './packageEstimator';

/** Only `startDownload` rejects. The others show their own errors. */
export interface PackageActions {
  /** Queues a new package, or returns why it is refused. */
  startDownload(webMapId: string, extent: Extent): Promise<PackageRefusal | null>;
  /** Discards a queued, running or failed download. A previous copy stays. */
  cancelDownload(packageId: number): Promise<void>;
  retryDownload(packageId: number): Promise<void>;
  /** Tries the excluded layers again. */
  updatePackage(packageId: number): Promise<void>;
  deletePackage(packageId: number): Promise<void>;
  /** Leaves a failing layer out of later estimates, and of downloads that start or are retried. */
  excludeLayer(layerId: string): void;
  includeAllLayers(): void;
}

export interface PackageState extends PackageActions {
  packages: OfflinePackage[];
  /** The accessible maps that have a complete copy, by title. */
  downloadedMaps: WebMapRef[];
  /** Deletes every package and the browsing cache, and resolves once their space is free. */
  deleteAllOfflineData(): Promise<void>;
  /** Records the modified dates of a library page, which can make packages stale. */
  recordListedMaps(maps: WebMapRef[]): Promise<void>;
}

export type PackageStore = StoreApi<PackageState>;

export async function createPackageStore(
  resources: MapResources,
  estimator: PackageEstimator,
): Promise<PackageStore> {
  const { access, features, packages: repository, webMaps, showError, watchEvent } = resources;
  const { excludedLayerIds } = estimator;
  const queue = createDownloadQueue(resources, estimator, publishPackages);

  const store = createStore<PackageState>((_set, get) => ({
    packages: [],
    downloadedMaps: [],
    startDownload,
    cancelDownload: (packageId) =>
      deleteData([packageId], () => repository.deletePendingCopy(packageId)).catch(showError),
    retryDownload: (packageId) =>
      queue
        .changePackages([packageId], () =>
          repository.excludeLayers(packageId, [...excludedLayerIds]),
        )
        .catch(showError),
    updatePackage(packageId) {
      excludedLayerIds.clear();
      return queue
        .changePackages([packageId], () => repository.createPendingCopy(packageId))
        .catch(showError);
    },
    excludeLayer: (layerId) => void excludedLayerIds.add(layerId),
    includeAllLayers: () => excludedLayerIds.clear(),
    deletePackage: (packageId) =>
      deleteData([packageId], () => repository.deletePackage(packageId)).catch(showError),
    deleteAllOfflineData: () =>
      deleteData(
        get().packages.map(({ id }) => id),
        repository.deleteAllMapData,
      ),
    recordListedMaps,
  }));

  function publishPackages(packages: OfflinePackage[], records: PackageRecord[]): void {
    const mapsById = new Map<string, WebMapRef>();
    for (const { mapRef, copy } of records) {
      if (mapRef && copy && !access.isDenied(mapRef.id)) mapsById.set(mapRef.id, mapRef);
    }
    const downloadedMaps = [...mapsById.values()].sort((left, right) =>
      left.title.localeCompare(right.title),
    );
    store.setState((state) => replaceEqualDeep(state, { ...state, packages, downloadedMaps }));
  }

  async function startDownload(webMapId: string, extent: Extent): Promise<PackageRefusal | null> {
    try {
      const refusal =
        checkPackageArea(extent) ?? (await estimator.estimatePackage(webMapId, extent)).refusal;
      if (!refusal) {
        await queue.changePackages([], () =>
          repository.createPackage(webMapId, extent, [...excludedLayerIds]),
        );
      }
      return refusal;
    } catch (error) {
      throw unwrapLayerError(error).error;
    }
  }

  async function deleteData(
    packageIds: number[],
    deleteRecords: () => Promise<void>,
  ): Promise<void> {
    await queue.changePackages(packageIds, deleteRecords);
    resources.emitEvent('packagesChanged');
    await features.deleteOrphanedFeatures();
  }

  async function recordListedMaps(maps: WebMapRef[]): Promise<void> {
    const { downloadedMaps } = store.getState();
    const modifiedMaps = maps.filter((map) =>
      downloadedMaps.some(
        ({ id, modified }) => id === map.id && isLaterTime(map.modified, modified),
      ),
    );
    if (modifiedMaps.length === 0) return;
    await Promise.all(modifiedMaps.map(webMaps.saveMapRef))
      .then(queue.reloadRecords)
      .catch(showError);
  }

  const reloadRecords = (): void => void queue.reloadRecords().catch(showError);
  watchEvent('accessChanged', reloadRecords);
  watchEvent('webMapFetched', reloadRecords);
  startFeatureCountMonitor(resources, reloadRecords);
  await queue.reloadRecords();
  return store;
}
