import type { ErrorRequestHandler, RequestHandler, Response } from 'express';
import { z } from 'zod';

import { HTTP_STATUS_BY_ERROR_CODE, type ErrorReply } from '@/contract/errors';

import { HttpError } from '../httpError';
import { MAX_REQUEST_BODY_BYTES } from '../limits';
import { logFailure } from '../logging';

/** Express and its body parser mark the errors that the client caused with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), name: z.string() });

/** The body parser's own message is not passed on: it quotes the body, which may hold a token. */
function convertClientError(error: unknown): HttpError | null {
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError === undefined) return null;
  if (clientError.status === 413) {
    return new HttpError('bodyTooLarge', `body: expected at most ${MAX_REQUEST_BODY_BYTES} bytes`);
  }
  const isPathError = clientError.name === 'URIError';
  return new HttpError(
    'invalidParameter',
    isPathError ? 'id: invalid percent-encoding' : 'body: expected a JSON object',
  );
}

function sendError(response: Response, error: unknown): void {
  // A handler that outlives its deadline fails after the timeout reply has been sent.
  if (response.headersSent) return;
  logFailure(response.log, error);
  const { code, message, retryAfterS } =
    error instanceof HttpError ? error : new HttpError('internalError', 'Unexpected server error');
  if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
  response
    .status(HTTP_STATUS_BY_ERROR_CODE[code])
    .json({ error: { code, message } } satisfies ErrorReply);
}

/** Bounds a whole request, which may consist of several upstream requests in sequence. */
export function createDeadlineHandler(timeoutMs: number): RequestHandler {
  return (_request, response, next) => {
    const timer = setTimeout(() => {
      sendError(
        response,
        new HttpError('upstreamTimeout', `The request took more than ${timeoutMs} ms`),
      );
    }, timeoutMs);
    response.once('close', () => clearTimeout(timer));
    next();
  };
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new HttpError('notFound', `No route for ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  sendError(response, convertClientError(error) ?? error);
};
