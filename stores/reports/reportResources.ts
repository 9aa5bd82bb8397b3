import { createFileName } from '@/domain/reports/fileNames';
import type { Report } from '@/domain/reports/report';
import { createZonedTime } from '@/domain/reports/zonedTime';
import {
  createReportFileRepository,
  type ReportFileRepository,
} from '@/repositories/reportFileRepository';
import {
  createReportItemRepository,
  type ReportItemRepository,
} from '@/repositories/reportItemRepository';
import {
  createReportRepository,
  type NewDraft,
  type ReportRepository,
} from '@/repositories/reportRepository';
import type { Services } from '@/services/services';

import type { AccountResources } from '../resources';
import { createDraftEditStore, type DraftEditStore } from './draftEditStore';
import { reportQueryKeys } from './reportQueryKeys';

/** What the report actions of one account share. */
export interface ReportResources {
  reportRepository: ReportRepository;
  itemRepository: ReportItemRepository;
  fileRepository: ReportFileRepository;
  editStore: DraftEditStore;
  prepareDraft(): NewDraft;
  invalidateQueries(): Promise<void>;
}

export function createReportResources(
  { clock, files, system }: Services,
  { database, directoryPath, queryClient }: AccountResources,
): ReportResources {
  const reportRepository = createReportRepository(database);
  return {
    reportRepository,
    itemRepository: createReportItemRepository(database),
    fileRepository: createReportFileRepository(database, files, directoryPath),
    editStore: createDraftEditStore(async (reportId, changes) => {
      await reportRepository.saveChanges(reportId, changes);
      // The editor already shows the changes, so only the edit that opens a draft needs a new read.
      const report = queryClient.getQueryData<Report>(reportQueryKeys.detail(reportId));
      const refetchType = report?.isOpen ? 'none' : 'active';
      void queryClient.invalidateQueries({ queryKey: reportQueryKeys.details, refetchType });
      void queryClient.invalidateQueries({ queryKey: reportQueryKeys.list });
    }),
    prepareDraft() {
      const id = system.createUuid();
      const createdAt = createZonedTime(clock.getTimeMs());
      return { id, createdAt, gisFileName: createFileName('report', createdAt, id) };
    },
    invalidateQueries: () => queryClient.invalidateQueries({ queryKey: reportQueryKeys.all }),
  };
}
