import { getDatumAllowanceM } from '@/domain/measurement/viewpoint';
import { isZeroNudge } from '@/domain/positioning/nudge';
import { isRtkFix, type PositionFix } from '@/domain/positioning/positionFix';
import type {
  FeatureItem,
  MeasurementItem,
  PhotoItem,
  PhotoOverlay,
} from '@/domain/reports/report';
import { formatZonedTime } from '@/domain/reports/zonedTime';

import { formatDepth } from '../depth/formatDepth';
import { formatCoordinates, type Formatter } from '../format/formatter';
import type { LabeledValue } from '../format/labeledValue';
import type { reportEmail } from '../i18n/en/reportEmail';
import { i18n } from '../i18n/i18n';
import {
  describeMeasurement,
  type MeasurementDescription,
} from '../measurement/describeMeasurement';
import { describeFixAccuracy, describeFixSource } from '../positioning/describeFix';
import { describeDatumOffset, describeNudge } from '../positioning/describeOffsets';

function createRow(labelKey: keyof typeof reportEmail, value: string): LabeledValue {
  return { label: i18n.t(`reports.email.${labelKey}`), value };
}

/** `12° true`, or `unknown` without a compass reading. */
export function describeHeading(headingDeg: number | null): string {
  if (headingDeg === null) return i18n.t('reports.stamp.headingUnknown');
  return i18n.t('reports.stamp.headingValue', { degrees: Math.round(headingDeg) % 360 });
}

/** Returns where the feature lies, without its attributes. */
export function listLocationRows(
  { position, depth }: FeatureItem,
  formatter: Formatter,
): LabeledValue[] {
  const rows = [createRow('coordinates', formatCoordinates(position))];
  if (depth) rows.push(createRow('depth', formatDepth(depth, formatter)));
  if (depth && depth.elevationM !== null) {
    rows.push(createRow('elevation', formatter.formatLength(depth.elevationM, 2)));
  }
  return rows;
}

export function describeMeasurementItem(
  { record, measuredAt }: MeasurementItem,
  formatter: Formatter,
): MeasurementDescription {
  const description = describeMeasurement(record, formatter);
  const timeRow = createRow('time', formatZonedTime(measuredAt));
  return { ...description, rows: [...description.rows, timeRow] };
}

function listFixRows(fix: PositionFix | null, formatter: Formatter): LabeledValue[] {
  if (!fix) return [createRow('coordinates', i18n.t('reports.email.noPosition'))];
  const rows = [
    createRow('coordinates', formatCoordinates(fix)),
    createRow('accuracy', describeFixAccuracy(fix, formatter)),
    createRow('source', describeFixSource(fix)),
  ];
  if (fix.datumOffset) {
    rows.push(createRow('datumOffset', describeDatumOffset(fix.datumOffset, formatter)));
  } else if (isRtkFix(fix)) {
    const distance = formatter.formatLength(getDatumAllowanceM(fix), 0);
    rows.push(createRow('datumOffset', i18n.t('reports.email.unknownDatum', { distance })));
  }
  return rows;
}

function listOverlayRows(
  { missingLayerNames, nudge }: PhotoOverlay,
  formatter: Formatter,
): LabeledValue[] {
  const rows = [createRow('overlay', i18n.t('reports.email.overlayDrawn'))];
  if (missingLayerNames.length > 0) {
    rows.push(createRow('missingLayers', missingLayerNames.join(', ')));
  }
  if (!isZeroNudge(nudge)) rows.push(createRow('nudge', describeNudge(nudge, formatter)));
  return rows;
}

export function listPhotoRows(photo: PhotoItem, formatter: Formatter): LabeledValue[] {
  return [
    createRow('time', formatZonedTime(photo.takenAt)),
    ...listFixRows(photo.fix, formatter),
    createRow('heading', describeHeading(photo.headingDeg)),
    ...(photo.overlay ? listOverlayRows(photo.overlay, formatter) : []),
  ];
}
