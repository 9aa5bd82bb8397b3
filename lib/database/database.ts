import createLimiter from 'p-limit';

import type { SqlConnection, SqlExecutor } from '@/services/database/databaseService';

export interface Database extends SqlExecutor {
  /** `task` must use only `transaction`: a call on the database itself would wait for `task`. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Closes the connection after the operations that are already queued. */
  close(): Promise<void>;
}

/**
 * Sends every operation through one queue. Transactions on one connection are not isolated, so an
 * unqueued statement would join, or read the uncommitted rows of, whichever transaction is open.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createLimiter(1);

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.runScript('BEGIN IMMEDIATE');
    try {
      const result = await task(connection);
      await connection.runScript('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK must not mask that error.
      await Promise.allSettled([connection.runScript('ROLLBACK')]);
      throw error;
    }
  }

  return {
    runStatement: (sql, parameters) => enqueue(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueue(() => connection.selectRows(sql, parameters)),
    runTransaction: (task) => enqueue(() => runTransaction(task)),
    close: () => enqueue(() => connection.close()),
  };
}
