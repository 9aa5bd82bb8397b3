import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import { z } from 'zod';

export interface ListenOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** The address to listen on, which also appears in URLs. Defaults to 127.0.0.1. */
  host?: string;
}

export interface HttpServer {
  server: Server;
  port: number;
  origin: string;
  /** Stops the server and drops its open connections. */
  close(): Promise<void>;
}

const tcpAddressSchema = z.object({ port: z.number() });

/** Rejects when the server cannot listen, for example on a `port` that is in use. */
export async function startHttpServer(
  listener: RequestListener,
  { port: requestedPort = 0, host = '127.0.0.1' }: ListenOptions = {},
): Promise<HttpServer> {
  const server = createServer(listener).listen(requestedPort, host);
  await once(server, 'listening');
  const { port } = tcpAddressSchema.parse(server.address());
  return {
    server,
    port,
    origin: `http://${host}:${port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
