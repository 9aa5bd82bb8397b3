import { readFileSync, writeFileSync } from 'node:fs';

import { classifyStorageError } from '@/lib/database/storageErrors';
import { openAppScope } from '@/stores/appScope';

import { createTestDevice, openTestAppScope } from '../support/createTestDevice';
import { getAccountScope } from '../support/getAccountScope';
import { listFileNames } from '../support/listFileNames';
import type { TestDevice } from '../support/startTestDevice';
import { countPages, overwritePage } from './storage/damageDatabase';
import { loadNearbyLayers } from './storage/readAppRecords';
import { accessDatabaseFile, findDatabasePath, restoreDump } from './storage/storageDump';

async function createUsedDevice(kind: 'device' | 'account') {
  const device = await createTestDevice();
  restoreDump(device);
  device.setAirplaneMode(true);
  return { device, filePath: findDatabasePath(device, kind) };
}

async function openAndCloseAccount(device: TestDevice): Promise<string> {
  const app = await openAppScope(device.services);
  try {
    return getAccountScope(app).account.username;
  } finally {
    await app.close();
  }
}

function findRootPageIndex(filePath: string, name: string): number {
  const sql = 'SELECT rootpage - 1 FROM sqlite_schema WHERE name = ?';
  return accessDatabaseFile(filePath, (database) =>
    Number(database.prepare(sql).pluck().get(name)),
  );
}

it.each(['device', 'account'] as const)(
  'refuses the %s database without changing it, whichever page is damaged',
  async (kind) => {
    const { device, filePath } = await createUsedDevice(kind);
    const originalBytes = readFileSync(filePath);

    for (let pageIndex = 0; pageIndex < countPages(filePath); pageIndex++) {
      writeFileSync(filePath, originalBytes);
      overwritePage(filePath, pageIndex);
      const damagedBytes = readFileSync(filePath);

      const result = await openAndCloseAccount(device).catch(classifyStorageError);

      const isUnchanged = readFileSync(filePath).equals(damagedBytes);
      expect([pageIndex, result, isUnchanged]).toEqual([pageIndex, 'corrupt', true]);
    }
  },
);

it('keeps the photos when the index of their file names has silently lost its entries', async () => {
  const { device, filePath } = await createUsedDevice('account');
  const fileNames = listFileNames(device.directories.documents);
  const pageOffset = 4096 * findRootPageIndex(filePath, 'sqlite_autoindex_report_items_1');
  // Bytes 3 and 4 of a page hold its number of entries.
  writeFileSync(filePath, readFileSync(filePath).fill(0, pageOffset + 3, pageOffset + 5));

  await openTestAppScope(device);

  expect(listFileNames(device.directories.documents)).toEqual(fileNames);
});

describe('a database that is too large for a full check, with damaged features', () => {
  async function loadDamagedLayer() {
    const { device, filePath } = await createUsedDevice('account');
    accessDatabaseFile(filePath, (database) =>
      database.exec('CREATE TABLE padding AS SELECT zeroblob(16000000)'),
    );
    overwritePage(filePath, findRootPageIndex(filePath, 'features'));
    const damagedBytes = readFileSync(filePath);
    const app = await openTestAppScope(device);
    const { maps, reports } = getAccountScope(app);
    const [mains] = await loadNearbyLayers(maps, maps.packageStore.getState().downloadedMaps[0].id);
    return { app, reports, mains, isUnchanged: () => readFileSync(filePath).equals(damagedBytes) };
  }

  it('shows the layer as failed and explains why', async () => {
    const { app, mains } = await loadDamagedLayer();

    expect(mains.state.status).toBe('failed');
    expect(app.feedbackStore.getState().toast?.message).toMatch('is damaged');
  });

  it('refuses every later write', async () => {
    const { reports, isUnchanged } = await loadDamagedLayer();

    expect(await reports.createDraft().catch(classifyStorageError)).toBe('corrupt');
    expect(isUnchanged()).toBe(true);
  });

  it('still lists the reports', async () => {
    const { reports } = await loadDamagedLayer();

    expect(await reports.listReports()).toHaveLength(2);
  });
});
