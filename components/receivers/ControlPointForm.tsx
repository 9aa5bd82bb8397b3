import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Caption } from '@/components/ui/Caption';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';
import { useFormatter } from '@/hooks/useSettings';
import { formatCoordinates } from '@/lib/format/formatter';

import { DatumMeasurementResult } from './DatumMeasurementResult';
import { FIELD_NAMES, type ControlPointMeasurement } from './useControlPointMeasurement';

/** The control point's coordinates, then the progress and the result of the measurement. */
export function ControlPointForm({
  step,
  texts,
  isRtkFixed,
  firstInvalidName,
  invalidFieldRef,
  setText,
  getError,
}: ControlPointMeasurement): ReactElement {
  const { t } = useTranslation();
  const unit = BASE_UNIT_BY_SYSTEM[useFormatter().units];
  const fixWarning = !isRtkFixed && <Banner message={t('positioning.datum.failures.notFixed')} />;

  if (step.name === 'entry') {
    return (
      <>
        <Caption>{t('positioning.datum.measureHint')}</Caption>
        {fixWarning}
        {FIELD_NAMES.map((name) => (
          <TextField
            key={name}
            ref={name === firstInvalidName ? invalidFieldRef : undefined}
            label={t(`positioning.datum.fields.${name}`, { unit })}
            placeholder={t(`positioning.datum.placeholders.${name}`)}
            value={texts[name]}
            onChangeText={(text) => setText(name, text)}
            error={getError(name)}
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
          />
        ))}
      </>
    );
  }
  return (
    <>
      <PropertyRow
        label={t('positioning.datum.controlPoint')}
        value={formatCoordinates(step.controlPoint)}
        isMeasurement
      />
      {step.name === 'result' ? (
        <DatumMeasurementResult
          measurement={step.measurement}
          hasElevation={step.controlPoint.elevationM !== null}
        />
      ) : (
        <>
          {fixWarning}
          <Text variant="bodyBold">{t('positioning.datum.measuring')}</Text>
          <ProgressBar label={t('positioning.datum.measuring')} progress={step.progress} />
        </>
      )}
    </>
  );
}
