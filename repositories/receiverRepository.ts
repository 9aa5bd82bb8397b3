import type { GnssDevice } from '@/domain/positioning/gnssDevice';
import type { Database } from '@/lib/database/database';

interface ReceiverRepository {
  /** Returns the most recently connected receiver first. */
  listReceivers(): Promise<GnssDevice[]>;
  /** Saving a preferred receiver makes it the only preferred one. */
  saveReceiver(receiver: GnssDevice): Promise<void>;
  deleteReceiver(receiverId: string): Promise<void>;
}

interface ReceiverRow extends Omit<GnssDevice, 'isPreferred' | 'datumOffset'> {
  isPreferred: number;
  datumOffsetJson: string | null;
}

export function createReceiverRepository(database: Database): ReceiverRepository {
  return {
    async listReceivers() {
      const rows = await database.selectRows<ReceiverRow>(
        `SELECT id, name, last_connected AS lastConnected, is_preferred AS isPreferred,
           antenna_height_m AS antennaHeightM, datum_offset_json AS datumOffsetJson
         FROM receivers ORDER BY last_connected DESC`,
      );
      return rows.map(({ isPreferred, datumOffsetJson, ...row }) => ({
        ...row,
        isPreferred: isPreferred === 1,
        datumOffset: datumOffsetJson ? JSON.parse(datumOffsetJson) : null,
      }));
    },
    saveReceiver: (receiver) =>
      database.runTransaction(async (transaction) => {
        if (receiver.isPreferred) {
          await transaction.runStatement('UPDATE receivers SET is_preferred = 0');
        }
        await transaction.runStatement(
          `INSERT OR REPLACE INTO receivers
             (id, name, last_connected, is_preferred, antenna_height_m, datum_offset_json)
           VALUES (?, ?, ?, ?, ?, ?)`,
          [
            receiver.id,
            receiver.name,
            receiver.lastConnected,
            Number(receiver.isPreferred),
            receiver.antennaHeightM,
            receiver.datumOffset && JSON.stringify(receiver.datumOffset),
          ],
        );
      }),
    deleteReceiver: (receiverId) =>
      database.runStatement('DELETE FROM receivers WHERE id = ?', [receiverId]),
  };
}
