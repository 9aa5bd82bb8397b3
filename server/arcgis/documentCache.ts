import { createHash } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { CACHE_TTL_MS, MAX_CACHE_BYTES } from '../limits';
import type { JsonDocument } from './arcgisRequest';

/** Makes the size limit bound the number of small entries too. */
const ENTRY_OVERHEAD_BYTES = 1024;

export type DocumentLoader = () => Promise<JsonDocument>;

interface DocumentQuery {
  portalUrl: string;
  token: string;
  documentKey: string;
  forceRefresh: boolean;
}

/**
 * Saves reading the web map and the layer definition again for every page of features. An entry
 * belongs to one token, concurrent loads of it share one request, and failures are not kept.
 */
export interface DocumentCache {
  loadJson(query: DocumentQuery, loadDocument: DocumentLoader): Promise<unknown>;
}

export function createDocumentCache(): DocumentCache {
  const cache = new LRUCache<string, JsonDocument, DocumentLoader>({
    ttl: CACHE_TTL_MS,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (document) => document.byteCount + ENTRY_OVERHEAD_BYTES,
    // Eviction must not reject the requests that wait for the entry.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleDocument, { context: loadDocument }) => loadDocument(),
  });

  return {
    async loadJson({ portalUrl, token, documentKey, forceRefresh }, loadDocument) {
      const key = createHash('sha256')
        .update(JSON.stringify([portalUrl, token, documentKey]))
        .digest('base64');
      const document = await cache.forceFetch(key, { context: loadDocument, forceRefresh });
      return document.json;
    },
  };
}
