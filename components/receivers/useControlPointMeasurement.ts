import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ELEVATION_RANGE_M } from '@/domain/depth/depthRules';
import {
  measureDatumOffset,
  type ControlPoint,
  type DatumMeasurement,
} from '@/domain/positioning/controlPoint';
import { averageFixes, REQUIRED_FIX_COUNT } from '@/domain/positioning/fixAveraging';
import { parseSurveyedAngle } from '@/domain/positioning/parseSurveyedAngle';
import { BASE_UNIT_BY_SYSTEM } from '@/domain/units/lengthUnits';
import { parseLength } from '@/domain/units/parseLength';
import { useFixAveraging } from '@/hooks/useFixAveraging';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';

const NO_ELEVATION = { status: 'valid', lengthM: null } as const;

export const FIELD_NAMES = ['lat', 'lon', 'elevation'] as const;

type FieldName = (typeof FIELD_NAMES)[number];

type MeasurementStep =
  | { name: 'entry' }
  | { name: 'averaging'; controlPoint: ControlPoint; progress: number }
  | { name: 'result'; controlPoint: ControlPoint; measurement: DatumMeasurement };

export interface ControlPointMeasurement {
  step: MeasurementStep;
  texts: Record<FieldName, string>;
  isRtkFixed: boolean;
  /** The field that `invalidFieldRef` belongs on, so that `startMeasuring` can focus it. */
  firstInvalidName: FieldName | undefined;
  invalidFieldRef: RefObject<TextInput | null>;
  setText(name: FieldName, text: string): void;
  /** Returns null until `startMeasuring` has been called. */
  getError(name: FieldName): string | null;
  startMeasuring(): void;
  resetMeasuring(): void;
}

/** Measures the datum offset by averaging RTK fixes on a point with known coordinates. */
export function useControlPointMeasurement(): ControlPointMeasurement {
  const { t } = useTranslation();
  const unit = BASE_UNIT_BY_SYSTEM[useFormatter().units];
  const isRtkFixed = usePositionValue(({ fix }) => fix?.fixQuality === 'rtkFixed');
  const { state, startAveraging, resetAveraging } = useFixAveraging();
  const [texts, setTexts] = useState({ lat: '', lon: '', elevation: '' });
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const invalidFieldRef = useRef<TextInput>(null);

  const lat = parseSurveyedAngle(texts.lat, 'lat');
  const lon = parseSurveyedAngle(texts.lon, 'lon');
  const elevation = texts.elevation.trim()
    ? parseLength(texts.elevation, unit, ELEVATION_RANGE_M)
    : NO_ELEVATION;
  const controlPoint =
    lat.status === 'valid' && lon.status === 'valid' && elevation.status === 'valid'
      ? { lat: lat.angleDeg, lon: lon.angleDeg, elevationM: elevation.lengthM }
      : null;
  const values = { lat, lon, elevation };

  function getStep(): MeasurementStep {
    if (state.status === 'idle' || !controlPoint) return { name: 'entry' };
    const { samples } = state.series;
    if (state.status === 'averaging') {
      return { name: 'averaging', controlPoint, progress: samples.length / REQUIRED_FIX_COUNT };
    }
    const measurement = measureDatumOffset(averageFixes(samples), controlPoint);
    return { name: 'result', controlPoint, measurement };
  }

  return {
    step: getStep(),
    texts,
    isRtkFixed,
    firstInvalidName: FIELD_NAMES.find((name) => values[name].status !== 'valid'),
    invalidFieldRef,
    setText: (name, text) => setTexts({ ...texts, [name]: text }),
    getError(name) {
      if (!areErrorsVisible) return null;
      if (name === 'elevation') {
        return elevation.status === 'valid' ? null : t('positioning.datum.invalidElevation');
      }
      const { status } = values[name];
      return status === 'valid' ? null : t(`positioning.datum.coordinateErrors.${status}`);
    },
    startMeasuring() {
      setAreErrorsVisible(true);
      if (controlPoint) startAveraging();
      else invalidFieldRef.current?.focus();
    },
    resetMeasuring: resetAveraging,
  };
}
