import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { DatumMeasurement } from '@/domain/positioning/controlPoint';
import { useFormatter } from '@/hooks/useSettings';
import { describeDatumOffset } from '@/lib/positioning/describeOffsets';

interface DatumMeasurementResultProps {
  measurement: DatumMeasurement;
  /** Without the control point's elevation, the previous height offset is kept. */
  hasElevation: boolean;
}

export function DatumMeasurementResult({
  measurement,
  hasElevation,
}: DatumMeasurementResultProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  if (measurement.status === 'tooFar') {
    const distance = formatter.formatDistance(measurement.distanceM, 1);
    return <Banner message={t('positioning.datum.failures.tooFar', { distance })} />;
  }
  if (measurement.status !== 'measured') {
    return <Banner message={t(`positioning.datum.failures.${measurement.status}`)} />;
  }
  const { datumOffset } = measurement;
  const message = hasElevation
    ? t('positioning.datum.measured', { offset: describeDatumOffset(datumOffset, formatter) })
    : t('positioning.datum.measuredWithoutHeight', {
        east: formatter.formatSignedLength(datumOffset.eastM, 2),
        north: formatter.formatSignedLength(datumOffset.northM, 2),
      });
  return <Banner tone="positive" icon="checkmark-circle-outline" message={message} />;
}
