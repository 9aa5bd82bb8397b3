import { setTimeout as delay } from 'node:timers/promises';

import { createSeededRandom } from '@/dev/seededRandom';
import { isLayerComplete } from '@/domain/layers/layerData';
import { EXTENT_POLICY, NEARBY_POLICY, type ViewPolicy } from '@/domain/layers/viewPolicy';
import {
  buildNearbyExtent,
  buildValve,
  createMapFixture,
  listObjectIds,
  type MapFixture,
} from '@/test/support/mapFixture';

const STEP_COUNT = 150;
const VALVE_SPACING_M = 20;
const VALVE_IDS = Array.from({ length: 60 }, (_, index) => index + 1);

/** Opens a view that records the valves within 200 m that each complete state lacks. */
function openCheckedView(fixture: MapFixture, policy: ViewPolicy, missingIdLists: number[][]) {
  let eastM = 600;
  const view = fixture.openView(buildNearbyExtent(eastM), policy);
  view.subscribe(({ layers: [valves] }) => {
    if (!valves || !isLayerComplete(valves.state)) return;
    const drawnIds = listObjectIds(valves);
    const nearbyIds = VALVE_IDS.filter((id) => Math.abs(id * VALVE_SPACING_M - eastM) <= 200);
    missingIdLists.push(nearbyIds.filter((id) => !drawnIds.includes(id)));
  });
  return {
    refresh: view.getState().refresh,
    moveEast(distanceM: number) {
      eastM = Math.min(1200, Math.max(0, eastM + distanceM));
      view.getState().setExtent(buildNearbyExtent(eastM));
    },
  };
}

it.each([1, 2, 3])(
  'never shows a layer as complete that lacks a nearby asset (seed %i)',
  async (seed) => {
    const features = VALVE_IDS.map((id) => buildValve(id, id * VALVE_SPACING_M));
    const fixture = await createMapFixture([{ name: 'Valves', features, maxRecordCount: 15 }]);
    const { getPackageState, proxy, services, webMapId } = fixture;
    const random = createSeededRandom(seed);
    const selectItem = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)];
    const selectPackageId = () => selectItem(getPackageState().packages)?.id ?? 0;
    await fixture.downloadPackage();
    const missingIdLists: number[][] = [];
    const views = [NEARBY_POLICY, EXTENT_POLICY].map((policy) =>
      openCheckedView(fixture, policy, missingIdLists),
    );
    await views[0].refresh();
    const actions = [
      () => views[0].moveEast(400 * (random() - 0.5)),
      () => views[1].moveEast(400 * (random() - 0.5)),
      () => selectItem(views).refresh(),
      () => fixture.setAirplaneMode(random() < 0.3),
      () => services.database.setDiskFull(random() < 0.3),
      () =>
        proxy.setFaultSelector(() => selectItem([null, null, null, 'truncate', 'captivePortal'])),
      () => getPackageState().startDownload(webMapId, buildNearbyExtent(1200 * random())),
      () => getPackageState().updatePackage(selectPackageId()),
      () => getPackageState().deletePackage(selectPackageId()),
    ];

    // No action is awaited, so that loads, downloads and deletions overlap.
    const outcomes = [];
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      outcomes.push(Promise.allSettled([selectItem(actions)()]));
      if (random() < 0.6) await delay(30 * random());
    }
    await Promise.all(outcomes);

    expect(missingIdLists.length).toBeGreaterThan(0);
    expect(missingIdLists.flat()).toEqual([]);
  },
);
