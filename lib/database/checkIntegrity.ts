import type { SqlExecutor } from '@/services/database/databaseService';

import { CorruptDatabaseError } from './storageErrors';

/** Reading every page of a larger file would delay each start by seconds. */
const MAX_FULL_CHECK_BYTES = 16_000_000;

const SELECT_FILE_SUMMARY = `
  SELECT page_count * page_size AS byteCount, (SELECT count(*) FROM sqlite_schema) AS objectCount
  FROM pragma_page_count, pragma_page_size`;

const CHECK_ALL_PAGES = 'SELECT integrity_check AS result FROM pragma_integrity_check';

/** `features` is the only table that grows large, and its rows can be downloaded again. */
const CHECK_SMALL_TABLES = `
  SELECT integrity_check AS result FROM sqlite_schema CROSS JOIN pragma_integrity_check(name)
  WHERE type = 'table' AND name != 'features'`;

/** Rejects if the file is damaged. It writes nothing. */
export async function checkIntegrity(database: SqlExecutor, schemaVersion: number): Promise<void> {
  const [{ byteCount, objectCount }] = await database.selectRows<{
    byteCount: number;
    objectCount: number;
  }>(SELECT_FILE_SUMMARY);
  if (schemaVersion < 1 && objectCount > 0) {
    throw new CorruptDatabaseError(`The file has tables, but user_version is ${schemaVersion}`);
  }
  const rows = await database.selectRows<{ result: string }>(
    byteCount <= MAX_FULL_CHECK_BYTES ? CHECK_ALL_PAGES : CHECK_SMALL_TABLES,
  );
  const failure = rows.find(({ result }) => result !== 'ok');
  if (failure) throw new CorruptDatabaseError(`integrity_check failed: ${failure.result}`);
}
