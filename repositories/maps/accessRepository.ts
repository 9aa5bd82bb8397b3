import type { Database } from '@/lib/database/database';

/** Remembers the maps and layers that the portal refused, so that they stay hidden offline. */
export interface AccessRepository {
  isDenied(itemId: string): boolean;
  /** Takes effect at once, even when it cannot be stored. */
  setDenied(itemId: string, isDenied: boolean): Promise<void>;
}

interface AccessListeners {
  onChange(itemId: string): void;
  onSaveError(error: unknown): void;
}

export async function createAccessRepository(
  database: Database,
  { onChange, onSaveError }: AccessListeners,
): Promise<AccessRepository> {
  const rows = await database.selectRows<{ id: string }>('SELECT id FROM denied_items');
  const deniedIds = new Set(rows.map(({ id }) => id));

  return {
    isDenied: (itemId) => deniedIds.has(itemId),
    async setDenied(itemId, isDenied) {
      const hasChanged = isDenied !== deniedIds.has(itemId);
      // A repeated denial is written again, in case the first write met a full disk.
      if (!hasChanged && !isDenied) return;
      if (isDenied) deniedIds.add(itemId);
      else deniedIds.delete(itemId);
      if (hasChanged) onChange(itemId);
      const sql = isDenied
        ? 'REPLACE INTO denied_items (id) VALUES (?)'
        : 'DELETE FROM denied_items WHERE id = ?';
      await database.runStatement(sql, [itemId]).catch(onSaveError);
    },
  };
}
