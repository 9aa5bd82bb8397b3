import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { LengthField } from '@/components/ui/LengthField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { Enu } from '@/domain/geodesy/localFrame';
import {
  HORIZONTAL_DATUM_OFFSET_RANGE_M,
  VERTICAL_DATUM_OFFSET_RANGE_M,
  ZERO_DATUM_OFFSET,
  type GnssDevice,
} from '@/domain/positioning/gnssDevice';
import { useFeedback } from '@/hooks/useFeedback';
import { useSavedReceivers } from '@/hooks/useReceivers';

import { ControlPointActions } from './ControlPointActions';
import { ControlPointForm } from './ControlPointForm';
import { useControlPointMeasurement } from './useControlPointMeasurement';

const METHODS = ['type', 'measure'] as const;
const AXES = ['eastM', 'northM', 'upM'] as const;

interface DatumOffsetSheetProps {
  receiver: GnssDevice;
  onClose(): void;
}

export function DatumOffsetSheet({ receiver, onClose }: DatumOffsetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateReceiver } = useSavedReceivers();
  const { showToast } = useFeedback();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('type');
  const [typedOffset, setTypedOffset] = useState(receiver.datumOffset ?? ZERO_DATUM_OFFSET);
  const measurement = useControlPointMeasurement();

  async function saveOffset(datumOffset: Enu): Promise<void> {
    if (!(await updateReceiver(receiver.id, { datumOffset }))) return;
    showToast({ message: t('positioning.datum.saved'), tone: 'success' });
    onClose();
  }

  return (
    <Sheet
      isModal
      title={t('positioning.datum.title')}
      onClose={onClose}
      maxHeightRatio={1}
      footer={
        method === 'measure' ? (
          <ControlPointActions
            {...measurement}
            onSave={(datumOffset) => void saveOffset(datumOffset)}
          />
        ) : (
          <Button
            label={t('common.save')}
            onPress={() => void saveOffset(typedOffset)}
            className="flex-1"
          />
        )
      }
    >
      <SegmentedControl
        label={t('positioning.datum.method')}
        options={METHODS.map((value) => ({
          value,
          label: t(`positioning.datum.methods.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'measure' ? (
        <ControlPointForm {...measurement} />
      ) : (
        <>
          <Caption>{t('positioning.datum.typeHint')}</Caption>
          {AXES.map((axis) => (
            <LengthField
              key={axis}
              label={t(`positioning.datum.axes.${axis}`)}
              valueM={typedOffset[axis]}
              rangeM={
                axis === 'upM' ? VERTICAL_DATUM_OFFSET_RANGE_M : HORIZONTAL_DATUM_OFFSET_RANGE_M
              }
              onChange={(lengthM) => setTypedOffset({ ...typedOffset, [axis]: lengthM })}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}
