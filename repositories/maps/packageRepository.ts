import type { Extent } from '@/contract/geometry';
import type { Layer } from '@/contract/layers';
import type { WebMapRef } from '@/contract/maps';
import { isNewerVersion, type MapVersion } from '@/domain/offline/mapVersion';
import type { PackageCopy } from '@/domain/offline/offlinePackage';
import type { TileRange } from '@/domain/tiles/tileRange';
import type { Database } from '@/lib/database/database';

import { insertRow } from './snapshotRows';

export interface CopyManifest extends Omit<PackageCopy, 'isStale'> {
  version: MapVersion;
}

export interface PackageRecord {
  id: number;
  webMapId: string;
  extent: Extent;
  /** Null only before the download has stored the map. */
  mapRef: WebMapRef | null;
  copy: PackageCopy | null;
  /** The incomplete copy of a download or update that has not finished. */
  pendingCopyId: number | null;
  /** The failing layers that the user chose to leave out of the pending copy. */
  excludedLayerIds: string[];
}

/** One query of a complete copy, of a layer that has no last edit date. */
export interface UndatedPart extends TileRange {
  snapshotId: number;
  copyId: number;
  layerId: string;
  /** The portal's feature count at the download. */
  portalCount: number;
}

/** The deleting methods leave feature rows for `FeatureRepository.deleteOrphanedFeatures`. */
export interface PackageRepository {
  listPackages(): Promise<PackageRecord[]>;
  /** Returns the size of all packages and of the browsing cache. */
  readStoredByteCount(): Promise<number>;
  readThumbnail(webMapId: string): Promise<string | null>;
  /** Returns the downloaded layers that are not among `currentLayerIds`. */
  readRemovedLayers(webMapId: string, currentLayerIds: string[]): Promise<Layer[]>;
  /** Leaves out the copies whose count has already changed. */
  listUndatedParts(webMapId: string): Promise<UndatedPart[]>;
  /** Makes the copy stale. */
  recordCountChange(copyId: number): Promise<void>;
  /** Creates a package with a pending copy. */
  createPackage(webMapId: string, extent: Extent, excludedLayerIds: string[]): Promise<void>;
  createPendingCopy(packageId: number): Promise<void>;
  /** Leaves more layers out of the package's pending copy. */
  excludeLayers(packageId: number, layerIds: string[]): Promise<void>;
  /** Deletes the package too unless it has a complete copy. */
  deletePendingCopy(packageId: number): Promise<void>;
  /** Deletes the map's browsing cache too, whose outdated features the package may have covered. */
  deletePackage(packageId: number): Promise<void>;
  /** Keeps the user's layer settings. */
  deleteAllMapData(): Promise<void>;
}

interface PackageRow {
  id: number;
  webMapId: string;
  extentJson: string;
  refJson: string | null;
  editTimesJson: string | null;
  manifestJson: string | null;
  hasCountChanged: number | null;
  pendingCopyId: number | null;
  excludedLayerIdsJson: string;
}

const SELECT_PACKAGES = `
  SELECT packages.id, web_map_id AS webMapId, extent_json AS extentJson, ref_json AS refJson,
    edit_times_json AS editTimesJson, complete.manifest_json AS manifestJson,
    complete.has_count_changed AS hasCountChanged, pending.id AS pendingCopyId,
    (SELECT json_group_array(layer_id) FROM excluded_layers WHERE copy_id = pending.id)
      AS excludedLayerIdsJson
  FROM packages
    LEFT JOIN web_maps ON web_maps.id = web_map_id
    LEFT JOIN package_copies AS complete ON complete.package_id = packages.id AND complete.is_complete
    LEFT JOIN package_copies AS pending ON pending.package_id = packages.id AND NOT pending.is_complete
  ORDER BY packages.id`;

// With max(), SQLite takes the other column from the same row: the newest copy's definition.
const SELECT_REMOVED_LAYERS = `
  SELECT layer.value AS json, max(package_copies.id)
  FROM packages JOIN package_copies ON package_id = packages.id, json_each(layers_json) AS layer
  WHERE web_map_id = ? AND layer.value ->> 'id' NOT IN (SELECT value FROM json_each(?))
  GROUP BY layer.value ->> 'id'`;

const SELECT_UNDATED_PARTS = `
  SELECT snapshots.id AS snapshotId, copy_id AS copyId, layer_id AS layerId,
    portal_count AS portalCount, west, south, east, north
  FROM package_copies JOIN snapshots ON copy_id = package_copies.id
  WHERE web_map_id = ? AND portal_count IS NOT NULL AND is_complete AND NOT has_count_changed`;

const INSERT_PENDING_COPY = 'INSERT OR IGNORE INTO package_copies (package_id) VALUES (?)';

const INSERT_EXCLUDED_LAYERS = `
  INSERT OR IGNORE INTO excluded_layers (copy_id, layer_id)
  SELECT package_copies.id, value FROM json_each(?), package_copies
  WHERE package_id = ? AND NOT is_complete`;

function parseCopy(
  { manifestJson, editTimesJson, hasCountChanged }: PackageRow,
  mapRef: WebMapRef | null,
): PackageCopy | null {
  if (manifestJson === null || editTimesJson === null || mapRef === null) return null;
  const { version, ...copy }: CopyManifest = JSON.parse(manifestJson);
  const latestVersion = { modified: mapRef.modified, editTimes: JSON.parse(editTimesJson) };
  return { ...copy, isStale: hasCountChanged === 1 || isNewerVersion(latestVersion, version) };
}

function parsePackage(row: PackageRow): PackageRecord {
  const { id, webMapId, pendingCopyId } = row;
  const mapRef = row.refJson === null ? null : JSON.parse(row.refJson);
  const extent = JSON.parse(row.extentJson);
  const copy = parseCopy(row, mapRef);
  const excludedLayerIds = JSON.parse(row.excludedLayerIdsJson);
  return { id, webMapId, extent, mapRef, copy, pendingCopyId, excludedLayerIds };
}

export function createPackageRepository(database: Database): PackageRepository {
  return {
    listPackages: async () =>
      (await database.selectRows<PackageRow>(SELECT_PACKAGES)).map(parsePackage),
    async readStoredByteCount() {
      const [{ byteCount }] = await database.selectRows<{ byteCount: number }>(
        `SELECT (SELECT total(byte_count) FROM snapshots)
           + (SELECT total(octet_length(layers_json)) + total(octet_length(thumbnail_uri))
              FROM package_copies) AS byteCount`,
      );
      return byteCount;
    },
    async readThumbnail(webMapId) {
      const [row] = await database.selectRows<{ uri: string } | undefined>(
        `SELECT thumbnail_uri AS uri FROM packages JOIN package_copies ON package_id = packages.id
         WHERE web_map_id = ? AND thumbnail_uri IS NOT NULL ORDER BY package_copies.id DESC LIMIT 1`,
        [webMapId],
      );
      return row?.uri ?? null;
    },
    async readRemovedLayers(webMapId, currentLayerIds) {
      const rows = await database.selectRows<{ json: string }>(SELECT_REMOVED_LAYERS, [
        webMapId,
        JSON.stringify(currentLayerIds),
      ]);
      return rows.map(({ json }) => JSON.parse(json));
    },
    listUndatedParts: (webMapId) =>
      database.selectRows<UndatedPart>(SELECT_UNDATED_PARTS, [webMapId]),
    recordCountChange: (copyId) =>
      database.runStatement('UPDATE package_copies SET has_count_changed = 1 WHERE id = ?', [
        copyId,
      ]),
    createPackage: (webMapId, extent, excludedLayerIds) =>
      database.runTransaction(async (transaction) => {
        const packageId = await insertRow(
          transaction,
          'INSERT INTO packages (web_map_id, extent_json) VALUES (?, ?)',
          [webMapId, JSON.stringify(extent)],
        );
        await transaction.runStatement(INSERT_PENDING_COPY, [packageId]);
        await transaction.runStatement(INSERT_EXCLUDED_LAYERS, [
          JSON.stringify(excludedLayerIds),
          packageId,
        ]);
      }),
    createPendingCopy: (packageId) => database.runStatement(INSERT_PENDING_COPY, [packageId]),
    excludeLayers: (packageId, layerIds) =>
      database.runStatement(INSERT_EXCLUDED_LAYERS, [JSON.stringify(layerIds), packageId]),
    deletePendingCopy: (packageId) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          'DELETE FROM package_copies WHERE package_id = ? AND NOT is_complete',
          [packageId],
        );
        await transaction.runStatement(
          'DELETE FROM packages WHERE id NOT IN (SELECT package_id FROM package_copies)',
        );
      }),
    deletePackage: (packageId) =>
      database.runTransaction(async (transaction) => {
        await transaction.runStatement(
          `DELETE FROM snapshots
           WHERE copy_id IS NULL AND web_map_id = (SELECT web_map_id FROM packages WHERE id = ?)`,
          [packageId],
        );
        await transaction.runStatement('DELETE FROM packages WHERE id = ?', [packageId]);
      }),
    deleteAllMapData: () =>
      database.runTransaction(async (transaction) => {
        for (const table of ['packages', 'snapshots', 'web_maps']) {
          await transaction.runStatement(`DELETE FROM ${table}`);
        }
      }),
  };
}
