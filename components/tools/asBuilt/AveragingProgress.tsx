import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatRow, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { AsBuiltCheck } from '@/domain/measurement/asBuiltCheck';
import { REQUIRED_FIX_COUNT } from '@/domain/positioning/fixAveraging';
import { useFormatter } from '@/hooks/useSettings';

interface AveragingProgressProps {
  /** The result so far; null before the first fix. */
  check: AsBuiltCheck | null;
  hasRestarted: boolean;
}

export function AveragingProgress({ check, hasRestarted }: AveragingProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength, formatAccuracy } = useFormatter();
  const fixCount = check?.fixCount ?? 0;
  const label = t('tools.asBuilt.progress', { fixCount, requiredCount: REQUIRED_FIX_COUNT });
  return (
    <>
      {hasRestarted && <Banner icon="refresh-outline" message={t('tools.asBuilt.restarted')} />}
      <View className="gap-1.5">
        <Text variant="bodyBold">{label}</Text>
        <ProgressBar label={label} progress={fixCount / REQUIRED_FIX_COUNT} />
      </View>
      <StatRow>
        <StatTile
          label={t('tools.asBuilt.spread')}
          value={check && formatLength(check.spreadM, 2)}
        />
        <StatTile
          label={t('tools.record.accuracy')}
          value={check && formatAccuracy(check.accuracyM)}
        />
      </StatRow>
    </>
  );
}
