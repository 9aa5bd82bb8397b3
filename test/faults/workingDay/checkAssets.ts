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

function selectAssetsIn(assets: Asset[], interval: Interval): Asset[] {
  return assets.filter(({ westM, eastM }) => westM <= interval.eastM && eastM >= interval.westM);
}

function hasObjectId(assets: Asset[], objectId: number): boolean {
  return assets.some((asset) => asset.objectId === objectId);
}

/**
 * Returns how the portal's history contradicts `claim`. An asset that is in the interval in every
 * revision since `fetchedAt` must be present, even if it has moved. A version of an asset that none
 * of them holds must be absent.
 */
export function listViolations({ layer, features, interval, fetchedAt }: CompletenessClaim) {
  const fetchedAtMs = fetchedAt === null ? Infinity : Date.parse(fetchedAt);
  // When no revision matches, the index -1 selects the current one.
  const firstIndex = layer.revisions.findIndex(
    ({ lastDeviceTimeMs }) => lastDeviceTimeMs >= fetchedAtMs,
  );
  const revisions = layer.revisions
    .slice(firstIndex)
    .map(({ assets }) => selectAssetsIn(assets, interval));
  const requiredAssets = revisions[0].filter(({ objectId }) =>
    revisions.every((assets) => hasObjectId(assets, objectId)),
  );
  const allowedVersions = revisions.flat().map(formatAsset);
  const actualAssets = selectAssetsIn(features.map(convertToAsset), interval);
  return [
    ...requiredAssets
      .filter(({ objectId }) => !hasObjectId(actualAssets, objectId))
      .map((asset) => `missing: ${formatAsset(asset)}`),
    ...actualAssets
      .map(formatAsset)
      .filter(
        (version, index, versions) =>
          !allowedVersions.includes(version) || versions.indexOf(version) < index,
      )
      .map((version) => `unexpected: ${version}`),
  ];
}
