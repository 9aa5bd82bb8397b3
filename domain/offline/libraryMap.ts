import type { WebMapRef } from '@/contract/maps';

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

/** Lists each map once: an edit between two page requests can repeat a map on the later page. */
export function createLibraryMaps(maps: WebMapRef[], packages: OfflinePackage[]): LibraryMap[] {
  const packagesByMapId = new Map<string, OfflinePackage[]>();
  for (const offlinePackage of packages) {
    const { webMapId } = offlinePackage;
    packagesByMapId.set(webMapId, [...(packagesByMapId.get(webMapId) ?? []), offlinePackage]);
  }
  const mapsById = new Map(maps.map((map) => [map.id, map]));
  return [...mapsById.values()].map((map) => {
    const mapPackages = packagesByMapId.get(map.id) ?? [];
    return {
      ...map,
      isOffline: mapPackages.some(({ copy }) => copy !== null),
      packageSummary: summarizePackages(mapPackages),
    };
  });
}
