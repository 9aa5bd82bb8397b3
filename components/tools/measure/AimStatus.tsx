import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { MAX_CROSSHAIR_RANGE_M } from '@/domain/measurement/groundDistance';
import { useFormatter } from '@/hooks/useSettings';
import { formatAsset } from '@/lib/measurement/formatMeasurement';

import type { Aim } from './useAim';

/** One line that says what is under the crosshair, or why no point can be set. */
export function AimStatus({ aim }: { aim: Aim }): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatDistance } = useFormatter();

  if (aim.status !== 'valid') {
    const distance = formatLength(MAX_CROSSHAIR_RANGE_M, 0);
    return <Banner message={t(`tools.distance.${aim.status}`, { distance })} />;
  }
  if (aim.point.type === 'snapped') {
    const message = t('tools.distance.snapped', { asset: formatAsset(aim.point.asset) });
    return <Banner tone="positive" icon="magnet-outline" message={message} />;
  }
  const distance = formatDistance(aim.rangeM, aim.point.rangeErrorM);
  return (
    <Banner
      tone="neutral"
      icon="locate-outline"
      message={t('tools.distance.onGround', { distance })}
    />
  );
}
