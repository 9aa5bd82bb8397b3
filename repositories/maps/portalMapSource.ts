import {
  featureCountSchema,
  featurePageEnvelopeSchema,
  objectIdListSchema,
} from '@/contract/features';
import { formatBbox } from '@/contract/geometry';
import { mapPageSchema, webMapSchema } from '@/contract/maps';
import { isFeature } from '@/domain/layers/featureGuard';
import { convertToExtent } from '@/domain/tiles/tileRange';
import type { ApiClient } from '@/lib/api/apiClient';

import type { MapSource } from './mapSource';

export function createPortalMapSource(api: ApiClient): MapSource {
  return {
    isBundled: false,
    fetchMapPage(searchText, cursor, signal) {
      const params = { q: searchText || undefined, cursor: cursor ?? undefined };
      return api.getJson('/maps', mapPageSchema, { params, signal });
    },
    fetchWebMap: (webMapId, signal) =>
      api.getJson(`/maps/${encodeURIComponent(webMapId)}`, webMapSchema, { signal }),
    fetchThumbnail: (thumbnailUrl, signal) => api.getImageDataUri(thumbnailUrl, { signal }),
    async fetchFeaturePage({ layerId, range }, cursor, signal) {
      const path = `/layers/${encodeURIComponent(layerId)}/features`;
      const params = { bbox: formatBbox(convertToExtent(range)), cursor: cursor ?? undefined };
      const page = await api.getJson(path, featurePageEnvelopeSchema, { params, signal });
      const features = page.features.filter(isFeature);
      const invalidFeatureCount = page.features.length - features.length;
      return {
        ...page,
        features,
        omittedFeatureCount: page.omittedFeatureCount + invalidFeatureCount,
      };
    },
    async fetchFeatureCount({ layerId, range }, signal) {
      const path = `/layers/${encodeURIComponent(layerId)}/count`;
      const params = { bbox: formatBbox(convertToExtent(range)) };
      return (await api.getJson(path, featureCountSchema, { params, signal })).featureCount;
    },
    async fetchObjectIds({ layerId, range }, signal) {
      const path = `/layers/${encodeURIComponent(layerId)}/ids`;
      const params = { bbox: formatBbox(convertToExtent(range)) };
      return (await api.getJson(path, objectIdListSchema, { params, signal })).objectIds;
    },
  };
}
