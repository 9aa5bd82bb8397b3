import type { AlignmentRefusal } from '@/domain/positioning/alignToAsset';
import { NUDGE_LIMITS } from '@/domain/positioning/nudge';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';

export function describeAlignmentRefusal(
  refusal: AlignmentRefusal,
  hAccM: number,
  formatter: Formatter,
): string {
  switch (refusal.status) {
    case 'tooFar':
      return i18n.t('positioning.align.refusal.tooFar', {
        distance: formatter.formatLength(refusal.distanceM, 0),
        limit: formatter.formatLength(NUDGE_LIMITS.dEastM, 0),
      });
    case 'tooClose':
      return i18n.t('positioning.align.refusal.tooClose', {
        accuracy: formatter.formatAccuracy(hAccM),
        distance: formatter.formatLength(refusal.minDistanceM, 0),
      });
    default:
      return i18n.t(`positioning.align.refusal.${refusal.status}`);
  }
}
