import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalidParameter',
  'insecurePortal',
  'unknownPortal',
  'signInRejected',
  'tokenInvalid',
  'refreshRejected',
  'noAccess',
  'notFound',
  'bodyTooLarge',
  'limitExceeded',
  'unsupportedLayer',
  'rateLimited',
  'internalError',
  'upstreamFailed',
  'blockedHost',
  'upstreamTimeout',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalidParameter: 400,
  insecurePortal: 400,
  unknownPortal: 400,
  signInRejected: 400,
  tokenInvalid: 401,
  refreshRejected: 401,
  noAccess: 403,
  notFound: 404,
  bodyTooLarge: 413,
  limitExceeded: 422,
  unsupportedLayer: 422,
  rateLimited: 429,
  internalError: 500,
  upstreamFailed: 502,
  blockedHost: 502,
  upstreamTimeout: 504,
};

export const errorReplySchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
