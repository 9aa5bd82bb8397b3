import type { FixQuality, PositionFix } from '@/domain/positioning/positionFix';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

/** `RTK fixed`. */
export function describeFixQuality(fixQuality: FixQuality): string {
  return i18n.t(`positioning.quality.${fixQuality}`);
}

/** `receiver, RTK fixed`, or `device`, for which the system gives no fix quality. */
export function describeFixSource(fix: Pick<PositionFix, 'source' | 'fixQuality'>): string {
  if (fix.source === 'device') return i18n.t('positioning.source.device');
  return i18n.t('positioning.source.receiver', { quality: describeFixQuality(fix.fixQuality) });
}

/** `±0.02 m`, or `±2.4 m (estimated)` when it is derived from HDOP. */
export function describeFixAccuracy(
  fix: Pick<PositionFix, 'hAccM' | 'isAccuracyEstimated'>,
  formatter: Formatter,
): string {
  const accuracy = formatter.formatAccuracy(fix.hAccM);
  return fix.isAccuracyEstimated ? i18n.t('positioning.estimatedAccuracy', { accuracy }) : accuracy;
}

/** `heading ~10°`. The figure is approximate, because the system reports only a level. */
export function describeHeadingAccuracy(headingAccDeg: number | null): string {
  if (headingAccDeg === null) return i18n.t('positioning.headingUnknown');
  return i18n.t('positioning.headingAccuracy', { degrees: Math.round(headingAccDeg) });
}
