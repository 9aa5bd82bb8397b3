import { buildFeature, buildPosition } from '@/test/builders/layerBuilders';

import { startFakePortal, type FakePortal } from './startFakePortal';
import { TEST_PASSWORD, type TestUsername } from './testAccounts';

type FormValues = Record<string, string>;

/** The example of RFC 7636, appendix B. */
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

let portal: FakePortal;

beforeAll(async () => {
  portal = await startFakePortal();
});
afterEach(() => portal.reset());
afterAll(() => portal.close());

async function postForm(url: string, values: FormValues) {
  const body = new URLSearchParams({ f: 'json', ...values });
  return (await fetch(url, { method: 'POST', body })).json();
}

function callPortal(path: string, values: FormValues) {
  return postForm(`${portal.portalUrl}/sharing/rest/${path}`, values);
}

function exchangeCode(username: TestUsername, overrides: FormValues = {}) {
  const { code, codeVerifier, redirectUri } = portal.issueAuthorizationCode(username);
  return callPortal('oauth2/token', {
    grant_type: 'authorization_code',
    client_id: portal.clientId,
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
    ...overrides,
  });
}

async function searchMaps(username: TestUsername, values: FormValues) {
  const { access_token: token } = await exchangeCode(username);
  return callPortal('search', { token, sortField: 'modified', sortOrder: 'desc', ...values });
}

describe('sign-in', () => {
  function submitLogin(password: string, redirectUri = 'undersight://auth') {
    const query = new URLSearchParams({
      client_id: portal.clientId,
      response_type: 'code',
      redirect_uri: redirectUri,
      state: 'state-1',
      code_challenge: CODE_CHALLENGE,
      code_challenge_method: 'S256',
    });
    return fetch(`${portal.portalUrl}/sharing/rest/oauth2/authorize?${query}`, {
      method: 'POST',
      body: new URLSearchParams({ username: 'inspector', password }),
      redirect: 'manual',
    });
  }

  it('redirects with a code that the PKCE verifier redeems', async () => {
    const response = await submitLogin(TEST_PASSWORD);
    const code = new URL(response.headers.get('Location')!).searchParams.get('code')!;

    const reply = await exchangeCode('crew', { code, code_verifier: CODE_VERIFIER });

    expect(reply).toMatchObject({ username: 'inspector', expires_in: 1800 });
  });

  it('shows the form again after a wrong password', async () => {
    expect(await (await submitLogin('wrong')).text()).toContain('Invalid username or password.');
  });

  it('rejects an unregistered redirect_uri', async () => {
    const response = await submitLogin(TEST_PASSWORD, 'otherapp://auth');

    expect(await response.json()).toMatchObject({ error: { message: 'Invalid redirect_uri' } });
  });

  it.each(['client_id', 'code', 'code_verifier', 'redirect_uri'])(
    'rejects a code exchange with a wrong %s',
    async (name) => {
      expect(await exchangeCode('crew', { [name]: 'x' })).toMatchObject({ error: { code: 400 } });
    },
  );

  it('answers an expired access token with error 498', async () => {
    const { access_token: token } = await exchangeCode('crew');

    portal.expireAccessTokens();

    expect(await callPortal('community/self', { token })).toMatchObject({ error: { code: 498 } });
  });
});

describe('search', () => {
  it('returns the requested page', async () => {
    const reply = await searchMaps('crew', { q: 'owner:"gis_office"', start: '2', num: '1' });

    expect(reply).toMatchObject({
      total: 4,
      nextStart: 3,
      results: [{ title: 'North trunk right-of-way' }],
    });
  });

  it("includes another organisation's public map when the query has no scope", async () => {
    const { results } = await searchMaps('newstarter', { q: 'type:"Web Map"' });

    expect(results).toMatchObject([{ title: 'Public drainage atlas' }]);
  });
});

describe('queries', () => {
  const diagonalLine = buildFeature({
    geometry: {
      type: 'LineString',
      coordinates: [buildPosition(0, 0, -1), buildPosition(100, 100, -1)],
    },
  });

  async function publishLayer() {
    const features = [1, 2, 3].map((objectId) => ({ ...diagonalLine, objectId }));
    const layers = [{ name: 'Pipes', features, maxRecordCount: 2 }];
    const mapId = portal.publishWebMap({ title: 'Test map', layers });
    const serverUrl = new URL('/server', portal.portalUrl).href;
    const { access_token: portalToken } = await exchangeCode('crew');
    const { token } = await callPortal('generateToken', { token: portalToken, serverUrl });
    const url = `${serverUrl}/rest/services/${mapId}/FeatureServer/0/query`;
    const runQuery = (values: FormValues = {}) =>
      postForm(url, { token, outSR: '4326', ...values });
    return { runQuery, portalToken };
  }

  function buildEnvelope(eastM: number, northM: number) {
    const geometry = [buildPosition(eastM - 5, northM - 5), buildPosition(eastM + 5, northM + 5)];
    return { geometry: geometry.join(','), geometryType: 'esriGeometryEnvelope' };
  }

  it.each([
    ['includes a line that crosses the envelope between its vertices', buildEnvelope(50, 50), 3],
    ['excludes a line whose bounding box alone meets the envelope', buildEnvelope(80, 20), 0],
  ])('%s', async (_title, envelope, count) => {
    const { runQuery } = await publishLayer();

    expect(await runQuery({ ...envelope, inSR: '4326', returnCountOnly: 'true' })).toEqual({
      count,
    });
  });

  it('limits a page to maxRecordCount', async () => {
    const { runQuery } = await publishLayer();

    const reply = await runQuery({ resultRecordCount: '50' });

    expect(reply).toMatchObject({ features: { length: 2 }, exceededTransferLimit: true });
  });

  it('omits z without returnZ', async () => {
    const { runQuery } = await publishLayer();

    const { features } = await runQuery();

    expect(features[0].geometry.paths[0][0]).toEqual(buildPosition(0, 0));
  });

  it.each([
    ['an envelope without inSR', buildEnvelope(0, 0)],
    ['an unknown field in where', { where: 'OWNER = 1' }],
    ['an unknown field in outFields', { outFields: 'OWNER' }],
  ])('rejects %s', async (_title, values) => {
    const { runQuery } = await publishLayer();

    expect(await runQuery(values)).toMatchObject({ error: { code: 400 } });
  });

  it("rejects the portal's own token", async () => {
    const { runQuery, portalToken } = await publishLayer();

    expect(await runQuery({ token: portalToken })).toMatchObject({ error: { code: 498 } });
  });

  it('fails a layer after the skipped queries', async () => {
    const { runQuery } = await publishLayer();

    portal.failLayer('Pipes', 'serviceError', 1);

    expect(await runQuery()).toHaveProperty('features');
    expect(await runQuery()).toMatchObject({ error: { code: 500 } });
  });

  it('answers a held query only after the layer is restored', async () => {
    const { runQuery } = await publishLayer();
    portal.holdLayer('Pipes');
    const heldReply = runQuery({ returnCountOnly: 'true' });
    while (!portal.requests.some(({ path }) => path.endsWith('/query'))) {
      await new Promise(setImmediate);
    }

    portal.editLayer('Pipes', (features) => features.slice(1));
    portal.restoreLayer('Pipes');

    expect(await heldReply).toEqual({ count: 2 });
  });
});
