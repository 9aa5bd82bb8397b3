import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { ReportScope } from '@/stores/reports/reportScope';
import { readAllReports } from '@/test/support/reportScopeActions';

/** Stands for the id of a report that the current step creates. */
export const NEW_REPORT_ID = 'new';

export interface ReportRecord {
  status: 'draft' | 'sent';
  notes: string;
  /** The content of each photo's file. */
  photos: string[];
}

type ReportRecords = Record<string, ReportRecord>;

/** The reports of one account. */
export interface ReportModel {
  getRecords(): ReportRecords;
  /**
   * Expects `record`, or no report for null. A change that the app has not acknowledged may be
   * stored or not, but never in part.
   */
  expectChange(reportId: string, record: ReportRecord | null, isAcknowledged: boolean): void;
  /** The app repeats a failed save by itself, so `notes` may be stored at any later step. */
  recordTypedNotes(reportId: string, notes: string): void;
  checkReports(reports: ReportScope): Promise<void>;
}

async function readStoredRecords(reports: ReportScope): Promise<ReportRecords> {
  const readPhoto = (name: string) => readFileSync(fileURLToPath(reports.getFileUri(name)), 'utf8');
  const entries = (await readAllReports(reports)).map(({ id, status, notes, photos }) => [
    id,
    { status, notes, photos: photos.map(({ file }) => readPhoto(file.name)) },
  ]);
  return Object.fromEntries(entries);
}

export function createReportModel(): ReportModel {
  let records: ReportRecords = {};
  const allowedChanges = new Map<string, (ReportRecord | null)[]>();
  const typedNotes = new Map<string, string>();

  function checkRecord(reportId: string, storedRecord: ReportRecord | null): void {
    const allowedRecords = allowedChanges.get(reportId) ?? [records[reportId] ?? null];
    const notes = typedNotes.get(reportId);
    const hasSavedNotes = notes !== undefined && storedRecord?.notes === notes;
    expect(
      allowedRecords.map((record) => (record && hasSavedNotes ? { ...record, notes } : record)),
    ).toContainEqual(storedRecord);
  }

  return {
    getRecords: () => records,
    expectChange(reportId, record, isAcknowledged) {
      allowedChanges.set(reportId, isAcknowledged ? [record] : [record, records[reportId] ?? null]);
    },
    recordTypedNotes: (reportId, notes) => void typedNotes.set(reportId, notes),
    async checkReports(reports) {
      const storedRecords = await readStoredRecords(reports);
      const [newId, ...unexpectedIds] = Object.keys(storedRecords).filter((id) => !(id in records));
      Object.keys(records).forEach((id) => checkRecord(id, storedRecords[id] ?? null));
      checkRecord(NEW_REPORT_ID, storedRecords[newId] ?? null);
      expect(unexpectedIds).toEqual([]);
      records = storedRecords;
      allowedChanges.clear();
    },
  };
}
