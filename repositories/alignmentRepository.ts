import type { LatLon } from '@/domain/geodesy/localFrame';
import type { AlignmentOffset } from '@/domain/positioning/alignmentOffset';
import type { Nudge } from '@/domain/positioning/nudge';
import type { Database } from '@/lib/database/database';

interface AlignmentRepository {
  listOffsets(): Promise<AlignmentOffset[]>;
  saveOffset(offset: AlignmentOffset): Promise<void>;
  deleteOffset(webMapId: string): Promise<void>;
}

type OffsetRow = Omit<AlignmentOffset, 'nudge' | 'position'> & Nudge & LatLon;

export function createAlignmentRepository(database: Database): AlignmentRepository {
  return {
    async listOffsets() {
      const rows = await database.selectRows<OffsetRow>(
        `SELECT web_map_id AS webMapId, east_m AS dEastM, north_m AS dNorthM, up_m AS dUpM,
           rotation_deg AS rotDeg, saved_at AS savedAt, lat, lon, source_key AS sourceKey
         FROM alignment_offsets`,
      );
      return rows.map(({ dEastM, dNorthM, dUpM, rotDeg, lat, lon, ...row }) => ({
        ...row,
        nudge: { dEastM, dNorthM, dUpM, rotDeg },
        position: { lat, lon },
      }));
    },
    saveOffset({ webMapId, nudge, savedAt, position, sourceKey }) {
      const { dEastM, dNorthM, dUpM, rotDeg } = nudge;
      return database.runStatement(
        `INSERT OR REPLACE INTO alignment_offsets
           (web_map_id, east_m, north_m, up_m, rotation_deg, saved_at, lat, lon, source_key)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [webMapId, dEastM, dNorthM, dUpM, rotDeg, savedAt, position.lat, position.lon, sourceKey],
      );
    },
    deleteOffset: (webMapId) =>
      database.runStatement('DELETE FROM alignment_offsets WHERE web_map_id = ?', [webMapId]),
  };
}
