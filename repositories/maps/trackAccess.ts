import { hasErrorCode, type ApiErrorCode } from '@/lib/api/apiError';

import type { AccessRepository } from './accessRepository';
import type { MapSource } from './mapSource';

/** Wraps `source` so that every reply records whether its map or layer is accessible. */
export function trackAccess(source: MapSource, access: AccessRepository): MapSource {
  async function recordOutcome<Reply>(
    itemId: string,
    request: Promise<Reply>,
    denialCodes: ApiErrorCode[] = ['noAccess'],
  ): Promise<Reply> {
    try {
      const reply = await request;
      await access.setDenied(itemId, false);
      return reply;
    } catch (error) {
      if (hasErrorCode(error, ...denialCodes)) await access.setDenied(itemId, true);
      throw error;
    }
  }

  return {
    ...source,
    // ArcGIS reports a map that is no longer shared as missing.
    fetchWebMap: (webMapId, signal) =>
      recordOutcome(webMapId, source.fetchWebMap(webMapId, signal), ['noAccess', 'notFound']),
    fetchFeaturePage: (query, cursor, signal) =>
      recordOutcome(query.layerId, source.fetchFeaturePage(query, cursor, signal)),
    fetchFeatureCount: (query, signal) =>
      recordOutcome(query.layerId, source.fetchFeatureCount(query, signal)),
    fetchObjectIds: (query, signal) =>
      recordOutcome(query.layerId, source.fetchObjectIds(query, signal)),
  };
}
