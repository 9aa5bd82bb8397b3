import { readdirSync } from 'node:fs';

import { createTestDevice, openTestAppScope } from '../support/createTestDevice';
import { getAccountScope } from '../support/getAccountScope';
import type { TestDevice } from '../support/startTestDevice';
import { readAppRecords } from './storage/readAppRecords';
import {
  accessDatabaseFile,
  CURRENT_DUMP_NAME,
  DUMPS_DIRECTORY,
  findDatabasePath,
  listSchemaStatements,
  listTableNames,
  restoreDump,
} from './storage/storageDump';
import { storeSampleData } from './storage/storeSampleData';

const DATABASE_KINDS = ['device', 'account'] as const;

async function openDump(dumpName: string) {
  const device = await createTestDevice();
  const { records } = restoreDump(device, dumpName);
  device.setAirplaneMode(true);
  return { device, records, app: await openTestAppScope(device) };
}

/** Ignores comments and layout. */
function readSchema(device: TestDevice, kind: 'device' | 'account'): string[] {
  const statements = accessDatabaseFile(findDatabasePath(device, kind), listSchemaStatements);
  return statements.map((sql) => sql.replace(/(--.*|\s)+/g, ' '));
}

/** Replaces every value with the name of its type. */
function describeShape(records: object): object {
  return JSON.parse(JSON.stringify(records), (_key, value) =>
    typeof value === 'object' ? value : typeof value,
  );
}

describe.each(readdirSync(DUMPS_DIRECTORY))('the data of version %s', (dumpName) => {
  it('opens with every record whole', async () => {
    const { app, records } = await openDump(dumpName);

    expect(await readAppRecords(app, getAccountScope(app))).toMatchObject(records);
  });

  it('holds a draft that can be sent with its photo and drawing', async () => {
    const { app, device } = await openDump(dumpName);
    const { reports } = getAccountScope(app);
    const [draft] = await reports.listReports();
    await reports.editDraft(draft.id, { recipientText: 'survey@example.org' });

    await reports.sendReport(draft.id);

    expect(device.services.mail.messages).toMatchObject([
      { body: expect.stringContaining('Ø 200 mm, marked "abandoned".'), attachments: [{}, {}] },
    ]);
  });

  // This fails when a released schema is edited. See "Adding a migration" in docs/reliability.md.
  it.each(DATABASE_KINDS)('migrates to the %s schema of a new install', async (kind) => {
    const newDevice = await createTestDevice();
    await (await openTestAppScope(newDevice)).sessionStore.getState().signIn('');

    const { device } = await openDump(dumpName);

    expect(readSchema(device, kind)).toEqual(readSchema(newDevice, kind));
  });
});

it.each(DATABASE_KINDS)('keeps a dump with rows in every current %s table', async (kind) => {
  const { device } = await openDump(CURRENT_DUMP_NAME);

  const emptyTableNames = accessDatabaseFile(findDatabasePath(device, kind), (database) =>
    listTableNames(database).filter((name) => !database.prepare(`SELECT 1 FROM ${name}`).get()),
  );

  expect(emptyTableNames).toEqual([]);
});

// This fails when a stored JSON document gains or loses a field without a migration.
it('reads the same fields from the current dump as from newly stored data', async () => {
  const { records: newRecords } = await storeSampleData(await createTestDevice());
  const { app } = await openDump(CURRENT_DUMP_NAME);

  const dumpRecords = await readAppRecords(app, getAccountScope(app));

  expect(describeShape(dumpRecords)).toEqual(describeShape(newRecords));
});
