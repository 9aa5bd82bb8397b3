import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createExpoBrowserSignIn } from './expoBrowserSignInAdapter';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const CONFIG = {
  clientId: 'client-1',
  authorizationEndpoint: 'https://portal.test/oauth2/authorize',
};

/** Runs a login whose redirect has the query that `createQuery` builds from the request's state. */
function logIn(createQuery) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: `undersight://auth?${createQuery(new URL(url).searchParams.get('state'))}`,
  }));
  return createExpoBrowserSignIn().requestAuthorizationCode(CONFIG);
}

afterEach(() => jest.restoreAllMocks());

it('returns the code with the registered redirect URI', async () => {
  expect(await logIn((state) => `code=abc&state=${state}`)).toMatchObject({
    code: 'abc',
    redirectUri: 'undersight://auth',
  });
});

it('returns the verifier of the challenge that it sent', async () => {
  const { codeVerifier } = await logIn((state) => `code=abc&state=${state}`);

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  );
});

it("asks the portal to ignore the previous user's cookie", async () => {
  await logIn((state) => `code=abc&state=${state}`);

  const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(searchParams.get('force_login')).toBe('true');
});

it('rejects a redirect with another state', async () => {
  await expect(logIn(() => 'code=abc&state=other')).rejects.toMatchObject({
    code: 'state_mismatch',
  });
});

it("returns null when the user presses Cancel on the portal's page", async () => {
  expect(await logIn((state) => `error=access_denied&state=${state}`)).toBeNull();
});

it('returns null when the user closes the browser', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await createExpoBrowserSignIn().requestAuthorizationCode(CONFIG)).toBeNull();
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('reports on %s that keepsCookies is %s', (platform, expectedValue) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createExpoBrowserSignIn().keepsCookies).toBe(expectedValue);
});

it("ends the browser's session on the portal's sign-out page", async () => {
  await createExpoBrowserSignIn().endBrowserSession(CONFIG);

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    'https://portal.test/oauth2/signout?client_id=client-1&redirect_uri=undersight%3A%2F%2Fauth',
    'undersight://auth',
  );
});
