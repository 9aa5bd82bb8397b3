type StorageFailure = 'newerVersion' | 'corrupt' | 'diskFull' | 'unknown';

export class NewerDatabaseError extends Error {}

export class CorruptDatabaseError extends Error {}

/** SQLite and the file system report these conditions only in the text of the error. */
export function classifyStorageError(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  if (error instanceof CorruptDatabaseError) return 'corrupt';
  const message = String(error);
  if (/not a database|malformed/i.test(message)) return 'corrupt';
  if (/disk is full|ENOSPC|no space left|enough space|out of space/i.test(message)) {
    return 'diskFull';
  }
  return 'unknown';
}
