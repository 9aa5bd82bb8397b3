import createLimiter from 'p-limit';

import type { OfflinePackage, PackageFailure } from '@/domain/offline/offlinePackage';
import { isTransientError } from '@/lib/api/apiError';
import type { PackageRecord } from '@/repositories/maps/packageRepository';

import { downloadPackage } from './downloadPackage';
import { unwrapLayerError } from './layerError';
import type { MapResources } from './mapResources';
import type { PackageEstimator } from './packageEstimator';

/**
 * Downloads the pending copies one at a time, whenever the device is online. Failures are not
 * stored, so every unfinished download resumes after a restart.
 */
interface DownloadQueue {
  reloadRecords(): Promise<void>;
  /** Stops the downloads of `packageIds`, clears their failures, runs `change` and continues. */
  changePackages(packageIds: number[], change?: () => Promise<void>): Promise<void>;
}

interface ActiveDownload {
  packageId: number;
  progress: number;
  controller: AbortController;
}

export function createDownloadQueue(
  resources: MapResources,
  estimator: PackageEstimator,
  onChange: (packages: OfflinePackage[], records: PackageRecord[]) => void,
): DownloadQueue {
  const failuresByPackageId = new Map<number, PackageFailure>();
  const enqueueChange = createLimiter(1);
  let records: PackageRecord[] = [];
  let activeDownload: ActiveDownload | null = null;
  let downloadPromise = Promise.resolve();
  let isPaused = false;

  function convertRecord({
    id,
    webMapId,
    extent,
    copy,
    pendingCopyId,
  }: PackageRecord): OfflinePackage {
    const base = { id, webMapId, extent, copy, progress: 0, failure: null };
    if (pendingCopyId === null) {
      return { ...base, status: copy?.isStale ? 'stale' : 'ready', progress: 1 };
    }
    if (activeDownload?.packageId === id) {
      return { ...base, status: 'downloading', progress: activeDownload.progress };
    }
    const failure = failuresByPackageId.get(id);
    return failure ? { ...base, status: 'failed', failure } : { ...base, status: 'queued' };
  }

  function publishPackages(): void {
    onChange(records.map(convertRecord), records);
  }

  async function reloadRecords(): Promise<void> {
    records = await resources.packages.listPackages();
    startNextDownload();
  }

  async function runDownload(
    { webMapId, extent, excludedLayerIds }: PackageRecord,
    copyId: number,
    download: ActiveDownload,
  ): Promise<PackageFailure | null> {
    function onProgress(progress: number): void {
      download.progress = progress;
      publishPackages();
    }

    try {
      const { signal } = download.controller;
      const job = { webMapId, extent, excludedLayerIds, copyId, signal, onProgress };
      const refusal = await downloadPackage(resources, estimator, job);
      if (refusal) return refusal;
      await reloadRecords();
      resources.emitEvent('packagesChanged');
      resources.features.deleteOrphanedFeatures().catch(resources.showError);
      return null;
    } catch (error) {
      return { cause: 'error', ...unwrapLayerError(error) };
    }
  }

  function startNextDownload(): void {
    const record = records.find(
      ({ id, pendingCopyId }) => pendingCopyId !== null && !failuresByPackageId.has(id),
    );
    const canStart =
      !activeDownload && !isPaused && resources.isOnline() && !resources.signal.aborted;
    if (canStart && record?.pendingCopyId) {
      activeDownload = { packageId: record.id, progress: 0, controller: new AbortController() };
      const { signal } = activeDownload.controller;
      downloadPromise = runDownload(record, record.pendingCopyId, activeDownload).then(
        (failure) => {
          if (failure && !signal.aborted) failuresByPackageId.set(record.id, failure);
          activeDownload = null;
          startNextDownload();
        },
      );
    }
    publishPackages();
  }

  async function changePackages(packageIds: number[], change?: () => Promise<void>): Promise<void> {
    isPaused = true;
    try {
      if (activeDownload && packageIds.includes(activeDownload.packageId)) {
        activeDownload.controller.abort();
        await downloadPromise;
      }
      await change?.();
      await reloadRecords();
      packageIds.forEach((packageId) => failuresByPackageId.delete(packageId));
    } finally {
      isPaused = false;
      startNextDownload();
    }
  }

  resources.watchEvent('retryDue', () => {
    for (const [packageId, failure] of failuresByPackageId) {
      if (failure.cause === 'error' && isTransientError(failure.error)) {
        failuresByPackageId.delete(packageId);
      }
    }
    startNextDownload();
  });

  return {
    reloadRecords,
    changePackages: (packageIds, change) => enqueueChange(() => changePackages(packageIds, change)),
  };
}
