import type { WebMap, WebMapRef } from '@/contract/maps';
import { layerOverridesSchema, type LayerOverrides } from '@/domain/layers/mapLayer';
import { readMapVersion } from '@/domain/offline/mapVersion';
import type { Database } from '@/lib/database/database';

/** Maps that have a package are kept in addition to these. */
const MAX_CACHED_MAP_COUNT = 50;

export interface WebMapRecord {
  map: WebMap;
  fetchedAt: string;
}

export interface WebMapRepository {
  readWebMap(webMapId: string): Promise<WebMapRecord | null>;
  saveWebMap(record: WebMapRecord): Promise<void>;
  /** Updates the title and modified date of a stored map, and keeps its layers. */
  saveMapRef(mapRef: WebMapRef): Promise<void>;
  /** Returns the user's settings by layer id. */
  readOverrides(webMapId: string): Promise<Map<string, LayerOverrides>>;
  saveOverrides(webMapId: string, layerId: string, overrides: LayerOverrides): Promise<void>;
}

interface WebMapRow {
  fetchedAt: string;
  refJson: string;
  layersJson: string;
}

export function createWebMapRepository(database: Database): WebMapRepository {
  return {
    async readWebMap(webMapId) {
      const [row] = await database.selectRows<WebMapRow | undefined>(
        `SELECT fetched_at AS fetchedAt, ref_json AS refJson, layers_json AS layersJson
         FROM web_maps WHERE id = ?`,
        [webMapId],
      );
      if (!row) return null;
      const map = { ...JSON.parse(row.refJson), layers: JSON.parse(row.layersJson) };
      return { map, fetchedAt: row.fetchedAt };
    },
    saveWebMap: ({ map, fetchedAt }) =>
      database.runTransaction(async (transaction) => {
        const { layers, ...mapRef } = map;
        const documents = [mapRef, readMapVersion(map).editTimes, layers];
        // REPLACE assigns the highest rowid, which orders the maps without a clock.
        await transaction.runStatement(
          `REPLACE INTO web_maps (id, fetched_at, ref_json, edit_times_json, layers_json)
           VALUES (?, ?, ?, ?, ?)`,
          [map.id, fetchedAt, ...documents.map((value) => JSON.stringify(value))],
        );
        await transaction.runStatement(
          `DELETE FROM web_maps WHERE rowid IN (
             SELECT rowid FROM web_maps WHERE id NOT IN (SELECT web_map_id FROM packages)
             ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
          [MAX_CACHED_MAP_COUNT],
        );
      }),
    saveMapRef: (mapRef) =>
      database.runStatement('UPDATE web_maps SET ref_json = ? WHERE id = ?', [
        JSON.stringify(mapRef),
        mapRef.id,
      ]),
    async readOverrides(webMapId) {
      const rows = await database.selectRows<{ layerId: string; json: string }>(
        'SELECT layer_id AS layerId, overrides_json AS json FROM layer_overrides WHERE web_map_id = ?',
        [webMapId],
      );
      return new Map(
        rows.map(({ layerId, json }) => [layerId, layerOverridesSchema.parse(JSON.parse(json))]),
      );
    },
    saveOverrides: (webMapId, layerId, overrides) =>
      database.runStatement(
        'REPLACE INTO layer_overrides (layer_id, web_map_id, overrides_json) VALUES (?, ?, ?)',
        [layerId, webMapId, JSON.stringify(overrides)],
      ),
  };
}
