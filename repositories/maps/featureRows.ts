import type { Feature } from '@/contract/features';
import { computeTileKey, listKeyIntervals } from '@/domain/tiles/tileKeys';
import {
  computeBoundingRange,
  computeFeatureRange,
  type TileRange,
} from '@/domain/tiles/tileRange';
import type { SqlExecutor } from '@/services/database/databaseService';

// On a phone every statement is an asynchronous native call, so rows travel as one JSON text.

const BATCH_ROW_COUNT = 2000;
/**
 * A batch can be scattered over the whole area, and then rewrites every page of the tile index.
 * Dividing the index into segments keeps that cost constant as a package grows.
 */
const SEGMENT_ROW_COUNT = 20_000;
/** Two index entries and the unused end of a table page, less the numbers in the JSON row. */
const ROW_OVERHEAD_BYTES = 60;

interface EncodedFeatures {
  json: string;
  /** The approximate size of the rows on disk. */
  byteCount: number;
  ranges: TileRange[];
}

export interface FeatureSelection {
  snapshotId: number;
  /** Selects the features that overlap any of these. It must not be empty. */
  ranges: TileRange[];
  /** Leaves out the features that overlap any of these. */
  excludedRanges: TileRange[];
  excludedObjectIds?: number[];
  /** Counts the features that `excludedObjectIds` leaves out, too. */
  maxCount: number;
}

/** A snapshot was replaced or evicted after it was listed. That must not read as an empty area. */
export class DeletedSnapshotError extends Error {}

export function encodeFeatures(features: readonly Feature[]): EncodedFeatures {
  const ranges = features.map(computeFeatureRange);
  const rows = features.map((feature, index) => {
    const range = ranges[index];
    return [
      feature.objectId,
      computeTileKey(range),
      range.west,
      range.south,
      range.east,
      range.north,
      feature,
    ];
  });
  const json = JSON.stringify(rows);
  return { json, byteCount: json.length + features.length * ROW_OVERHEAD_BYTES, ranges };
}

// Key order puts neighbours on the same database page.
const INSERT_FEATURES = `
  REPLACE INTO features
    (snapshot_id, segment, object_id, tile_key, west, south, east, north, feature_json)
  SELECT snapshots.id, feature_count / ${SEGMENT_ROW_COUNT}, value ->> 0, value ->> 1 AS tile_key,
    value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6
  FROM snapshots, json_each(?) WHERE snapshots.id = ? ORDER BY tile_key`;

/** Adds `features` to a snapshot, and updates the snapshot's bounds and size. */
export async function insertFeatures(
  transaction: SqlExecutor,
  snapshotId: number,
  features: readonly Feature[],
): Promise<void> {
  for (let offset = 0; offset < features.length; offset += BATCH_ROW_COUNT) {
    const { json, byteCount, ranges } = encodeFeatures(
      features.slice(offset, offset + BATCH_ROW_COUNT),
    );
    const { west, south, east, north } = ranges.reduce(computeBoundingRange);
    await transaction.runStatement(INSERT_FEATURES, [json, snapshotId]);
    await transaction.runStatement(
      `UPDATE snapshots SET
         bounds_west = min(bounds_west, ?), bounds_south = min(bounds_south, ?),
         bounds_east = max(bounds_east, ?), bounds_north = max(bounds_north, ?),
         feature_count = feature_count + ?, byte_count = byte_count + ?
       WHERE id = ?`,
      [west, south, east, north, ranges.length, byteCount, snapshotId],
    );
  }
}

const RANGE_ROWS = `SELECT value ->> 'west' AS west, value ->> 'south' AS south,
  value ->> 'east' AS east, value ->> 'north' AS north FROM json_each(?)`;
const OVERLAPS_FEATURE = `tiles.west <= features.east AND tiles.east >= features.west
  AND tiles.south <= features.north AND tiles.north >= features.south`;

// The inner query reads only the index. CROSS JOIN fixes the order of its loops.
const SELECT_FEATURES = `
  WITH RECURSIVE
    included_ranges AS MATERIALIZED (${RANGE_ROWS}),
    excluded_ranges AS MATERIALIZED (${RANGE_ROWS}),
    key_intervals (first_key, last_key) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1 FROM json_each(?)),
    segments (snapshot_id, segment) AS (
      SELECT id, feature_count / ${SEGMENT_ROW_COUNT} FROM snapshots WHERE id = ?
      UNION ALL SELECT snapshot_id, segment - 1 FROM segments WHERE segment > 0)
  SELECT '[' || ifnull(group_concat(feature_json), '') || ']' AS json FROM features WHERE rowid IN (
    SELECT features.rowid
    FROM segments CROSS JOIN key_intervals
      CROSS JOIN features INDEXED BY features_by_tile_key USING (snapshot_id, segment)
    WHERE tile_key BETWEEN first_key AND last_key
      AND EXISTS (SELECT 1 FROM included_ranges AS tiles WHERE ${OVERLAPS_FEATURE})
      AND NOT EXISTS (SELECT 1 FROM excluded_ranges AS tiles WHERE ${OVERLAPS_FEATURE})
    LIMIT ?)
    AND object_id NOT IN (SELECT value FROM json_each(?))
  HAVING EXISTS (SELECT 1 FROM segments)`;

export async function selectFeatures(
  database: SqlExecutor,
  { snapshotId, ranges, excludedRanges, excludedObjectIds = [], maxCount }: FeatureSelection,
): Promise<Feature[]> {
  const keyIntervals = listKeyIntervals(ranges.reduce(computeBoundingRange));
  const lists = [ranges, excludedRanges, keyIntervals].map((list) => JSON.stringify(list));
  const [row] = await database.selectRows<{ json: string } | undefined>(SELECT_FEATURES, [
    ...lists,
    snapshotId,
    maxCount,
    JSON.stringify(excludedObjectIds),
  ]);
  if (!row) throw new DeletedSnapshotError(`Snapshot ${snapshotId} no longer exists`);
  return JSON.parse(row.json);
}

/** Takes one index seek for each snapshot, where SELECT DISTINCT would scan every feature. */
const SELECT_ORPHANED_SNAPSHOTS = `
  WITH RECURSIVE referenced (id) AS (
    SELECT min(snapshot_id) FROM features
    UNION ALL
    SELECT (SELECT min(snapshot_id) FROM features WHERE snapshot_id > referenced.id)
    FROM referenced WHERE id IS NOT NULL)
  SELECT id, (SELECT count(*) FROM features WHERE snapshot_id = referenced.id) AS rowCount
  FROM referenced WHERE id IS NOT NULL AND id NOT IN (SELECT id FROM snapshots)`;

/**
 * Deletes the features of deleted snapshots. A cascading delete would block all reads for seconds,
 * and need a journal as large as the data, which a full disk has no room for.
 */
export async function deleteOrphanedFeatures(database: SqlExecutor): Promise<void> {
  const orphans = await database.selectRows<{ id: number; rowCount: number }>(
    SELECT_ORPHANED_SNAPSHOTS,
  );
  for (const { id, rowCount } of orphans) {
    for (let deletedCount = 0; deletedCount < rowCount; deletedCount += BATCH_ROW_COUNT) {
      await database.runStatement(
        `DELETE FROM features WHERE rowid IN (
           SELECT rowid FROM features WHERE snapshot_id = ? ORDER BY object_id DESC LIMIT ?)`,
        [id, BATCH_ROW_COUNT],
      );
    }
  }
}
