import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { LibraryMap } from '@/domain/offline/libraryMap';
import type { PackageStatus } from '@/domain/offline/offlinePackage';
import { convertToPercent } from '@/lib/offline/describePackage';

import { APPEARANCE_BY_STATUS } from './statusAppearance';

/** The state of a map's downloads on its library card. */
export function OfflineBadge({ map }: { map: LibraryMap }): ReactElement | null {
  const { t } = useTranslation();
  if (!map.packageSummary) return null;
  const { status, progress } = map.packageSummary;
  // An unfinished download must not hide that an earlier one is usable.
  const hasEarlierCopy = map.isOffline && status !== 'ready' && status !== 'stale';
  const statuses: PackageStatus[] = hasEarlierCopy ? ['ready', status] : [status];
  return (
    <View className="flex-row flex-wrap gap-1">
      {statuses.map((name) => (
        <Badge
          key={name}
          label={t(`offline.status.${name}`, { percent: convertToPercent(progress) })}
          {...APPEARANCE_BY_STATUS[name]}
        />
      ))}
    </View>
  );
}
