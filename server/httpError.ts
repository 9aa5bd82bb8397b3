import type { ErrorCode } from '@/contract/errors';

/** A failure that becomes an error reply. `message` is sent to the client and logged. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterS: number | undefined;

  constructor(code: ErrorCode, message: string, retryAfterS?: number) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
    this.retryAfterS = retryAfterS;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof HttpError && codes.includes(error.code);
}
