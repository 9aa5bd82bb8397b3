import createLimiter from 'p-limit';

import type { SqlConnection, SqlExecutor } from '@/services/database/databaseService';

import { classifyStorageError } from './storageErrors';

export interface Database extends SqlExecutor {
  /** `task` must use only `transaction`: a call on the database itself would wait for `task`. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Closes the connection after the operations that are already queued. */
  close(): Promise<void>;
}

/**
 * Sends every operation through one queue. Transactions on one connection are not isolated, so an
 * unqueued statement would join, or read the uncommitted rows of, whichever transaction is open.
 *
 * Once an operation finds the file damaged, every write rejects with that error. Reads continue, so
 * that unsent reports can still be emailed.
 */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createLimiter(1);
  let corruptionError: unknown = null;

  async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      if (classifyStorageError(error) === 'corrupt') corruptionError = error;
      throw error;
    }
  }

  function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return corruptionError ? Promise.reject(corruptionError) : runOperation(write);
  }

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
    runStatement: (sql, parameters) =>
      enqueue(() => runWrite(() => connection.runStatement(sql, parameters))),
    selectRows: (sql, parameters) =>
      enqueue(() => runOperation(() => connection.selectRows(sql, parameters))),
    runTransaction: (task) => enqueue(() => runWrite(() => runTransaction(task))),
    close: () => enqueue(() => connection.close()),
  };
}
