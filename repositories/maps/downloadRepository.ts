import type { FeaturePage } from '@/contract/features';
import type { Layer } from '@/contract/layers';
import type { PackageSize } from '@/domain/offline/packageLimits';
import type { Database } from '@/lib/database/database';

import type { CopyManifest } from './packageRepository';
import { appendPage, insertSnapshot, type SnapshotHeader } from './snapshotRows';

/** The stored pages of one query of a pending copy. */
export interface StoredPart extends PackageSize {
  partKey: string;
  fetchedAt: string;
  /** Null once the last page is stored. */
  nextCursor: string | null;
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
  savePage(
    copyId: number,
    partKey: string,
    header: SnapshotHeader,
    page: FeaturePage,
  ): Promise<void>;
  /** Replaces the package's previous copy in one transaction. */
  completeCopy(copyId: number, content: CopyContent): Promise<void>;
}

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
    savePage: (copyId, partKey, header, page) =>
      database.runTransaction(async (transaction) => {
        const [row] = await transaction.selectRows<{ id: number } | undefined>(
          'SELECT id FROM snapshots WHERE copy_id = ? AND part_key = ?',
          [copyId, partKey],
        );
        const snapshotId =
          row?.id ?? (await insertSnapshot(transaction, header, { copyId, partKey }));
        await appendPage(transaction, snapshotId, page);
      }),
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
      }),
  };
}
