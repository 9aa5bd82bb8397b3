import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { MAX_PACKAGE_AREA_KM2 } from '@/domain/offline/packageLimits';
import { useHasLargeTextOnPhone } from '@/hooks/useFontScale';
import type { PackageEstimateResult } from '@/hooks/useOfflinePackages';
import { useFormatter } from '@/hooks/useSettings';

export function AreaSummary({ estimate }: { estimate: PackageEstimateResult }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatBytes, formatNumber } = useFormatter();
  const size =
    estimate.status === 'ready'
      ? {
          value: formatBytes(estimate.byteCount),
          detail: t('offline.area.featureCount', {
            count: estimate.featureCount,
            formattedCount: formatNumber(estimate.featureCount),
          }),
        }
      : { value: null, detail: t(`offline.area.estimate.${estimate.status}`) };
  if (useHasLargeTextOnPhone()) {
    return (
      <Text
        variant="bodyBold"
        className="text-center"
      >{`${formatArea(estimate.areaKm2)} · ${size.value ?? size.detail}`}</Text>
    );
  }
  return (
    <StatRow>
      <StatTile
        label={t('offline.area.area')}
        value={formatArea(estimate.areaKm2)}
        detail={t('offline.area.areaLimit', { area: formatArea(MAX_PACKAGE_AREA_KM2) })}
      />
      <StatTile label={t('offline.area.size')} {...size} />
    </StatRow>
  );
}
