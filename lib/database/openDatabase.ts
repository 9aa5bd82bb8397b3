import type { DatabaseService } from '@/services/database/databaseService';

import { checkIntegrity } from './checkIntegrity';
import { createDatabase, type Database } from './database';
import { NewerDatabaseError } from './storageErrors';

/**
 * Opens `fileName` and runs the migrations that it lacks, in one transaction. `migrations[n]`
 * upgrades version n to n + 1. A newer or damaged file is left untouched.
 */
export async function openDatabase(
  service: DatabaseService,
  fileName: string,
  migrations: string[],
): Promise<Database> {
  const connection = await service.openConnection(fileName);
  const database = createDatabase(connection);
  try {
    const [{ user_version: version }] = await database.selectRows<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > migrations.length) {
      throw new NewerDatabaseError(
        `${fileName} has schema version ${version}, expected at most ${migrations.length}`,
      );
    }
    await checkIntegrity(database, version);
    // Makes deletions shrink the file. It can be set only before the first table exists.
    if (version === 0) await connection.runScript('PRAGMA auto_vacuum = FULL');
    if (version < migrations.length) {
      const script = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
      await database.runTransaction(() => connection.runScript(script.join(';\n')));
    }
    await connection.runScript('PRAGMA foreign_keys = ON');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
