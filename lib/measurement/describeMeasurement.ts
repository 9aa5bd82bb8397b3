import type {
  MeasurementContext,
  MeasurementRecord,
  MeasurementResult,
} from '@/domain/measurement/measurementRecord';
import { isZeroNudge } from '@/domain/positioning/nudge';

import { formatCoordinates, type Formatter } from '../format/formatter';
import type { LabeledValue } from '../format/labeledValue';
import { i18n } from '../i18n/i18n';
import { describeFixAccuracy, describeFixSource } from '../positioning/describeFix';
import { describeDatumOffset, describeNudge } from '../positioning/describeOffsets';
import {
  describeAsBuiltCheck,
  describeBoundaryCheck,
  describeGuidance,
} from './describeAssetChecks';
import { describeCrossSection } from './describeCrossSection';
import { describeGroundDistance } from './describeGroundDistance';
import type { ResultDescription } from './formatMeasurement';

export interface MeasurementDescription extends ResultDescription {
  title: string;
}

function describeResult(result: MeasurementResult, formatter: Formatter): ResultDescription {
  switch (result.type) {
    case 'guidance':
      return describeGuidance(result, formatter);
    case 'asBuilt':
      return describeAsBuiltCheck(result, formatter);
    case 'boundary':
      return describeBoundaryCheck(result, formatter);
    case 'crossSection':
      return describeCrossSection(result, formatter);
    case 'distance':
      return describeGroundDistance(result, formatter);
  }
}

function listContextRows(
  { position, fix, nudge, isNudgeApplied }: MeasurementContext,
  formatter: Formatter,
): LabeledValue[] {
  const source = fix
    ? `${describeFixSource(fix)}, ${describeFixAccuracy(fix, formatter)}`
    : i18n.t('tools.record.fallbackSource');
  const rows: LabeledValue[] = [
    { label: i18n.t('tools.record.position'), value: formatCoordinates(position) },
    { label: i18n.t('tools.record.source'), value: source },
  ];
  if (fix?.datumOffset) {
    const value = describeDatumOffset(fix.datumOffset, formatter);
    rows.push({ label: i18n.t('tools.record.datumOffset'), value });
  }
  if (!isZeroNudge(nudge)) {
    const key = isNudgeApplied ? 'tools.record.nudgeApplied' : 'tools.record.nudgeIgnored';
    const value = i18n.t(key, { nudge: describeNudge(nudge, formatter) });
    rows.push({ label: i18n.t('tools.record.nudge'), value });
  }
  return rows;
}

/** Presents a tool's result for the report editor and the email. */
export function describeMeasurement(
  record: MeasurementRecord,
  formatter: Formatter,
): MeasurementDescription {
  const { summary, rows } = describeResult(record, formatter);
  return {
    title: i18n.t(`tools.names.${record.type}`),
    summary,
    rows: [...rows, ...listContextRows(record, formatter)],
  };
}
