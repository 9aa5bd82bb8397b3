import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  NUDGE_LIMITS,
  stepNudge,
  ZERO_NUDGE,
  type Nudge,
  type NudgeAxis,
} from '@/domain/positioning/nudge';
import { useServices } from '@/hooks/useAppScope';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasLargeText } from '@/hooks/useFontScale';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import { formatDirection } from '@/lib/measurement/formatMeasurement';
import { describeNudge } from '@/lib/positioning/describeOffsets';

import { NudgePad } from './NudgePad';

interface NudgePadSheetProps {
  nudge: Nudge;
  onChange(nudge: Nudge): void;
  onAlign(): void;
  onSave(): void;
  onClose(): void;
}

/** The keys move the overlay by the compass, so the sheet says which way the user faces. */
function FacingCaption(): ReactElement | null {
  const { t } = useTranslation();
  const direction = usePositionValue(({ headingDeg }) =>
    headingDeg === null ? null : formatDirection(headingDeg),
  );
  if (direction === null) return null;
  return <Caption className="-mt-1">{t('positioning.nudge.facing', { direction })}</Caption>;
}

export function NudgePadSheet({
  nudge,
  onChange,
  onAlign,
  onSave,
  onClose,
}: NudgePadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showToast } = useFeedback();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();

  function applyStep(axis: NudgeAxis, amount: number): void {
    const steppedNudge = stepNudge(nudge, axis, amount);
    if (steppedNudge[axis] !== nudge[axis]) {
      system.playHaptic('selection');
      onChange(steppedNudge);
      return;
    }
    const limit =
      axis === 'rotDeg' ? `${NUDGE_LIMITS.rotDeg}°` : formatter.formatLength(NUDGE_LIMITS[axis], 0);
    system.playHaptic('warning');
    showToast({ message: t('positioning.nudge.atLimit', { limit }), tone: 'warning' });
  }

  function resetNudge(): void {
    system.playHaptic('impact');
    onChange(ZERO_NUDGE);
  }

  const alignChip = (
    <Chip icon="locate-outline" label={t('positioning.nudge.align')} onPress={onAlign} />
  );
  const readout = (
    <View className="rounded-control bg-background px-2 py-1.5">
      <LiveText variant="mono" className="text-center tracking-tighter">
        {describeNudge(nudge, formatter)}
      </LiveText>
    </View>
  );
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('positioning.nudge.reset')}
        onPress={resetNudge}
        className="flex-1"
      />
      <Button label={t('common.save')} onPress={onSave} className="flex-1" />
    </>
  );

  // Only the start of the sheet is visible with large text, so the keys come first.
  if (hasLargeText) {
    return (
      <Sheet
        title={t('positioning.nudge.title')}
        onClose={onClose}
        footer={footer}
        maxHeightRatio={0.5}
      >
        <NudgePad onStep={applyStep} />
        {readout}
        <FacingCaption />
        {alignChip}
      </Sheet>
    );
  }
  const title = (
    <>
      <Text role="heading" variant="title">
        {t('positioning.nudge.title')}
      </Text>
      <FacingCaption />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} headerAction={alignChip} footer={footer}>
      {/* Above the keys, so that they do not move when long values wrap. */}
      {readout}
      <NudgePad onStep={applyStep} />
    </Sheet>
  );
}
