import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { openTab, pressButton, signIn } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { listFileNames } from '../support/listFileNames';
import { renderApp } from '../support/renderApp';
import { overwriteMiddlePage, overwritePage } from './storage/damageDatabase';
import { accessDatabaseFile, findDatabasePath, restoreDump } from './storage/storageDump';

const NEWER_VERSION_MESSAGE = /saved by a newer version of Undersight. It has not been changed/;
const DAMAGE_MESSAGE = /is damaged. It has not been changed/;

function setNewerVersion(filePath: string): void {
  accessDatabaseFile(filePath, (database) => database.pragma('user_version = 999'));
}

async function renderWithAlteredFile(
  kind: 'device' | 'account',
  alterFile: (filePath: string) => void,
) {
  const device = await createTestDevice();
  restoreDump(device);
  const filePath = findDatabasePath(device, kind);
  const originalBytes = readFileSync(filePath);
  alterFile(filePath);
  const readStorage = () => ({
    database: readFileSync(filePath, 'base64'),
    fileNames: Object.values(device.directories).flatMap(listFileNames),
  });
  const initialStorage = readStorage();
  const repairFile = () => writeFileSync(filePath, originalBytes);
  return { app: await renderApp(device), initialStorage, readStorage, repairFile };
}

describe.each(['device', 'account'] as const)('the %s database', (kind) => {
  it.each([
    ['comes from a newer version', setNewerVersion, NEWER_VERSION_MESSAGE],
    ['has a damaged header', (filePath) => overwritePage(filePath, 0), DAMAGE_MESSAGE],
    ['has a damaged middle page', overwriteMiddlePage, DAMAGE_MESSAGE],
    ['is truncated', (filePath) => truncateSync(filePath, 10_000), DAMAGE_MESSAGE],
  ])('is explained and left untouched when it %s', async (_condition, alterFile, message) => {
    const { initialStorage, readStorage } = await renderWithAlteredFile(kind, alterFile);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(readStorage()).toEqual(initialStorage);
  });

  it('opens on Retry once the file is usable', async () => {
    const { app, repairFile } = await renderWithAlteredFile(kind, overwriteMiddlePage);
    app.device.setAirplaneMode(true);
    repairFile();

    await pressButton('Retry');
    await openTab('Reports');

    expect(await screen.findByText('Valve check')).toBeOnTheScreen();
  });
});

it('lets another account work while one account has a damaged database', async () => {
  const { app } = await renderWithAlteredFile('account', overwriteMiddlePage);

  await pressButton('Sign out');
  await signIn(app, 'inspector');

  expect(await screen.findByText('Valve inspections')).toBeOnTheScreen();
});
