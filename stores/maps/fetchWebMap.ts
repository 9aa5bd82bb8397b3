import { mergeLayerDefinitions } from '@/domain/layers/mergeLayerDefinitions';
import type { WebMapRecord } from '@/repositories/maps/webMapRepository';

import type { MapResources } from './mapResources';

/** Fetches the map's current definition, stores it and announces it to the other stores. */
export async function fetchWebMap(
  resources: MapResources,
  webMapId: string,
  signal?: AbortSignal,
): Promise<WebMapRecord> {
  const { source, webMaps } = resources;
  const map = await source.fetchWebMap(webMapId, signal);
  const hasFailedLayer = map.layers.some(({ status }) => status === 'failed');
  const storedRecord = hasFailedLayer ? await webMaps.readWebMap(webMapId) : null;
  const layers = mergeLayerDefinitions(map.layers, storedRecord?.map.layers ?? []);
  const record = { map: { ...map, layers }, fetchedAt: resources.getIsoTime() };
  // A full disk must not stop the map from opening.
  if (!source.isBundled) await Promise.allSettled([webMaps.saveWebMap(record)]);
  resources.emitEvent('webMapFetched', record);
  return record;
}
