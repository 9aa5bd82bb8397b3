import { buildArcgisError } from '@/test/server/arcgisBuilders';
import { createInMemoryUpstream } from '@/test/server/inMemoryArcgis';
import type { MockHandler } from '@/test/server/mockHost';
import { REST_PATH, startLayerHost, startTestBackend } from '@/test/server/testBackend';

const TOKEN_PATH = `${REST_PATH}/oauth2/token`;
const CODE_EXCHANGE = {
  code: 'code-1',
  codeVerifier: 'verifier-1',
  redirectUri: 'undersight://auth',
};
const TOKEN_REPLY = { access_token: 'access-1', refresh_token: 'refresh-1', expires_in: 1800 };

async function startWithTokenReply(reply: MockHandler | object = TOKEN_REPLY) {
  const backend = await startTestBackend({ environment: { ARCGIS_PRIVATE_HOSTS: '127.0.0.1' } });
  backend.portal.setReply(TOKEN_PATH, reply);
  return backend;
}

describe('GET /auth/config', () => {
  it('describes the organisation that the user typed', async () => {
    const { sendRequest } = await startTestBackend({ environment: { ARCGIS_CLIENT_ID: 'online' } });

    const { body } = await sendRequest('/auth/config', {
      headers: { 'X-Portal-Url': 'City.maps.arcgis.com/home/' },
    });

    expect(body).toEqual({
      portalUrl: 'https://city.maps.arcgis.com',
      clientId: 'online',
      authorizationEndpoint: 'https://city.maps.arcgis.com/sharing/rest/oauth2/authorize',
    });
  });
});

describe('POST /auth/token', () => {
  it('posts the PKCE parameters to the portal', async () => {
    const { portal, postJson } = await startWithTokenReply();

    await postJson('/auth/token', CODE_EXCHANGE);

    expect(portal.listRequests(TOKEN_PATH)).toMatchObject([
      {
        method: 'POST',
        parameters: {
          grant_type: 'authorization_code',
          client_id: 'client-1',
          code: 'code-1',
          code_verifier: 'verifier-1',
          redirect_uri: 'undersight://auth',
        },
      },
    ]);
  });

  it('returns the tokens, their expiry and the user', async () => {
    const { portalUrl, postJson } = await startWithTokenReply();

    const { body } = await postJson('/auth/token', CODE_EXCHANGE);

    expect(body).toMatchObject({
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
      userId: 'user-1',
      username: 'crew',
      portalUrl,
    });
    expect((Date.parse(body.expiresAt) - Date.now()) / 60_000).toBeCloseTo(30, 0);
  });

  it('returns one portalUrl for every ArcGIS Online organisation URL', async () => {
    const upstream = createInMemoryUpstream(() => ({ ...TOKEN_REPLY, username: 'crew' }));
    const { postJson } = await startTestBackend({
      upstream,
      environment: { ARCGIS_CLIENT_ID: 'online' },
    });

    const { body } = await postJson('/auth/token', CODE_EXCHANGE, {
      'X-Portal-Url': 'city.maps.arcgis.com',
    });

    expect(body.portalUrl).toBe('https://www.arcgis.com');
  });

  it('reports a code that the portal rejects', async () => {
    const { postJson } = await startWithTokenReply(buildArcgisError(400, 'code expired'));

    expect((await postJson('/auth/token', CODE_EXCHANGE)).body.error.code).toBe('signInRejected');
  });

  it('names a missing parameter', async () => {
    const { postJson } = await startWithTokenReply();

    const { body } = await postJson('/auth/token', { ...CODE_EXCHANGE, codeVerifier: undefined });

    expect(body.error.message).toMatch(/^codeVerifier:/);
  });
});

describe('POST /auth/refresh', () => {
  async function requestRefresh(reply: MockHandler | object) {
    const { postJson } = await startWithTokenReply(reply);
    return postJson('/auth/refresh', { refreshToken: 'refresh-1' });
  }

  it('keeps the refresh token when the portal issues no new one', async () => {
    const { body } = await requestRefresh({ access_token: 'access-2', expires_in: 1800 });

    expect(body).toMatchObject({ accessToken: 'access-2', refreshToken: 'refresh-1' });
  });

  it.each([
    buildArcgisError(498, 'Invalid token', { error: 'invalid_request' }),
    buildArcgisError(400, 'Invalid refresh_token'),
    { error: 'invalid_grant' },
  ])('answers refreshRejected for %j', async (reply) => {
    const { status, body } = await requestRefresh(reply);

    expect([status, body.error.code]).toEqual([401, 'refreshRejected']);
  });

  it.each<[string, MockHandler]>([
    ['a server error', () => buildArcgisError(500, 'Cannot read refresh_token store')],
    ['a wrong client id', () => buildArcgisError(400, 'Invalid client_id')],
    [
      'a proxy that answers 401',
      (_request, response) => response.status(401).send('<html></html>'),
    ],
    ['a maintenance page', (_request, response) => response.send('<html></html>')],
  ])('keeps the session after %s', async (_name, handler) => {
    expect((await requestRefresh(handler)).status).toBe(502);
  });

  it('does not follow a redirect with the refresh token', async () => {
    const target = await startLayerHost();

    const { status } = await requestRefresh((_request, response) =>
      response.redirect(307, target.origin),
    );

    expect([status, target.getConnectionCount()]).toEqual([502, 0]);
  });
});

describe('POST /auth/revoke', () => {
  it('revokes the refresh token at the portal', async () => {
    const { portal, postJson } = await startTestBackend();
    portal.setReply(`${REST_PATH}/oauth2/revokeToken`, { success: true });

    const { status } = await postJson('/auth/revoke', { refreshToken: 'refresh-1' });

    expect(status).toBe(204);
    expect(portal.requests[0].parameters).toMatchObject({
      client_id: 'client-1',
      auth_token: 'refresh-1',
    });
  });
});
