import type { ReportItem, ReportItemKind } from '@/domain/reports/report';
import { MAX_ITEM_COUNTS } from '@/domain/reports/reportLimits';
import type { Database } from '@/lib/database/database';
import type { SqlExecutor } from '@/services/database/databaseService';

import { insertDraft, OPEN_DRAFT_ID, updateDraft, type NewDraft } from './reportRepository';

interface DraftRef {
  reportId: string;
  title: string;
}

export interface AddItemResult extends DraftRef {
  status: 'added' | 'duplicate' | 'limitReached';
  kind: ReportItemKind;
}

export interface ReportItemRepository {
  /** Adds to the draft `reportId`, else to the open draft, else to `fallbackDraft`. */
  addItem(
    item: ReportItem,
    reportId: string | null,
    fallbackDraft: NewDraft,
  ): Promise<AddItemResult>;
  /** A sent report is left unchanged. */
  removeItem(reportId: string, item: ReportItem): Promise<void>;
}

async function findOrCreateDraft(
  transaction: SqlExecutor,
  reportId: string | null,
  fallbackDraft: NewDraft,
): Promise<DraftRef> {
  const [draft] = await transaction.selectRows<DraftRef | undefined>(
    `SELECT id AS reportId, fields_json ->> 'title' AS title FROM reports
     WHERE id = coalesce((SELECT id FROM reports WHERE id = ? AND sent_at IS NULL), ${OPEN_DRAFT_ID})`,
    [reportId],
  );
  if (draft) return draft;
  await insertDraft(transaction, fallbackDraft);
  return { reportId: fallbackDraft.id, title: '' };
}

async function insertItem(
  transaction: SqlExecutor,
  reportId: string,
  item: ReportItem,
): Promise<AddItemResult['status']> {
  const { id, kind, file } = item;
  const siblings = await transaction.selectRows<{ id: string }>(
    'SELECT item_id AS id FROM report_items WHERE report_id = ? AND kind = ?',
    [reportId, kind],
  );
  if (siblings.some((sibling) => sibling.id === id)) return 'duplicate';
  if (siblings.length >= MAX_ITEM_COUNTS[kind]) return 'limitReached';
  await transaction.runStatement(
    `INSERT INTO report_items (report_id, item_id, kind, file_name, byte_count, item_json)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [reportId, id, kind, file?.name ?? null, file?.byteCount ?? 0, JSON.stringify(item)],
  );
  await updateDraft(transaction, reportId);
  return 'added';
}

export function createReportItemRepository(database: Database): ReportItemRepository {
  return {
    addItem: (item, reportId, fallbackDraft) =>
      database.runTransaction(async (transaction) => {
        const draft = await findOrCreateDraft(transaction, reportId, fallbackDraft);
        const status = await insertItem(transaction, draft.reportId, item);
        return { ...draft, status, kind: item.kind };
      }),
    removeItem: (reportId, { kind, id }) =>
      database.runStatement(
        `DELETE FROM report_items WHERE kind = ? AND item_id = ?
         AND report_id = (SELECT id FROM reports WHERE id = ? AND sent_at IS NULL)`,
        [kind, id, reportId],
      ),
  };
}
