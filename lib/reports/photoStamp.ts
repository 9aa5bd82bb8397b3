import { isZeroNudge } from '@/domain/positioning/nudge';
import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import type { PhotoMetadata, PhotoOverlay } from '@/domain/reports/report';
import { formatZonedTime } from '@/domain/reports/zonedTime';

import { formatCoordinates, type Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';
import { summarizeMissingLayers } from '../layers/describeMissingLayers';
import { describeFixAccuracy, describeFixSource } from '../positioning/describeFix';
import { describeNudge } from '../positioning/describeOffsets';
import { describeHeading } from './describeItems';
import { truncateText } from './describeReport';

/** The text that is drawn into a photo, because compression drops the EXIF data. */
export interface PhotoStamp {
  /** Position and accuracy, then heading and time. */
  lines: string[];
  /** What a reader must know before trusting the picture. */
  warnings: string[];
}

/** The stamp must not cover the picture. The email names every layer in full. */
const MAX_LAYER_NAME_LENGTH = 28;

function listOverlayWarnings(
  { missingLayerNames, nudge }: PhotoOverlay,
  formatter: Formatter,
): string[] {
  const warnings: string[] = [i18n.t('ar.disclaimer')];
  const layerNames = missingLayerNames.map((name) => truncateText(name, MAX_LAYER_NAME_LENGTH));
  if (layerNames.length > 0) warnings.push(summarizeMissingLayers(layerNames));
  if (!isZeroNudge(nudge)) {
    warnings.push(i18n.t('reports.stamp.nudge', { nudge: describeNudge(nudge, formatter) }));
  }
  return warnings;
}

export function createPhotoStamp(
  { fix, headingDeg, takenAt, overlay }: PhotoMetadata,
  isDemo: boolean,
  formatter: Formatter,
): PhotoStamp {
  const positionParts = fix
    ? [formatCoordinates(fix), describeFixAccuracy(fix, formatter), describeFixSource(fix)]
    : [i18n.t('reports.stamp.noPosition')];
  const heading = i18n.t('reports.stamp.heading', { heading: describeHeading(headingDeg) });
  return {
    lines: [positionParts.join(' · '), `${heading} · ${formatZonedTime(takenAt)}`],
    warnings: [
      ...(isDemo ? [i18n.t('reports.stamp.demo')] : []),
      ...(overlay ? listOverlayWarnings(overlay, formatter) : []),
      ...(overlay && fix && isAccuracyLow(fix.hAccM) ? [i18n.t('ar.lowAccuracy')] : []),
    ],
  };
}
