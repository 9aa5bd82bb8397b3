import { useTranslation } from 'react-i18next';

import { createWarning, type Notice } from '@/components/notices/notice';
import { MAX_OFFSET_AGE_HOURS, MAX_OFFSET_DISTANCE_M } from '@/domain/positioning/alignmentOffset';
import { ZERO_NUDGE, type Nudge } from '@/domain/positioning/nudge';
import { useAlignment, useSaveNudge } from '@/hooks/useAlignment';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatter } from '@/hooks/useSettings';
import { summarizeNudge } from '@/lib/positioning/describeOffsets';

/** Says that a saved offset is moving the overlay, or why it is not. */
export function useAlignmentNotices(webMapId: string): Notice[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const alignment = useAlignment(webMapId);
  const saveNudge = useSaveNudge(webMapId);
  const { requestConfirmation } = useFeedback();

  async function discardOffset(nudge: Nudge): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('positioning.offset.discardTitle'),
      message: t('positioning.offset.discardMessage', { offset: summarizeNudge(nudge, formatter) }),
      confirmLabel: t('positioning.offset.confirmDiscard'),
      isDestructive: true,
    });
    if (isConfirmed) await saveNudge(ZERO_NUDGE);
  }

  if (alignment.status === 'active') {
    const message = `${t('positioning.offset.active')} · ${summarizeNudge(alignment.nudge, formatter)}`;
    return [{ severity: 'status', icon: 'move-outline', message }];
  }
  if (alignment.status !== 'suspended') return [];

  const message = t(`positioning.offset.suspended.${alignment.reason}`, {
    distance: formatter.formatLength(MAX_OFFSET_DISTANCE_M, 0),
    hours: MAX_OFFSET_AGE_HOURS,
  });
  return [
    {
      ...createWarning(message, 'move-outline'),
      action: {
        label: t('positioning.offset.apply'),
        onPress: () => void saveNudge(alignment.offset.nudge),
      },
      closeAction: {
        label: t('positioning.offset.discard'),
        onPress: () => void discardOffset(alignment.offset.nudge),
      },
    },
  ];
}
