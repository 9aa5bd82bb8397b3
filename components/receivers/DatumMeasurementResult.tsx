import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Enu } from '@/domain/geodesy/localFrame';
import type { DatumMeasurement } from '@/domain/positioning/controlPoint';
import { useFormatter } from '@/hooks/useSettings';
import { describeDatumOffset } from '@/lib/positioning/describeOffsets';

interface DatumMeasurementResultProps {
  measurement: DatumMeasurement;
  onSave(datumOffset: Enu): void;
}

export function DatumMeasurementResult({
  measurement,
  onSave,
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
  const offset = describeDatumOffset(measurement.datumOffset, formatter);
  return (
    <>
      <Banner
        tone="positive"
        icon="checkmark-circle-outline"
        message={t('positioning.datum.measured', { offset })}
      />
      <Button label={t('common.save')} onPress={() => onSave(measurement.datumOffset)} />
    </>
  );
}
