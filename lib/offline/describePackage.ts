import { computeAreaKm2 } from '@/domain/geodesy/extents';
import type { OfflinePackage, PackageCopy, PackageFailure } from '@/domain/offline/offlinePackage';

import { describeError } from '../describeError';
import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

/** Rounded down, so that an unfinished download never reads 100%. */
export function convertToPercent(progress: number): number {
  return Math.floor(progress * 100);
}

/** Returns the cause of a failed or refused download, with its numbers. */
export function describeFailure(failure: PackageFailure, formatter: Formatter): string {
  switch (failure.cause) {
    case 'areaTooLarge':
      return i18n.t('offline.refusal.areaTooLarge', {
        area: formatter.formatArea(failure.areaKm2),
        maxArea: formatter.formatArea(failure.maxAreaKm2),
      });
    case 'insufficientStorage':
      return i18n.t('offline.refusal.insufficientStorage', {
        required: formatter.formatBytes(failure.requiredBytes),
        free: formatter.formatBytes(failure.freeBytes),
      });
    case 'error': {
      const { layerName } = failure;
      const cause = describeError(failure.error);
      return layerName === null ? cause : i18n.t('offline.card.layerFailure', { layerName, cause });
    }
  }
}

/** `3.2 km² · 8.4 MB · 6 Jan 2027`. */
export function describeContents({ extent, copy }: OfflinePackage, formatter: Formatter): string {
  const area = formatter.formatArea(computeAreaKm2(extent));
  if (!copy) return area;
  // A day that wraps away from its month would read as another figure.
  const date = formatter.formatDate(copy.createdAt).replaceAll(' ', '\u00A0');
  return [area, formatter.formatBytes(copy.byteCount), date].join(' · ');
}

/** Returns the sentences that explain a package's state. A ready, complete package has none. */
export function listPackageNotes(
  { status, copy, failure }: OfflinePackage,
  isOnline: boolean,
  formatter: Formatter,
): string[] {
  const notes: string[] = [];
  if (failure) notes.push(describeFailure(failure, formatter));
  if (status === 'queued') {
    notes.push(i18n.t(isOnline ? 'offline.card.waitingForTurn' : 'offline.card.waitingForNetwork'));
  }
  if (copy && status !== 'ready') {
    notes.push(i18n.t(status === 'stale' ? 'offline.card.stale' : 'offline.card.previousCopy'));
  }
  return notes;
}

/** Names the layers that `copy` lacks, by cause. */
export function listOmissionNotes(copy: PackageCopy): string[] {
  const notes: string[] = [];
  if (copy.deniedLayerNames.length > 0) {
    notes.push(
      i18n.t('offline.card.deniedLayers', { layerNames: copy.deniedLayerNames.join(', ') }),
    );
  }
  if (copy.unavailableLayerNames.length > 0) {
    const layerNames = copy.unavailableLayerNames.join(', ');
    notes.push(i18n.t('offline.card.unavailableLayers', { layerNames }));
  }
  return notes;
}
