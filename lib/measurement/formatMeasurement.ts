import { getCompassPoint } from '@/domain/geodesy/directions';
import type { AssetRef } from '@/domain/measurement/assetRef';

import type { Formatter } from '../format/formatter';
import type { LabeledValue } from '../format/labeledValue';
import { i18n } from '../i18n/i18n';

export interface ResultDescription {
  summary: string;
  rows: LabeledValue[];
}

/** `WM-20417 (Water mains)`. */
export function formatAsset({ title, layerName }: AssetRef): string {
  return i18n.t('tools.asset', { title, layerName });
}

/** `north-east`. */
export function formatDirection(bearingDeg: number): string {
  return i18n.t(`tools.compass.${getCompassPoint(bearingDeg)}`);
}

/** `4.2 m north-east`, rounded to what `accuracyM` supports. Within it, no direction is known. */
export function formatVector(
  { distanceM, bearingDeg }: { distanceM: number; bearingDeg: number },
  accuracyM: number,
  { formatDistance }: Formatter,
): string {
  const distance = formatDistance(distanceM, accuracyM);
  if (distanceM <= accuracyM) return distance;
  return i18n.t('tools.vector', { distance, direction: formatDirection(bearingDeg) });
}

/** `4.2 m ±0.85 m`. */
export function formatWithAccuracy(
  lengthM: number,
  accuracyM: number,
  formatter: Formatter,
): string {
  return `${formatter.formatDistance(lengthM, accuracyM)} ${formatter.formatAccuracy(accuracyM)}`;
}

export function createAccuracyRow(
  { accuracyM, datumAllowanceM }: { accuracyM: number; datumAllowanceM?: number },
  formatter: Formatter,
): LabeledValue {
  const label = i18n.t('tools.record.accuracy');
  const accuracy = formatter.formatAccuracy(accuracyM);
  if (!datumAllowanceM) return { label, value: accuracy };
  const allowance = formatter.formatLength(datumAllowanceM);
  return { label, value: i18n.t('tools.record.withDatumAllowance', { accuracy, allowance }) };
}
