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

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { backendUrl, portalUrl, tokenProvider, sessionSignal } = clientOptions;
  // A request follows its own signal and the session's. React Native has no `AbortSignal.any`.
  const activeControllers = new Set<AbortController>();
  sessionSignal.addEventListener('abort', () =>
    activeControllers.forEach((controller) => controller.abort()),
  );

  async function sendWithToken<Body>(
    accessToken: string,
    config: AxiosRequestConfig,
    { params, signal, timeoutMs }: RequestOptions = {},
  ): Promise<AxiosResponse<Body>> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    if (sessionSignal.aborted || signal?.aborted) abortRequest();
    activeControllers.add(controller);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await sendRequest<Body>({
        ...config,
        baseURL: backendUrl,
        headers: { Authorization: `Bearer ${accessToken}`, [PORTAL_URL_HEADER]: portalUrl },
        params,
        signal: controller.signal,
        timeout: timeoutMs,
      });
    } finally {
      activeControllers.delete(controller);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendAuthorizedRequest<Body>(
    config: AxiosRequestConfig,
    options?: RequestOptions,
  ): Promise<AxiosResponse<Body>> {
    const accessToken = await tokenProvider.getAccessToken();
    try {
      return await sendWithToken(accessToken, config, options);
    } catch (error) {
      if (!hasErrorCode(error, 'tokenInvalid')) throw error;
      return sendWithToken(await tokenProvider.replaceAccessToken(accessToken), config, options);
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
