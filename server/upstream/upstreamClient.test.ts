import { gzipSync } from 'node:zlib';

import { LAYER_PATH, startLayerHost } from '@/test/server/testBackend';

import { parseServerConfig } from '../config';
import { createUpstreamClient, type UpstreamRequest } from './upstreamClient';

/** Only `host` is configured, and every hostname resolves to loopback. */
async function startClient(requestTimeoutMs = 10_000) {
  const host = await startLayerHost();
  const config = parseServerConfig({ ARCGIS_ENTERPRISE_PORTALS: `${host.origin}/portal=client` });
  const client = createUpstreamClient({ ...config, requestTimeoutMs }, async () => [
    { address: '127.0.0.1', family: 4 },
  ]);
  const sendRequest = (request: Partial<UpstreamRequest> = {}) =>
    client.sendRequest({ url: `${host.origin}/`, maxReplyBytes: 10_000, ...request });
  return { host, sendRequest };
}

describe('private addresses', () => {
  it.each(['127.0.0.1', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]', 'localhost', 'layers.test'])(
    'makes no connection to an unconfigured port of %s',
    async (hostname) => {
      const { sendRequest } = await startClient();
      const target = await startLayerHost();

      const reply = sendRequest({ url: `http://${hostname}:${target.port}/` });

      await expect(reply).rejects.toMatchObject({ code: 'blockedHost' });
      expect(target.getConnectionCount()).toBe(0);
    },
  );

  it('makes no connection to the private target of a redirect', async () => {
    const { host, sendRequest } = await startClient();
    const target = await startLayerHost();
    host.setReply('/', (_request, response) => response.redirect(target.origin));

    await expect(sendRequest()).rejects.toMatchObject({ code: 'blockedHost' });
    expect(target.getConnectionCount()).toBe(0);
  });
});

describe('redirects', () => {
  it('drops the token, even within one origin', async () => {
    const { host, sendRequest } = await startClient();
    host.setReply('/', (_request, response) => response.redirect(LAYER_PATH));

    await sendRequest({ token: 'secret' });

    expect(host.requests.map(({ token }) => token)).toEqual(['secret', undefined]);
  });

  it('ends a loop', async () => {
    const { host, sendRequest } = await startClient();
    host.setReply('/', (_request, response) => response.redirect('/'));

    await expect(sendRequest()).rejects.toThrow('redirected more than 3 times');
  });
});

describe('limits', () => {
  it('refuses a reply that exceeds maxReplyBytes once decompressed', async () => {
    const { host, sendRequest } = await startClient();
    host.setReply('/', (_request, response) =>
      response.set('Content-Encoding', 'gzip').send(gzipSync(Buffer.alloc(1e6))),
    );

    await expect(sendRequest()).rejects.toThrow('10000 exceeded');
  });

  it('times out on a body that never ends', async () => {
    const { host, sendRequest } = await startClient(200);
    host.setReply('/', (_request, response) => response.write('{'));

    await expect(sendRequest()).rejects.toMatchObject({ code: 'upstreamTimeout' });
  });

  it('fails when the connection drops in the middle of the body', async () => {
    const { host, sendRequest } = await startClient();
    host.setReply('/', (_request, response) => response.write('{', () => response.destroy()));

    await expect(sendRequest()).rejects.toMatchObject({ code: 'upstreamFailed' });
  });
});
