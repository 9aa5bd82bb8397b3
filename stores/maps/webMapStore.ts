import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Layer } from '@/contract/layers';
import type { WebMapRef } from '@/contract/maps';
import type { LayerOverrides, MapLayer } from '@/domain/layers/mapLayer';
import { addRemovedLayers, hasTransientFailure } from '@/domain/layers/mergeLayerDefinitions';
import { ApiError, isTransientError } from '@/lib/api/apiError';
import type { WebMapRecord } from '@/repositories/maps/webMapRepository';
import type { Unsubscribe } from '@/services/subscription';

import type { SettingsStore } from '../settingsStore';
import { fetchWebMap } from './fetchWebMap';
import { createLayerSettingsCache } from './layerSettingsCache';
import type { MapResources } from './mapResources';
import type { PackageStore } from './packageStore';

/** A screen that opens on a map fetched less than this long ago does not fetch it again. */
const FRESH_DURATION_MS = 60_000;

export interface ConfiguredWebMap extends WebMapRef {
  layers: MapLayer[];
}

export type WebMapLoadResult =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'unavailableOffline' }
  | { status: 'ready'; map: ConfiguredWebMap; fetchedAt: string };

export interface WebMapState {
  result: WebMapLoadResult;
  /** Keeps the map loaded and current until the returned function is called. */
  retainMap(): Unsubscribe;
  /** Fetches the map again. A failure is shown, and leaves the stored map in place. */
  refreshMap(): Promise<void>;
  updateLayer(layerId: string, changes: LayerOverrides): void;
}

export type WebMapStore = StoreApi<WebMapState>;

/** What is known about the map from its first `retainMap` to its last release. */
interface LoadState {
  subscriptions: Unsubscribe[];
  hasReadStorage: boolean;
  record: WebMapRecord | null;
  /** Layers that a package holds and the current definition lacks, or lists as failed. */
  removedLayers: Layer[];
  confirmedAtMs: number | null;
  activeLoad: AbortController | null;
  error: unknown;
}

function createLoadState(): LoadState {
  return {
    subscriptions: [],
    hasReadStorage: false,
    record: null,
    removedLayers: [],
    confirmedAtMs: null,
    activeLoad: null,
    error: null,
  };
}

export function createWebMapStore(
  resources: MapResources,
  { settingsStore, packageStore }: { settingsStore: SettingsStore; packageStore: PackageStore },
  webMapId: string,
): WebMapStore {
  const { access, packages, webMaps, isOnline, watchEvent } = resources;
  const layerSettings = createLayerSettingsCache(resources, settingsStore, webMapId);
  let loadState = createLoadState();
  let referenceCount = 0;

  const store = createStore<WebMapState>(() => ({
    result: { status: 'loading' },
    retainMap,
    refreshMap,
    updateLayer(layerId, changes) {
      layerSettings.updateOverrides(layerId, changes);
      publishResult();
    },
  }));

  function deriveResult(): WebMapLoadResult {
    const { record, error, confirmedAtMs } = loadState;
    if (!loadState.hasReadStorage) {
      return error ? { status: 'error', error } : { status: 'loading' };
    }
    const isDownloaded = packageStore.getState().downloadedMaps.some(({ id }) => id === webMapId);
    // A map that is already open keeps working from the browsing cache when the network drops.
    const canOpen = isOnline() || isDownloaded || confirmedAtMs !== null;
    if (!record || !canOpen || access.isDenied(webMapId)) {
      if (!isOnline()) return { status: 'unavailableOffline' };
      return error ? { status: 'error', error } : { status: 'loading' };
    }
    const removedLayers = isOnline() && !error ? [] : loadState.removedLayers;
    const layers = addRemovedLayers(record.map.layers, removedLayers).map(
      layerSettings.applyOverrides,
    );
    return { status: 'ready', map: { ...record.map, layers }, fetchedAt: record.fetchedAt };
  }

  /** Unchanged layers keep their identity, so the scene does not rebuild them. */
  function publishResult(): void {
    store.setState(({ result }) => ({ result: replaceEqualDeep(result, deriveResult()) }));
  }

  async function readStorage(target: LoadState): Promise<void> {
    const [record] = await Promise.all([
      webMaps.readWebMap(webMapId),
      layerSettings.loadOverrides(),
    ]);
    target.record ??= record;
    await readRemovedLayers(target);
    target.hasReadStorage = true;
    publishResult();
  }

  async function readRemovedLayers(target: LoadState): Promise<void> {
    const layers = target.record?.map.layers ?? [];
    const layerIds = layers.filter(({ status }) => status !== 'failed').map(({ id }) => id);
    target.removedLayers = await packages.readRemovedLayers(webMapId, layerIds);
  }

  async function loadDefinition(target: LoadState, signal: AbortSignal): Promise<void> {
    if (!target.hasReadStorage) await readStorage(target);
    if (isOnline()) await fetchWebMap(resources, webMapId, signal);
    await readRemovedLayers(target);
  }

  /** Cancels an earlier load, which may be waiting on a network that has since changed. */
  async function loadMap(): Promise<void> {
    const target = loadState;
    target.activeLoad?.abort();
    target.activeLoad = new AbortController();
    const { signal } = target.activeLoad;
    const [outcome] = await Promise.allSettled([loadDefinition(target, signal)]);
    if (signal.aborted) return;
    target.activeLoad = null;
    target.error = outcome.status === 'rejected' ? outcome.reason : null;
    publishResult();
  }

  async function refreshMap(): Promise<void> {
    await loadMap();
    const error = isOnline()
      ? loadState.error
      : new ApiError('unreachable', 'The device is offline');
    if (error) resources.showError(error);
  }

  function acceptRecord(record: WebMapRecord): void {
    if (record.map.id !== webMapId) return;
    Object.assign(loadState, { record, error: null, confirmedAtMs: resources.getMonotonicMs() });
    publishResult();
  }

  function retryAfterFailure(): void {
    const hasFailedLayer = loadState.record?.map.layers.some(hasTransientFailure);
    if (!loadState.activeLoad && (hasFailedLayer || isTransientError(loadState.error))) {
      void loadMap();
    }
  }

  function startSubscriptions(): void {
    loadState.subscriptions = [
      settingsStore.subscribe(publishResult),
      watchEvent('accessChanged', publishResult),
      watchEvent('packagesChanged', publishResult),
      watchEvent('connectivityChanged', publishResult),
      watchEvent('connectivityChanged', loadMap),
      watchEvent('webMapFetched', acceptRecord),
      watchEvent('retryDue', retryAfterFailure),
    ];
  }

  function retainMap(): Unsubscribe {
    if (referenceCount++ === 0) startSubscriptions();
    const ageMs = resources.getMonotonicMs() - (loadState.confirmedAtMs ?? -Infinity);
    if (!loadState.activeLoad && ageMs > FRESH_DURATION_MS) void loadMap();
    return () => {
      if (--referenceCount > 0) return;
      loadState.subscriptions.forEach((unsubscribe) => unsubscribe());
      loadState.activeLoad?.abort();
      loadState = createLoadState();
      publishResult();
    };
  }

  return store;
}
