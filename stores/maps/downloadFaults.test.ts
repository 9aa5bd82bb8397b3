import {
  buildValve,
  buildValves,
  createMapFixture,
  listObjectIds,
  PACKAGE_EXTENT,
  type MapFixture,
} from '@/test/support/mapFixture';

/** The valves take four pages, of which the last is empty, and the hydrants two. */
const LAYERS = [
  { name: 'Valves', features: buildValves(7), maxRecordCount: 3 },
  { name: 'Hydrants', features: buildValves(4), maxRecordCount: 3 },
];
const PAGE_INDEXES = [0, 1, 2, 3, 4, 5];
const ORIGINAL_IDS = [
  [1, 2, 3, 4, 5, 6, 7],
  [1, 2, 3, 4],
];
const UPDATED_IDS = ORIGINAL_IDS.map((ids) => ids.map((id) => id + 10));

type FaultName = 'network cut' | 'full disk' | 'restart';

/** Resolves once the fault has stopped the download, with the device offline and restarted. */
async function interruptAtPage(
  fixture: MapFixture,
  faultName: FaultName,
  pageIndex: number,
  startDownload: () => Promise<unknown>,
) {
  let requestIndex = 0;
  const arrival = new Promise<void>((resolveArrival) => {
    fixture.proxy.setFaultSelector((url) => {
      if (!url.includes('/features') || requestIndex++ !== pageIndex) return null;
      resolveArrival();
      if (faultName === 'network cut') return 'disconnect';
      if (faultName === 'restart') return new Promise(() => {});
      fixture.services.database.setDiskFull(true);
      return null;
    });
  });
  await Promise.all([startDownload(), arrival]);
  if (faultName !== 'restart') expect((await fixture.waitForPackage()).status).toBe('failed');
  fixture.setAirplaneMode(true);
  await fixture.restartApp();
}

/** Returns the package and its layers as they are read offline. */
async function resumeDownload(fixture: MapFixture) {
  await fixture.restartApp();
  fixture.services.database.setDiskFull(false);
  fixture.setAirplaneMode(false);
  const { status, copy } = await fixture.waitForPackage();
  fixture.setAirplaneMode(true);
  const layers = await fixture.loadLayers();
  return {
    status,
    featureCount: copy?.featureCount,
    byteCount: copy?.byteCount,
    layers: layers.map(({ features, state }) => ({ features, status: state.status })),
  };
}

let uninterruptedResult: Awaited<ReturnType<typeof resumeDownload>> | undefined;

async function getUninterruptedResult() {
  if (uninterruptedResult) return uninterruptedResult;
  const fixture = await createMapFixture(LAYERS);
  await fixture.downloadPackage();
  return (uninterruptedResult = await resumeDownload(fixture));
}

it('covers every page of an update with the page indexes below', async () => {
  const fixture = await createMapFixture(LAYERS);
  const { id } = await fixture.downloadPackage();
  fixture.proxy.requestUrls.length = 0;

  await fixture.getPackageState().updatePackage(id);
  await fixture.waitForPackage();

  expect(fixture.listFeatureRequests()).toHaveLength(PAGE_INDEXES.length);
});

it('requests no stored page again when it resumes', async () => {
  const fixture = await createMapFixture(LAYERS);
  const { id } = await fixture.downloadPackage();
  await interruptAtPage(fixture, 'restart', 5, () => fixture.getPackageState().updatePackage(id));
  fixture.proxy.requestUrls.length = 0;

  await resumeDownload(fixture);

  expect(fixture.listFeatureRequests()).toHaveLength(1);
});

it('starts a layer again when it was edited during the interruption', async () => {
  const fixture = await createMapFixture(LAYERS);
  const { id } = await fixture.downloadPackage();
  await interruptAtPage(fixture, 'network cut', 2, () =>
    fixture.getPackageState().updatePackage(id),
  );
  fixture.portal.editLayer('Valves', (features) => features.slice(1));

  const { layers } = await resumeDownload(fixture);

  expect(listObjectIds(layers[0])).toEqual([2, 3, 4, 5, 6, 7]);
});

describe.each<FaultName>(['network cut', 'full disk', 'restart'])('a %s', (faultName) => {
  it.each(PAGE_INDEXES)(
    'at page %i of a download leaves no copy, and resumes to the same package',
    async (pageIndex) => {
      const fixture = await createMapFixture(LAYERS);
      // The estimate samples pages of its own, which are not part of the download.
      await fixture.getMaps().estimatePackage(fixture.webMapId, PACKAGE_EXTENT);

      await interruptAtPage(fixture, faultName, pageIndex, () =>
        fixture.getPackageState().startDownload(fixture.webMapId, PACKAGE_EXTENT),
      );

      expect(fixture.getPackageState().packages).toMatchObject([{ status: 'queued', copy: null }]);
      expect(await resumeDownload(fixture)).toEqual(await getUninterruptedResult());
    },
  );

  it.each(PAGE_INDEXES)(
    'at page %i of an update keeps the previous copy until it has resumed',
    async (pageIndex) => {
      const fixture = await createMapFixture(LAYERS);
      const { id } = await fixture.downloadPackage();
      for (const { name } of LAYERS) {
        fixture.portal.editLayer(name, (features) =>
          features.map(({ objectId }) => buildValve(objectId + 10)),
        );
      }

      await interruptAtPage(fixture, faultName, pageIndex, () =>
        fixture.getPackageState().updatePackage(id),
      );

      expect((await fixture.loadLayers()).map(listObjectIds)).toEqual(ORIGINAL_IDS);
      expect((await resumeDownload(fixture)).layers.map(listObjectIds)).toEqual(UPDATED_IDS);
    },
  );
});
