import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { Text } from '@/components/ui/Text';
import type { Enu } from '@/domain/geodesy/localFrame';
import { measureDatumOffset, type ControlPoint } from '@/domain/positioning/controlPoint';
import { averageFixes, REQUIRED_FIX_COUNT } from '@/domain/positioning/fixAveraging';
import { useFixAveraging } from '@/hooks/useFixAveraging';
import { usePositionValue } from '@/hooks/usePosition';
import { formatCoordinates } from '@/lib/format/formatter';

import { ControlPointFields } from './ControlPointFields';
import { DatumMeasurementResult } from './DatumMeasurementResult';

/** Measures the datum offset by averaging RTK fixes on a point with known coordinates. */
export function ControlPointForm({ onSave }: { onSave(datumOffset: Enu): void }): ReactElement {
  const { t } = useTranslation();
  const isRtkFixed = usePositionValue(({ fix }) => fix?.fixQuality === 'rtkFixed');
  const { state, startAveraging, resetAveraging } = useFixAveraging();
  const [texts, setTexts] = useState({ lat: '', lon: '', elevation: '' });
  const [controlPoint, setControlPoint] = useState<ControlPoint | null>(null);
  const fixWarning = !isRtkFixed && <Banner message={t('positioning.datum.failures.notFixed')} />;

  function startMeasuring(enteredPoint: ControlPoint): void {
    setControlPoint(enteredPoint);
    startAveraging();
  }

  if (state.status === 'idle' || !controlPoint) {
    return (
      <>
        <Caption>{t('positioning.datum.measureHint')}</Caption>
        {fixWarning}
        <ControlPointFields
          texts={texts}
          onChange={setTexts}
          canMeasure={isRtkFixed}
          onMeasure={startMeasuring}
        />
      </>
    );
  }
  return (
    <>
      <PropertyRow
        label={t('positioning.datum.controlPoint')}
        value={formatCoordinates(controlPoint)}
        isMeasurement
      />
      {state.status === 'complete' ? (
        <DatumMeasurementResult
          measurement={measureDatumOffset(averageFixes(state.series.samples), controlPoint)}
          onSave={onSave}
        />
      ) : (
        <>
          {fixWarning}
          <Text variant="bodyBold">{t('positioning.datum.measuring')}</Text>
          <ProgressBar
            label={t('positioning.datum.measuring')}
            progress={state.series.samples.length / REQUIRED_FIX_COUNT}
          />
        </>
      )}
      <Button
        variant="secondary"
        label={
          state.status === 'complete' ? t('positioning.datum.measureAgain') : t('common.cancel')
        }
        onPress={resetAveraging}
      />
    </>
  );
}
