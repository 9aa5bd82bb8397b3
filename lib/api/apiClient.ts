import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { fromByteArray } from 'base64-js';
import type { ZodType } from 'zod';

import { PORTAL_URL_HEADER } from '@/contract/auth';

import { ApiError, hasErrorCode } from './apiError';
import { parseReply, sendRequest } from './sendRequest';
import type { TokenProvider } from './tokenProvider';

export interface RequestOptions {
  params?: Record<string, string | undefined>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Backend calls on behalf of one signed-in account. */
export interface ApiClient {
  getJson<Reply>(path: string, schema: ZodType<Reply>, options?: RequestOptions): Promise<Reply>;
  getImageDataUri(path: string, options?: RequestOptions): Promise<string>;
}

interface ApiClientOptions {
  backendUrl: string;
  portalUrl: string;
  tokenProvider: TokenProvider;
  /** Aborts at sign-out, which cancels every request of this client. */
  sessionSignal: AbortSignal;
}

/** Runs `task` with a signal that follows all of `signals`. React Native has no `AbortSignal.any`. */
async function runWithMergedSignal<Result>(
  signals: AbortSignal[],
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  signals.forEach((signal) => signal.addEventListener('abort', abortTask));
  if (signals.some((signal) => signal.aborted)) abortTask();
  try {
    return await task(controller.signal);
  } finally {
    signals.forEach((signal) => signal.removeEventListener('abort', abortTask));
  }
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { backendUrl, portalUrl, tokenProvider, sessionSignal } = clientOptions;

  async function sendAuthorizedRequest<Body>(
    config: AxiosRequestConfig,
    { params, signal = sessionSignal, timeoutMs }: RequestOptions = {},
  ): Promise<AxiosResponse<Body>> {
    function sendWithToken(accessToken: string): Promise<AxiosResponse<Body>> {
      return runWithMergedSignal([sessionSignal, signal], (mergedSignal) =>
        sendRequest<Body>({
          ...config,
          baseURL: backendUrl,
          headers: { Authorization: `Bearer ${accessToken}`, [PORTAL_URL_HEADER]: portalUrl },
          params,
          signal: mergedSignal,
          timeout: timeoutMs,
        }),
      );
    }

    const accessToken = await tokenProvider.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'tokenInvalid')) throw error;
      return sendWithToken(await tokenProvider.replaceAccessToken(accessToken));
    }
  }

  return {
    async getJson(path, schema, options) {
      return parseReply(await sendAuthorizedRequest({ url: path }, options), schema);
    },
    async getImageDataUri(path, options) {
      const { data, headers } = await sendAuthorizedRequest<ArrayBuffer>(
        { url: path, responseType: 'arraybuffer' },
        options,
      );
      const contentType = String(headers['content-type']);
      if (!contentType.startsWith('image/')) {
        throw new ApiError('invalidReply', `Expected an image at ${path}, received ${contentType}`);
      }
      return `data:${contentType};base64,${fromByteArray(new Uint8Array(data))}`;
    },
  };
}
