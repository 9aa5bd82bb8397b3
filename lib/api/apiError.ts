import type { ErrorCode } from '@/contract/errors';

/** `invalidReply` is anything that our backend would not send, such as a captive portal's page. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'cancelled' | 'invalidReply';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** From the `Retry-After` header, when the reply has one. */
  readonly retryAfterMs: number | null;

  constructor(code: ApiErrorCode, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the request never received an answer from the backend. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout', 'invalidReply');
}

export function isTransientError(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'rateLimited', 'upstreamTimeout');
}
