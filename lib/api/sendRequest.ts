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

/** Sends one request to the backend. Every network or HTTP failure becomes an `ApiError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  try {
    return await axios.request<Body>({
      ...config,
      timeout: config.timeout ?? REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
  } catch (error) {
    throw convertError(error);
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
