import { constants as zlibConstants } from 'node:zlib';

import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { pino, type Logger } from 'pino';

import { createDocumentCache } from './arcgis/documentCache';
import type { ServerConfig } from './config';
import { HttpError } from './httpError';
import { createRequestLogger } from './logging';
import { createAuthRoutes } from './routes/authRoutes';
import { createDeadlineHandler, handleError, handleUnknownRoute } from './routes/errorHandlers';
import { createLayerRoutes } from './routes/layerRoutes';
import { createMapRoutes } from './routes/mapRoutes';
import { createPlaceRoutes } from './routes/placeRoutes';
import { createUpstreamClient, type UpstreamClient } from './upstream/upstreamClient';

const CORS_PREFLIGHT_MAX_AGE_S = 600;
/** Holds a whole batch of features, since zlib waits for the main thread after each chunk. */
const COMPRESSION_CHUNK_BYTES = 128 * 1024;

/** Every reply is compressed anew, so the fastest levels give the lowest latency. */
const COMPRESSION_OPTIONS = {
  level: zlibConstants.Z_BEST_SPEED,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
  },
};

export interface AppDependencies {
  logger?: Logger;
  upstream?: UpstreamClient;
}

/** Replies depend on the user, so neither a proxy nor the phone's HTTP cache may keep them. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new HttpError('rateLimited', `More than ${limitPerMinute} requests in one minute`));
    },
  });
}

export function createApp(
  config: ServerConfig,
  {
    logger = pino({ level: config.logLevel }),
    upstream = createUpstreamClient(config),
  }: AppDependencies = {},
): Express {
  const context = { config, upstream, cache: createDocumentCache() };
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet(), forbidCaching);
  app.use(
    cors({
      origin: config.corsOrigins,
      exposedHeaders: 'Retry-After',
      maxAge: CORS_PREFLIGHT_MAX_AGE_S,
    }),
  );
  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  app.use(createRequestLogger(logger));
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createDeadlineHandler(config.requestTimeoutMs));

  app.use('/auth', createAuthRoutes(context));
  app.use('/maps', createMapRoutes(context));
  app.use('/layers', createLayerRoutes(context));
  app.use('/places', createPlaceRoutes(context));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
