import {
  CAMERA_HEIGHT_ERROR_M,
  type GroundDistance,
  type MeasuredPoint,
} from '@/domain/measurement/groundDistance';

import { formatCoordinates, type Formatter } from '../format/formatter';
import type { LabeledValue } from '../format/labeledValue';
import { i18n } from '../i18n/i18n';
import {
  createAccuracyRow,
  formatAsset,
  formatWithAccuracy,
  type ResultDescription,
} from './formatMeasurement';

function createPointRow(point: MeasuredPoint, index: number): LabeledValue {
  const label = i18n.t('tools.distance.point', { number: index + 1 });
  const coordinates = formatCoordinates(point);
  if (point.type === 'projected') return { label, value: coordinates };
  const asset = formatAsset(point.asset);
  return { label, value: i18n.t('tools.distance.snappedPoint', { coordinates, asset }) };
}

/** Rounds to the better of the two accuracies that are shown beside the length. */
export function formatGroundLength(distance: GroundDistance, formatter: Formatter): string {
  const { lengthM, accuracyM, stationaryAccuracyM } = distance;
  return formatter.formatDistance(lengthM, stationaryAccuracyM ?? accuracyM);
}

export function describeGroundDistance(
  distance: GroundDistance & { cameraHeightM: number },
  formatter: Formatter,
): ResultDescription {
  const { points, accuracyM, stationaryAccuracyM, cameraHeightM } = distance;
  const length = formatGroundLength(distance, formatter);
  const accuracy = formatter.formatAccuracy(accuracyM);
  const rows = [
    { label: i18n.t('tools.distance.length'), value: length },
    createAccuracyRow(distance, formatter),
  ];
  if (stationaryAccuracyM !== null) {
    const value = formatter.formatAccuracy(stationaryAccuracyM);
    rows.push({ label: i18n.t('tools.distance.stationaryAccuracy'), value });
  }
  const cameraHeight = formatWithAccuracy(cameraHeightM, CAMERA_HEIGHT_ERROR_M, formatter);
  rows.push({ label: i18n.t('tools.distance.cameraHeight'), value: cameraHeight });
  return {
    summary: i18n.t('tools.distance.summary', { length, accuracy, pointCount: points.length }),
    rows: [...rows, ...points.map(createPointRow)],
  };
}
