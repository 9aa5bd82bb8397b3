import path from 'node:path';

import Sqlite from 'better-sqlite3';

import type { DatabaseService } from '@/services/database/databaseService';

export interface FakeDatabase extends DatabaseService {
  /** While true, every statement that adds or changes rows fails as on a full disk. */
  setDiskFull(isFull: boolean): void;
  /**
   * Lets `writeCount` more writes succeed. Then the disk has no room even for a journal, so
   * deletions and commits fail too. `Infinity` removes the limit.
   */
  setWriteLimit(writeCount: number): void;
  /** Drops every connection at once, as killing the process does. Open transactions are lost. */
  closeConnections(): void;
}

const GROWING_STATEMENT = /\b(INSERT|UPDATE|REPLACE|CREATE|VACUUM)\b/i;
const JOURNALED_STATEMENT = /\b(DELETE|COMMIT)\b/i;

/** Real SQLite files in `directoryPath`, through better-sqlite3. */
export function createFakeDatabase(directoryPath: string): FakeDatabase {
  const openConnections = new Set<Sqlite.Database>();
  let isDiskFull = false;
  let remainingWriteCount = Infinity;

  function closeConnection(connection: Sqlite.Database): void {
    openConnections.delete(connection);
    connection.close();
  }

  function checkDiskSpace(sql: string): void {
    const isGrowing = GROWING_STATEMENT.test(sql);
    if (!isGrowing && !JOURNALED_STATEMENT.test(sql)) return;
    if (--remainingWriteCount < 0 || (isDiskFull && isGrowing)) {
      throw new Error('database or disk is full');
    }
  }

  return {
    setDiskFull: (isFull) => void (isDiskFull = isFull),
    setWriteLimit: (writeCount) => void (remainingWriteCount = writeCount),
    closeConnections: () => openConnections.forEach(closeConnection),
    async openConnection(fileName) {
      const connection = new Sqlite(path.join(directoryPath, fileName));
      openConnections.add(connection);
      // better-sqlite3 turns foreign keys on by default, and expo-sqlite does not.
      connection.pragma('foreign_keys = OFF');

      async function runSql<Row>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
        checkDiskSpace(sql);
        const statement = connection.prepare<unknown[], Row>(sql);
        if (statement.reader) return statement.all(parameters);
        statement.run(parameters);
        return [];
      }

      return {
        selectRows: runSql,
        runStatement: async (sql, parameters) => void (await runSql(sql, parameters)),
        async runScript(sql) {
          checkDiskSpace(sql);
          connection.exec(sql);
        },
        close: async () => closeConnection(connection),
      };
    },
  };
}
