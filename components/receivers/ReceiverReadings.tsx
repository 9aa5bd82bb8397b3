import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import type { PositionFix } from '@/domain/positioning/positionFix';
import { useFormatter } from '@/hooks/useSettings';

const NO_VALUE = '–';

interface ReceiverReadingsProps {
  readings: { fix?: PositionFix; satellites?: number; hdop?: number };
}

export function ReceiverReadings({ readings }: ReceiverReadingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatNumber } = useFormatter();
  const { fix, satellites, hdop } = readings;
  return (
    <View className="flex-row flex-wrap gap-2">
      <StatTile
        label={t('positioning.receivers.accuracy')}
        value={fix ? formatAccuracy(fix.hAccM) : NO_VALUE}
        detail={fix?.isAccuracyEstimated ? t('positioning.receivers.estimated') : undefined}
      />
      <StatTile
        label={t('positioning.receivers.satellites')}
        value={satellites === undefined ? NO_VALUE : formatNumber(satellites)}
      />
      <StatTile
        label={t('positioning.receivers.hdop')}
        value={hdop === undefined ? NO_VALUE : formatNumber(hdop, 1)}
      />
    </View>
  );
}
