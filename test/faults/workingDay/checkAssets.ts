import type { Feature } from '@/contract/features';

import {
  convertToAsset,
  formatAsset,
  type Asset,
  type Interval,
  type PublishedLayer,
} from './portalModel';

/** What the app says about some features: they are all that `interval` held at `fetchedAt`. */
export interface CompletenessClaim {
  layer: PublishedLayer;
  features: readonly Feature[];
  interval: Interval;
  /** Null claims that they are what the portal holds now. */
  fetchedAt: string | null;
}

function listAssetsIn(assets: Asset[], interval: Interval): string[] {
  return assets
    .filter(({ westM, eastM }) => westM <= interval.eastM && eastM >= interval.westM)
    .map(formatAsset);
}

/**
 * Returns how the portal's history contradicts `claim`. An asset that every revision since
 * `fetchedAt` holds must be present, and one that none of them holds must be absent.
 */
export function listViolations({ layer, features, interval, fetchedAt }: CompletenessClaim) {
  const fetchedAtMs = fetchedAt === null ? Infinity : Date.parse(fetchedAt);
  // When no revision matches, the index -1 selects the current one.
  const firstIndex = layer.revisions.findIndex(
    ({ lastDeviceTimeMs }) => lastDeviceTimeMs >= fetchedAtMs,
  );
  const revisions = layer.revisions
    .slice(firstIndex)
    .map(({ assets }) => listAssetsIn(assets, interval));
  const requiredAssets = revisions[0].filter((asset) =>
    revisions.every((assets) => assets.includes(asset)),
  );
  const allowedAssets = revisions.flat();
  const actualAssets = listAssetsIn(features.map(convertToAsset), interval);
  return [
    ...requiredAssets
      .filter((asset) => !actualAssets.includes(asset))
      .map((asset) => `missing: ${asset}`),
    ...actualAssets
      .filter(
        (asset, index) => !allowedAssets.includes(asset) || actualAssets.indexOf(asset) < index,
      )
      .map((asset) => `unexpected: ${asset}`),
  ];
}
