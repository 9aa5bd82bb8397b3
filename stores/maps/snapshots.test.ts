import type { Feature } from '@/contract/features';
import { computeExtentAround } from '@/domain/geodesy/extents';
import { computeNearbyExtent, EXTENT_POLICY } from '@/domain/layers/viewPolicy';
import { buildFeature, buildPosition } from '@/test/builders/layerBuilders';
import { registerCleanup } from '@/test/support/cleanup';
import {
  buildMain,
  buildNearbyExtent,
  buildValve,
  buildValves,
  createMapFixture,
  listObjectIds,
  type MapFixture,
} from '@/test/support/mapFixture';
import { waitForLoadedLayers, waitForState } from '@/test/support/waitForState';

const YEAR_MS = 365 * 24 * 3600 * 1000;

async function loadOffline(fixture: MapFixture, extent = buildNearbyExtent()) {
  fixture.setAirplaneMode(true);
  await fixture.restartApp();
  return (await fixture.loadLayers(extent))[0];
}

/** Holds the next feature request. The promise resolves, with a release function, when it arrives. */
function holdFeatureRequest({ proxy }: MapFixture): Promise<() => void> {
  return new Promise((resolveArrival) => {
    proxy.setFaultSelector((url) => {
      if (!url.includes('/features')) return null;
      proxy.setFaultSelector(null);
      return new Promise((resolve) => resolveArrival(() => resolve(null)));
    });
  });
}

describe('moving', () => {
  it('loads the features that come within 200 m and drops those far behind', async () => {
    const fixture = await createMapFixture([
      { name: 'Valves', features: [buildValve(1, -190), buildValve(2, 100), buildValve(3, 390)] },
    ]);
    const view = fixture.openView();
    await waitForLoadedLayers(view);

    view.getState().setExtent(buildNearbyExtent(200));

    expect(listObjectIds((await waitForLoadedLayers(view))[0])).toEqual([2, 3]);
  });

  it('is loading from the moment that new tiles come into view', async () => {
    const view = (await createMapFixture()).openView();
    await waitForLoadedLayers(view);

    view.getState().setExtent(buildNearbyExtent(200));

    expect(view.getState().layers[0].state.status).toBe('loading');
  });

  it('keeps the feature array when the new tiles are empty', async () => {
    const view = (await createMapFixture()).openView();
    const [{ features }] = await waitForLoadedLayers(view);

    view.getState().setExtent(buildNearbyExtent(100));

    expect((await waitForLoadedLayers(view))[0].features).toBe(features);
  });

  it('draws a main once when two snapshots hold it', async () => {
    const fixture = await createMapFixture([
      { name: 'Mains', features: [buildMain(1, [-900, 0], [900, 0])] },
    ]);
    const view = fixture.openView();
    await waitForLoadedLayers(view);

    view.getState().setExtent(buildNearbyExtent(200));

    expect(await waitForLoadedLayers(view)).toMatchObject([
      { features: [{ objectId: 1 }], state: { status: 'complete' } },
    ]);
  });

  it('fetches the whole view again when the new tiles reveal an edit', async () => {
    const fixture = await createMapFixture([
      { name: 'Mains', features: [buildMain(1, [0, 0], [900, 0])] },
    ]);
    const view = fixture.openView();
    await waitForLoadedLayers(view);
    fixture.portal.editLayer('Mains', () => [
      buildMain(2, [0, 0], [50, 0]),
      buildMain(3, [50, 0], [900, 0]),
    ]);

    view.getState().setExtent(buildNearbyExtent(200));

    expect(listObjectIds((await waitForLoadedLayers(view))[0])).toEqual([2, 3]);
  });

  it('does not wait for a superseded 2D request', async () => {
    const fixture = await createMapFixture();
    const arrival = holdFeatureRequest(fixture);
    const view = fixture.openView(buildNearbyExtent(), EXTENT_POLICY);
    await arrival;

    view.getState().setExtent(buildNearbyExtent(100));

    expect((await waitForLoadedLayers(view))[0].state.status).toBe('complete');
    expect(fixture.getToastMessage()).toBeUndefined();
  });

  it('lets an overlapping AR request finish and then asks only for the rest', async () => {
    const fixture = await createMapFixture();
    const arrival = holdFeatureRequest(fixture);
    const view = fixture.openView();
    const releaseRequest = await arrival;

    view.getState().setExtent(buildNearbyExtent(100));
    releaseRequest();
    await waitForLoadedLayers(view);

    const [[, , firstEast], [secondWest]] = fixture
      .listFeatureRequests()
      .map((url) => url.split('bbox=')[1].split(','));
    expect(secondWest).toBe(firstEast);
  });
});

it('keeps the shared nearby view loaded while a second screen opens and closes it', async () => {
  const { getMaps, webMapId } = await createMapFixture();
  const view = getMaps().getNearbyViewStore(webMapId);
  view.getState().setExtent(buildNearbyExtent());
  registerCleanup(view.getState().openView());
  const layers = await waitForLoadedLayers(view);

  const closeSecondView = getMaps().getNearbyViewStore(webMapId).getState().openView();
  closeSecondView();

  expect(getMaps().getNearbyViewStore(webMapId).getState().layers).toBe(layers);
});

it('prefers a newer package to a result that a full disk left in memory', async () => {
  const fixture = await createMapFixture();
  fixture.services.database.setDiskFull(true);
  const view = fixture.openView();
  await waitForLoadedLayers(view);
  fixture.services.database.setDiskFull(false);
  fixture.portal.editLayer('Valves', () => [buildValve(9)]);

  await fixture.downloadPackage();

  const { layers } = await waitForState(view, (state) => state.layers[0].features.length !== 3);
  expect(listObjectIds(layers[0])).toEqual([9]);
});

describe('Refresh', () => {
  const layers = [{ name: 'Valves', features: buildValves(5), maxRecordCount: 3 }];
  const renumberValves = (features: Feature[]) =>
    features.map(({ objectId }) => buildValve(objectId + 10));

  it('replaces the cached features in every open view', async () => {
    const fixture = await createMapFixture(layers);
    const views = [fixture.openView(), fixture.openView()];
    await Promise.all(views.map(waitForLoadedLayers));
    fixture.portal.editLayer('Valves', renumberValves);

    await views[0].getState().refresh();

    const otherView = await waitForState(
      views[1],
      (view) => !listObjectIds(view.layers[0]).includes(1),
    );
    expect(listObjectIds(otherView.layers[0])).toEqual([11, 12, 13, 14, 15]);
  });

  it('keeps the whole previous result when its second page fails', async () => {
    const fixture = await createMapFixture(layers);
    const view = fixture.openView();
    await waitForLoadedLayers(view);
    fixture.portal.editLayer('Valves', renumberValves);
    fixture.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'truncate' : null));

    await view.getState().refresh();

    const [valves] = view.getState().layers;
    expect(listObjectIds(valves)).toEqual([1, 2, 3, 4, 5]);
    expect(valves.state).toMatchObject({ status: 'cached', hasRefreshFailed: true });
  });
});

describe('a package under newer browsing data', () => {
  /** Downloads `features`, applies `edit` upstream, browses the origin and walks east offline. */
  async function loadAfterEdit(features: Feature[], editedFeatures: Feature[], clockShiftMs = 0) {
    const fixture = await createMapFixture([{ name: 'Assets', features }]);
    await fixture.downloadPackage();
    fixture.portal.editLayer('Assets', () => editedFeatures);
    fixture.services.clock.shiftWallClock(clockShiftMs);
    await fixture.loadLayers();
    return loadOffline(fixture, buildNearbyExtent(200));
  }

  it('does not bring back a deleted main that runs out of the browsed area', async () => {
    const keptMain = buildMain(2, [350, 5], [380, 5]);

    const assets = await loadAfterEdit([buildMain(1, [0, 0], [900, 0]), keptMain], [keptMain]);

    expect(listObjectIds(assets)).toEqual([2]);
  });

  it('draws a moved valve only at its new position', async () => {
    const assets = await loadAfterEdit([buildValve(1, 390)], [buildValve(1, 100)]);

    const [lon, lat] = buildPosition(100, 0);
    expect(assets.features).toMatchObject([
      { geometry: { coordinates: [expect.closeTo(lon, 7), expect.closeTo(lat, 7)] } },
    ]);
  });

  it('is partial when the newer data proves the package outdated', async () => {
    const halves = [buildMain(1, [0, 0], [380, 0]), buildMain(2, [380, 0], [900, 0])];

    const assets = await loadAfterEdit([buildMain(1, [0, 0], [900, 0])], halves);

    expect(assets.state).toMatchObject({ status: 'partial', cause: 'mixedAges' });
  });

  it('is superseded by data that was fetched after the clock jumped back', async () => {
    const assets = await loadAfterEdit([buildValve(1, 100)], [buildValve(2, 100)], -YEAR_MS);

    expect(listObjectIds(assets)).toEqual([2]);
  });
});

describe('features without a vertex nearby', () => {
  it('finds a 100 km main', async () => {
    const fixture = await createMapFixture([
      { name: 'Mains', features: [buildMain(1, [0, -50_000], [0, 50_000])] },
    ]);
    await fixture.downloadPackage();

    expect(listObjectIds(await loadOffline(fixture))).toEqual([1]);
  });

  it('finds a polygon the size of a continent', async () => {
    const ring = [
      [-150, 20],
      [-60, 20],
      [-60, 70],
      [-150, 70],
      [-150, 20],
    ];
    const zone = buildFeature({ geometry: { type: 'Polygon', coordinates: [ring] } });
    const fixture = await createMapFixture([{ name: 'Zones', features: [zone] }]);
    await fixture.downloadPackage();

    expect(listObjectIds(await loadOffline(fixture))).toEqual([1]);
  });
});

describe('at the antimeridian', () => {
  const taveuni = { lat: -16.8, lon: 179.9995 };
  const features = [179.999, -179.999].map((lon, index) =>
    buildFeature({
      objectId: index + 1,
      geometry: { type: 'Point', coordinates: [lon, taveuni.lat] },
    }),
  );

  it('fetches the features on both sides', async () => {
    const fixture = await createMapFixture([{ name: 'Valves', features }]);

    const [valves] = await fixture.loadLayers(computeNearbyExtent(taveuni));

    expect(listObjectIds(valves)).toEqual([1, 2]);
  });

  it('downloads the features on both sides', async () => {
    const fixture = await createMapFixture([{ name: 'Valves', features }]);
    await fixture.downloadPackage(computeExtentAround(taveuni, 1000));

    expect(listObjectIds(await loadOffline(fixture, computeNearbyExtent(taveuni)))).toEqual([1, 2]);
  });
});
