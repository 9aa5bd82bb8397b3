import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import type { LayerData } from '@/domain/layers/layerData';
import { MS_PER_MINUTE } from '@/domain/units/timeUnits';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useDevice } from '@/hooks/useDevice';
import { useOfflinePackages } from '@/hooks/useOfflinePackages';
import { useFormatter } from '@/hooks/useSettings';

/** The age of newer data is not shown while more loads, or it would flash on each move. */
const RECENT_AGE_MS = 15 * MS_PER_MINUTE;

interface OfflineBannersProps {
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
export function OfflineBanners({
  webMapId,
  layers,
  isOutsideDownloadedArea,
  onShowNearestArea,
}: OfflineBannersProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { isOnline } = useDevice();
  const nowMs = useCurrentTimeMs();
  const copies = useOfflinePackages(webMapId).flatMap(({ copy }) => copy ?? []);
  const fetchedAt = findOldestFetchTime(layers, nowMs);
  const canShowArea = onShowNearestArea && copies.length > 0;

  return (
    <>
      {isOutsideDownloadedArea && (
        <Banner
          icon="cloud-offline-outline"
          message={t('offline.banner.outside')}
          action={
            canShowArea
              ? { label: t('offline.banner.showArea'), onPress: onShowNearestArea }
              : undefined
          }
        />
      )}
      {fetchedAt && copies.some((copy) => copy.isStale) && (
        <Banner icon="time-outline" message={t('offline.banner.stale')} />
      )}
      {fetchedAt && (
        <Badge
          tone="overlay"
          icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
          label={t(isOnline ? 'offline.banner.age' : 'offline.banner.offlineAge', {
            age: formatAge(fetchedAt, nowMs),
          })}
          className="self-start"
        />
      )}
    </>
  );
}
