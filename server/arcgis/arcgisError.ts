import { z } from 'zod';

import type { ErrorCode } from '@/contract/errors';

import { hasErrorCode, HttpError } from '../httpError';
import type { UpstreamReply, UpstreamRequest } from '../upstream/upstreamClient';
import { keepValidEntries, optionalNumber, optionalText } from './replySchemas';

const DEFAULT_RETRY_AFTER_S = 60;
const MAX_DESCRIPTION_LENGTH = 300;
const TOKEN_ERROR_CODES = new Set([401, 498, 499]);
/** A bare 401 or 403 is left out: it comes from a proxy or firewall, not from access rights. */
const CONCLUSIVE_HTTP_STATUSES = new Set([404, 429, 498, 499]);

const errorDetailsSchema = z.object({
  code: optionalNumber,
  messageCode: optionalText,
  error: optionalText,
  message: optionalText,
  details: keepValidEntries(z.string()),
});
const errorReplySchema = z.object({ error: z.union([z.string(), errorDetailsSchema]) });

interface ErrorReport {
  arcgisCode: number;
  description: string;
}

function selectErrorCode(
  { arcgisCode, description }: ErrorReport,
  wasTokenSent: boolean,
): ErrorCode {
  if (TOKEN_ERROR_CODES.has(arcgisCode)) return wasTokenSent ? 'tokenInvalid' : 'noAccess';
  if (arcgisCode === 429 || /too many requests/i.test(description)) return 'rateLimited';
  if (arcgisCode === 403) return 'noAccess';
  if (arcgisCode === 404 || /CONT_0001|item does not exist/i.test(description)) return 'notFound';
  return 'upstreamFailed';
}

function readRetryAfterS(reply: UpstreamReply, description: string): number {
  const describedDelayS = /retry after (\d+)/i.exec(description)?.[1];
  return reply.retryAfterS ?? Number(describedDelayS ?? DEFAULT_RETRY_AFTER_S);
}

/** Some servers repeat the request's parameters in their error text. */
function redactSecrets(text: string, { token, credentials }: UpstreamRequest): string {
  return [token, ...Object.values(credentials ?? {})].reduce<string>(
    (redactedText, secret) =>
      secret ? redactedText.replaceAll(secret, '[redacted]') : redactedText,
    text,
  );
}

/** An error that the server itself reported, as opposed to a failure to reach or understand it. */
export class ArcgisError extends HttpError {
  readonly report: ErrorReport;

  constructor(report: ErrorReport, request: UpstreamRequest, reply: UpstreamReply) {
    const token = request.token ?? request.credentials?.token;
    const code = selectErrorCode(report, token !== undefined && !reply.isRedirected);
    const description = redactSecrets(report.description, request).slice(0, MAX_DESCRIPTION_LENGTH);
    super(
      code,
      `${new URL(request.url).host} reported error ${report.arcgisCode}: ${description}`,
      code === 'rateLimited' ? readRetryAfterS(reply, report.description) : undefined,
    );
    this.report = report;
  }
}

/** Whether the server gave a definite answer, which neither a retry nor a new token would change. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof ArcgisError &&
    error.report.arcgisCode < 500 &&
    !hasErrorCode(error, 'tokenInvalid', 'rateLimited')
  );
}

function readErrorReport(json: unknown, httpStatus: number): ErrorReport | null {
  const error = errorReplySchema.safeParse(json).data?.error;
  if (error === undefined) {
    const isConclusive = CONCLUSIVE_HTTP_STATUSES.has(httpStatus);
    return isConclusive ? { arcgisCode: httpStatus, description: 'no details' } : null;
  }
  if (typeof error === 'string') return { arcgisCode: httpStatus, description: error };
  const parts = [error.messageCode, error.error, error.message, ...error.details];
  return {
    arcgisCode: error.code ?? httpStatus,
    description: [...new Set(parts)].filter(Boolean).join(' '),
  };
}

/** Throws the error that a reply stands for. ArcGIS reports most errors inside an HTTP 200. */
export function assertSuccessfulReply(
  request: UpstreamRequest,
  reply: UpstreamReply,
  json: unknown,
): void {
  const report = readErrorReport(json, reply.status);
  if (report !== null) throw new ArcgisError(report, request, reply);
  if (reply.status >= 300) {
    throw new HttpError(
      'upstreamFailed',
      `${new URL(request.url).host} answered with HTTP ${reply.status}`,
    );
  }
}
