import { applyChanges } from '@/domain/reports/report';
import { findSendBlocker, type SendBlocker } from '@/domain/reports/sendBlocker';
import { createZonedTime } from '@/domain/reports/zonedTime';
import type { Account } from '@/domain/session/account';
import { i18n } from '@/lib/i18n/i18n';
import { buildEmail } from '@/lib/reports/email';
import type { MailStatus } from '@/services/mail/mailService';

import type { AppResources } from '../resources';
import type { ReportResources } from './reportResources';

export type SendResult =
  | { status: 'sent' | 'notSent' | 'noMailAccount' }
  | { status: 'blocked'; blocker: SendBlocker }
  /** The email was sent, but the report could not be marked. */
  | { status: 'notRecorded'; error: unknown };

async function confirmSent(app: AppResources, mailStatus: MailStatus): Promise<boolean> {
  if (mailStatus !== 'undetermined') return mailStatus === 'sent';
  return app.feedbackStore.getState().requestConfirmation({
    title: i18n.t('reports.sending.askTitle'),
    message: i18n.t('reports.sending.askMessage'),
    confirmLabel: i18n.t('reports.sending.askConfirm'),
    cancelLabel: i18n.t('reports.sending.askCancel'),
  });
}

/** Opens the mail composer with the report as the editor shows it, unsaved changes included. */
export async function sendReport(
  app: AppResources,
  account: Account,
  { reportRepository, fileRepository, editStore, invalidateQueries }: ReportResources,
  reportId: string,
): Promise<SendResult> {
  const { mail, clock } = app.services;
  const storedReport = await reportRepository.readReport(reportId);
  if (!storedReport) throw new Error(`No report has the id ${reportId}`);
  const changes = editStore.getState().editsByReportId[reportId]?.changes;
  const report = applyChanges(storedReport, changes);
  const { formatter } = app.settingsStore.getState();
  const { attachmentNames, geoJson, size, ...message } = buildEmail(report, account, formatter);

  const blocker = findSendBlocker(report, size);
  if (blocker) return { status: 'blocked', blocker };
  if (!(await mail.isAvailable())) return { status: 'noMailAccount' };

  // The file stays until the report is deleted, because a mail app may read it from its outbox.
  if (geoJson) await fileRepository.writeText(report.gisFileName, geoJson);
  const attachmentUris = attachmentNames.map(fileRepository.getFileUri);
  const mailStatus = await mail.composeMessage({ ...message, attachmentUris });
  if (!(await confirmSent(app, mailStatus))) return { status: 'notSent' };

  try {
    const sentFields = { ...changes, recipients: message.recipients, recipientText: '' };
    await reportRepository.markSent(reportId, sentFields, createZonedTime(clock.getTimeMs()));
  } catch (error) {
    return { status: 'notRecorded', error };
  }
  await invalidateQueries();
  return { status: 'sent' };
}
