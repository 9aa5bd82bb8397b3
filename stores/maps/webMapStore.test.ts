import { registerCleanup } from '@/test/support/cleanup';
import {
  buildValves,
  createMapFixture,
  MAP_TITLE,
  type MapFixture,
} from '@/test/support/mapFixture';
import { waitForState } from '@/test/support/waitForState';

import type { WebMapStore } from './webMapStore';

const LAYERS = [
  { name: 'Valves', features: buildValves(3) },
  { name: 'Hydrants', features: buildValves(2) },
];

async function openMap({ getMaps, webMapId }: MapFixture): Promise<WebMapStore> {
  const store = getMaps().getWebMapStore(webMapId);
  registerCleanup(store.getState().retainMap());
  await waitForState(store, ({ result }) => result.status !== 'loading');
  return store;
}

function getLayers(store: WebMapStore) {
  const { result } = store.getState();
  if (result.status !== 'ready') throw new Error(`Expected a ready map, received ${result.status}`);
  return result.map.layers;
}

describe('layer overrides', () => {
  it('keeps the last value of a slider drag across a restart', async () => {
    const fixture = await createMapFixture(LAYERS);
    const store = await openMap(fixture);
    const [valves] = getLayers(store);

    [0.9, 0.6, 0.3].forEach((opacity) => store.getState().updateLayer(valves.id, { opacity }));
    await store.getState().refreshMap();
    await fixture.restartApp();

    expect(getLayers(await openMap(fixture)).map(({ opacity }) => opacity)).toEqual([0.3, 1]);
  });

  it('keeps the identity of the other layers and of the renderer', async () => {
    const store = await openMap(await createMapFixture(LAYERS));
    const [valves, hydrants] = getLayers(store);

    store.getState().updateLayer(valves.id, { opacity: 0.5 });
    await store.getState().refreshMap();

    expect(getLayers(store)[0].renderer).toBe(valves.renderer);
    expect(getLayers(store)[1]).toBe(hydrants);
  });

  it('follows the default depth again once the override is removed', async () => {
    const fixture = await createMapFixture(LAYERS);
    const store = await openMap(fixture);
    const [valves] = getLayers(store);
    store.getState().updateLayer(valves.id, { depthOffsetM: 4 });

    store.getState().updateLayer(valves.id, { depthOffsetM: undefined });
    await fixture.getApp().settingsStore.getState().updateSettings({ defaultDepthOffsetM: 2 });

    expect(getLayers(store)[0].depthOffsetM).toBe(2);
  });
});

it('does not open a map offline that was only browsed', async () => {
  const fixture = await createMapFixture();
  await fixture.loadLayers();
  fixture.setAirplaneMode(true);
  await fixture.restartApp();

  expect((await openMap(fixture)).getState().result).toEqual({ status: 'unavailableOffline' });
});

it('keeps an open map ready when the network drops', async () => {
  const fixture = await createMapFixture();
  const store = await openMap(fixture);

  fixture.setAirplaneMode(true);

  expect(store.getState().result.status).toBe('ready');
});

it('opens the map by itself when the network returns', async () => {
  const fixture = await createMapFixture(LAYERS);
  fixture.setAirplaneMode(true);
  const store = await openMap(fixture);

  fixture.setAirplaneMode(false);
  await waitForState(store, ({ result }) => result.status !== 'loading');

  expect(getLayers(store)).toHaveLength(2);
});

it('hides a downloaded map that is no longer shared, also after a restart offline', async () => {
  const fixture = await createMapFixture();
  await fixture.downloadPackage();
  fixture.portal.publishWebMap({ title: MAP_TITLE, layers: LAYERS, sharedWith: 'inspector' });
  await (await openMap(fixture)).getState().refreshMap();

  fixture.setAirplaneMode(true);
  await fixture.restartApp();

  expect(fixture.getPackageState().downloadedMaps).toEqual([]);
  expect((await openMap(fixture)).getState().result.status).toBe('unavailableOffline');
});

it('keeps a downloaded layer offline after the author removed it from the map', async () => {
  const fixture = await createMapFixture(LAYERS);
  await fixture.downloadPackage();
  fixture.portal.publishWebMap({ title: MAP_TITLE, layers: [LAYERS[0]], modifiedAt: new Date() });
  const store = await openMap(fixture);
  await store.getState().refreshMap();
  const onlineLayerCount = getLayers(store).length;

  fixture.setAirplaneMode(true);

  expect([onlineLayerCount, getLayers(store).length]).toEqual([1, 2]);
});
