import type { Enu } from '@/domain/geodesy/localFrame';
import type { Nudge } from '@/domain/positioning/nudge';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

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

/** `E +0.5 m · N 0.0 m · Up 0.0 m · −1.5°`. */
export function describeNudge(nudge: Nudge, formatter: Formatter): string {
  const shift = { eastM: nudge.dEastM, northM: nudge.dNorthM, upM: nudge.dUpM };
  return `${describeShift(shift, 1, formatter)} · ${formatter.formatSignedAngle(nudge.rotDeg)}`;
}

/** `0.5 m · −1.5°`: the length of the shift and the rotation, each only when it is not zero. */
export function summarizeNudge(nudge: Nudge, formatter: Formatter): string {
  const shiftM = Math.hypot(nudge.dEastM, nudge.dNorthM, nudge.dUpM);
  const parts = [];
  if (shiftM !== 0) parts.push(formatter.formatLength(shiftM));
  if (nudge.rotDeg !== 0) parts.push(formatter.formatSignedAngle(nudge.rotDeg));
  return parts.join(' · ');
}
