import { pino } from 'pino';

import { buildArcgisError, buildRows, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import {
  ITEM_PATH,
  QUERY_PATH,
  REST_PATH,
  startTestBackend,
  USER_TOKEN,
} from '@/test/server/testBackend';

describe('every reply', () => {
  it('has security headers and forbids caching', async () => {
    const { sendRequest } = await startTestBackend();

    const { headers } = await sendRequest('/health');

    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('is compressed when it is large', async () => {
    const { portal, requestPage } = await startTestBackend();
    portal.setReply(QUERY_PATH, { features: buildRows(100), exceededTransferLimit: false });

    expect((await requestPage()).headers.get('Content-Encoding')).toBe('gzip');
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.test', null],
  ])('allows the origin %s only if it is configured', async (origin, expectedOrigin) => {
    const { sendRequest } = await startTestBackend({
      environment: { CORS_ORIGINS: 'http://localhost:8081' },
    });

    const { headers } = await sendRequest('/auth/config', { headers: { Origin: origin } });

    expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
  });
});

describe('errors', () => {
  it('answers an unknown route in the error format', async () => {
    const { sendRequest } = await startTestBackend();

    expect(await sendRequest('/reports')).toMatchObject({
      status: 404,
      body: { error: { code: 'notFound' } },
    });
  });

  it.each([
    '/maps',
    '/maps/a',
    '/maps/a/thumbnail',
    '/layers/a.b/features',
    '/layers/a.b/count',
    '/places',
  ])('answers %s with 401 when there is no token', async (path) => {
    const { sendRequest } = await startTestBackend();

    expect((await sendRequest(path, { headers: { Authorization: '' } })).status).toBe(401);
  });

  it.each([
    ['/layers/a.b/features', 'bbox'],
    ['/layers/a.b/features?bbox=1,2,3', 'bbox'],
    ['/layers/a.b/features?bbox=1,2,3,4,5', 'bbox'],
    ['/layers/a.b/features?bbox=,,,', 'bbox'],
    ['/layers/a.b/features?bbox=0,0,1,NaN', 'bbox'],
    ['/layers/a.b/features?bbox=49,-119,50,-118', 'bbox'],
    ['/layers/a.b/count?bbox=3,2,1,4', 'bbox'],
    ['/layers/a.b/count?bbox=1,2,3,4&bbox=1,2,3,4', 'bbox'],
    ['/layers/a.b/features?bbox=1,2,3,4&cursor=next', 'cursor'],
    ['/layers/a.b/features?bbox=1,2,3,4&cursor=e30', 'cursor'],
    ['/layers/https%3A%2F%2Fexample.test/features?bbox=1,2,3,4', 'id'],
    ['/maps/..%2F..%2Fportals', 'id'],
    ['/maps/%E0%A4%A', 'id'],
    ['/maps?cursor=-1', 'cursor'],
    [`/maps?q=${'a'.repeat(201)}`, 'q'],
    ['/places?q=%20', 'q'],
    ['/places?q=main&near=49,-119', 'near'],
  ])('answers %s with a 400 that names %s', async (path, parameterName) => {
    const { sendRequest } = await startTestBackend();

    const { status, body } = await sendRequest(path);

    expect([status, body.error.message.split(':')[0]]).toEqual([400, parameterName]);
  });

  it('refuses a body over the limit', async () => {
    const { postJson } = await startTestBackend();

    const { status, body } = await postJson('/auth/refresh', { refreshToken: 'a'.repeat(20_000) });

    expect([status, body.error.code]).toEqual([413, 'bodyTooLarge']);
  });

  it('answers 504 when the portal never answers', async () => {
    const { portal, sendRequest } = await startTestBackend({ config: { requestTimeoutMs: 100 } });
    portal.setReply(ITEM_PATH, () => undefined);

    expect((await sendRequest(`/maps/${WEB_MAP_ID}`)).status).toBe(504);
  });

  it('hides the message of an unexpected error', async () => {
    const upstream = { sendRequest: () => Promise.reject(new Error('internal detail')) };
    const { sendRequest } = await startTestBackend({ upstream });

    expect((await sendRequest('/maps')).body.error).toEqual({
      code: 'internalError',
      message: 'Unexpected server error',
    });
  });
});

describe('rate limit', () => {
  async function startAtRateLimit() {
    const backend = await startTestBackend({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await backend.sendRequest('/auth/config');
    return backend;
  }

  it('answers 429 with Retry-After', async () => {
    const { sendRequest } = await startAtRateLimit();

    const { status, headers, body } = await sendRequest('/auth/config');

    expect([status, body.error.code]).toEqual([429, 'rateLimited']);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('does not apply to the health check', async () => {
    const { sendRequest } = await startAtRateLimit();

    expect((await sendRequest('/health')).status).toBe(200);
  });
});

describe('logs', () => {
  async function startWithLog() {
    const lines: string[] = [];
    const logger = pino({}, { write: (line) => void lines.push(line) });
    return { ...(await startTestBackend({ logger })), readLog: () => lines.join('') };
  }

  it('omit an access token that the service repeats in its error', async () => {
    const { portal, requestPage, readLog } = await startWithLog();
    portal.setReply(`${ITEM_PATH}/data`, buildArcgisError(500, `Cannot parse ${USER_TOKEN}`));

    await requestPage({ layerId: `${WEB_MAP_ID}.a` });

    expect(readLog()).toContain('Cannot parse [redacted]');
    expect(readLog()).not.toContain(USER_TOKEN);
  });

  it('omit the refresh token of a request that fails', async () => {
    const { portal, postJson, readLog } = await startWithLog();
    portal.setReply(`${REST_PATH}/oauth2/token`, (_request, response) => void response.destroy());

    await postJson('/auth/refresh', { refreshToken: 'refresh-secret' });

    expect(readLog()).toContain('upstreamFailed');
    expect(readLog()).not.toContain('refresh-secret');
  });

  it("omit the user's position", async () => {
    const { requestPage, sendRequest, readLog } = await startWithLog();

    await requestPage({ bbox: '-119.4961,49,-119,50' });
    await sendRequest('/health');

    expect(readLog()).toContain('/features');
    expect(readLog()).not.toContain('119.4961');
  });
});
