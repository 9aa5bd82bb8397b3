import type { BasemapService } from '@/services/basemap/basemapService';

/** The Google Maps SDK does not run in a browser, so the preview shows `FallbackMap`. */
export function createBasemapStandIn(): BasemapService {
  return { Basemap: null };
}
