import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import type { NearestFeature } from '@/domain/layers/nearestFeatures';
import { isZeroNudge } from '@/domain/positioning/nudge';
import { useActiveNudge, useEditNudge, useSaveNudge } from '@/hooks/useAlignment';
import { useServices } from '@/hooks/useAppScope';
import { useFeedback } from '@/hooks/useFeedback';

import { AlignActionSheet } from './AlignActionSheet';
import { AlignTargetSheet } from './AlignTargetSheet';
import { NudgePadSheet } from './NudgePadSheet';

interface NudgeSheetProps {
  webMapId: string;
  layers: LayerData[];
  /** Reports the asset that the user aligns to, so that the overlay can highlight it. */
  onTargetChange?(target: LayerFeature | null): void;
  onClose(): void;
}

type Step = { name: 'pad' } | { name: 'chooseTarget' } | { name: 'align'; target: NearestFeature };

/** Edits the offset live, by the pad or by aligning to an asset. Only Save keeps the result. */
export function NudgeSheet({
  webMapId,
  layers,
  onTargetChange,
  onClose,
}: NudgeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showToast } = useFeedback();
  const nudge = useActiveNudge(webMapId);
  const editNudge = useEditNudge(webMapId);
  const saveNudge = useSaveNudge(webMapId);
  const [step, setStep] = useState<Step>({ name: 'pad' });

  function showStep(nextStep: Step): void {
    setStep(nextStep);
    onTargetChange?.(nextStep.name === 'align' ? nextStep.target : null);
  }

  async function saveAndClose(): Promise<void> {
    if (!(await saveNudge(nudge))) return;
    const message = t(isZeroNudge(nudge) ? 'positioning.nudge.cleared' : 'positioning.nudge.saved');
    system.playHaptic('success');
    showToast({ message, tone: 'success' });
    onClose();
  }

  switch (step.name) {
    case 'pad':
      return (
        <NudgePadSheet
          nudge={nudge}
          onChange={editNudge}
          onAlign={() => showStep({ name: 'chooseTarget' })}
          onSave={() => void saveAndClose()}
          onClose={onClose}
        />
      );
    case 'chooseTarget':
      return (
        <AlignTargetSheet
          layers={layers}
          onSelect={(target) => showStep({ name: 'align', target })}
          onClose={() => showStep({ name: 'pad' })}
        />
      );
    case 'align':
      return (
        <AlignActionSheet
          target={step.target}
          nudge={nudge}
          onAligned={(alignedNudge) => {
            editNudge(alignedNudge);
            showStep({ name: 'pad' });
          }}
          onChangeTarget={() => showStep({ name: 'chooseTarget' })}
          onClose={() => showStep({ name: 'pad' })}
        />
      );
  }
}
