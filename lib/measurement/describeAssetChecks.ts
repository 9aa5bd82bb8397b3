import type { AsBuiltCheck, HeightOffset } from '@/domain/measurement/asBuiltCheck';
import type { AssetRef } from '@/domain/measurement/assetRef';
import type { BoundaryCheck } from '@/domain/measurement/boundaryCheck';
import type { Guidance } from '@/domain/measurement/guidance';

import { formatCoordinates, type Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';
import {
  createAccuracyRow,
  formatAsset,
  formatVector,
  type ResultDescription,
} from './formatMeasurement';

type WithAsset<Result> = Result & { asset: AssetRef };

export function describeGuidance(
  guidance: WithAsset<Guidance>,
  formatter: Formatter,
): ResultDescription {
  const { target, accuracyM, hasArrived } = guidance;
  const asset = formatAsset(guidance.asset);
  const vector = target.isInside
    ? i18n.t('feature.inside')
    : formatVector(target, accuracyM, formatter);
  return {
    summary: hasArrived
      ? i18n.t('tools.guidance.arrivedSummary', { asset })
      : i18n.t('tools.guidance.summary', { asset, vector }),
    rows: [
      { label: i18n.t('tools.record.distance'), value: vector },
      { label: i18n.t('tools.record.recordedPosition'), value: formatCoordinates(target) },
      createAccuracyRow(guidance, formatter),
    ],
  };
}

/** `+0.12 m ±0.06 m from the recorded invert`. */
export function formatHeightOffset(height: HeightOffset, formatter: Formatter): string {
  const sign = height.offsetM < 0 ? '−' : '+';
  return i18n.t('tools.asBuilt.heightValue', {
    offset: sign + formatter.formatDistance(Math.abs(height.offsetM), height.accuracyM),
    accuracy: formatter.formatAccuracy(height.accuracyM),
    reference: i18n.t(`tools.asBuilt.heightReference.${height.reference ?? 'unknown'}`),
  });
}

export function describeAsBuiltCheck(
  check: WithAsset<AsBuiltCheck>,
  formatter: Formatter,
): ResultDescription {
  const { offsetM, bearingDeg, accuracyM, height } = check;
  const vector = formatVector({ distanceM: offsetM, bearingDeg }, accuracyM, formatter);
  const verdict = i18n.t(`tools.asBuilt.verdict.${check.verdict}`);
  const heightRows = height
    ? [{ label: i18n.t('tools.asBuilt.height'), value: formatHeightOffset(height, formatter) }]
    : [];
  return {
    summary: i18n.t('tools.asBuilt.summary', { verdict, asset: formatAsset(check.asset), vector }),
    rows: [
      { label: i18n.t('tools.asBuilt.offset'), value: vector },
      ...heightRows,
      {
        label: i18n.t('tools.asBuilt.tolerance'),
        value: formatter.formatLength(check.toleranceM, 2),
      },
      createAccuracyRow(check, formatter),
      { label: i18n.t('tools.asBuilt.fixCount'), value: formatter.formatNumber(check.fixCount) },
      { label: i18n.t('tools.asBuilt.spread'), value: formatter.formatLength(check.spreadM, 2) },
      {
        label: i18n.t('tools.record.recordedPosition'),
        value: formatCoordinates(check.recordedPosition),
      },
    ],
  };
}

export function describeBoundaryCheck(
  check: WithAsset<BoundaryCheck>,
  formatter: Formatter,
): ResultDescription {
  const { edge, accuracyM } = check;
  return {
    summary: i18n.t('tools.boundary.summary', {
      verdict: i18n.t(`tools.boundary.verdict.${check.verdict}`),
      distance: formatter.formatDistance(edge.distanceM, accuracyM),
      asset: formatAsset(check.asset),
    }),
    rows: [
      { label: i18n.t('tools.boundary.edge'), value: formatVector(edge, accuracyM, formatter) },
      createAccuracyRow(check, formatter),
    ],
  };
}
