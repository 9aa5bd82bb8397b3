import type { RequestHandler } from 'express';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

import { HttpError } from './httpError';

/** Headers hold tokens, and a query holds the user's position or search text, so neither is logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}

/** Logs chosen properties only, because an error object may refer to a request and its token. */
export function logFailure(logger: Logger, error: unknown): void {
  if (error instanceof HttpError) logger.warn({ code: error.code }, error.message);
  else
    logger.error(
      { stack: error instanceof Error ? error.stack : String(error) },
      'Unexpected error',
    );
}
