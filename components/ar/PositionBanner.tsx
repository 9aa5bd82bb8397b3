import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { getDatumAllowanceM } from '@/domain/measurement/viewpoint';
import { isRtkFix } from '@/domain/positioning/positionFix';
import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';

/** Says why the overlay is hidden, or may be misplaced. */
export function PositionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const hasPosition = usePositionValue(({ position }) => position !== null);
  const hasHeading = usePositionValue(({ headingDeg }) => headingDeg !== null);
  const hasLowAccuracy = usePositionValue(({ fix }) => fix !== null && isAccuracyLow(fix.hAccM));
  // Only beside an RTK accuracy of centimetres does an unknown datum matter.
  const datumAllowanceM = usePositionValue(({ fix }) =>
    fix && isRtkFix(fix) ? getDatumAllowanceM(fix) : 0,
  );

  if (!hasPosition) return <Banner icon="locate-outline" message={t('ar.noPosition')} />;
  if (!hasHeading) return <Banner icon="compass-outline" message={t('ar.noHeading')} />;
  if (hasLowAccuracy) return <Banner message={t('ar.lowAccuracy')} />;
  if (datumAllowanceM === 0) return null;
  const label = t('ar.unknownDatum', { distance: formatLength(datumAllowanceM, 0) });
  return <Badge tone="warning" icon="warning-outline" label={label} className="self-start" />;
}
