import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Feature } from '@/contract/features';
import type { Extent } from '@/contract/geometry';
import { deriveInactiveState } from '@/domain/layers/deriveLayerState';
import type { LayerData, LayerState } from '@/domain/layers/layerData';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { createViewArea, type ViewArea, type ViewPolicy } from '@/domain/layers/viewPolicy';
import type { Unsubscribe } from '@/services/subscription';

import { haveSameItems } from './haveSameItems';
import { createLayerLoader, type LayerLoader, type LoadedLayer } from './layerLoader';
import type { MapResources } from './mapResources';
import type { WebMapStore } from './webMapStore';

export interface LayerViewState {
  /** Every layer of the map, in drawing order. Empty until the map is ready. */
  layers: LayerData[];
  isRefreshing: boolean;
  isOutsideDownloadedArea: boolean;
  /** Fetches the map and the features in view again. */
  refresh(): Promise<void>;
  retryLayer(layerId: string): void;
  setExtent(extent: Extent): void;
  /** Loads the layers until every caller has called its returned function. */
  openView(): Unsubscribe;
}

export type LayerViewStore = StoreApi<LayerViewState>;

const NO_FEATURES: readonly Feature[] = [];

function createLayerData(layer: MapLayer, loadedLayer: LoadedLayer | undefined): LayerData {
  const state: LayerState = loadedLayer?.state ??
    deriveInactiveState(layer) ?? { status: 'loading', fetchedAt: null };
  if (!loadedLayer || state.status === 'noAccess') return { layer, features: NO_FEATURES, state };
  // A transparent layer keeps its features, so that the opacity slider causes no rebuild.
  return {
    layer,
    features: loadedLayer.features,
    state: layer.opacity === 0 ? { status: 'hidden' } : state,
  };
}

function reuseLayerData(data: LayerData, previousData: LayerData | undefined): LayerData {
  if (!previousData || !shallow(data.state, previousData.state)) return data;
  return data.layer === previousData.layer && data.features === previousData.features
    ? previousData
    : data;
}

/** Is false when no layer is accessible. */
function areAccessibleLayersOutsideStoredArea(loaders: Iterable<LayerLoader>): boolean {
  let hasAccessibleLayer = false;
  for (const loader of loaders) {
    const { state, isOutsideStoredArea } = loader.getLoadedLayer();
    if (state.status === 'noAccess') continue;
    if (!isOutsideStoredArea) return false;
    hasAccessibleLayer = true;
  }
  return hasAccessibleLayer;
}

/** The features and state of each layer of a map, in the area being viewed. */
export function createLayerViewStore(
  resources: MapResources,
  webMapStore: WebMapStore,
  policy: ViewPolicy,
): LayerViewStore {
  const { watchEvent } = resources;
  const loaders = new Map<string, LayerLoader>();
  let area: ViewArea | null = null;
  let subscriptions: Unsubscribe[] = [];
  let referenceCount = 0;

  const store = createStore<LayerViewState>(() => ({
    layers: getMapLayers().map((layer) => createLayerData(layer, undefined)),
    isRefreshing: false,
    isOutsideDownloadedArea: false,
    refresh,
    retryLayer(layerId) {
      // A layer without a loader has no usable definition, which only the map can supply.
      void (loaders.get(layerId)?.refreshLayer() ?? webMapStore.getState().refreshMap());
    },
    setExtent,
    openView,
  }));

  function getMapLayers(): MapLayer[] {
    const { result } = webMapStore.getState();
    return result.status === 'ready' ? result.map.layers : [];
  }

  function deriveLayerData(layer: MapLayer, index: number): LayerData {
    const layerData = createLayerData(layer, loaders.get(layer.id)?.getLoadedLayer());
    return reuseLayerData(layerData, store.getState().layers[index]);
  }

  function setLayers(layers: LayerData[]): void {
    const previousState = store.getState();
    const isOutsideDownloadedArea = areAccessibleLayersOutsideStoredArea(loaders.values());
    if (!haveSameItems(layers, previousState.layers)) {
      store.setState({ layers, isOutsideDownloadedArea });
    } else if (isOutsideDownloadedArea !== previousState.isOutsideDownloadedArea) {
      store.setState({ isOutsideDownloadedArea });
    }
  }

  function publishLayers(): void {
    setLayers(getMapLayers().map(deriveLayerData));
  }

  /** Deriving every layer for each loader's change would make a map's load time quadratic. */
  function publishLayer(layerId: string): void {
    const { layers } = store.getState();
    setLayers(
      layers.map((data, index) =>
        data.layer.id === layerId ? deriveLayerData(data.layer, index) : data,
      ),
    );
  }

  function closeLoader(layerId: string): void {
    loaders.get(layerId)?.close();
    loaders.delete(layerId);
  }

  /** Gives every visible, available layer a loader, and no other layer. */
  function syncLoaders(): void {
    const activeLayers = getMapLayers().filter(
      (layer) => referenceCount > 0 && !deriveInactiveState(layer),
    );
    const activeIds = new Set(activeLayers.map(({ id }) => id));
    [...loaders.keys()].filter((layerId) => !activeIds.has(layerId)).forEach(closeLoader);
    for (const { id: layerId, webMapId } of activeLayers) {
      if (area === null || loaders.has(layerId)) continue;
      const onChange = (): void => publishLayer(layerId);
      const options = { webMapId, layerId, policy, initialArea: area, onChange };
      loaders.set(layerId, createLayerLoader(resources, options));
    }
    publishLayers();
  }

  function restartLoaders(): void {
    [...loaders.keys()].forEach(closeLoader);
    syncLoaders();
  }

  function reloadLayers(): void {
    loaders.forEach((loader) => void loader.reloadLayer());
  }

  async function refreshLayers(): Promise<void> {
    await Promise.all([...loaders.values()].map((loader) => loader.refreshLayer()));
  }

  function setExtent(extent: Extent): void {
    const nextArea = replaceEqualDeep(area, createViewArea(extent));
    if (nextArea === area) return;
    area = nextArea;
    loaders.forEach((loader) => loader.setArea(nextArea));
    syncLoaders();
  }

  async function refresh(): Promise<void> {
    if (store.getState().isRefreshing) return;
    store.setState({ isRefreshing: true });
    // The map comes first: it decides which layers exist, and renews the backend's filters.
    await webMapStore.getState().refreshMap();
    await refreshLayers();
    store.setState({ isRefreshing: false });
  }

  function startLoading(): void {
    subscriptions = [
      webMapStore.subscribe(syncLoaders),
      watchEvent('accessChanged', publishLayers),
      watchEvent('connectivityChanged', refreshLayers),
      watchEvent('packagesChanged', reloadLayers),
      watchEvent('demoAnchorChanged', restartLoaders),
      watchEvent('retryDue', () => loaders.forEach((loader) => loader.revalidateLayer())),
      watchEvent('snapshotSaved', (layerId) => void loaders.get(layerId)?.readStorage()),
      webMapStore.getState().retainMap(),
    ];
    syncLoaders();
  }

  function openView(): Unsubscribe {
    if (referenceCount++ === 0) startLoading();
    return () => {
      if (--referenceCount > 0) return;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      area = null;
      syncLoaders();
    };
  }

  return store;
}
