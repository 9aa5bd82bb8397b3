import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabase } from './expoDatabaseAdapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('binds no value for omitted parameters, where expo-sqlite would bind undefined', async () => {
  const getAllAsync = jest.fn();
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await createExpoDatabase().openConnection('device.db');

  await connection.selectRows('SELECT 1');

  expect(getAllAsync).toHaveBeenCalledWith('SELECT 1', []);
});
