import { useTranslation } from 'react-i18next';

import { createWarning, type Notice } from '@/components/notices/notice';
import type { LayerData } from '@/domain/layers/layerData';
import { MS_PER_MINUTE } from '@/domain/units/timeUnits';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useDevice } from '@/hooks/useDevice';
import { useOfflinePackages } from '@/hooks/useOfflinePackages';
import { useFormatter } from '@/hooks/useSettings';

/** The age of newer data is not shown while more loads, or it would flash on each move. */
const RECENT_AGE_MS = 15 * MS_PER_MINUTE;

interface OfflineNoticeOptions {
  webMapId: string;
  layers: readonly LayerData[];
  isOutsideDownloadedArea: boolean;
  /** Offered outside the downloaded areas, when there are any. */
  onShowNearestArea?(): void;
}

/** Returns when the oldest drawn data that the portal has not just confirmed was fetched. */
function findOldestFetchTime(layers: readonly LayerData[], nowMs: number): string | undefined {
  const times = layers.flatMap(({ state }) => {
    if (state.status === 'complete' || !('fetchedAt' in state) || !state.fetchedAt) return [];
    const isRecent = nowMs - Date.parse(state.fetchedAt) < RECENT_AGE_MS;
    return state.status === 'loading' && isRecent ? [] : [state.fetchedAt];
  });
  return times.sort()[0];
}

/** Warns that what is drawn is stored data: missing here, out of date, or simply of a given age. */
export function useOfflineNotices({
  webMapId,
  layers,
  isOutsideDownloadedArea,
  onShowNearestArea,
}: OfflineNoticeOptions): Notice[] {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { isOnline } = useDevice();
  const nowMs = useCurrentTimeMs();
  const copies = useOfflinePackages(webMapId).flatMap(({ copy }) => copy ?? []);
  const fetchedAt = findOldestFetchTime(layers, nowMs);
  const canShowArea = onShowNearestArea && copies.length > 0;

  const notices: Notice[] = [];
  if (isOutsideDownloadedArea) {
    notices.push({
      ...createWarning(t('offline.banner.outside'), 'cloud-offline-outline'),
      action: canShowArea
        ? { label: t('offline.banner.showArea'), onPress: onShowNearestArea }
        : undefined,
    });
  }
  if (!fetchedAt) return notices;

  if (copies.some((copy) => copy.isStale)) {
    notices.push(createWarning(t('offline.banner.stale'), 'time-outline'));
  }
  notices.push({
    severity: 'status',
    icon: isOnline ? 'time-outline' : 'cloud-offline-outline',
    message: t(isOnline ? 'offline.banner.age' : 'offline.banner.offlineAge', {
      age: formatAge(fetchedAt, nowMs),
    }),
  });
  return notices;
}
