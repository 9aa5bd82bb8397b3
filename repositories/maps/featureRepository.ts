import type { Feature, FeaturePage } from '@/contract/features';
import type { Snapshot } from '@/domain/layers/coverage';
import type { TileRange } from '@/domain/tiles/tileRange';
import type { Database } from '@/lib/database/database';
import type { SqlValue } from '@/services/database/databaseService';

import { deleteOrphanedFeatures, selectFeatures, type FeatureSelection } from './featureRows';
import {
  appendPage,
  insertSnapshot,
  listRangeParameters,
  type SnapshotHeader,
} from './snapshotRows';

export interface CacheLimits {
  maxByteCount: number;
  maxSnapshotCount: number;
}

const BROWSING_CACHE_LIMITS: CacheLimits = { maxByteCount: 100_000_000, maxSnapshotCount: 2000 };

export interface StoredSnapshot extends Snapshot {
  id: number;
}

/** Reads the features of the browsing cache and of complete packages, and writes the former. */
export interface FeatureRepository {
  /** Returns the layer's complete snapshots whose bounds overlap `range`, newest first. */
  listSnapshots(layerId: string, range: TileRange): Promise<StoredSnapshot[]>;
  /** Every later snapshot gets a higher id than the one returned. */
  readLatestSnapshotId(): Promise<number>;
  readFeatures(selection: FeatureSelection): Promise<Feature[]>;
  /** Returns recently stored features of the layer, from any area. */
  readSampleFeatures(layerId: string, maxCount: number): Promise<Feature[]>;
  /** Adds a complete result to the browsing cache, atomically, and returns its snapshot id. */
  saveSnapshot(header: SnapshotHeader, result: FeaturePage): Promise<number>;
  /** Frees the space of the snapshots that were replaced, evicted or deleted. */
  deleteOrphanedFeatures(): Promise<void>;
}

const SELECT_SNAPSHOTS = `
  SELECT json_object(
    'id', id, 'fetchedAt', fetched_at, 'omittedFeatureCount', omitted_feature_count,
    'sequenceNumber', id, 'verifiedThrough', verified_through_id,
    'range', json_object('west', west, 'south', south, 'east', east, 'north', north),
    'bounds', json_object(
      'west', bounds_west, 'south', bounds_south, 'east', bounds_east, 'north', bounds_north)
  ) AS json
  FROM snapshots
  WHERE layer_id = ?
    AND bounds_east >= ? AND bounds_north >= ? AND bounds_west <= ? AND bounds_south <= ?
    AND (copy_id IS NULL OR copy_id IN (SELECT id FROM package_copies WHERE is_complete))
  ORDER BY id DESC`;

const DELETE_REPLACED_SNAPSHOTS = `
  DELETE FROM snapshots
  WHERE copy_id IS NULL AND layer_id = ? AND west >= ? AND south >= ? AND east <= ? AND north <= ?`;

// Oldest first: evicting a newer snapshot would expose the outdated features that it covers.
const EVICT_SNAPSHOTS = `
  DELETE FROM snapshots WHERE id IN (
    SELECT id FROM (
      SELECT id, sum(byte_count) OVER newer AS total_bytes, row_number() OVER newer AS recency
      FROM snapshots WHERE copy_id IS NULL WINDOW newer AS (ORDER BY id DESC))
    WHERE recency > 1 AND (total_bytes > ? OR recency > ?))`;

export function createFeatureRepository(
  database: Database,
  { maxByteCount, maxSnapshotCount } = BROWSING_CACHE_LIMITS,
): FeatureRepository {
  async function selectDocuments<Value>(sql: string, parameters: SqlValue[]): Promise<Value[]> {
    const rows = await database.selectRows<{ json: string }>(sql, parameters);
    return rows.map(({ json }) => JSON.parse(json));
  }

  return {
    listSnapshots: (layerId, range) =>
      selectDocuments(SELECT_SNAPSHOTS, [layerId, ...listRangeParameters(range)]),
    async readLatestSnapshotId() {
      const [{ id }] = await database.selectRows<{ id: number }>(
        'SELECT ifnull(max(id), 0) AS id FROM snapshots',
      );
      return id;
    },
    readFeatures: (selection) => selectFeatures(database, selection),
    readSampleFeatures: (layerId, maxCount) =>
      selectDocuments(
        `SELECT feature_json AS json FROM snapshots JOIN features ON snapshot_id = snapshots.id
         WHERE layer_id = ? ORDER BY snapshots.id DESC LIMIT ?`,
        [layerId, maxCount],
      ),
    saveSnapshot: (header, result) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(DELETE_REPLACED_SNAPSHOTS, [
          header.layerId,
          ...listRangeParameters(header.range),
        ]);
        const snapshotId = await insertSnapshot(transaction, header, null);
        await appendPage(transaction, snapshotId, result);
        await transaction.runStatement(EVICT_SNAPSHOTS, [maxByteCount, maxSnapshotCount]);
        return snapshotId;
      }),
    deleteOrphanedFeatures: () => deleteOrphanedFeatures(database),
  };
}
