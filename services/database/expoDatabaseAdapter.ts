import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from './databaseService';

export function createExpoDatabase(): DatabaseService {
  return {
    async openConnection(fileName) {
      const database = await openDatabaseAsync(fileName);
      return {
        runScript: (sql) => database.execAsync(sql),
        async runStatement(sql, parameters = []) {
          await database.runAsync(sql, parameters);
        },
        selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
  };
}
