import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { ReportItem, ReportSummary } from '@/domain/reports/report';
import { describeError } from '@/lib/describeError';
import { describeSendBlocker, getDisplayTitle } from '@/lib/reports/describeReport';
import type { SendResult } from '@/stores/reports/sendReport';

import { useAccountScope } from './useAccountScope';
import { useDevice } from './useDevice';
import { useExclusiveMutation, type ExclusiveMutation } from './useExclusiveMutation';
import { useFeedback } from './useFeedback';

type DeletedReport = Pick<ReportSummary, 'id' | 'title' | 'status' | 'photoCount'>;

export function useCreateDraft(onCreated: (reportId: string) => void): ExclusiveMutation<void> {
  return useExclusiveMutation(useAccountScope().reports.createDraft, onCreated);
}

/** Returns a function that deletes a report once the user has confirmed it. */
export function useDeleteReport(onConfirmed?: () => void): (report: DeletedReport) => void {
  const { t } = useTranslation();
  const { reports } = useAccountScope();
  const { requestConfirmation, showToast } = useFeedback();

  async function deleteReport(report: DeletedReport): Promise<void> {
    const title = getDisplayTitle(report);
    const warning = t('reports.deletion.message', { title, count: report.photoCount });
    const isConfirmed = await requestConfirmation({
      title: t('reports.deletion.title'),
      message:
        report.status === 'sent' ? `${warning} ${t('reports.deletion.outboxWarning')}` : warning,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await reports.deleteReport(report.id);
    showToast({ message: t('reports.deletion.done'), tone: 'success' });
  }

  return useMutation({ mutationFn: deleteReport }).mutate;
}

/** Returns a function that removes an item from the draft once the user has confirmed it. */
export function useRemoveItem(reportId: string): (item: ReportItem) => void {
  const { t } = useTranslation();
  const { reports } = useAccountScope();
  const { requestConfirmation } = useFeedback();

  async function removeItem(item: ReportItem): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`reports.removal.title.${item.kind}`),
      message: t(`reports.removal.message.${item.kind}`),
      confirmLabel: t('reports.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await reports.removeItem(reportId, item);
  }

  return useMutation({ mutationFn: removeItem }).mutate;
}

export function useSendReport(reportId: string): ExclusiveMutation<void> {
  const { t } = useTranslation();
  const { reports } = useAccountScope();
  const { isOnline } = useDevice();
  const { requestConfirmation, showToast } = useFeedback();

  function showResult(result: SendResult): void {
    switch (result.status) {
      case 'sent':
        return showToast({
          message: t(isOnline ? 'reports.sending.sent' : 'reports.sending.queued'),
          tone: 'success',
        });
      case 'notSent':
        return showToast({ message: t('reports.sending.notSent'), tone: 'warning' });
      case 'blocked':
        return showToast({ message: describeSendBlocker(result.blocker), tone: 'warning' });
      case 'notRecorded':
        return showToast({
          message: t('reports.sending.notRecorded', { cause: describeError(result.error) }),
          tone: 'error',
        });
      case 'noMailAccount':
        return void requestConfirmation({
          title: t('reports.sending.noAccountTitle'),
          message: t(
            `reports.sending.noAccountMessage.${Platform.OS === 'ios' ? 'ios' : 'android'}`,
          ),
          confirmLabel: t('reports.sending.noAccountConfirm'),
          cancelLabel: null,
        });
    }
  }

  return useExclusiveMutation(async () => showResult(await reports.sendReport(reportId)));
}
