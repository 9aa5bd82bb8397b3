import type { Enu } from '@/domain/geodesy/localFrame';
import type { Nudge } from '@/domain/positioning/nudge';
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

function describeShift(shift: Enu, decimalPlaces: number, formatter: Formatter): string {
  return i18n.t('positioning.shift', {
    east: formatter.formatSignedLength(shift.eastM, decimalPlaces),
    north: formatter.formatSignedLength(shift.northM, decimalPlaces),
    up: formatter.formatSignedLength(shift.upM, decimalPlaces),
  });
}

/** `E −1.35 m · N +0.51 m · Up 0.00 m`. */
export function describeDatumOffset(datumOffset: Enu, formatter: Formatter): string {
  return describeShift(datumOffset, 2, formatter);
}

function formatRotation(rotDeg: number, formatter: Formatter): string {
  return `${rotDeg > 0 ? '+' : ''}${formatter.formatNumber(rotDeg, 1)}°`;
}

/** `E +0.5 m · N 0.0 m · Up 0.0 m · −1.5°`. */
export function describeNudge(nudge: Nudge, formatter: Formatter): string {
  const shift = { eastM: nudge.dEastM, northM: nudge.dNorthM, upM: nudge.dUpM };
  return `${describeShift(shift, 1, formatter)} · ${formatRotation(nudge.rotDeg, formatter)}`;
}

/** `0.5 m · −1.5°`: the length of the shift and the rotation, each only when it is not zero. */
export function summarizeNudge(nudge: Nudge, formatter: Formatter): string {
  const shiftM = Math.hypot(nudge.dEastM, nudge.dNorthM, nudge.dUpM);
  const parts = [];
  if (shiftM !== 0) parts.push(formatter.formatLength(shiftM));
  if (nudge.rotDeg !== 0) parts.push(formatRotation(nudge.rotDeg, formatter));
  return parts.join(' · ');
}
