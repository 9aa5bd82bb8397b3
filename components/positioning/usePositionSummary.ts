import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { computeMapUncertaintyM } from '@/domain/measurement/viewpoint';
import { isHeadingAccuracyLow } from '@/domain/positioning/uncertainty';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import {
  describeFixAccuracy,
  describeFixSource,
  describeHeadingAccuracy,
} from '@/lib/positioning/describeFix';

/** About the width of a trench. Only a corrected receiver with a datum offset achieves it. */
const MAX_ACCURATE_UNCERTAINTY_M = 1;

interface PositionSummaryParts {
  level: 'accurate' | 'approximate' | 'unknown';
  sourceText: string;
  accuracyText: string;
  /** Null without a fix. */
  headingText: string | null;
}

export function usePositionSummary(): PositionSummaryParts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return usePositionValue(
    useShallow(({ fix, position, headingDeg, headingAccDeg }): PositionSummaryParts => {
      if (!fix) {
        return {
          level: position ? 'approximate' : 'unknown',
          sourceText: t(position ? 'positioning.summary.demo' : 'positioning.summary.waiting'),
          accuracyText: t('positioning.quality.none'),
          headingText: null,
        };
      }
      const hasHeading = headingDeg !== null;
      const isAccurate =
        hasHeading &&
        !isHeadingAccuracyLow(headingAccDeg) &&
        computeMapUncertaintyM(fix) <= MAX_ACCURATE_UNCERTAINTY_M;
      return {
        level: isAccurate ? 'accurate' : 'approximate',
        sourceText: describeFixSource(fix),
        accuracyText: describeFixAccuracy(fix, formatter),
        headingText: hasHeading
          ? describeHeadingAccuracy(headingAccDeg)
          : t('positioning.noHeading'),
      };
    }),
  );
}
