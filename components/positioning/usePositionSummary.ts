import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { isAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import {
  describeFixAccuracy,
  describeFixSource,
  describeHeadingAccuracy,
} from '@/lib/positioning/describeFix';

interface PositionSummaryParts {
  level: 'accurate' | 'approximate' | 'unknown';
  sourceText: string;
  accuracyText: string;
  /** `accuracyText` with the heading accuracy, when there is a fix. */
  detailText: string;
}

export function usePositionSummary(): PositionSummaryParts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return usePositionValue(
    useShallow(({ fix, position, headingAccDeg }): PositionSummaryParts => {
      if (!fix) {
        return {
          level: position ? 'approximate' : 'unknown',
          sourceText: t(position ? 'positioning.summary.demo' : 'positioning.summary.waiting'),
          accuracyText: t('positioning.quality.none'),
          detailText: t('positioning.quality.none'),
        };
      }
      const accuracyText = describeFixAccuracy(fix, formatter);
      return {
        level: isAccuracyLow(fix.hAccM) ? 'approximate' : 'accurate',
        sourceText: describeFixSource(fix),
        accuracyText,
        detailText: `${accuracyText} · ${describeHeadingAccuracy(headingAccDeg)}`,
      };
    }),
  );
}
