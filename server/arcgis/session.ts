import type { ServerConfig } from '../config';
import type { Portal } from '../portals';
import type { UpstreamClient } from '../upstream/upstreamClient';
import { createConcurrencyLimiter, type ConcurrencyLimiter } from './concurrencyLimiter';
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
  limitConcurrency: ConcurrencyLimiter;
  /** When the request times out, in epoch milliseconds. */
  deadlineMs: number;
}

export function createSession(
  { config, upstream, cache }: ServerContext,
  { cacheMode, ...options }: SessionOptions,
): Session {
  const deadlineMs = Date.now() + config.requestTimeoutMs;
  const loadedKeys = new Set<string>();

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
    limitConcurrency: createConcurrencyLimiter(deadlineMs),
    deadlineMs,
  };
}
