import { computeExtentAround } from '@/domain/geodesy/extents';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { EXTENT_POLICY, NEARBY_POLICY } from '@/domain/layers/viewPolicy';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import {
  buildNearbyExtent,
  buildValve,
  createMapFixture,
  listObjectIds,
  MAP_TITLE,
  type MapFixture,
} from '@/test/support/mapFixture';
import type { Fault } from '@/test/support/startFaultProxy';
import { waitForLoadedLayers, waitForState } from '@/test/support/waitForState';

import type { LayerViewStore } from './layerViewStore';

const MIXED_AGES = { status: 'partial', cause: 'mixedAges' };

function createValveFixture(eastM: number): Promise<MapFixture> {
  return createMapFixture([{ name: 'Valves', features: [buildValve(1, eastM)] }]);
}

function moveValve({ portal }: MapFixture, eastM: number): void {
  portal.editLayer('Valves', () => [buildValve(1, eastM)]);
}

function failIdRequests({ proxy }: MapFixture, fault: Fault): void {
  proxy.setFaultSelector((url) => (url.includes('/ids?') ? fault : null));
}

async function moveView(view: LayerViewStore, eastM: number) {
  view.getState().setExtent(buildNearbyExtent(eastM));
  return (await waitForLoadedLayers(view))[0];
}

async function loadOffline(fixture: MapFixture, eastM: number) {
  fixture.setAirplaneMode(true);
  await fixture.restartApp();
  return (await fixture.loadLayers(buildNearbyExtent(eastM)))[0];
}

describe('online, when a valve moves from the tiles ahead into the loaded ones', () => {
  async function walkAfterMove(fixture: MapFixture, policy = NEARBY_POLICY) {
    const view = fixture.openView(buildNearbyExtent(), policy);
    await waitForLoadedLayers(view);
    moveValve(fixture, 100);
    return moveView(view, 200);
  }

  it.each([
    ['AR', NEARBY_POLICY],
    ['2D', EXTENT_POLICY],
  ])('draws it in %s', async (_title, policy) => {
    const valves = await walkAfterMove(await createValveFixture(390), policy);

    expect([valves.state.status, listObjectIds(valves)]).toEqual(['complete', [1]]);
  });

  it('draws it inside a downloaded area', async () => {
    const fixture = await createValveFixture(390);
    await fixture.downloadPackage();

    expect(listObjectIds(await walkAfterMove(fixture))).toEqual([1]);
  });

  it('draws it on a full disk', async () => {
    const fixture = await createValveFixture(390);
    fixture.services.database.setDiskFull(true);

    expect(listObjectIds(await walkAfterMove(fixture))).toEqual([1]);
  });

  it.each<[string, Fault]>([
    ['the backend has no route for object ids', 'notFound'],
    ['the service cannot list object ids', 'upstreamFailed'],
  ])('draws it when %s', async (_title, fault) => {
    const fixture = await createValveFixture(390);
    failIdRequests(fixture, fault);

    expect(listObjectIds(await walkAfterMove(fixture))).toEqual([1]);
  });

  it('is partial when the network fails before the object ids arrive', async () => {
    const fixture = await createValveFixture(390);
    failIdRequests(fixture, 'disconnect');

    expect((await walkAfterMove(fixture)).state).toMatchObject(MIXED_AGES);
  });
});

it('fetches no tile twice on a walk without edits', async () => {
  const fixture = await createValveFixture(100);
  const view = fixture.openView();
  await waitForLoadedLayers(view);

  await moveView(view, 200);

  expect(fixture.listFeatureRequests()).toHaveLength(2);
});

it('draws the tiles ahead before the object ids arrive', async () => {
  const fixture = await createValveFixture(390);
  fixture.proxy.setFaultSelector((url) => (url.includes('/ids?') ? new Promise(() => {}) : null));
  const view = fixture.openView();
  await waitForLoadedLayers(view);

  view.getState().setExtent(buildNearbyExtent(200));

  const { layers } = await waitForState(view, (state) => state.layers[0].features.length > 0);
  expect([layers[0].state.status, listObjectIds(layers[0])]).toEqual(['loading', [1]]);
});

describe('when another view fetches the tiles that a valve has left', () => {
  async function openContradictedView() {
    const fixture = await createValveFixture(150);
    const view = fixture.openView();
    await waitForLoadedLayers(view);
    moveValve(fixture, -150);
    await fixture.loadLayers(buildNearbyExtent(300));
    await waitForState(view, ({ layers }) => layers[0].features.length === 0);
    return { fixture, view };
  }

  it('is partial at once', async () => {
    const { view } = await openContradictedView();

    expect(view.getState().layers[0].state).toMatchObject(MIXED_AGES);
  });

  it('draws the valve after the next retry', async () => {
    const { fixture, view } = await openContradictedView();

    fixture.services.system.setForeground(false);
    fixture.services.system.setForeground(true);

    const { layers } = await waitForState(
      view,
      (state) => state.layers[0].state.status === 'complete',
    );
    expect(listObjectIds(layers[0])).toEqual([1]);
  });
});

describe('offline, where browsed tiles meet a package', () => {
  it('is partial when a valve has left the browsed tiles', async () => {
    const fixture = await createValveFixture(100);
    await fixture.downloadPackage();
    moveValve(fixture, 390);
    await fixture.loadLayers();

    expect((await loadOffline(fixture, 200)).state).toMatchObject(MIXED_AGES);
  });

  it('does not draw a valve that was deleted from the browsed tiles', async () => {
    const fixture = await createValveFixture(100);
    await fixture.downloadPackage();
    fixture.portal.editLayer('Valves', () => []);
    await fixture.loadLayers();

    expect((await loadOffline(fixture, 200)).features).toEqual([]);
  });

  it('is cached when a valve has moved within the browsed tiles', async () => {
    const fixture = await createValveFixture(100);
    await fixture.downloadPackage();
    moveValve(fixture, 50);
    await fixture.loadLayers();

    expect((await loadOffline(fixture, 200)).state.status).toBe('cached');
  });
});

describe('offline, where the tiles of two visits meet', () => {
  it('is partial when no package holds the whole view', async () => {
    const fixture = await createValveFixture(390);
    await fixture.loadLayers();
    moveValve(fixture, 50);
    const view = fixture.openView(buildNearbyExtent(400));
    await waitForLoadedLayers(view);
    fixture.setAirplaneMode(true);

    expect((await moveView(view, 200)).state).toMatchObject(MIXED_AGES);
  });

  it("is cached, with the package's age, when they hold every asset of the package", async () => {
    const fixture = await createValveFixture(390);
    const { copy } = await fixture.downloadPackage();
    fixture.services.clock.shiftWallClock(60_000);
    await fixture.loadLayers();
    await fixture.loadLayers(buildNearbyExtent(400));

    const { state } = await loadOffline(fixture, 200);

    expect(state).toMatchObject({ status: 'cached', fetchedAt: copy!.createdAt });
  });
});

describe('offline, where two packages meet', () => {
  const EASTERN_EXTENT = computeExtentAround(translatePosition(TEST_ORIGIN, 2000, 0), 1000);

  async function downloadAroundMove() {
    const fixture = await createValveFixture(1150);
    const westernPackage = await fixture.downloadPackage();
    moveValve(fixture, 850);
    await fixture.downloadPackage(EASTERN_EXTENT);
    return { fixture, westernPackage };
  }

  it('is partial when a valve moved into the first area between the downloads', async () => {
    const { fixture } = await downloadAroundMove();

    expect((await loadOffline(fixture, 1000)).state).toMatchObject(MIXED_AGES);
  });

  it('is cached, with the valve, once the first package is updated', async () => {
    const { fixture, westernPackage } = await downloadAroundMove();

    await fixture.getPackageState().updatePackage(westernPackage.id);
    await fixture.waitForPackage();

    const valves = await loadOffline(fixture, 1000);
    expect([valves.state.status, listObjectIds(valves)]).toEqual(['cached', [1]]);
  });

  it('is partial when a valve moved from their overlap into the rest of the first area', async () => {
    const fixture = await createValveFixture(980);
    await fixture.downloadPackage();
    moveValve(fixture, 780);
    await fixture.downloadPackage(
      computeExtentAround(translatePosition(TEST_ORIGIN, 1900, 0), 1000),
    );

    expect((await loadOffline(fixture, 950)).state).toMatchObject(MIXED_AGES);
  });

  it('is partial when a valve left an interrupted download after a third one completed', async () => {
    function buildUndatedLayers(eastM: number) {
      const features = [buildValve(1, 2000), buildValve(2, 2000), buildValve(3, eastM)];
      return [{ name: 'Valves', features, maxRecordCount: 2 }];
    }
    const fixture = await createMapFixture(buildUndatedLayers(1150));
    await fixture.downloadPackage();
    fixture.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'upstreamFailed' : null));
    const easternPackage = await fixture.downloadPackage(EASTERN_EXTENT);
    fixture.proxy.setFaultSelector(null);
    await fixture.downloadPackage(buildNearbyExtent());
    fixture.portal.publishWebMap({ title: MAP_TITLE, layers: buildUndatedLayers(850) });

    await fixture.getPackageState().retryDownload(easternPackage.id);
    await fixture.waitForPackage();

    expect((await loadOffline(fixture, 1000)).state).toMatchObject(MIXED_AGES);
  });

  it('is partial when the service could not list the object ids of the first area', async () => {
    const fixture = await createValveFixture(1150);
    await fixture.downloadPackage();
    failIdRequests(fixture, 'upstreamFailed');
    await fixture.downloadPackage(EASTERN_EXTENT);

    expect((await loadOffline(fixture, 1000)).state).toMatchObject(MIXED_AGES);
  });
});
