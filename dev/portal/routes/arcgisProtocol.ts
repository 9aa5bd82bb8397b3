import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import type { z } from 'zod';

/** An error that the portal reports in the body of an HTTP 200 reply, as ArcGIS does. */
export class ArcgisError extends Error {
  readonly code: number;
  readonly properties: object;

  constructor(code: number, message: string, properties: object = {}) {
    super(message);
    this.code = code;
    this.properties = properties;
  }
}

/** ArcGIS reads parameters from the query string and from a form body alike. */
export function getParameters(request: Request): Record<string, string> {
  return { ...request.query, ...request.body };
}

export function parseParameters<Parameters>(
  request: Request,
  schema: z.ZodType<Parameters>,
): Parameters {
  const result = schema.safeParse(getParameters(request));
  if (result.success) return result.data;
  const details = result.error.issues.map(({ path, message }) => `'${path.join('.')}': ${message}`);
  throw new ArcgisError(400, 'Invalid or missing input parameters.', { details });
}

export function getToken(request: Request): string | undefined {
  const headerToken = request.get('X-Esri-Authorization')?.replace(/^Bearer /, '');
  return headerToken ?? getParameters(request).token;
}

/** Without `f=json`, ArcGIS answers with the HTML page of its services directory. */
export function createJsonHandler(
  createReply: (request: Request) => object | Promise<object>,
): RequestHandler {
  return async (request, response) => {
    if (getParameters(request).f === 'json') response.json(await createReply(request));
    else response.type('html').send('<html><body><h2>ArcGIS REST Directory</h2></body></html>');
  };
}

export const sendArcgisError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ArcgisError)) return next(error);
  const { code, message, properties } = error;
  response.json({ error: { code, message, details: [], ...properties } });
};
