import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  createAlignmentOffset,
  findSuspensionReason,
  type AlignmentOffset,
  type SuspensionReason,
} from '@/domain/positioning/alignmentOffset';
import { isZeroNudge, ZERO_NUDGE, type Nudge } from '@/domain/positioning/nudge';

import { useAccountScope } from './useAccountScope';
import { useAppScope, useServices } from './useAppScope';
import { useFeedback } from './useFeedback';
import { usePositionValue } from './usePosition';

type Alignment =
  | { status: 'none' }
  | { status: 'editing' | 'active'; nudge: Nudge }
  | { status: 'suspended'; offset: AlignmentOffset; reason: SuspensionReason };

export function useAlignment(webMapId: string | undefined): Alignment {
  const { clock } = useServices();
  const { offsets, edit } = useStore(useAccountScope().alignmentStore);
  const offset = offsets.find((candidate) => candidate.webMapId === webMapId);
  const reason = usePositionValue(
    (status) => offset && findSuspensionReason(offset, status, clock.getTimeMs()),
  );

  if (edit && edit.webMapId === webMapId) return { status: 'editing', nudge: edit.nudge };
  if (!offset) return { status: 'none' };
  return reason
    ? { status: 'suspended', offset, reason }
    : { status: 'active', nudge: offset.nudge };
}

/** Returns the live edit, else the saved offset, else zero when there is none or it is suspended. */
export function useActiveNudge(webMapId: string | undefined): Nudge {
  const alignment = useAlignment(webMapId);
  return 'nudge' in alignment ? alignment.nudge : ZERO_NUDGE;
}

/** Returns a function that saves a nudge for here and now. After showing a failure it gives false. */
export function useSaveNudge(webMapId: string): (nudge: Nudge) => Promise<boolean> {
  const { t } = useTranslation();
  const { services, positioning } = useAppScope();
  const { showToast } = useFeedback();
  const { saveOffset, deleteOffset } = useAccountScope().alignmentStore.getInitialState();

  return async (nudge) => {
    if (isZeroNudge(nudge)) return deleteOffset(webMapId);
    const status = positioning.poseStore.getState();
    const offset = createAlignmentOffset(webMapId, nudge, status, services.clock.getTimeMs());
    if (offset) return saveOffset(offset);
    showToast({ message: t('positioning.nudge.needsPosition'), tone: 'warning' });
    return false;
  };
}

/** Returns a function that applies a nudge live. Unmounting the caller restores the saved offset. */
export function useEditNudge(webMapId: string): (nudge: Nudge) => void {
  const { editNudge, discardEdit } = useAccountScope().alignmentStore.getInitialState();
  useEffect(() => discardEdit, [discardEdit]);
  return (nudge) => editNudge(webMapId, nudge);
}
