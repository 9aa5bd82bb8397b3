import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { registerCleanup } from '@/test/support/cleanup';

import { sendRequest } from './sendRequest';

/** Starts a server whose reply never pauses and never ends, and returns its URL. */
async function startStreamingServer(): Promise<string> {
  const server = createServer((_request, response) => {
    const timer = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(timer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

it('times out while a slow reply is still arriving', async () => {
  const url = await startStreamingServer();

  await expect(sendRequest({ url, timeout: 200 })).rejects.toMatchObject({ code: 'timeout' });
});

it('reports an aborted request as cancelled', async () => {
  const url = await startStreamingServer();
  const controller = new AbortController();

  const request = sendRequest({ url, signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});
