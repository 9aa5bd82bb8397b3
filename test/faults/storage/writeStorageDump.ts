// Run once for each schema version: npx tsx test/faults/storage/writeStorageDump.ts
import assert from 'node:assert';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type Sqlite from 'better-sqlite3';
import { format, resolveConfig } from 'prettier';

import { startTestDevice } from '@/test/support/startTestDevice';

import {
  accessDatabaseFile,
  CURRENT_DUMP_NAME,
  DUMPS_DIRECTORY,
  listSchemaStatements,
  listTableNames,
} from './storageDump';
import { storeSampleData } from './storeSampleData';

function listInsertStatements(database: Sqlite.Database, tableName: string): string[] {
  const columns = database.prepare(`SELECT * FROM ${tableName}`).columns();
  const literals = columns.map(({ name }) => `quote(${name})`).join(', ');
  const rows = database.prepare<[], string[]>(`SELECT ${literals} FROM ${tableName}`).raw().all();
  return rows.map((values) => `INSERT INTO ${tableName} VALUES (${values.join(', ')})`);
}

function dumpDatabase(database: Sqlite.Database): string {
  const statements = [
    ...['auto_vacuum', 'user_version'].map(
      (name) => `PRAGMA ${name} = ${database.pragma(name, { simple: true })}`,
    ),
    'BEGIN',
    ...listSchemaStatements(database),
    ...listTableNames(database).flatMap((name) => listInsertStatements(database, name)),
    'COMMIT',
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}

async function writeStorageDump(): Promise<void> {
  const directory = path.join(DUMPS_DIRECTORY, CURRENT_DUMP_NAME);
  assert(!existsSync(directory), `${directory} exists, and a released dump must not change`);
  const device = await startTestDevice();
  const manifest = await storeSampleData(device);

  mkdirSync(directory, { recursive: true });
  for (const fileName of readdirSync(device.directories.databases)) {
    const sql = accessDatabaseFile(path.join(device.directories.databases, fileName), dumpDatabase);
    writeFileSync(path.join(directory, `${fileName}.sql`), sql);
  }
  const filepath = path.join(directory, 'manifest.json');
  const formatOptions = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(manifest), formatOptions));
  await device.close();
}

void writeStorageDump();
