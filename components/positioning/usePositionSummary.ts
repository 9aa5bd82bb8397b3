import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { computeMapUncertaintyM, isUncertaintyLow } from '@/domain/measurement/viewpoint';
import { isHeadingAccuracyLow } from '@/domain/positioning/uncertainty';
import { useMissingFixCause } from '@/hooks/useDevice';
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
  /** Null without a fix. */
  headingText: string | null;
}

export function usePositionSummary(): PositionSummaryParts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const missingFixCause = useMissingFixCause();
  return usePositionValue(
    useShallow(({ fix, position, headingDeg, headingAccDeg }): PositionSummaryParts => {
      if (!fix) {
        return {
          level: position ? 'approximate' : 'unknown',
          sourceText: t(`positioning.summary.${position ? 'demo' : missingFixCause}`),
          accuracyText: t('positioning.quality.none'),
          headingText: null,
        };
      }
      const hasHeading = headingDeg !== null;
      const isAccurate =
        hasHeading &&
        !isHeadingAccuracyLow(headingAccDeg) &&
        isUncertaintyLow(computeMapUncertaintyM(fix));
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
