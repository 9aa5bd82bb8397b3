import type { Extent } from '@/contract/geometry';

import type { PackageRefusal } from './packageLimits';

export type PackageStatus = 'queued' | 'downloading' | 'ready' | 'failed' | 'stale';

/** The result of one complete download. */
export interface PackageCopy {
  /** When its oldest page was fetched. */
  createdAt: string;
  byteCount: number;
  featureCount: number;
  isStale: boolean;
  /** The layers that it lacks because the account had no access to them. */
  deniedLayerNames: string[];
  /** The layers that it lacks because their service was deleted, blocked or failing. */
  unavailableLayerNames: string[];
}

export interface DownloadError {
  error: unknown;
  /** Null when the failure does not concern one layer. */
  layerName: string | null;
  /** Set when the download can succeed without that layer. */
  excludableLayerId?: string;
}

export type PackageFailure = PackageRefusal | ({ cause: 'error' } & DownloadError);

/** One downloaded, or requested, area of a web map. */
export interface OfflinePackage {
  id: number;
  webMapId: string;
  extent: Extent;
  status: PackageStatus;
  /** From 0 to 1. */
  progress: number;
  /** Null until the first download completes. It stays usable while an update runs or fails. */
  copy: PackageCopy | null;
  /** Null unless `status` is `failed`. */
  failure: PackageFailure | null;
}

/** All the packages of one map, as its library card shows them. */
export interface PackageSummary {
  status: PackageStatus;
  progress: number;
  byteCount: number;
}

const STATUSES_BY_PRIORITY: PackageStatus[] = ['downloading', 'queued', 'failed', 'stale', 'ready'];

/** Returns null for no packages. */
export function summarizePackages(packages: OfflinePackage[]): PackageSummary | null {
  const byteCount = packages.reduce((sum, { copy }) => sum + (copy?.byteCount ?? 0), 0);
  for (const status of STATUSES_BY_PRIORITY) {
    const match = packages.find((candidate) => candidate.status === status);
    if (match) return { status, progress: match.progress, byteCount };
  }
  return null;
}
