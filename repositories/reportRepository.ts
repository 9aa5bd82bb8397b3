import {
  BLANK_FIELDS,
  type Report,
  type ReportFields,
  type ReportItem,
  type ReportSummary,
} from '@/domain/reports/report';
import type { ZonedTime } from '@/domain/reports/zonedTime';
import type { Database } from '@/lib/database/database';
import type { SqlExecutor } from '@/services/database/databaseService';

export type NewDraft = Pick<Report, 'id' | 'createdAt' | 'gisFileName'>;

export interface ReportRepository {
  /** The report that changed last comes first. */
  listReports(): Promise<ReportSummary[]>;
  readReport(reportId: string): Promise<Report | null>;
  /** The address that was used last comes first. */
  listRecentRecipients(): Promise<string[]>;
  createDraft(draft: NewDraft): Promise<void>;
  /** Also makes the draft the open one. A sent report is left unchanged. */
  saveChanges(reportId: string, changes: Partial<ReportFields>): Promise<void>;
  /** Stores `fields` too, since an earlier save of them may have failed. */
  markSent(reportId: string, fields: SentFields, sentAt: ZonedTime): Promise<void>;
  /** Returns the names of the files that the report referred to. */
  deleteReport(reportId: string): Promise<string[]>;
}

type SentFields = Partial<ReportFields> & Pick<ReportFields, 'recipients'>;
type SummaryRow = Omit<ReportSummary, 'isOpen'> & { isOpen: 0 | 1 };
type ReportRow = Omit<SummaryRow, 'title' | 'category' | 'photoCount'> & {
  gisFileName: string;
  fieldsJson: string;
};

const MAX_RECENT_RECIPIENT_COUNT = 50;
const NEXT_EDIT_SEQUENCE = '(SELECT coalesce(max(edit_sequence), 0) + 1 FROM reports)';

export const OPEN_DRAFT_ID =
  '(SELECT id FROM reports WHERE sent_at IS NULL ORDER BY edit_sequence DESC LIMIT 1)';

const HEADER_COLUMNS = `id, created_at AS createdAt, sent_at AS sentAt,
  iif(sent_at IS NULL, 'draft', 'sent') AS status, id IS ${OPEN_DRAFT_ID} AS isOpen`;

export function insertDraft(executor: SqlExecutor, draft: NewDraft): Promise<void> {
  return executor.runStatement(
    `INSERT INTO reports (id, fields_json, gis_file_name, created_at, edit_sequence)
     VALUES (?, ?, ?, ?, ${NEXT_EDIT_SEQUENCE})`,
    [draft.id, JSON.stringify(BLANK_FIELDS), draft.gisFileName, draft.createdAt],
  );
}

export function updateDraft(
  executor: SqlExecutor,
  reportId: string,
  changes: Partial<ReportFields> = {},
): Promise<void> {
  return executor.runStatement(
    `UPDATE reports
     SET fields_json = json_patch(fields_json, ?), edit_sequence = ${NEXT_EDIT_SEQUENCE}
     WHERE id = ? AND sent_at IS NULL`,
    [JSON.stringify(changes), reportId],
  );
}

async function selectSummaries(executor: SqlExecutor): Promise<ReportSummary[]> {
  const rows = await executor.selectRows<SummaryRow>(
    `SELECT ${HEADER_COLUMNS},
       fields_json ->> 'title' AS title, fields_json ->> 'category' AS category,
       (SELECT count(*) FROM report_items WHERE report_id = id AND kind = 'photo') AS photoCount
     FROM reports ORDER BY edit_sequence DESC`,
  );
  return rows.map((row) => ({ ...row, isOpen: row.isOpen === 1 }));
}

async function selectReport(executor: SqlExecutor, reportId: string): Promise<Report | null> {
  const [row] = await executor.selectRows<ReportRow | undefined>(
    `SELECT ${HEADER_COLUMNS}, gis_file_name AS gisFileName, fields_json AS fieldsJson
     FROM reports WHERE id = ?`,
    [reportId],
  );
  if (!row) return null;
  const itemRows = await executor.selectRows<{ itemJson: string }>(
    'SELECT item_json AS itemJson FROM report_items WHERE report_id = ? ORDER BY sequence',
    [reportId],
  );
  const { fieldsJson, isOpen, ...header } = row;
  const fields: ReportFields = JSON.parse(fieldsJson);
  const items = itemRows.map(({ itemJson }): ReportItem => JSON.parse(itemJson));
  return {
    ...header,
    ...fields,
    isOpen: isOpen === 1,
    features: items.filter((item) => item.kind === 'feature'),
    measurements: items.filter((item) => item.kind === 'measurement'),
    photos: items.filter((item) => item.kind === 'photo'),
  };
}

export function createReportRepository(database: Database): ReportRepository {
  return {
    listReports: () => selectSummaries(database),
    readReport: (reportId) => selectReport(database, reportId),
    saveChanges: (reportId, changes) => updateDraft(database, reportId, changes),
    async listRecentRecipients() {
      const rows = await database.selectRows<{ address: string }>(
        'SELECT address FROM recent_recipients ORDER BY sequence DESC LIMIT ?',
        [MAX_RECENT_RECIPIENT_COUNT],
      );
      return rows.map(({ address }) => address);
    },
    createDraft: (draft) => insertDraft(database, draft),
    markSent: (reportId, fields, sentAt) =>
      database.runTransaction(async (transaction) => {
        await updateDraft(transaction, reportId, fields);
        await transaction.runStatement(
          `UPDATE reports SET sent_at = ?, edit_sequence = ${NEXT_EDIT_SEQUENCE} WHERE id = ?`,
          [sentAt, reportId],
        );
        await transaction.runStatement(
          'INSERT OR REPLACE INTO recent_recipients (address) SELECT value FROM json_each(?)',
          [JSON.stringify(fields.recipients)],
        );
      }),
    deleteReport: (reportId) =>
      database.runTransaction(async (transaction) => {
        const rows = await transaction.selectRows<{ name: string }>(
          `SELECT file_name AS name FROM report_items WHERE report_id = ? AND file_name IS NOT NULL
           UNION ALL SELECT gis_file_name FROM reports WHERE id = ?`,
          [reportId, reportId],
        );
        await transaction.runStatement('DELETE FROM reports WHERE id = ?', [reportId]);
        return rows.map(({ name }) => name);
      }),
  };
}
