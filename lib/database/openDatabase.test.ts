import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeDatabase } from '@/test/fakes/fakeDatabase';
import { registerCleanup } from '@/test/support/cleanup';

import { openDatabase } from './openDatabase';
import { classifyStorageError } from './storageErrors';

const VERSION_1 = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";
const VERSION_2 = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7';

function createDatabaseFile() {
  const directoryPath = mkdtempSync(path.join(tmpdir(), 'undersight-'));
  const service = createFakeDatabase(directoryPath);
  registerCleanup(() => rmSync(directoryPath, { recursive: true }));
  registerCleanup(service.closeConnections);
  return {
    filePath: path.join(directoryPath, 'test.db'),
    openWithMigrations: (...migrations) => openDatabase(service, 'test.db', migrations),
  };
}

it('runs only the migrations that a file lacks', async () => {
  const { openWithMigrations } = createDatabaseFile();
  await openWithMigrations(VERSION_1);

  const database = await openWithMigrations(VERSION_1, VERSION_2);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'first', rank: 7 }]);
});

it('keeps the previous version when a migration fails', async () => {
  const { openWithMigrations } = createDatabaseFile();
  await openWithMigrations(VERSION_1);
  await expect(openWithMigrations(VERSION_1, 'DELETE FROM notes; NOT SQL')).rejects.toBeDefined();

  const database = await openWithMigrations(VERSION_1);

  expect(await database.selectRows('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

it('refuses a file from a newer version without changing it', async () => {
  const { openWithMigrations, filePath } = createDatabaseFile();
  await openWithMigrations(VERSION_1, VERSION_2);
  const originalBytes = readFileSync(filePath);

  expect(await openWithMigrations(VERSION_1).catch(classifyStorageError)).toBe('newerVersion');
  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

it('classifies a file that is not a database as corrupt', async () => {
  const { openWithMigrations, filePath } = createDatabaseFile();
  writeFileSync(filePath, Buffer.alloc(8192, 'x'));

  expect(await openWithMigrations(VERSION_1).catch(classifyStorageError)).toBe('corrupt');
});

it('classifies a file that has tables but no version as corrupt', async () => {
  const { openWithMigrations } = createDatabaseFile();
  await (await openWithMigrations(VERSION_1)).runStatement('PRAGMA user_version = 0');

  expect(await openWithMigrations(VERSION_1).catch(classifyStorageError)).toBe('corrupt');
});

it('keeps a write that was queued during a transaction that rolls back', async () => {
  const database = await createDatabaseFile().openWithMigrations(VERSION_1);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM notes');
      throw new Error('Rolled back');
    }),
    database.runStatement("INSERT INTO notes VALUES ('second')"),
  ]);

  expect(await database.selectRows('SELECT text FROM notes')).toEqual([
    { text: 'first' },
    { text: 'second' },
  ]);
});
