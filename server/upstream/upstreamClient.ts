import { lookup } from 'node:dns/promises';
import http from 'node:http';
import https from 'node:https';

import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ServerConfig } from '../config';
import { HttpError } from '../httpError';
import { MAX_CONNECTIONS_PER_HOST, MAX_REDIRECT_COUNT } from '../limits';
import { parseHttpUrl } from '../urls';
import {
  assertPublicLiteralAddress,
  createPublicLookup,
  isConfiguredHost,
  upgradeToHttps,
  type HostnameResolver,
} from './addressGuard';

/** IIS, which hosts most Enterprise web adaptors, refuses query strings over 2,048 bytes. */
const MAX_GET_URL_LENGTH = 2000;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
/** Below the 5 s after which common servers close an idle connection. */
const IDLE_SOCKET_TIMEOUT_MS = 4000;

export interface UpstreamRequest {
  url: string;
  parameters?: Record<string, string>;
  /** Secret form parameters. A request that has them is a POST and follows no redirect. */
  credentials?: Record<string, string>;
  /** Sent to `url` only, never to the target of a redirect. */
  token?: string;
  maxReplyBytes: number;
  signal?: AbortSignal;
}

export interface UpstreamReply {
  status: number;
  contentType: string;
  retryAfterS: number | undefined;
  body: Buffer;
  isRedirected: boolean;
}

/** The backend's only way to the network. */
export interface UpstreamClient {
  sendRequest(request: UpstreamRequest): Promise<UpstreamReply>;
}

/** One HTTP exchange: a POST when it has a `form`, and otherwise a GET. */
interface Exchange {
  url: URL;
  form?: string;
  token?: string;
}

function createFirstExchange({ url, parameters, credentials, token }: UpstreamRequest): Exchange {
  const form = new URLSearchParams({ ...parameters, ...credentials }).toString();
  const urlWithQuery = form === '' ? url : `${url}?${form}`;
  const isPost =
    credentials !== undefined || (form !== '' && urlWithQuery.length > MAX_GET_URL_LENGTH);
  return isPost ? { url: new URL(url), form, token } : { url: new URL(urlWithQuery), token };
}

/** The axios error is not kept as `cause`, because it holds the request's token. */
function convertTransportError(error: unknown, host: string, signal: AbortSignal): unknown {
  if (signal.aborted) return new HttpError('upstreamTimeout', `${host} did not answer in time`);
  if (!isAxiosError(error)) return error;
  if (error.cause instanceof HttpError) return error.cause;
  return new HttpError(
    'upstreamFailed',
    `Request to ${host} failed: ${error.message || error.code}`,
  );
}

function convertResponse(response: AxiosResponse<Buffer>, isRedirected: boolean): UpstreamReply {
  return {
    status: response.status,
    contentType: String(response.headers['content-type'] ?? ''),
    retryAfterS: Number.parseInt(response.headers['retry-after'], 10) || undefined,
    body: response.data,
    isRedirected,
  };
}

export function createUpstreamClient(
  config: ServerConfig,
  resolveHostname: HostnameResolver = (hostname) => lookup(hostname, { all: true }),
): UpstreamClient {
  const agentOptions = {
    keepAlive: true,
    maxSockets: MAX_CONNECTIONS_PER_HOST,
    timeout: IDLE_SOCKET_TIMEOUT_MS,
  };
  const configuredHostAgents = {
    httpAgent: new http.Agent(agentOptions),
    httpsAgent: new https.Agent(agentOptions),
  };
  const publicHostAgent = new https.Agent({
    ...agentOptions,
    lookup: createPublicLookup(resolveHostname),
  });
  const client = axios.create({
    adapter: 'http',
    // A proxy from the environment would resolve hostnames itself and bypass the address check.
    proxy: false,
    maxRedirects: 0,
    responseType: 'arraybuffer',
    validateStatus: () => true,
  });

  function selectConnection(url: URL): AxiosRequestConfig {
    const target = upgradeToHttps(config, url);
    if (isConfiguredHost(config, target)) return { url: target.href, ...configuredHostAgents };
    assertPublicLiteralAddress(target);
    return { url: target.href, httpsAgent: publicHostAgent };
  }

  async function sendExchange(
    { url, form, token }: Exchange,
    maxReplyBytes: number,
    signal: AbortSignal,
  ): Promise<AxiosResponse<Buffer>> {
    try {
      return await client.request<Buffer>({
        ...selectConnection(url),
        method: form === undefined ? 'GET' : 'POST',
        data: form,
        headers: token === undefined ? {} : { 'X-Esri-Authorization': `Bearer ${token}` },
        maxContentLength: maxReplyBytes,
        signal,
      });
    } catch (error) {
      throw convertTransportError(error, url.host, signal);
    }
  }

  async function followRedirects(
    request: UpstreamRequest,
    signal: AbortSignal,
  ): Promise<UpstreamReply> {
    let exchange = createFirstExchange(request);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await sendExchange(exchange, request.maxReplyBytes, signal);
      const isRedirect = REDIRECT_STATUSES.has(response.status) && !request.credentials;
      const location =
        isRedirect && parseHttpUrl(response.headers.location ?? '', exchange.url.href);
      if (!location) return convertResponse(response, redirectCount > 0);
      exchange = { url: location, form: exchange.form };
    }
    throw new HttpError(
      'upstreamFailed',
      `${exchange.url.host} redirected more than ${MAX_REDIRECT_COUNT} times`,
    );
  }

  return {
    async sendRequest(request) {
      // The `timeout` option of axios does not cover a body that arrives slowly.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, config.requestTimeoutMs);
      if (request.signal?.aborted) abortRequest();
      request.signal?.addEventListener('abort', abortRequest);
      try {
        return await followRedirects(request, controller.signal);
      } finally {
        clearTimeout(timer);
        request.signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
