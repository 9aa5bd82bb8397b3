import type { ReportFileRepository } from '@/repositories/reportFileRepository';
import type { ReportRepository } from '@/repositories/reportRepository';

import type { AccountResources, AppResources } from '../resources';
import type { DraftEditState, DraftEditStore } from './draftEditStore';
import { createItemActions, type ItemActions } from './itemActions';
import { createReportResources } from './reportResources';
import { sendReport, type SendResult } from './sendReport';

export interface ReportScope
  extends
    ItemActions,
    Pick<DraftEditState, 'editDraft'>,
    Pick<ReportRepository, 'listReports' | 'readReport' | 'listRecentRecipients'>,
    Pick<ReportFileRepository, 'getFileUri' | 'getStorageBytes'> {
  editStore: DraftEditStore;
  /** Returns the id of the new draft, which becomes the open one. */
  createDraft(): Promise<string>;
  deleteReport(reportId: string): Promise<void>;
  sendReport(reportId: string): Promise<SendResult>;
}

export async function createReportScope(
  app: AppResources,
  accountResources: AccountResources,
): Promise<ReportScope> {
  const resources = createReportResources(app.services, accountResources);
  const { reportRepository, fileRepository, editStore, invalidateQueries } = resources;
  const { editDraft, retryFailedSaves } = editStore.getState();

  // No action can run yet, so no file is between its move and its row.
  await fileRepository.deleteUnreferencedFiles();

  // The user frees storage in another app. At sign-out the database closes after these writes.
  const unsubscribe = app.services.system.watchForeground(retryFailedSaves);
  accountResources.signal.addEventListener('abort', unsubscribe);
  accountResources.signal.addEventListener('abort', retryFailedSaves);

  return {
    ...createItemActions(app.services, resources),
    editStore,
    editDraft,
    listReports: reportRepository.listReports,
    readReport: reportRepository.readReport,
    listRecentRecipients: reportRepository.listRecentRecipients,
    getFileUri: fileRepository.getFileUri,
    getStorageBytes: fileRepository.getStorageBytes,
    sendReport: (reportId) => sendReport(app, accountResources.account, resources, reportId),
    async createDraft() {
      const draft = resources.prepareDraft();
      await reportRepository.createDraft(draft);
      await invalidateQueries();
      return draft.id;
    },
    async deleteReport(reportId) {
      const fileNames = await reportRepository.deleteReport(reportId);
      await fileRepository.deleteUnreferencedFiles(fileNames);
      await retryFailedSaves();
      await invalidateQueries();
    },
  };
}
