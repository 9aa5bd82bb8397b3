import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { StatRow, StatTile } from '@/components/ui/StatTile';
import { computePositionUncertaintyM } from '@/domain/positioning/uncertainty';
import { useIsScreenVisible, useIsTablet, useMissingFixCause } from '@/hooks/useDevice';
import { usePositionTracking, usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';

/** The live accuracy without a receiver, by which a crew decides whether it needs one. */
export function DeviceLocationCard(): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  usePositionTracking(useIsScreenVisible());
  const hAccM = usePositionValue(({ fix }) => (fix?.source === 'device' ? fix.hAccM : null));
  const icon = useIsTablet() ? 'tablet-portrait-outline' : 'phone-portrait-outline';
  const hasFix = hAccM !== null;
  const missingFixCause = useMissingFixCause();

  return (
    <Card className="gap-3">
      <ListRow
        leading={<IconTile icon={icon} tone={hasFix ? 'primary' : 'neutral'} />}
        title={t('positioning.device.title')}
        subtitle={t(`positioning.device.states.${hasFix ? 'inUse' : missingFixCause}`)}
      />
      <StatRow>
        <StatTile
          label={t('positioning.receivers.accuracy')}
          value={hasFix ? formatAccuracy(hAccM) : null}
        />
        <StatTile
          label={t('positioning.device.uncertainty')}
          value={hasFix ? formatAccuracy(computePositionUncertaintyM(hAccM)) : null}
        />
      </StatRow>
    </Card>
  );
}
