import { buildArcgisError, buildLayerDefinition, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession } from '@/test/server/inMemoryArcgis';
import type { MockHost } from '@/test/server/mockHost';
import {
  LAYER_PATH,
  QUERY_PATH,
  REST_PATH,
  startLayerHost,
  startTestBackend,
  USER_TOKEN,
} from '@/test/server/testBackend';

import { parseServerConfig } from '../config';
import { resolvePortal } from '../portals';
import { isEntitledToUserToken } from './serviceAccess';
import { loadWebMap } from './webMap/loadWebMap';

const INFO_PATH = '/server/rest/info';
const GENERATE_TOKEN_PATH = `${REST_PATH}/generateToken`;

function listReceivedTokens(host: MockHost) {
  return [...new Set(host.requests.flatMap(({ token }) => token ?? []))];
}

async function startWithLayerHost() {
  const backend = await startTestBackend({ environment: { ARCGIS_PRIVATE_HOSTS: '127.0.0.1' } });
  const host = await startLayerHost();
  backend.setLayers({ id: 'mains', url: host.origin + LAYER_PATH });
  return { ...backend, host };
}

async function startWithFederatedHost() {
  const backend = await startWithLayerHost();
  const { host, portal, portalUrl } = backend;
  host.setReply(INFO_PATH, {
    owningSystemUrl: portalUrl,
    authInfo: { tokenServicesUrl: `${host.origin}/tokens` },
  });
  portal.setReply(GENERATE_TOKEN_PATH, { token: 'server-token' });
  return backend;
}

describe('isEntitledToUserToken', () => {
  const config = parseServerConfig({
    ARCGIS_CLIENT_ID: 'a',
    ARCGIS_ENTERPRISE_PORTALS: 'https://gis.city.test/portal=b',
  });

  it.each([
    ['arcgis.com', 'https://services3.arcgis.com/a/FeatureServer/0', true],
    ['arcgis.com', 'http://services3.arcgis.com/a', false],
    ['arcgis.com', 'https://services3.arcgis.com:8443/a', false],
    ['arcgis.com', 'https://example.test/a.arcgis.com/b', false],
    ['arcgis.com', 'https://services.arcgis.com.example.test/a', false],
    ['arcgis.com', 'https://notarcgis.com/a', false],
    ['arcgis.com', 'https://gis.city.test/portal/sharing/rest/a', false],
    ['gis.city.test', 'https://gis.city.test/portal/sharing/rest/a', true],
    ['gis.city.test', 'https://gis.city.test/portal/sharing/restore', false],
    ['gis.city.test', 'https://gis.city.test/portal/sharing/rest/../proxy', false],
    ['gis.city.test', 'https://gis.city.test/portal/sharing/rest/..%2Fproxy', false],
    ['gis.city.test', 'https://services3.arcgis.com/a/FeatureServer/0', false],
  ])('for a user of %s and %s is %s', (portalUrl, url, isExpected) => {
    expect(isEntitledToUserToken(resolvePortal(config, portalUrl), new URL(url))).toBe(isExpected);
  });
});

describe('a server that is not federated', () => {
  it('is read without any token', async () => {
    const { host, getAllFeatures } = await startWithLayerHost();

    expect(await getAllFeatures()).toHaveLength(3);
    expect(listReceivedTokens(host)).toEqual([]);
  });

  it.each([498, 499])('does not sign the user out with error %i', async (code) => {
    const { host, requestPage } = await startWithLayerHost();
    host.setReply(QUERY_PATH, buildArcgisError(code));

    expect((await requestPage()).body.error.code).toBe('noAccess');
  });

  it.each([
    ['refuses it', buildArcgisError(400, 'Unable to generate token')],
    ["returns the user's own token", { token: USER_TOKEN }],
  ])('gets no token by claiming federation when the portal %s', async (_name, reply) => {
    const { host, portal, getAllFeatures } = await startWithFederatedHost();
    portal.setReply(GENERATE_TOKEN_PATH, reply);

    await getAllFeatures();

    expect(listReceivedTokens(host)).toEqual([]);
  });

  it('gets no token as the host of a symbol picture', async () => {
    const { host, getLayers } = await startWithFederatedHost();
    const pictureHost = await startLayerHost();
    const renderer = {
      type: 'simple',
      symbol: { type: 'esriPMS', url: `${pictureHost.origin}/valve.png` },
    };
    host.setReply(LAYER_PATH, buildLayerDefinition({ drawingInfo: { renderer } }));

    await getLayers();

    expect(pictureHost.requests).toMatchObject([{ path: '/valve.png', token: undefined }]);
  });

  it('gets no token as the target of a redirect', async () => {
    const { host, getAllFeatures } = await startWithFederatedHost();
    const target = await startLayerHost();
    host.setReply(QUERY_PATH, (_request, response) =>
      response.redirect(target.origin + response.req.originalUrl),
    );

    expect(await getAllFeatures()).toHaveLength(3);
    expect(listReceivedTokens(target)).toEqual([]);
  });

  it('is listed as blocked when its private address is not configured', async () => {
    const { setLayers, getLayers } = await startTestBackend();
    const host = await startLayerHost();
    setLayers({ id: 'mains', url: host.origin + LAYER_PATH });

    expect(await getLayers()).toMatchObject([{ status: 'failed', statusReason: 'blockedHost' }]);
    expect(host.getConnectionCount()).toBe(0);
  });
});

describe('a federated server', () => {
  it('receives only the token that the signed-in portal generated for it', async () => {
    const { host, portal, getAllFeatures } = await startWithFederatedHost();

    await getAllFeatures();

    expect(listReceivedTokens(host)).toEqual(['server-token']);
    expect(portal.listRequests(GENERATE_TOKEN_PATH)).toMatchObject([
      { method: 'POST', token: USER_TOKEN, parameters: { serverUrl: `${host.origin}/server` } },
    ]);
  });

  it('receives a new token when its own has expired', async () => {
    const { host, portal, getLayers, requestPage } = await startWithFederatedHost();
    const [{ id: layerId }] = await getLayers();
    portal.setReply(GENERATE_TOKEN_PATH, { token: 'new-token' });
    host.setReply(QUERY_PATH, ({ token }) =>
      token === 'new-token' ? { features: [] } : buildArcgisError(498),
    );

    expect((await requestPage({ layerId })).status).toBe(200);
  });

  it.each([498, 400])(
    "causes a 401 when the user's expired token yields error %i",
    async (code) => {
      const { host, portal, getLayers, requestPage } = await startWithFederatedHost();
      const [{ id: layerId }] = await getLayers();
      portal.setReply(GENERATE_TOKEN_PATH, buildArcgisError(code));
      portal.setReply(`${REST_PATH}/community/self`, buildArcgisError(498));
      host.setReply(QUERY_PATH, buildArcgisError(498));

      expect((await requestPage({ layerId })).status).toBe(401);
    },
  );

  it('causes no 401 by refusing every token', async () => {
    const { host, requestPage } = await startWithFederatedHost();
    host.setReply(QUERY_PATH, buildArcgisError(498));

    expect((await requestPage()).status).toBe(403);
  });

  it('has a failed layer, not one without access, while the portal cannot generate tokens', async () => {
    const { host, portal, getLayers } = await startWithFederatedHost();
    portal.setReply(GENERATE_TOKEN_PATH, buildArcgisError(500));
    host.setReply(LAYER_PATH, buildArcgisError(499));

    expect(await getLayers()).toMatchObject([{ status: 'failed' }]);
  });
});

describe("a hosted service that refuses the user's token", () => {
  function loadMap(userReply: object) {
    const url = 'https://services.arcgis.com/a/arcgis/rest/services/Water/FeatureServer';
    const operationalLayers = [0, 1].map((id) => ({ id, url: `${url}/${id}` }));
    const replies = { [`${url}/0`]: buildArcgisError(498), [`${url}/1`]: buildLayerDefinition() };
    return loadWebMap(
      createInMemorySession({ operationalLayers }, (request) => replies[request.url] ?? userReply),
      WEB_MAP_ID,
    );
  }

  it('fails only its own layer while the portal accepts the token', async () => {
    const { layers } = await loadMap({ username: 'crew' });

    expect(layers.map(({ status }) => status)).toEqual(['failed', 'available']);
  });

  it('fails the map with tokenInvalid when the portal refuses the token too', async () => {
    await expect(loadMap(buildArcgisError(498))).rejects.toMatchObject({ code: 'tokenInvalid' });
  });
});
