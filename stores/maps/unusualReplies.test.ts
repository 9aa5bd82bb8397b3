import type { FeaturePage } from '@/contract/features';
import type { Layer } from '@/contract/layers';
import type { WebMap } from '@/contract/maps';
import { getAccountScope } from '@/test/support/getAccountScope';
import {
  createMapFixture,
  listObjectIds,
  PACKAGE_EXTENT,
  type MapFixture,
} from '@/test/support/mapFixture';

/** Edits the backend's replies to matching paths, for cases that the fake portal does not produce. */
function editReplies<Reply>(
  fixture: MapFixture,
  pathPattern: RegExp,
  editReply: (reply: Reply) => unknown,
) {
  const api = getAccountScope(fixture.getApp()).api!;
  const { getJson } = api;
  jest.spyOn(api, 'getJson').mockImplementation(async (path, schema, options) => {
    const reply = await getJson(path, schema, options);
    return pathPattern.test(path) ? editReply(reply as Reply) : reply;
  });
}

function setLayerStatus(
  fixture: MapFixture,
  status: Layer['status'],
  statusReason: Layer['statusReason'] = null,
) {
  editReplies<WebMap>(fixture, /^\/maps\//, (map) => ({
    ...map,
    layers: map.layers.map((layer) => ({
      ...layer,
      status,
      statusReason,
      geometryType: null,
      fields: [],
    })),
  }));
}

function addRecordWithoutGeometry(fixture: MapFixture) {
  editReplies<FeaturePage>(fixture, /features$/, (page) => ({
    ...page,
    features: [{ objectId: 9, geometry: null, attributes: {} }, ...page.features],
  }));
}

it('draws the other features and is partial when a record has no geometry', async () => {
  const fixture = await createMapFixture();
  addRecordWithoutGeometry(fixture);

  const [valves] = await fixture.loadLayers();

  expect(listObjectIds(valves)).toEqual([1, 2, 3]);
  expect(valves.state).toMatchObject({ status: 'partial', cause: 'missingGeometry' });
});

it('remembers in a package that a record had no geometry', async () => {
  const fixture = await createMapFixture();
  addRecordWithoutGeometry(fixture);
  await fixture.downloadPackage();
  fixture.setAirplaneMode(true);

  const [valves] = await fixture.loadLayers();

  expect(valves.state).toMatchObject({ status: 'partial', cause: 'missingGeometry' });
});

it.each(['unsupported', 'failed'] as const)(
  'reports a layer whose definition is %s',
  async (status) => {
    const fixture = await createMapFixture();
    setLayerStatus(fixture, status);

    expect(await fixture.loadLayers()).toMatchObject([{ state: { status }, features: [] }]);
  },
);

it.each(['timeout', 'notFound'] as const)('keeps a downloaded layer after %s', async (reason) => {
  const fixture = await createMapFixture();
  await fixture.downloadPackage();
  setLayerStatus(fixture, 'failed', reason);
  await fixture.openView().getState().refresh();
  fixture.setAirplaneMode(true);
  await fixture.restartApp();

  const [valves] = await fixture.loadLayers();

  expect(valves).toMatchObject({ layer: { geometryType: 'point' }, state: { status: 'cached' } });
});

it('names the layer whose definition prevents a download', async () => {
  const fixture = await createMapFixture();
  setLayerStatus(fixture, 'failed');

  const estimate = fixture.getMaps().estimatePackage(fixture.webMapId, PACKAGE_EXTENT);

  await expect(estimate).rejects.toMatchObject({ layerName: 'Valves' });
});

it('names a deleted service that a package lacks', async () => {
  const fixture = await createMapFixture();
  setLayerStatus(fixture, 'failed', 'notFound');

  const { copy } = await fixture.downloadPackage();

  expect(copy).toMatchObject({ unavailableLayerNames: ['Valves'], deniedLayerNames: [] });
});

it('keeps a deleted service failed offline', async () => {
  const fixture = await createMapFixture();
  setLayerStatus(fixture, 'failed', 'notFound');

  await fixture.downloadPackage();
  fixture.setAirplaneMode(true);

  expect(await fixture.loadLayers()).toMatchObject([{ state: { status: 'failed' } }]);
});
