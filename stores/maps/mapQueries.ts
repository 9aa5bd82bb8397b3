import type { Feature } from '@/contract/features';
import type { MapPage, WebMapRef } from '@/contract/maps';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { convertToTileRanges, WORLD_RANGE } from '@/domain/tiles/tileRange';

import type { MapResources } from './mapResources';
import type { PackageStore } from './packageStore';

const SAMPLE_FEATURE_COUNT = 200;

/** The first element of the query keys that are fetched again when the network returns. */
export const MAP_QUERY_KEY = 'maps';

/** One-time reads, whose results the hooks keep in the query cache. */
export interface MapQueries {
  fetchLibraryPage(
    searchText: string,
    cursor: string | null,
    signal?: AbortSignal,
  ): Promise<MapPage>;
  /** Returns a data URI. A downloaded map needs no request. */
  loadThumbnail(
    map: Pick<WebMapRef, 'id' | 'thumbnailUrl'>,
    signal?: AbortSignal,
  ): Promise<string | null>;
  /** Returns some stored features of the layer, or else the first that the portal has. */
  loadSampleFeatures(
    layer: Pick<MapLayer, 'id' | 'webMapId'>,
    signal?: AbortSignal,
  ): Promise<Feature[]>;
  readStoredByteCount(): Promise<number>;
}

export function createMapQueries(
  { source, access, features, packages, webMaps, isOnline }: MapResources,
  packageStore: PackageStore,
): MapQueries {
  return {
    async fetchLibraryPage(searchText, cursor, signal) {
      const page = await source.fetchMapPage(searchText, cursor, signal);
      await packageStore.getState().recordListedMaps(page.maps);
      return page;
    },
    async loadThumbnail({ id, thumbnailUrl }, signal) {
      if (thumbnailUrl === null) return null;
      return (await packages.readThumbnail(id)) ?? source.fetchThumbnail(thumbnailUrl, signal);
    },
    async loadSampleFeatures({ id: layerId, webMapId }, signal) {
      if (access.isDenied(layerId)) return [];
      const storedFeatures = await features.readSampleFeatures(layerId, SAMPLE_FEATURE_COUNT);
      if (storedFeatures.length > 0 || !isOnline()) return storedFeatures;
      // Some servers cannot project the whole world into a layer's local coordinate system.
      const extent = (await webMaps.readWebMap(webMapId))?.map.extent;
      const range = extent ? convertToTileRanges(extent)[0] : WORLD_RANGE;
      const page = await source.fetchFeaturePage({ layerId, range }, null, signal);
      return page.features.slice(0, SAMPLE_FEATURE_COUNT);
    },
    readStoredByteCount: packages.readStoredByteCount,
  };
}
