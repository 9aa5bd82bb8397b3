import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionStatus } from '@/hooks/usePosition';

export function PositionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { fix, position } = usePositionStatus();
  if (!position) return <Banner icon="locate-outline" message={t('ar.noPosition')} />;
  if (fix && isAccuracyLow(fix.hAccM)) return <Banner message={t('ar.lowAccuracy')} />;
  return null;
}
