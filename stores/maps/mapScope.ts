import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEARBY_POLICY, type ViewPolicy } from '@/domain/layers/viewPolicy';
import { createDemoMapSource } from '@/repositories/maps/demoMapSource';
import { createPortalMapSource } from '@/repositories/maps/portalMapSource';

import type { AccountResources, AppResources } from '../resources';
import { startConnectivityMonitor } from './connectivityMonitor';
import { createDemoAnchorStore, type DemoAnchorStore } from './demoAnchorStore';
import { createLayerViewStore, type LayerViewStore } from './layerViewStore';
import { createMapQueries, MAP_QUERY_KEY, type MapQueries } from './mapQueries';
import { createMapResources } from './mapResources';
import { createPackageEstimator, type PackageEstimator } from './packageEstimator';
import { createPackageStore, type PackageStore } from './packageStore';
import { createWebMapStore, type WebMapStore } from './webMapStore';

/** The maps, features and offline packages of one account, or of the demo. */
export interface MapScope extends MapQueries, Pick<PackageEstimator, 'estimatePackage'> {
  demoAnchorStore: DemoAnchorStore;
  lastViewedMapStore: StoreApi<{ webMapId: string | null }>;
  packageStore: PackageStore;
  /** Every caller gets the same store for one map. */
  getWebMapStore(webMapId: string): WebMapStore;
  /** Shared too, so that the Camera opens with the features that AR has loaded. */
  getNearbyViewStore(webMapId: string): LayerViewStore;
  createLayerViewStore(webMapId: string, policy: ViewPolicy): LayerViewStore;
}

function memoizeByMapId<Value>(
  createValue: (webMapId: string) => Value,
): (webMapId: string) => Value {
  const valuesByMapId = new Map<string, Value>();
  return (webMapId) => {
    const value = valuesByMapId.get(webMapId) ?? createValue(webMapId);
    valuesByMapId.set(webMapId, value);
    return value;
  };
}

export async function createMapScope(
  app: AppResources,
  account: AccountResources,
): Promise<MapScope> {
  const { api, queryClient } = account;
  const demoAnchorStore = createDemoAnchorStore();
  const source = api
    ? createPortalMapSource(api)
    : createDemoMapSource(() => demoAnchorStore.getState().anchor);
  const resources = await createMapResources(app, account, source);
  const estimator = createPackageEstimator(resources);
  const packageStore = await createPackageStore(resources, estimator);
  const getWebMapStore = memoizeByMapId((webMapId) =>
    createWebMapStore(resources, { settingsStore: app.settingsStore, packageStore }, webMapId),
  );

  function createView(webMapId: string, policy: ViewPolicy): LayerViewStore {
    return createLayerViewStore(resources, getWebMapStore(webMapId), policy);
  }

  function refetchFailedQueries(): void {
    void queryClient.refetchQueries(
      {
        queryKey: [MAP_QUERY_KEY],
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      },
      { cancelRefetch: false },
    );
  }

  demoAnchorStore.subscribe(() => resources.emitEvent('demoAnchorChanged'));
  resources.watchEvent('retryDue', refetchFailedQueries);
  if (api) startConnectivityMonitor(resources, app.deviceStore);
  // The app may have been closed during a deletion. A failure leaves the rows for the next one.
  void Promise.allSettled([resources.features.deleteOrphanedFeatures()]);

  return {
    ...createMapQueries(resources, packageStore),
    estimatePackage: estimator.estimatePackage,
    demoAnchorStore,
    lastViewedMapStore: createStore<{ webMapId: string | null }>(() => ({ webMapId: null })),
    packageStore,
    getWebMapStore,
    getNearbyViewStore: memoizeByMapId((webMapId) => createView(webMapId, NEARBY_POLICY)),
    createLayerViewStore: createView,
  };
}
