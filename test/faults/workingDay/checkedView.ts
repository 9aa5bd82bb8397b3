import { EXTENT_POLICY } from '@/domain/layers/viewPolicy';
import type { LayerViewState, LayerViewStore } from '@/stores/maps/layerViewStore';
import type { MapScope } from '@/stores/maps/mapScope';
import { buildNearbyExtent } from '@/test/support/mapFixture';

import { listViolations } from './checkAssets';
import type { PublishedMap } from './portalModel';

const VIEW_RADIUS_M = 200;

/** An open AR or 2D screen. Every state that it publishes is compared with the portal's history. */
export interface CheckedView {
  map: PublishedMap;
  store: LayerViewStore;
  kind: 'AR' | '2D';
  /** Returns how the current state differs from what the portal holds now. */
  listDifferences(): string[];
  moveView(centerM: number): void;
  closeView(): void;
}

interface CheckedViewOptions extends Pick<CheckedView, 'map' | 'kind'> {
  initialCenterM: number;
  /** Collects the failures, because an exception in a listener would change the app's behaviour. */
  violations: Set<string>;
}

export function openCheckedView(
  maps: MapScope,
  { map, kind, initialCenterM, violations }: CheckedViewOptions,
): CheckedView {
  const store =
    kind === 'AR'
      ? maps.getNearbyViewStore(map.id)
      : maps.createLayerViewStore(map.id, EXTENT_POLICY);
  let centerM = initialCenterM;

  function compareLayers({ layers }: LayerViewState, mustBeCurrent: boolean): string[] {
    return layers.flatMap(({ layer, features, state }) => {
      if (state.status !== 'complete' && state.status !== 'cached') return [];
      return listViolations({
        layer: map.layers.find(({ name }) => name === layer.name)!,
        features,
        interval: { westM: centerM - VIEW_RADIUS_M, eastM: centerM + VIEW_RADIUS_M },
        fetchedAt: mustBeCurrent ? null : state.fetchedAt,
      }).map((violation) => `${kind} at ${centerM} m is ${state.status}, ${violation}`);
    });
  }

  function moveView(nextCenterM: number): void {
    centerM = nextCenterM;
    store.getState().setExtent(buildNearbyExtent(centerM));
  }

  const unsubscribe = store.subscribe((state) =>
    compareLayers(state, false).forEach((violation) => violations.add(violation)),
  );
  moveView(centerM);
  const releaseView = store.getState().openView();
  return {
    map,
    store,
    kind,
    listDifferences: () => compareLayers(store.getState(), true),
    moveView,
    closeView() {
      unsubscribe();
      releaseView();
    },
  };
}
