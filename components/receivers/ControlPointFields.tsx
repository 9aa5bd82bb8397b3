import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { ELEVATION_RANGE_M } from '@/domain/depth/depthRules';
import type { ControlPoint } from '@/domain/positioning/controlPoint';
import { parseSurveyedAngle } from '@/domain/positioning/parseSurveyedAngle';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';
import { parseLength } from '@/domain/units/parseLength';
import { useFormatter } from '@/hooks/useSettings';

const FIELD_NAMES = ['lat', 'lon', 'elevation'] as const;
const NO_ELEVATION = { status: 'valid', lengthM: null } as const;

type FieldTexts = Record<(typeof FIELD_NAMES)[number], string>;

interface ControlPointFieldsProps {
  texts: FieldTexts;
  onChange(texts: FieldTexts): void;
  canMeasure: boolean;
  onMeasure(controlPoint: ControlPoint): void;
}

/** The published coordinates of a control point. Errors appear once Measure has been pressed. */
export function ControlPointFields({
  texts,
  onChange,
  canMeasure,
  onMeasure,
}: ControlPointFieldsProps): ReactElement {
  const { t } = useTranslation();
  const unit = BASE_UNIT_BY_SYSTEM[useFormatter().units];
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const values = {
    lat: parseSurveyedAngle(texts.lat, 'lat'),
    lon: parseSurveyedAngle(texts.lon, 'lon'),
    elevation: texts.elevation.trim()
      ? parseLength(texts.elevation, unit, ELEVATION_RANGE_M)
      : NO_ELEVATION,
  };

  function getError(name: keyof typeof values): string | null {
    if (!areErrorsVisible) return null;
    if (name === 'elevation') {
      return values.elevation.status === 'valid' ? null : t('positioning.datum.invalidElevation');
    }
    const { status } = values[name];
    return status === 'valid' ? null : t(`positioning.datum.coordinateErrors.${status}`);
  }

  function submitFields(): void {
    const { lat, lon, elevation } = values;
    setAreErrorsVisible(true);
    if (lat.status === 'valid' && lon.status === 'valid' && elevation.status === 'valid') {
      onMeasure({ lat: lat.angleDeg, lon: lon.angleDeg, elevationM: elevation.lengthM });
    }
  }

  return (
    <>
      {FIELD_NAMES.map((name) => (
        <TextField
          key={name}
          label={t(`positioning.datum.fields.${name}`, { unit })}
          placeholder={t(`positioning.datum.placeholders.${name}`)}
          value={texts[name]}
          onChangeText={(text) => onChange({ ...texts, [name]: text })}
          error={getError(name)}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
      ))}
      <Button
        icon="locate-outline"
        label={t('positioning.datum.measure')}
        isDisabled={!canMeasure}
        onPress={submitFields}
      />
    </>
  );
}
