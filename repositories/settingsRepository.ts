import { settingsSchema, type Settings } from '@/domain/settings/settings';
import type { Database } from '@/lib/database/database';

export interface SettingsRepository {
  readSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    async readSettings() {
      const rows = await database.selectRows<{ name: string; valueJson: string }>(
        'SELECT name, value_json AS valueJson FROM settings',
      );
      const entries = rows.map(({ name, valueJson }) => [name, JSON.parse(valueJson)]);
      return settingsSchema.parse(Object.fromEntries(entries));
    },
    saveSettings: (changes) =>
      database.runTransaction(async (transaction) => {
        for (const [name, value] of Object.entries(changes)) {
          await transaction.runStatement(
            'INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)',
            [name, JSON.stringify(value)],
          );
        }
      }),
  };
}
