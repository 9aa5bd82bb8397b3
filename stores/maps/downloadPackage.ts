import type { Layer } from '@/contract/layers';
import type { WebMap } from '@/contract/maps';
import { readMapVersion } from '@/domain/offline/mapVersion';
import { checkFreeStorage, sumSizes, type PackageRefusal } from '@/domain/offline/packageLimits';
import { hasErrorCode } from '@/lib/api/apiError';
import type { StoredPart } from '@/repositories/maps/downloadRepository';

import { fetchWebMap } from './fetchWebMap';
import { LayerError } from './layerError';
import type { MapResources } from './mapResources';
import type { PackageEstimator, PackagePart, PackageSelection } from './packageEstimator';
import { verifyAdjacentParts } from './verifyAdjacentParts';

/** Progress reaches 1 only when the copy is complete, even if more features arrive than counted. */
const MAX_PROGRESS = 0.99;

interface DownloadJob extends PackageSelection {
  webMapId: string;
  copyId: number;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

interface KeyedPart extends PackagePart {
  partKey: string;
}

/** The key changes with any edit, so pages from before and after an edit are never joined. */
function addPartKey(map: WebMap, part: PackagePart): KeyedPart {
  const { layer, range } = part;
  return {
    ...part,
    partKey: JSON.stringify([layer.id, range.west, map.modified, layer.lastEditedAt]),
  };
}

/** Deletes the stored parts that are not among `parts`, and returns the others by key. */
async function pruneStoredParts(
  { downloads, features }: MapResources,
  copyId: number,
  parts: KeyedPart[],
): Promise<Map<string, StoredPart>> {
  const partKeys = new Set(parts.map(({ partKey }) => partKey));
  const keptParts = new Map<string, StoredPart>();
  for (const storedPart of await downloads.listParts(copyId)) {
    if (partKeys.has(storedPart.partKey)) keptParts.set(storedPart.partKey, storedPart);
    else await downloads.deletePart(copyId, storedPart.partKey);
  }
  await features.deleteOrphanedFeatures();
  return keptParts;
}

/** Holds one page in memory at a time. */
async function downloadPart(
  { source, downloads, getIsoTime }: MapResources,
  { webMapId, copyId, signal }: DownloadJob,
  { layer, range, featureCount, partKey, startCursor }: KeyedPart & { startCursor: string | null },
  onPageSaved: (featureCount: number) => void,
): Promise<void> {
  const header = { webMapId, layerId: layer.id, range, fetchedAt: getIsoTime() };
  const portalCount = layer.lastEditedAt === null ? featureCount : null;

  async function handleFailure(error: unknown): Promise<never> {
    // A newer backend may reject the stored cursor. The next attempt then starts the part again.
    if (hasErrorCode(error, 'invalidParameter')) await downloads.deletePart(copyId, partKey);
    throw new LayerError(layer, error);
  }

  let cursor = startCursor;
  do {
    const page = await source.fetchFeaturePage(header, cursor, signal).catch(handleFailure);
    await downloads.savePage({ copyId, partKey, portalCount }, header, page);
    onPageSaved(page.features.length);
    cursor = page.nextCursor;
  } while (cursor !== null);
}

/** A thumbnail that the portal cannot deliver is no reason to withhold the map. */
async function fetchThumbnail(
  { source }: MapResources,
  { thumbnailUrl }: WebMap,
  signal: AbortSignal,
): Promise<string | null> {
  try {
    return thumbnailUrl === null ? null : await source.fetchThumbnail(thumbnailUrl, signal);
  } catch (error) {
    if (hasErrorCode(error, 'cancelled', 'unreachable')) throw error;
    return null;
  }
}

async function completeCopy(
  resources: MapResources,
  { copyId, signal }: DownloadJob,
  map: WebMap,
  parts: PackagePart[],
): Promise<void> {
  const thumbnailUri = await fetchThumbnail(resources, map, signal);
  const storedParts = await resources.downloads.listParts(copyId);
  const downloadedLayers = new Set(parts.map(({ layer }) => layer));
  const missingLayers = map.layers.filter(
    (layer) => layer.status !== 'unsupported' && !downloadedLayers.has(layer),
  );

  function isDenied({ id, status }: Layer): boolean {
    return status === 'noAccess' || resources.access.isDenied(id);
  }

  const manifest = {
    ...sumSizes(storedParts),
    createdAt: storedParts.at(0)?.fetchedAt ?? resources.getIsoTime(),
    version: readMapVersion(map),
    deniedLayerNames: missingLayers.filter(isDenied).map(({ name }) => name),
    unavailableLayerNames: missingLayers
      .filter((layer) => !isDenied(layer))
      .map(({ name }) => name),
  };
  await resources.downloads.completeCopy(copyId, {
    manifest,
    layers: [...downloadedLayers],
    thumbnailUri,
  });
}

/** Fills a pending copy, from wherever an earlier attempt stopped, and makes it the package's copy. */
export async function downloadPackage(
  resources: MapResources,
  estimator: PackageEstimator,
  job: DownloadJob,
): Promise<PackageRefusal | null> {
  const record = await fetchWebMap(resources, job.webMapId, job.signal);
  // Browsing tolerates a map that could not be stored; a package is unusable without it.
  await resources.webMaps.saveWebMap(record);
  const { map } = record;
  const parts = (await estimator.estimateParts(map, job, job.signal)).map((part) =>
    addPartKey(map, part),
  );
  const storedParts = await pruneStoredParts(resources, job.copyId, parts);

  const expectedSize = sumSizes(parts);
  const storedSize = sumSizes([...storedParts.values()]);
  const refusal = checkFreeStorage(
    expectedSize.byteCount - storedSize.byteCount,
    await resources.getFreeBytes(),
  );
  if (refusal) return refusal;

  let savedFeatureCount = 0;
  function addProgress(featureCount: number): void {
    savedFeatureCount += featureCount;
    job.onProgress(
      Math.min(MAX_PROGRESS, savedFeatureCount / Math.max(expectedSize.featureCount, 1)),
    );
  }

  addProgress(storedSize.featureCount);
  for (const part of parts) {
    const storedPart = storedParts.get(part.partKey);
    if (storedPart?.nextCursor === null) continue;
    await downloadPart(
      resources,
      job,
      { ...part, startCursor: storedPart?.nextCursor ?? null },
      addProgress,
    );
  }
  await verifyAdjacentParts(resources, job.copyId, job.signal);
  await completeCopy(resources, job, map, parts);
  return null;
}
