import type { MapPage, WebMapRef } from '@/contract/maps';

import { summarizePackages, type OfflinePackage, type PackageSummary } from './offlinePackage';

export interface LibraryMap extends WebMapRef {
  /** Whether the map has a complete offline copy. */
  isOffline: boolean;
  packageSummary: PackageSummary | null;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the maps whose title has every word of `searchText`, ignoring case and accents. */
export function filterMapsByTitle(maps: WebMapRef[], searchText: string): WebMapRef[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return maps.filter((map) => {
    const title = normalizeSearchText(map.title);
    return words.every((word) => title.includes(word));
  });
}

export interface LibrarySources {
  searchText: string;
  downloadedMaps: WebMapRef[];
  /** The pages that the portal has delivered without a search text. */
  unfilteredPages: MapPage[];
  /** Null while the portal has not answered. */
  resultPages: MapPage[] | null;
  /** Whether `resultPages` answer an earlier search text. */
  isResultOutdated: boolean;
}

/** The portal matches only whole words, so the maps known on the device are searched too. */
export function selectListedMaps(sources: LibrarySources): WebMapRef[] {
  const { searchText, downloadedMaps, unfilteredPages, resultPages } = sources;
  const results = resultPages?.flatMap(({ maps }) => maps);
  if (searchText === '') return results ?? downloadedMaps;
  const knownMaps = [...downloadedMaps, ...unfilteredPages.flatMap(({ maps }) => maps)];
  const matches = filterMapsByTitle(knownMaps, searchText);
  if (!results || (sources.isResultOutdated && matches.length > 0)) return matches;
  return [...matches, ...results];
}

/** Each new page lists all the earlier maps again, and few of them have a package. */
const onlineMapsByRef = new WeakMap<WebMapRef, LibraryMap>();

function createLibraryMap(map: WebMapRef, packages: OfflinePackage[]): LibraryMap {
  return {
    ...map,
    isOffline: packages.some(({ copy }) => copy !== null),
    packageSummary: summarizePackages(packages),
  };
}

function getOnlineMap(map: WebMapRef): LibraryMap {
  const cachedMap = onlineMapsByRef.get(map);
  if (cachedMap) return cachedMap;
  const libraryMap = createLibraryMap(map, []);
  onlineMapsByRef.set(map, libraryMap);
  return libraryMap;
}

/** Lists each map once: an edit between two page requests can repeat a map on the later page. */
export function createLibraryMaps(maps: WebMapRef[], packages: OfflinePackage[]): LibraryMap[] {
  const packagesByMapId = new Map<string, OfflinePackage[]>();
  for (const offlinePackage of packages) {
    const { webMapId } = offlinePackage;
    packagesByMapId.set(webMapId, [...(packagesByMapId.get(webMapId) ?? []), offlinePackage]);
  }
  const mapsById = new Map<string, LibraryMap>();
  for (const map of maps) {
    const mapPackages = packagesByMapId.get(map.id);
    mapsById.set(map.id, mapPackages ? createLibraryMap(map, mapPackages) : getOnlineMap(map));
  }
  return [...mapsById.values()];
}
