import pLimit, { type Limit } from 'p-limit';

import type { ServerConfig } from '../config';
import { HttpError } from '../httpError';
import { MAX_CONCURRENT_REQUESTS_PER_SERVICE } from '../limits';
import type { Portal } from '../portals';
import type { UpstreamClient } from '../upstream/upstreamClient';
import type { DocumentCache, DocumentLoader } from './documentCache';

/** What all requests of one process share. */
export interface ServerContext {
  config: ServerConfig;
  upstream: UpstreamClient;
  cache: DocumentCache;
}

export interface SessionOptions {
  portal: Portal;
  token: string;
  /** `refresh` reads every document from ArcGIS again and replaces the cached copy. */
  cacheMode: 'reuse' | 'refresh';
  /** Aborts when the client has its reply or has disconnected. */
  signal: AbortSignal;
  /** Records a failure that does not fail the whole request. */
  logFailure(error: unknown): void;
}

/** One user's access to ArcGIS for the duration of one request. */
export interface Session extends Omit<SessionOptions, 'cacheMode'>, Omit<ServerContext, 'cache'> {
  loadCached(
    documentKey: string,
    loadDocument: DocumentLoader,
    forceRefresh?: boolean,
  ): Promise<unknown>;
  limitConcurrency<T>(serviceUrl: string, sendRequest: () => Promise<T>): Promise<T>;
}

export function createSession(
  { config, upstream, cache }: ServerContext,
  { cacheMode, ...options }: SessionOptions,
): Session {
  const loadedKeys = new Set<string>();
  const limitersByService = new Map<string, Limit>();

  return {
    ...options,
    config,
    upstream,
    loadCached(documentKey, loadDocument, forceRefresh = false) {
      const needsRefresh = cacheMode === 'refresh' && !loadedKeys.has(documentKey);
      loadedKeys.add(documentKey);
      const owner = { portalUrl: options.portal.url, token: options.token };
      return cache.loadJson(
        { ...owner, documentKey, forceRefresh: forceRefresh || needsRefresh },
        loadDocument,
      );
    },
    limitConcurrency(serviceUrl, sendRequest) {
      const limiter =
        limitersByService.get(serviceUrl) ?? pLimit(MAX_CONCURRENT_REQUESTS_PER_SERVICE);
      limitersByService.set(serviceUrl, limiter);
      const deadlineMs = Date.now() + config.requestTimeoutMs;
      return limiter(() => {
        // Otherwise the queue of a stalled service would keep sending long after the reply.
        if (Date.now() > deadlineMs)
          throw new HttpError('upstreamTimeout', 'The service is stalled');
        return sendRequest();
      });
    },
  };
}
