import type { Extent } from '@/contract/geometry';
import { computeAreaKm2 } from '@/domain/geodesy/extents';

export const MAX_PACKAGE_AREA_KM2 = 25;
/** A download needs this multiple of its estimated size to be free. */
const FREE_STORAGE_FACTOR = 2;

export type PackageRefusal =
  | { cause: 'areaTooLarge'; areaKm2: number; maxAreaKm2: number }
  | { cause: 'insufficientStorage'; requiredBytes: number; freeBytes: number };

export interface PackageSize {
  byteCount: number;
  featureCount: number;
}

export function sumSizes(sizes: PackageSize[]): PackageSize {
  return {
    byteCount: sizes.reduce((sum, { byteCount }) => sum + byteCount, 0),
    featureCount: sizes.reduce((sum, { featureCount }) => sum + featureCount, 0),
  };
}

export function checkPackageArea(extent: Extent): PackageRefusal | null {
  const areaKm2 = computeAreaKm2(extent);
  if (areaKm2 <= MAX_PACKAGE_AREA_KM2) return null;
  return { cause: 'areaTooLarge', areaKm2, maxAreaKm2: MAX_PACKAGE_AREA_KM2 };
}

/** Accepts a null `freeBytes`: a download that does fill the disk fails without losing anything. */
export function checkFreeStorage(
  byteCount: number,
  freeBytes: number | null,
): PackageRefusal | null {
  const requiredBytes = byteCount * FREE_STORAGE_FACTOR;
  if (freeBytes === null || freeBytes >= requiredBytes) return null;
  return { cause: 'insufficientStorage', requiredBytes, freeBytes };
}
