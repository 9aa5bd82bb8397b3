import createLimiter from 'p-limit';

import type { Extent } from '@/contract/geometry';
import type { Layer } from '@/contract/layers';
import type { WebMap } from '@/contract/maps';
import { hasTransientFailure } from '@/domain/layers/mergeLayerDefinitions';
import {
  checkFreeStorage,
  sumSizes,
  type PackageRefusal,
  type PackageSize,
} from '@/domain/offline/packageLimits';
import { convertToTileRanges, type TileRange } from '@/domain/tiles/tileRange';
import { ApiError, hasErrorCode } from '@/lib/api/apiError';
import { encodeFeatures } from '@/repositories/maps/featureRows';
import type { FeatureQuery } from '@/repositories/maps/mapSource';

import { fetchWebMap } from './fetchWebMap';
import { LayerError } from './layerError';
import type { MapResources } from './mapResources';

const MAX_CONCURRENT_REQUEST_COUNT = 4;
const MIN_SAMPLE_COUNT = 30;
const MAX_STORED_SAMPLE_COUNT = 300;

/** One query of a package, with its estimated size. */
export interface PackagePart extends PackageSize {
  layer: Layer;
  range: TileRange;
}

export interface PackageEstimate extends PackageSize {
  refusal: PackageRefusal | null;
  excludedLayerNames: string[];
}

export interface PackageSelection {
  extent: Extent;
  excludedLayerIds: string[];
}

/** Both methods reject with a `LayerError` when one layer cannot be downloaded. */
export interface PackageEstimator {
  /** Failing layers that the user chose to download without. A download stores its own list. */
  excludedLayerIds: Set<string>;
  /** Includes hidden layers. Leaves out unsupported, denied, permanently failed and excluded ones. */
  estimateParts(
    map: WebMap,
    selection: PackageSelection,
    signal?: AbortSignal,
  ): Promise<PackagePart[]>;
  /** Checks the free storage too. */
  estimatePackage(webMapId: string, extent: Extent, signal?: AbortSignal): Promise<PackageEstimate>;
}

function listIncludedLayers({ layers }: WebMap, { excludedLayerIds }: PackageSelection): Layer[] {
  return layers.filter(({ id }) => !excludedLayerIds.includes(id));
}

/** Multiplies each layer's feature count by the mean stored size of a sample of its features. */
export function createPackageEstimator(resources: MapResources): PackageEstimator {
  const { source, features, webMaps } = resources;
  const samplesByLayerId = new Map<string, { requiredCount: number; size: PackageSize }>();
  const excludedLayerIds = new Set<string>();

  async function measureSample(
    query: FeatureQuery,
    featureCount: number,
    signal?: AbortSignal,
  ): Promise<PackageSize> {
    const { layerId } = query;
    const requiredCount = Math.min(featureCount, MIN_SAMPLE_COUNT);
    const knownSample = samplesByLayerId.get(layerId);
    if (knownSample && knownSample.requiredCount >= requiredCount) return knownSample.size;

    let sample = await features.readSampleFeatures(layerId, MAX_STORED_SAMPLE_COUNT);
    if (sample.length < requiredCount) {
      sample = (await source.fetchFeaturePage(query, null, signal)).features;
    }
    const size = { featureCount: sample.length, byteCount: encodeFeatures(sample).byteCount };
    samplesByLayerId.set(layerId, { requiredCount, size });
    return size;
  }

  async function estimatePart(
    layer: Layer,
    range: TileRange,
    signal?: AbortSignal,
  ): Promise<PackagePart | null> {
    try {
      const query = { layerId: layer.id, range };
      const featureCount = await source.fetchFeatureCount(query, signal);
      const sample = await measureSample(query, featureCount, signal);
      const byteCount = Math.round(
        (featureCount * sample.byteCount) / Math.max(sample.featureCount, 1),
      );
      return { layer, range, featureCount, byteCount };
    } catch (error) {
      if (hasErrorCode(error, 'noAccess')) return null;
      throw new LayerError(layer, error);
    }
  }

  async function estimateParts(
    map: WebMap,
    selection: PackageSelection,
    signal?: AbortSignal,
  ): Promise<PackagePart[]> {
    const layers = listIncludedLayers(map, selection);
    const failedLayer = layers.find(hasTransientFailure);
    if (failedLayer) {
      const cause = new ApiError('upstreamFailed', `statusReason is ${failedLayer.statusReason}`);
      throw new LayerError(failedLayer, cause);
    }
    const enqueue = createLimiter(MAX_CONCURRENT_REQUEST_COUNT);
    const ranges = convertToTileRanges(selection.extent);
    const requests = layers
      .filter(({ status }) => status === 'available')
      .flatMap((layer) => ranges.map((range) => enqueue(() => estimatePart(layer, range, signal))));
    const parts = await Promise.all(requests).finally(enqueue.clearQueue);
    return parts.filter((part) => part !== null);
  }

  return {
    excludedLayerIds,
    estimateParts,
    async estimatePackage(webMapId, extent, signal) {
      const selection = { extent, excludedLayerIds: [...excludedLayerIds] };
      let record = await webMaps.readWebMap(webMapId);
      if (!record || listIncludedLayers(record.map, selection).some(hasTransientFailure)) {
        record = await fetchWebMap(resources, webMapId, signal);
      }
      const size = sumSizes(await estimateParts(record.map, selection, signal));
      return {
        ...size,
        refusal: checkFreeStorage(size.byteCount, await resources.getFreeBytes()),
        excludedLayerNames: record.map.layers
          .filter(({ id }) => excludedLayerIds.has(id))
          .map(({ name }) => name),
      };
    },
  };
}
