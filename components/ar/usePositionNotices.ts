import { useTranslation } from 'react-i18next';

import { createWarning, type Notice } from '@/components/notices/notice';
import { getDatumAllowanceM } from '@/domain/measurement/viewpoint';
import { isRtkFix } from '@/domain/positioning/positionFix';
import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';

/** Says why the overlay is hidden, or may be misplaced. */
export function usePositionNotices(): Notice[] {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const hasPosition = usePositionValue(({ position }) => position !== null);
  const hasHeading = usePositionValue(({ headingDeg }) => headingDeg !== null);
  const hasLowAccuracy = usePositionValue(({ fix }) => fix !== null && isAccuracyLow(fix.hAccM));
  // Only beside an RTK accuracy of centimetres does an unknown datum matter.
  const datumAllowanceM = usePositionValue(({ fix }) =>
    fix && isRtkFix(fix) ? getDatumAllowanceM(fix) : 0,
  );

  if (!hasPosition) return [createWarning(t('ar.noPosition'), 'locate-outline')];
  if (!hasHeading) return [createWarning(t('ar.noHeading'), 'compass-outline')];
  if (hasLowAccuracy) return [createWarning(t('ar.lowAccuracy'))];
  if (datumAllowanceM === 0) return [];
  return [createWarning(t('ar.unknownDatum', { distance: formatLength(datumAllowanceM, 0) }))];
}
