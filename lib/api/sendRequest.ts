import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { errorReplySchema } from '@/contract/errors';

import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

function convertError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('cancelled', 'The request was cancelled');
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', error.message);
  }
  const reply = errorReplySchema.safeParse(error.response.data);
  if (!reply.success) {
    // A binary request receives its error body as bytes, so only the status is readable.
    const code = error.response.status === 401 ? 'tokenInvalid' : 'invalidReply';
    return new ApiError(code, error.message);
  }
  const retryAfterMs = Number(error.response.headers['retry-after']) * 1000 || null;
  return new ApiError(reply.data.error.code, reply.data.error.message, retryAfterMs);
}

/**
 * Sends one request to the backend. Every network or HTTP failure becomes an `ApiError`.
 *
 * The timeout is a JavaScript timer, because the native one counts only idle time on iOS and is
 * reported as a network error on Android.
 */
export async function sendRequest<Body>({
  signal,
  timeout: timeoutMs = REQUEST_TIMEOUT_MS,
  ...config
}: AxiosRequestConfig & { signal?: AbortSignal }): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    return await axios.request<Body>({ ...config, signal: controller.signal });
  } catch (error) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new ApiError('timeout', `No reply to ${config.url} within ${timeoutMs} ms`);
    }
    throw convertError(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function parseReply<Reply>(response: AxiosResponse<unknown>, schema: ZodType<Reply>): Reply {
  const reply = schema.safeParse(response.data);
  if (!reply.success) {
    throw new ApiError(
      'invalidReply',
      `Invalid reply to ${response.config.url}: ${reply.error.message}`,
    );
  }
  return reply.data;
}
