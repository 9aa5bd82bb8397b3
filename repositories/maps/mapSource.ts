import type { FeaturePage } from '@/contract/features';
import type { MapPage, WebMap } from '@/contract/maps';
import type { TileRange } from '@/domain/tiles/tileRange';

export interface FeatureQuery {
  layerId: string;
  range: TileRange;
}

/** Where an account's maps come from: its portal, or the demo's bundled sample. */
export interface MapSource {
  /** A bundled source needs no network, and its features are not worth storing. */
  isBundled: boolean;
  fetchMapPage(searchText: string, cursor: string | null, signal?: AbortSignal): Promise<MapPage>;
  fetchWebMap(webMapId: string, signal?: AbortSignal): Promise<WebMap>;
  /** Returns a data URI. */
  fetchThumbnail(thumbnailUrl: string, signal?: AbortSignal): Promise<string>;
  fetchFeaturePage(
    query: FeatureQuery,
    cursor: string | null,
    signal?: AbortSignal,
  ): Promise<FeaturePage>;
  fetchFeatureCount(query: FeatureQuery, signal?: AbortSignal): Promise<number>;
  fetchObjectIds(query: FeatureQuery, signal?: AbortSignal): Promise<number[]>;
}
