import type { FeaturePage } from '@/contract/features';
import type { Layer } from '@/contract/layers';
import type { PackageSize } from '@/domain/offline/packageLimits';
import type { TileRange } from '@/domain/tiles/tileRange';
import type { Database } from '@/lib/database/database';

import type { CopyManifest } from './packageRepository';
import { appendPage, insertSnapshot, type PartHeader, type SnapshotHeader } from './snapshotRows';

/** The stored pages of one query of a pending copy. */
export interface StoredPart extends PackageSize {
  partKey: string;
  fetchedAt: string;
  /** Null once the last page is stored. */
  nextCursor: string | null;
}

/** A part of another package that touches or overlaps a part of a pending copy. */
export interface AdjacentPart extends TileRange {
  snapshotId: number;
  pendingSnapshotId: number;
  layerId: string;
}

export interface CopyContent {
  manifest: CopyManifest;
  layers: Layer[];
  thumbnailUri: string | null;
}

/** Writes a pending copy. No reader sees its snapshots before `completeCopy`. */
export interface DownloadRepository {
  /** Oldest first. */
  listParts(copyId: number): Promise<StoredPart[]>;
  deletePart(copyId: number, partKey: string): Promise<void>;
  /** Stores a page together with its cursor, so that a download can resume after any page. */
  savePage(part: PartHeader, header: SnapshotHeader, page: FeaturePage): Promise<void>;
  listAdjacentParts(copyId: number): Promise<AdjacentPart[]>;
  /** Withdraws a verification that another download made while the pending part was unfinished. */
  withdrawVerification(snapshotId: number, pendingSnapshotId: number): Promise<void>;
  /** Marks the part as verified through the latest snapshot, unless it lacks one of `objectIds`. */
  verifyPart(snapshotId: number, objectIds: number[]): Promise<void>;
  /** Replaces the package's previous copy in one transaction. */
  completeCopy(copyId: number, content: CopyContent): Promise<void>;
}

const SELECT_ADJACENT_PARTS = `
  SELECT other.id AS snapshotId, part.id AS pendingSnapshotId, layer_id AS layerId,
    other.west, other.south, other.east, other.north
  FROM package_copies AS pending
    JOIN snapshots AS part ON part.copy_id = pending.id
    JOIN snapshots AS other USING (layer_id)
    JOIN package_copies AS complete ON complete.id = other.copy_id AND complete.is_complete
  WHERE pending.id = ? AND complete.package_id != pending.package_id
    AND other.west <= part.east + 1 AND other.east >= part.west - 1
    AND other.south <= part.north + 1 AND other.north >= part.south - 1`;

const VERIFY_PART = `
  UPDATE snapshots SET verified_through_id = (SELECT max(id) FROM snapshots)
  WHERE id = ? AND NOT EXISTS (
    SELECT 1 FROM json_each(?) AS listed WHERE NOT EXISTS (
      SELECT 1 FROM features WHERE snapshot_id = snapshots.id AND object_id = listed.value))`;

export function createDownloadRepository(database: Database): DownloadRepository {
  return {
    listParts: (copyId) =>
      database.selectRows<StoredPart>(
        `SELECT part_key AS partKey, fetched_at AS fetchedAt, next_cursor AS nextCursor,
           feature_count AS featureCount, byte_count AS byteCount
         FROM snapshots WHERE copy_id = ? ORDER BY id`,
        [copyId],
      ),
    deletePart: (copyId, partKey) =>
      database.runStatement('DELETE FROM snapshots WHERE copy_id = ? AND part_key = ?', [
        copyId,
        partKey,
      ]),
    savePage: (part, header, page) =>
      database.runTransaction(async (transaction) => {
        const [row] = await transaction.selectRows<{ id: number } | undefined>(
          'SELECT id FROM snapshots WHERE copy_id = ? AND part_key = ?',
          [part.copyId, part.partKey],
        );
        const snapshotId = row?.id ?? (await insertSnapshot(transaction, header, part));
        await appendPage(transaction, snapshotId, page);
      }),
    listAdjacentParts: (copyId) =>
      database.selectRows<AdjacentPart>(SELECT_ADJACENT_PARTS, [copyId]),
    withdrawVerification: (snapshotId, pendingSnapshotId) =>
      database.runStatement(
        'UPDATE snapshots SET verified_through_id = id WHERE id = ? AND verified_through_id >= ?',
        [snapshotId, pendingSnapshotId],
      ),
    verifyPart: (snapshotId, objectIds) =>
      database.runStatement(VERIFY_PART, [snapshotId, JSON.stringify(objectIds)]),
    completeCopy: (copyId, { manifest, layers, thumbnailUri }) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `DELETE FROM package_copies
           WHERE id != ? AND package_id = (SELECT package_id FROM package_copies WHERE id = ?)`,
          [copyId, copyId],
        );
        await transaction.runStatement(
          `UPDATE package_copies SET is_complete = 1, manifest_json = ?, layers_json = ?, thumbnail_uri = ?
           WHERE id = ?`,
          [JSON.stringify(manifest), JSON.stringify(layers), thumbnailUri, copyId],
        );
        await transaction.runStatement(
          'UPDATE snapshots SET verified_through_id = id WHERE copy_id = ?',
          [copyId],
        );
      }),
  };
}
