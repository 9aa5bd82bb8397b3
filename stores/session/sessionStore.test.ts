import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapPageSchema } from '@/contract/maps';
import { createTestDevice, openTestAppScope } from '@/test/support/createTestDevice';
import { getAccountScope } from '@/test/support/getAccountScope';

async function signIn() {
  const device = await createTestDevice();
  const app = await openTestAppScope(device);
  await app.sessionStore.getState().signIn('');
  const { api } = getAccountScope(app);
  return {
    device,
    app,
    fetchMaps: (options?) => api.getJson('/maps', mapPageSchema, options),
    signOut: app.sessionStore.getState().signOut,
  };
}

describe('token refresh', () => {
  it('refreshes once for many requests that receive a 401', async () => {
    const { device, fetchMaps } = await signIn();
    device.portal.expireAccessTokens();

    await Promise.all(Array.from({ length: 8 }, () => fetchMaps()));

    expect(device.proxy.requestUrls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  });

  it.each(['disconnect', 'captivePortal', 'truncate', 'upstreamFailed', 'rateLimited'])(
    'keeps the session when the refresh meets %s',
    async (fault) => {
      const { device, fetchMaps } = await signIn();
      device.portal.expireAccessTokens();
      device.proxy.setFaultSelector((url) => (url === '/auth/refresh' ? fault : null));
      await expect(fetchMaps()).rejects.toThrow();
      device.proxy.setFaultSelector(null);

      const { maps } = await fetchMaps();

      expect(maps).not.toHaveLength(0);
    },
  );

  it('keeps the session when the keychain cannot be read', async () => {
    const { device, fetchMaps } = await signIn();
    jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    await expect(fetchMaps()).rejects.toThrow('Locked');

    const { maps } = await fetchMaps();

    expect(maps).not.toHaveLength(0);
  });
});

it('reports a request that exceeds its timeout', async () => {
  const { device, fetchMaps } = await signIn();
  device.proxy.setFaultSelector(() => new Promise(() => {}));

  await expect(fetchMaps({ timeoutMs: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

describe('sign-out', () => {
  it('clears the tokens without a network', async () => {
    const { device, signOut } = await signIn();
    device.setAirplaneMode(true);

    await signOut();

    expect(device.services.secureStorage.items.size).toBe(0);
  });

  it('lasts through a restart when a full disk kept the account stored', async () => {
    const { device, signOut } = await signIn();
    device.services.database.setWriteLimit(0);
    await expect(signOut()).rejects.toThrow('disk is full');

    const { sessionStore } = await openTestAppScope(device);

    expect(sessionStore.getState().session.status).toBe('signedOut');
  });

  it('cancels a request in flight', async () => {
    const { device, fetchMaps, signOut } = await signIn();
    device.proxy.setFaultSelector((url) => (url === '/maps' ? signOut().then(() => null) : null));

    await expect(fetchMaps()).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('clears the query cache', async () => {
    const { app, signOut } = await signIn();
    const { queryClient } = getAccountScope(app);
    queryClient.setQueryData(['maps'], ['Downtown utilities']);

    await signOut();

    expect(queryClient.getQueryData(['maps'])).toBeUndefined();
  });

  it('clears the image cache', async () => {
    const { device, signOut } = await signIn();

    await signOut();

    expect(device.services.system.imageCacheClearCount).toBe(1);
  });
});

it('stays signed out when the user cancels the browser login', async () => {
  const device = await createTestDevice();
  const { sessionStore } = await openTestAppScope(device);
  device.services.browserSignIn.username = null;

  await sessionStore.getState().signIn('');

  expect(sessionStore.getState().session.status).toBe('signedOut');
});

it('keeps no tokens when a full disk stops the sign-in', async () => {
  const device = await createTestDevice();
  const { sessionStore } = await openTestAppScope(device);
  device.services.database.setDiskFull(true);

  await expect(sessionStore.getState().signIn('')).rejects.toThrow('disk is full');

  expect(device.services.secureStorage.items.size).toBe(0);
});

it("ends an open session before it stores another account's tokens", async () => {
  const { app, device } = await signIn();
  const statusesAtWrite = new Set<string>();
  device.services.browserSignIn.username = 'inspector';
  device.services.secureStorage.setItem = async () =>
    void statusesAtWrite.add(app.sessionStore.getState().session.status);

  await app.sessionStore.getState().signIn('');

  expect([...statusesAtWrite]).toEqual(['signedOut']);
});

it('restores the session while the keychain is locked', async () => {
  const { device } = await signIn();
  jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));

  const app = await openTestAppScope(device);

  expect(getAccountScope(app).account.username).toBe('crew');
});

it('deletes tokens that the keychain kept from a previous install', async () => {
  const device = await createTestDevice();
  device.services.secureStorage.items.set('refreshToken', 'previous');

  await openTestAppScope(device);

  expect(device.services.secureStorage.items.size).toBe(0);
});

it('reports a corrupt account database and leaves its bytes unchanged', async () => {
  const device = await createTestDevice();
  const databasePath = path.join(device.directories.databases, 'demo.db');
  const corruptBytes = Buffer.alloc(8192, 'x');
  writeFileSync(databasePath, corruptBytes);
  const { sessionStore } = await openTestAppScope(device);

  await sessionStore.getState().startDemo();

  expect(sessionStore.getState().session.status).toBe('storageFailed');
  expect(readFileSync(databasePath)).toEqual(corruptBytes);
});
