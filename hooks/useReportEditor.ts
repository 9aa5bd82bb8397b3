import { useMemo } from 'react';
import { useStore } from 'zustand';

import { applyChanges, type Report, type ReportFields } from '@/domain/reports/report';
import { findSendBlocker, type MessageSize, type SendBlocker } from '@/domain/reports/sendBlocker';
import { buildEmail } from '@/lib/reports/email';
import type { DraftEdit } from '@/stores/reports/draftEditStore';

import { useAccountScope } from './useAccountScope';
import { useFormatter } from './useSettings';

export interface ReportEditorState extends Pick<DraftEdit, 'saveFailure'> {
  /** Includes the changes that are not saved yet. */
  report: Report;
  encodedByteCount: number;
  sendBlocker: SendBlocker | null;
  /** Without `changes` it saves the earlier ones again and makes the draft the open one. */
  editDraft(changes?: Partial<ReportFields>): void;
}

/** Typing does not rebuild the email. Send measures the final text. */
function useMessageSize(storedReport: Report, isGisDataAttached: boolean): MessageSize {
  const { account } = useAccountScope();
  const formatter = useFormatter();
  return useMemo(
    () => buildEmail({ ...storedReport, isGisDataAttached }, account, formatter).size,
    [storedReport, isGisDataAttached, account, formatter],
  );
}

export function useReportEditor(storedReport: Report): ReportEditorState {
  const { reports } = useAccountScope();
  const edit = useStore(reports.editStore, (state) => state.editsByReportId[storedReport.id]);
  const report = applyChanges(storedReport, edit?.changes);
  const size = useMessageSize(storedReport, report.isGisDataAttached);

  return {
    report,
    saveFailure: report.status === 'draft' ? (edit?.saveFailure ?? null) : null,
    encodedByteCount: size.encodedByteCount,
    sendBlocker: findSendBlocker(report, size),
    editDraft: (changes) => void reports.editDraft(storedReport.id, changes),
  };
}
