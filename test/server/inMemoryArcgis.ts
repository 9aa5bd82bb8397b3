import { setImmediate } from 'node:timers/promises';

import { createDocumentCache } from '@/server/arcgis/documentCache';
import { createSession } from '@/server/arcgis/session';
import { parseServerConfig } from '@/server/config';
import { HttpError } from '@/server/httpError';
import { resolvePortal } from '@/server/portals';
import type { UpstreamClient, UpstreamRequest } from '@/server/upstream/upstreamClient';

import { buildArcgisError, buildItem, WEB_MAP_ID } from './arcgisBuilders';

export const WORLD_EXTENT = { xmin: -180, ymin: -90, xmax: 180, ymax: 90 };
export const SERVICE_URL = 'https://gis.example.test/arcgis/rest/services/Water/MapServer';

type ReplySelector = (request: UpstreamRequest) => unknown;

/** Answers without opening a socket, so the URLs may name any host. */
export function createInMemoryUpstream(selectReply: ReplySelector): UpstreamClient {
  return {
    async sendRequest(request) {
      // As a socket would, this lets timers run. A pending timer keeps its session's cache alive.
      await setImmediate();
      const body = Buffer.from(JSON.stringify(selectReply(request) ?? buildArcgisError(404)));
      return {
        status: 200,
        contentType: 'application/json',
        retryAfterS: undefined,
        body,
        isRedirected: false,
      };
    },
  };
}

/**
 * Creates an ArcGIS Online session in which `WEB_MAP_ID` holds `webMap`, and `selectReply` answers
 * every other request. An unexpected error that would only fail one layer is thrown.
 */
export function createInMemorySession(webMap: unknown, selectReply: ReplySelector) {
  const config = parseServerConfig({ ARCGIS_CLIENT_ID: 'client-1' });
  const upstream = createInMemoryUpstream((request) => {
    if (request.url.endsWith(`/items/${WEB_MAP_ID}`)) return buildItem();
    return request.url.endsWith(`/items/${WEB_MAP_ID}/data`) ? webMap : selectReply(request);
  });
  return createSession(
    { config: { ...config, layerTimeoutMs: 60_000 }, upstream, cache: createDocumentCache() },
    {
      portal: resolvePortal(config),
      token: 'user-token',
      cacheMode: 'reuse',
      signal: new AbortController().signal,
      logFailure(error) {
        if (!(error instanceof HttpError)) throw error;
      },
    },
  );
}
