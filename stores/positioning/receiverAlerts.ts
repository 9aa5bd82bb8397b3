import type { FixQuality } from '@/domain/positioning/positionFix';
import type { ReceiverStatus } from '@/domain/positioning/receiverFeed';
import { i18n } from '@/lib/i18n/i18n';
import { describeFixQuality } from '@/lib/positioning/describeFix';

import type { AppResources } from '../resources';
import type { ConnectionStore } from './connectionStore';

/** After the JavaScript thread has stalled, a timer can fire before the queued output is read. */
const LOSS_CONFIRMATION_MS = 200;
/** The time that a receiver has to deliver a fix again when the app returns to the foreground. */
const RESUME_TIMEOUT_MS = 2500;

/** Returns a function that takes each status and announces a lost receiver or a lost RTK fix. */
export function createReceiverAlerts(
  { services, deviceStore, feedbackStore, settingsStore }: AppResources,
  connectionStore: ConnectionStore,
): (status: ReceiverStatus | null) => void {
  let previousQuality: FixQuality = 'none';
  let lossDeadlineMs: number | null = null;

  deviceStore.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    lossDeadlineMs = isForeground ? services.clock.getMonotonicMs() + RESUME_TIMEOUT_MS : Infinity;
  });

  function showAlert(message: string): void {
    feedbackStore.getState().showToast({ message, tone: 'warning' });
    services.system.playHaptic('warning');
  }

  function handleFix(quality: FixQuality): void {
    if (previousQuality === 'rtkFixed' && quality !== 'rtkFixed') {
      showAlert(i18n.t('positioning.alerts.degraded', { quality: describeFixQuality(quality) }));
    }
    previousQuality = quality;
    lossDeadlineMs = null;
  }

  function handleLoss(cause: 'noFix' | 'lost'): void {
    const nowMs = services.clock.getMonotonicMs();
    lossDeadlineMs ??= nowMs + LOSS_CONFIRMATION_MS;
    if (nowMs < lossDeadlineMs) return;
    showAlert(i18n.t(`positioning.alerts.${cause}`));
    previousQuality = 'none';
  }

  return (status) => {
    const isReceiverInUse =
      connectionStore.getState().connection !== null &&
      settingsStore.getState().settings.preferredPositionSource === 'receiver';
    if (!isReceiverInUse) previousQuality = 'none';
    else if (status?.status === 'fix') handleFix(status.fix.fixQuality);
    else if (previousQuality !== 'none') handleLoss(status?.status === 'noFix' ? 'noFix' : 'lost');
  };
}
