import { promisify } from 'node:util';

import { createPublicLookup, isPublicAddress, upgradeToHttps } from './addressGuard';

// These tests only classify addresses. None of them opens a connection.
const PUBLIC_ADDRESS = { address: '93.184.216.34', family: 4 };

describe('isPublicAddress', () => {
  it.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.1.1',
    '224.0.0.1',
    '::',
    '::1',
    '::7f00:1',
    '::ffff:10.1.2.3',
    '64:ff9b::a01:203',
    '2002:a01:203::',
    'fd00::1',
    'fe80::1',
  ])('refuses %s', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });

  it.each([PUBLIC_ADDRESS.address, '2606:2800:220:1::1'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });
});

describe('createPublicLookup', () => {
  it('gives the socket the addresses that it checked', async () => {
    const lookUp = promisify(createPublicLookup(async () => [PUBLIC_ADDRESS]));

    expect(await lookUp('layers.test', { all: true })).toEqual([PUBLIC_ADDRESS]);
  });

  it('refuses a name with a private address among public ones', async () => {
    const lookUp = promisify(
      createPublicLookup(async () => [PUBLIC_ADDRESS, { address: '127.0.0.1', family: 4 }]),
    );

    await expect(lookUp('layers.test', { all: true })).rejects.toMatchObject({
      code: 'blockedHost',
    });
  });
});

describe('upgradeToHttps', () => {
  const rules = {
    enterprisePortals: [],
    privateHosts: [{ hostname: 'intranet.test', port: 6080 }],
  };

  it.each([
    ['http://layers.test/a', 'https://layers.test/a'],
    ['http://intranet.test/a', 'https://intranet.test/a'],
    ['http://intranet.test:6080/a', 'http://intranet.test:6080/a'],
  ])('turns %s into %s', (url, expectedUrl) => {
    expect(upgradeToHttps(rules, new URL(url)).href).toBe(expectedUrl);
  });
});
