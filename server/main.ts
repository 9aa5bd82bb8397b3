import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';

import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';

import { parseServerConfig } from './config';
import { createApp } from './createApp';
import { logFailure } from './logging';

const ENVIRONMENT_FILE = '.env';
/** Longer than the 60 s for which common load balancers reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_MARGIN_MS = 3000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function startServer(): Promise<void> {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  const config = parseServerConfig(process.env);
  const logger = pino({ level: config.logLevel });

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(config, { logger }),
  );
  await once(server.listen(config.port), 'listening');

  closeWithGrace(
    { delay: config.requestTimeoutMs + SHUTDOWN_MARGIN_MS, logger },
    async ({ err, signal }) => {
      if (err) logFailure(logger, err);
      logger.info({ signal }, 'Finishing open requests');
      // `close` does not end a kept-alive connection that becomes idle after the call.
      setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
    },
  );
  logger.info({ address: server.address() }, 'Listening');
}

startServer().catch((error: unknown) => {
  console.error(`The server did not start.\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
});
