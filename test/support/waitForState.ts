import type { StoreApi } from 'zustand/vanilla';

import type { LayerData } from '@/domain/layers/layerData';
import type { OfflinePackage } from '@/domain/offline/offlinePackage';
import type { LayerViewStore } from '@/stores/maps/layerViewStore';
import type { PackageStore } from '@/stores/maps/packageStore';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Resolves with the first state of `store`, the current one included, that `isExpected` accepts. */
export function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<State> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Timed out in the state ${JSON.stringify(store.getState())}`));
    }, timeoutMs);

    function checkState(state: State): void {
      if (!isExpected(state)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    }

    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

export async function waitForLoadedLayers(view: LayerViewStore): Promise<LayerData[]> {
  const viewState = await waitForState(
    view,
    ({ layers }) => layers.length > 0 && layers.every(({ state }) => state.status !== 'loading'),
  );
  return viewState.layers;
}

export async function waitForDownloads(
  store: PackageStore,
  timeoutMs?: number,
): Promise<OfflinePackage[]> {
  const isPending = ({ status }: OfflinePackage) => status === 'queued' || status === 'downloading';
  return (await waitForState(store, ({ packages }) => !packages.some(isPending), timeoutMs))
    .packages;
}
