import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionValue } from '@/hooks/usePosition';

export function PositionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasPosition = usePositionValue(({ position }) => position !== null);
  const hasLowAccuracy = usePositionValue(({ fix }) => fix !== null && isAccuracyLow(fix.hAccM));
  if (!hasPosition) return <Banner icon="locate-outline" message={t('ar.noPosition')} />;
  if (hasLowAccuracy) return <Banner message={t('ar.lowAccuracy')} />;
  return null;
}
