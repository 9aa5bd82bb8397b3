import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { ACCOUNT_MIGRATIONS, DEVICE_MIGRATIONS } from '@/lib/database/migrations';
import type { TestDevice } from '@/test/support/startTestDevice';

export const DUMPS_DIRECTORY = path.join(__dirname, 'dumps');
export const CURRENT_DUMP_NAME = `device-${DEVICE_MIGRATIONS.length}-account-${ACCOUNT_MIGRATIONS.length}`;

/** The content of a dump's `manifest.json`. */
export interface DumpManifest {
  secureStorageKeys: string[];
  /** Relative to the documents directory. */
  documentPaths: string[];
  /** What `readAppRecords` returned in the version that wrote the dump. */
  records: object;
}

export function accessDatabaseFile<Result>(
  filePath: string,
  task: (database: Sqlite.Database) => Result,
): Result {
  const database = new Sqlite(filePath);
  try {
    return task(database);
  } finally {
    database.close();
  }
}

export function listSchemaStatements(database: Sqlite.Database): string[] {
  const sql =
    "SELECT sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%' ORDER BY type DESC, name";
  return database.prepare<[], string>(sql).pluck().all();
}

/** In the order of their creation, so a table comes after those that it refers to. */
export function listTableNames(database: Sqlite.Database): string[] {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'";
  return database.prepare<[], string>(sql).pluck().all();
}

export function findDatabasePath({ directories }: TestDevice, kind: 'device' | 'account'): string {
  const fileName = readdirSync(directories.databases).find((name) => name.startsWith(kind));
  return path.join(directories.databases, fileName!);
}

/** Gives `device` the databases, documents and tokens of a dump, and returns its manifest. */
export function restoreDump(device: TestDevice, dumpName = CURRENT_DUMP_NAME): DumpManifest {
  const { databases, documents } = device.directories;
  const directory = path.join(DUMPS_DIRECTORY, dumpName);
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');

  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.sql'))) {
    const filePath = path.join(databases, path.basename(fileName, '.sql'));
    accessDatabaseFile(filePath, (database) => database.exec(readText(fileName)));
  }
  const manifest: DumpManifest = JSON.parse(readText('manifest.json'));
  for (const documentPath of manifest.documentPaths) {
    mkdirSync(path.join(documents, path.dirname(documentPath)), { recursive: true });
    writeFileSync(path.join(documents, documentPath), 'sample');
  }
  for (const key of manifest.secureStorageKeys) {
    device.services.secureStorage.items.set(key, 'sample');
  }
  return manifest;
}
