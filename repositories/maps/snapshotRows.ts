import type { FeaturePage } from '@/contract/features';
import type { TileRange } from '@/domain/tiles/tileRange';
import type { SqlExecutor, SqlValue } from '@/services/database/databaseService';

import { insertFeatures } from './featureRows';

export interface SnapshotHeader {
  webMapId: string;
  layerId: string;
  range: TileRange;
  fetchedAt: string;
}

/** Identifies a snapshot as one query of a package. */
export interface PartHeader {
  copyId: number;
  partKey: string;
  /** The portal's feature count before the first page. Null for a layer with a last edit date. */
  portalCount: number | null;
}

/** Runs an INSERT statement and returns the id of its row. */
export async function insertRow(
  transaction: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
): Promise<number> {
  await transaction.runStatement(sql, parameters);
  const [{ id }] = await transaction.selectRows<{ id: number }>('SELECT last_insert_rowid() AS id');
  return id;
}

export function listRangeParameters({ west, south, east, north }: TileRange): number[] {
  return [west, south, east, north];
}

/** Creates a snapshot without features. Its id is higher than that of any earlier snapshot. */
export function insertSnapshot(
  transaction: SqlExecutor,
  { webMapId, layerId, range, fetchedAt }: SnapshotHeader,
  part: PartHeader | null,
): Promise<number> {
  const edges = listRangeParameters(range);
  const { copyId = null, partKey = null, portalCount = null } = part ?? {};
  return insertRow(
    transaction,
    `INSERT INTO snapshots (web_map_id, layer_id, fetched_at, copy_id, part_key, portal_count,
       west, south, east, north, bounds_west, bounds_south, bounds_east, bounds_north)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [webMapId, layerId, fetchedAt, copyId, partKey, portalCount, ...edges, ...edges],
  );
}

export async function appendPage(
  transaction: SqlExecutor,
  snapshotId: number,
  page: FeaturePage,
): Promise<void> {
  await insertFeatures(transaction, snapshotId, page.features);
  await transaction.runStatement(
    `UPDATE snapshots SET omitted_feature_count = omitted_feature_count + ?, next_cursor = ?
     WHERE id = ?`,
    [page.omittedFeatureCount, page.nextCursor, snapshotId],
  );
}
