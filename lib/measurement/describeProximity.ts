import type { NearestPoint } from '@/domain/geometry/nearestPoint';
import type { MapLayer } from '@/domain/layers/mapLayer';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';
import { formatDirection } from './formatMeasurement';

/** Distances are chords, which fall 1 m short of the distance over the ground at this length. */
const MAX_DISTANCE_M = 100_000;

export interface ProximityDescription {
  value: string;
  detail?: string;
}

/** Describes how far the real asset is, given the position's 95% accuracy and the record's. */
export function describeProximity(
  { distanceM, bearingDeg, isInside }: NearestPoint,
  { recordAccuracyM }: MapLayer,
  positionAccuracyM: number,
  formatter: Formatter,
): ProximityDescription {
  if (distanceM > MAX_DISTANCE_M && !isInside) return { value: i18n.t('feature.farAway') };
  const accuracyM = Math.hypot(positionAccuracyM, recordAccuracyM);
  const distance = formatter.formatDistance(distanceM, accuracyM);
  const accuracy = formatter.formatAccuracy(accuracyM);
  const isWithinAccuracy = distanceM <= accuracyM;
  if (isInside) {
    return {
      value: i18n.t(isWithinAccuracy ? 'feature.nearEdge' : 'feature.inside'),
      detail: i18n.t('feature.edgeDistance', { distance, accuracy }),
    };
  }
  const direction = formatDirection(bearingDeg);
  return { value: distance, detail: isWithinAccuracy ? accuracy : `${accuracy} · ${direction}` };
}
