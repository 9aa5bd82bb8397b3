import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { LengthField } from '@/components/ui/LengthField';
import { ListRow } from '@/components/ui/ListRow';
import type { Enu } from '@/domain/geodesy/localFrame';
import { DATUM_ALLOWANCE_M } from '@/domain/measurement/viewpoint';
import { ANTENNA_HEIGHT_RANGE_M, type GnssDevice } from '@/domain/positioning/gnssDevice';
import { useSavedReceivers } from '@/hooks/useReceivers';
import { useFormatter } from '@/hooks/useSettings';
import { describeDatumOffset } from '@/lib/positioning/describeOffsets';

interface ReceiverSetupCardProps {
  receiver: GnssDevice;
  onEditDatumOffset(): void;
}

export function ReceiverSetupCard({
  receiver,
  onEditDatumOffset,
}: ReceiverSetupCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { updateReceiver } = useSavedReceivers();

  function describeDatumState(datumOffset: Enu | null): string {
    if (!datumOffset)
      return t('positioning.datum.notSet', {
        distance: formatter.formatLength(DATUM_ALLOWANCE_M, 0),
      });
    const isZero = Object.values(datumOffset).every((lengthM) => lengthM === 0);
    return isZero
      ? t('positioning.datum.confirmedZero')
      : describeDatumOffset(datumOffset, formatter);
  }

  return (
    <Card className="gap-3">
      <LengthField
        variant="setting"
        label={t('positioning.setup.antennaHeight')}
        hint={t('positioning.setup.antennaHint')}
        valueM={receiver.antennaHeightM}
        rangeM={ANTENNA_HEIGHT_RANGE_M}
        onChange={(antennaHeightM) => void updateReceiver(receiver.id, { antennaHeightM })}
      />
      <ListRow
        title={t('positioning.datum.title')}
        subtitle={describeDatumState(receiver.datumOffset)}
        onPress={onEditDatumOffset}
        className="border-t border-secondary pt-2.5"
      />
    </Card>
  );
}
