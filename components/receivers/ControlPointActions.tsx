import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Enu } from '@/domain/geodesy/localFrame';

import type { ControlPointMeasurement } from './useControlPointMeasurement';

interface ControlPointActionsProps extends ControlPointMeasurement {
  onSave(datumOffset: Enu): void;
}

/** The buttons of each step of `ControlPointForm`. */
export function ControlPointActions({
  step,
  isRtkFixed,
  startMeasuring,
  resetMeasuring,
  onSave,
}: ControlPointActionsProps): ReactElement {
  const { t } = useTranslation();
  if (step.name === 'entry') {
    return (
      <Button
        icon="locate-outline"
        label={t('positioning.datum.measure')}
        isDisabled={!isRtkFixed}
        onPress={startMeasuring}
        className="flex-1"
      />
    );
  }
  const measurement = step.name === 'result' ? step.measurement : null;
  return (
    <>
      <Button
        variant="secondary"
        label={t(measurement ? 'positioning.datum.measureAgain' : 'common.cancel')}
        onPress={resetMeasuring}
        className="flex-1"
      />
      {measurement?.status === 'measured' && (
        <Button
          label={t('common.save')}
          onPress={() => onSave(measurement.datumOffset)}
          className="flex-1"
        />
      )}
    </>
  );
}
