import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatBbox, type Extent } from '@/contract/geometry';
import { computeAreaKm2 } from '@/domain/geodesy/extents';
import type { DownloadError, OfflinePackage } from '@/domain/offline/offlinePackage';
import {
  checkPackageArea,
  type PackageRefusal,
  type PackageSize,
} from '@/domain/offline/packageLimits';
import { unwrapLayerError } from '@/stores/maps/layerError';
import { MAP_QUERY_KEY } from '@/stores/maps/mapQueries';
import type { PackageActions } from '@/stores/maps/packageStore';

import { useAccountScope } from './useAccountScope';
import { useDebouncedValue } from './useDebouncedValue';
import { useDevice, useIsScreenVisible } from './useDevice';

const DEBOUNCE_DELAY_MS = 400;

/** `idle` means that the area is too large to estimate. */
type SizeEstimate =
  | { status: 'idle' | 'offline' | 'loading' }
  | ({ status: 'error'; retryEstimate(): void } & DownloadError)
  | ({ status: 'ready'; excludedLayerNames: string[]; retryEstimate(): void } & PackageSize);

export type PackageEstimateResult = SizeEstimate & {
  areaKm2: number;
  refusal: PackageRefusal | null;
};

interface OfflineStorage {
  /** The size of all packages and of the browsing cache. */
  byteCount: number;
  isDeleting: boolean;
  /** Resolves to false, after showing the error, when the deletion fails. */
  deleteAllOfflineData(): Promise<boolean>;
}

export function useOfflinePackages(webMapId: string): OfflinePackage[] {
  return useStore(
    useAccountScope().maps.packageStore,
    useShallow(({ packages }) => packages.filter((candidate) => candidate.webMapId === webMapId)),
  );
}

/** Returns the package actions, whose identities never change. */
export function usePackageActions(): PackageActions {
  return useAccountScope().maps.packageStore.getInitialState();
}

/** The area follows `extent` at once, and the size once `extent` has stopped changing. */
export function usePackageEstimate(webMapId: string, extent: Extent): PackageEstimateResult {
  const { maps } = useAccountScope();
  const { isOnline } = useDevice();
  const bbox = formatBbox(extent);
  const isMoving = useDebouncedValue(bbox, DEBOUNCE_DELAY_MS) !== bbox;
  const area = { areaKm2: computeAreaKm2(extent), refusal: checkPackageArea(extent) };

  const query = useQuery({
    queryKey: [MAP_QUERY_KEY, 'estimate', webMapId, bbox],
    queryFn: ({ signal }) => maps.estimatePackage(webMapId, extent, signal),
    enabled: isOnline && !isMoving && area.refusal === null,
    gcTime: 0,
  });

  const retryEstimate = (): void => void query.refetch();

  if (area.refusal) return { ...area, status: 'idle' };
  if (!isOnline) return { ...area, status: 'offline' };
  if (query.error) {
    return { ...area, ...unwrapLayerError(query.error), status: 'error', retryEstimate };
  }
  if (!query.data) return { ...area, status: 'loading' };
  return { ...area, ...query.data, status: 'ready', retryEstimate };
}

export function useOfflineStorage(): OfflineStorage {
  const { maps } = useAccountScope();
  const { packages, deleteAllOfflineData } = useStore(maps.packageStore);
  const query = useQuery({
    queryKey: ['storedByteCount', packages.map(({ status }) => status)],
    queryFn: maps.readStoredByteCount,
    // The browsing cache grows while the screen is covered, so each return reads the size again.
    enabled: useIsScreenVisible(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: deleteAllOfflineData,
    onSettled: () => query.refetch(),
  });

  return {
    byteCount: query.data ?? 0,
    isDeleting: deletion.isPending,
    async deleteAllOfflineData() {
      const [outcome] = await Promise.allSettled([deletion.mutateAsync()]);
      return outcome.status === 'fulfilled';
    },
  };
}
