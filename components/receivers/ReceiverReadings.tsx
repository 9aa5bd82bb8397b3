import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow, StatTile } from '@/components/ui/StatTile';
import type { PositionFix } from '@/domain/positioning/positionFix';
import { useFormatter } from '@/hooks/useSettings';

interface ReceiverReadingsProps {
  readings: { fix?: PositionFix; satellites?: number; hdop?: number };
}

export function ReceiverReadings({ readings }: ReceiverReadingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatNumber } = useFormatter();
  const { fix, satellites, hdop } = readings;
  return (
    <StatRow>
      <StatTile
        label={t('positioning.receivers.accuracy')}
        value={fix ? formatAccuracy(fix.hAccM) : null}
        detail={fix?.isAccuracyEstimated ? t('positioning.receivers.estimated') : undefined}
      />
      <StatTile
        label={t('positioning.receivers.satellites')}
        value={satellites === undefined ? null : formatNumber(satellites)}
      />
      <StatTile
        label={t('positioning.receivers.hdop')}
        value={hdop === undefined ? null : formatNumber(hdop, 1)}
      />
    </StatRow>
  );
}
