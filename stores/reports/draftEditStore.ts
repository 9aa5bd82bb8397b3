import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReportFields } from '@/domain/reports/report';

export interface DraftEdit {
  /** Every field that was changed since sign-in, with its latest value. */
  changes: Partial<ReportFields>;
  /** Set while the latest finished save has failed. */
  saveFailure: { error: unknown } | null;
}

export interface DraftEditState {
  editsByReportId: Record<string, DraftEdit | undefined>;
  /** Shows `changes` at once and saves them. It never rejects: a failure sets `saveFailure`. */
  editDraft(reportId: string, changes?: Partial<ReportFields>): Promise<void>;
  retryFailedSaves(): Promise<void>;
}

export type DraftEditStore = StoreApi<DraftEditState>;

const NO_EDIT: DraftEdit = { changes: {}, saveFailure: null };

/**
 * Screens show these changes over the stored report, so a slow read or a failed write never
 * reverts typed text. Each save carries all of them, so one success makes up for earlier failures.
 */
export function createDraftEditStore(
  saveChanges: (reportId: string, changes: Partial<ReportFields>) => Promise<void>,
): DraftEditStore {
  return createStore<DraftEditState>((set, get) => {
    function updateEdit(reportId: string, update: Partial<DraftEdit>): void {
      const { editsByReportId } = get();
      const edit = { ...NO_EDIT, ...editsByReportId[reportId], ...update };
      set({ editsByReportId: { ...editsByReportId, [reportId]: edit } });
    }

    async function editDraft(reportId: string, newChanges?: Partial<ReportFields>): Promise<void> {
      const changes = { ...get().editsByReportId[reportId]?.changes, ...newChanges };
      updateEdit(reportId, { changes });
      try {
        await saveChanges(reportId, changes);
        if (get().editsByReportId[reportId]?.saveFailure) {
          updateEdit(reportId, { saveFailure: null });
        }
      } catch (error) {
        updateEdit(reportId, { saveFailure: { error } });
      }
    }

    async function retryFailedSaves(): Promise<void> {
      const failedEdits = Object.entries(get().editsByReportId).filter(
        ([, edit]) => edit?.saveFailure,
      );
      await Promise.all(failedEdits.map(([reportId]) => editDraft(reportId)));
    }

    return { editsByReportId: {}, editDraft, retryFailedSaves };
  });
}
