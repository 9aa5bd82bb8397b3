import { computeExtentAround } from '@/domain/geodesy/extents';
import { EXTENT_POLICY } from '@/domain/layers/viewPolicy';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import {
  buildNearbyExtent,
  buildValves,
  createMapFixture,
  listObjectIds,
  type MapFixture,
} from '@/test/support/mapFixture';
import { waitForLoadedLayers, waitForState } from '@/test/support/waitForState';

const TWO_LAYERS = [
  { name: 'Valves', features: buildValves(3) },
  { name: 'Hydrants', features: buildValves(2) },
];

/** The valves around the user are in the browsing cache of a restarted app. */
async function createBrowsedFixture(): Promise<MapFixture> {
  const fixture = await createMapFixture();
  await fixture.loadLayers();
  await fixture.restartApp();
  return fixture;
}

it('is complete once the portal has delivered every page', async () => {
  const fixture = await createMapFixture([
    { name: 'Valves', features: buildValves(7), maxRecordCount: 3 },
  ]);

  const [valves] = await fixture.loadLayers();

  expect(valves.state.status).toBe('complete');
  expect(listObjectIds(valves)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

it('draws the stored features while the network does not answer', async () => {
  const fixture = await createBrowsedFixture();
  fixture.proxy.setFaultSelector(() => new Promise(() => {}));

  const { layers } = await waitForState(
    fixture.openView(),
    (view) => view.layers[0]?.features.length === 3,
  );

  expect(layers[0].state).toEqual({ status: 'loading', fetchedAt: expect.any(String) });
});

it('shows the cached result, and no toast, after a timeout', async () => {
  const fixture = await createBrowsedFixture();
  fixture.proxy.setFaultSelector(() => 'upstreamTimeout');

  const [valves] = await fixture.loadLayers();

  expect(valves.state).toMatchObject({ status: 'cached', hasRefreshFailed: true });
  expect(fixture.getToastMessage()).toBeUndefined();
});

it('fails with a toast after a timeout when nothing is cached', async () => {
  const fixture = await createMapFixture();
  fixture.proxy.setFaultSelector((url) => (url.includes('/features') ? 'upstreamTimeout' : null));

  const [valves] = await fixture.loadLayers();

  expect(valves.state).toEqual({ status: 'failed', fetchedAt: null });
  expect(fixture.getToastMessage()).toBe('The server took too long to answer.');
});

it('completes one layer while another is still loading', async () => {
  const fixture = await createMapFixture(TWO_LAYERS);
  fixture.portal.holdLayer('Valves');

  const { layers } = await waitForState(
    fixture.openView(),
    (view) => view.layers[1]?.state.status === 'complete',
  );

  expect(layers[0].state.status).toBe('loading');
});

it('completes the other layers when one fails', async () => {
  const fixture = await createMapFixture(TWO_LAYERS);
  fixture.portal.failLayer('Valves');

  const layers = await fixture.loadLayers();

  expect(layers.map(({ state }) => state.status)).toEqual(['failed', 'complete']);
});

it('completes a failed layer on Retry', async () => {
  const fixture = await createMapFixture();
  fixture.portal.failLayer('Valves');
  const view = fixture.openView();
  const [failedValves] = await waitForLoadedLayers(view);
  fixture.portal.restoreLayer('Valves');

  view.getState().retryLayer(failedValves.layer.id);

  expect((await waitForLoadedLayers(view))[0].state.status).toBe('complete');
});

it('turns from complete to cached when the network drops', async () => {
  const fixture = await createMapFixture();
  const view = fixture.openView();
  await waitForLoadedLayers(view);

  fixture.setAirplaneMode(true);

  const { layers } = await waitForState(
    view,
    (state) => state.layers[0].state.status !== 'complete',
  );
  expect(layers[0].state.status).toBe('cached');
});

it('is fetched again when the app returns to the foreground the next day', async () => {
  const { openView, portal, services } = await createMapFixture();
  const view = openView();
  await waitForLoadedLayers(view);
  services.system.setForeground(false);
  portal.editLayer('Valves', () => buildValves(4));
  services.clock.advanceTime(24 * 3600 * 1000);

  services.system.setForeground(true);

  expect(listObjectIds((await waitForLoadedLayers(view))[0])).toEqual([1, 2, 3, 4]);
});

it('is complete on a full disk', async () => {
  const fixture = await createMapFixture();
  fixture.services.database.setDiskFull(true);

  const [valves] = await fixture.loadLayers();

  expect(valves.state.status).toBe('complete');
  expect(listObjectIds(valves)).toEqual([1, 2, 3]);
});

describe('over the feature limit', () => {
  const policy = { ...EXTENT_POLICY, maxFeatureCount: 10 };
  const layers = [{ name: 'Valves', features: buildValves(100), maxRecordCount: 8 }];

  it('stops paging and is partial', async () => {
    const fixture = await createMapFixture(layers);

    const [valves] = await waitForLoadedLayers(fixture.openView(buildNearbyExtent(), policy));

    expect(valves.state).toMatchObject({ status: 'partial', cause: 'tooManyFeatures' });
    expect(valves.features).toHaveLength(10);
    expect(fixture.listFeatureRequests()).toHaveLength(2);
  });

  it('is partial when reading a package', async () => {
    const fixture = await createMapFixture(layers);
    await fixture.downloadPackage();
    fixture.setAirplaneMode(true);

    const [valves] = await waitForLoadedLayers(fixture.openView(buildNearbyExtent(), policy));

    expect(valves.state).toMatchObject({ status: 'partial', cause: 'tooManyFeatures' });
    expect(valves.features).toHaveLength(10);
  });

  it('answers a view of the whole world from storage, without a request', async () => {
    const fixture = await createBrowsedFixture();

    const [valves] = await fixture.loadLayers({ xmin: -180, ymin: -85, xmax: 180, ymax: 85 });

    expect(valves.state).toMatchObject({ status: 'partial', cause: 'tooManyFeatures' });
    expect(listObjectIds(valves)).toEqual([1, 2, 3]);
    expect(fixture.listFeatureRequests()).toHaveLength(1);
  });
});

describe('offline', () => {
  async function openOfflineView(eastM: number) {
    const fixture = await createMapFixture();
    await fixture.downloadPackage(computeExtentAround(TEST_ORIGIN, 500));
    fixture.setAirplaneMode(true);
    await fixture.restartApp();
    const view = fixture.openView(buildNearbyExtent(eastM));
    const [valves] = await waitForLoadedLayers(view);
    return { fixture, view, valves };
  }

  it('is cached inside the downloaded area', async () => {
    const { valves } = await openOfflineView(0);

    expect(valves.state).toMatchObject({ status: 'cached', hasRefreshFailed: false });
  });

  it('is partial within 200 m of the edge of the downloaded area', async () => {
    const { view, valves } = await openOfflineView(450);

    expect(valves.state).toMatchObject({ status: 'partial', cause: 'incompleteCoverage' });
    expect(view.getState().isOutsideDownloadedArea).toBe(false);
  });

  it('is not downloaded outside the downloaded area', async () => {
    const { view, valves } = await openOfflineView(2000);

    expect(valves.state).toEqual({ status: 'notDownloaded' });
    expect(view.getState().isOutsideDownloadedArea).toBe(true);
  });

  it('becomes complete by itself when the network returns', async () => {
    const { fixture, view } = await openOfflineView(2000);

    fixture.setAirplaneMode(false);

    expect((await waitForLoadedLayers(view))[0].state.status).toBe('complete');
  });
});

describe('without access', () => {
  async function createDeniedFixture(): Promise<MapFixture> {
    const fixture = await createMapFixture();
    await fixture.downloadPackage();
    fixture.proxy.setFaultSelector((url) => (url.includes('/features') ? 'noAccess' : null));
    await fixture.loadLayers();
    await fixture.getMaps().readStoredByteCount();
    return fixture;
  }

  it('hides the stored rows after a refused query, also after a restart offline', async () => {
    const fixture = await createDeniedFixture();
    fixture.setAirplaneMode(true);
    await fixture.restartApp();

    const [valves] = await fixture.loadLayers();

    expect(valves).toMatchObject({ state: { status: 'noAccess' }, features: [] });
  });

  it('hides the stored rows after a refused definition, also after a restart offline', async () => {
    const fixture = await createMapFixture();
    await fixture.downloadPackage();
    fixture.portal.denyLayer('Valves');
    await fixture.openView().getState().refresh();
    fixture.setAirplaneMode(true);
    await fixture.restartApp();

    const layers = await fixture.loadLayers();

    expect(layers).toMatchObject([{ state: { status: 'noAccess' }, features: [] }]);
  });

  it('shows the layer again once access is granted', async () => {
    const fixture = await createDeniedFixture();
    fixture.proxy.setFaultSelector(null);
    const view = fixture.openView();

    await view.getState().refresh();

    expect(listObjectIds(view.getState().layers[0])).toEqual([1, 2, 3]);
  });
});

describe('hidden', () => {
  it('requests nothing for a layer that is switched off', async () => {
    const fixture = await createMapFixture([{ ...TWO_LAYERS[0], visible: false }]);

    const [valves] = await fixture.loadLayers();

    expect(valves).toMatchObject({ state: { status: 'hidden' }, features: [] });
    expect(fixture.listFeatureRequests()).toEqual([]);
  });

  it('keeps the features of a layer at opacity 0', async () => {
    const fixture = await createMapFixture();
    const view = fixture.openView();
    const [{ layer, features }] = await waitForLoadedLayers(view);

    fixture
      .getMaps()
      .getWebMapStore(fixture.webMapId)
      .getState()
      .updateLayer(layer.id, { opacity: 0 });

    expect(view.getState().layers[0].state).toEqual({ status: 'hidden' });
    expect(view.getState().layers[0].features).toBe(features);
  });
});
