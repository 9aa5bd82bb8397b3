import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { computeExtentAround } from '@/domain/geodesy/extents';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import {
  buildNearbyExtent,
  buildValve,
  buildValves,
  createMapFixture,
  listObjectIds,
  MAP_TITLE,
  PACKAGE_EXTENT,
  type MapFixture,
} from '@/test/support/mapFixture';
import { waitForLoadedLayers, waitForState } from '@/test/support/waitForState';

const VALVES = { name: 'Valves', features: buildValves(4), maxRecordCount: 3 };
const HYDRANTS = { name: 'Hydrants', features: buildValves(2) };

function measureDatabaseBytes({ directories }: MapFixture): number {
  const filePaths = readdirSync(directories.databases).map((name) =>
    path.join(directories.databases, name),
  );
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
}

describe('refusals', () => {
  it('refuses more than 25 km² with the numbers', async () => {
    const { getPackageState, webMapId } = await createMapFixture();

    const refusal = await getPackageState().startDownload(
      webMapId,
      computeExtentAround(TEST_ORIGIN, 3000),
    );

    expect(refusal).toEqual({
      cause: 'areaTooLarge',
      areaKm2: expect.closeTo(36, 1),
      maxAreaKm2: 25,
    });
  });

  it('refuses less free storage than twice the estimate with the numbers', async () => {
    const { getMaps, getPackageState, services, webMapId } = await createMapFixture();
    const requiredBytes = 2 * (await getMaps().estimatePackage(webMapId, PACKAGE_EXTENT)).byteCount;
    services.files.freeBytes = requiredBytes - 1;

    const refusal = await getPackageState().startDownload(webMapId, PACKAGE_EXTENT);

    expect(refusal).toEqual({
      cause: 'insufficientStorage',
      requiredBytes,
      freeBytes: requiredBytes - 1,
    });
    expect(getPackageState().packages).toEqual([]);
  });

  it('applies the storage rule to an update', async () => {
    const fixture = await createMapFixture();
    const { id, copy } = await fixture.downloadPackage();
    fixture.services.files.freeBytes = 10;

    await fixture.getPackageState().updatePackage(id);

    expect(await fixture.waitForPackage()).toMatchObject({
      failure: { cause: 'insufficientStorage' },
      copy,
    });
  });
});

describe('content', () => {
  it('includes a hidden layer', async () => {
    const fixture = await createMapFixture([{ ...HYDRANTS, visible: false }]);
    await fixture.downloadPackage();
    fixture.setAirplaneMode(true);
    const view = fixture.openView();
    const [{ layer }] = await waitForLoadedLayers(view);

    fixture
      .getMaps()
      .getWebMapStore(fixture.webMapId)
      .getState()
      .updateLayer(layer.id, { visible: true });

    expect(listObjectIds((await waitForLoadedLayers(view))[0])).toEqual([1, 2]);
  });

  it('includes the thumbnail', async () => {
    const fixture = await createMapFixture();
    await fixture.downloadPackage();
    fixture.setAirplaneMode(true);

    const uri = await fixture.getMaps().loadThumbnail(fixture.getPackageState().downloadedMaps[0]);

    expect(uri).toMatch(/^data:image\//);
  });

  it('names the layers that the account cannot read', async () => {
    const fixture = await createMapFixture([VALVES, { ...HYDRANTS, isRestricted: true }]);

    expect(await fixture.downloadPackage()).toMatchObject({
      status: 'ready',
      copy: { deniedLayerNames: ['Hydrants'] },
    });
  });

  it('joins two adjacent areas into one covered view', async () => {
    const fixture = await createMapFixture([
      { name: 'Valves', features: [buildValve(1, 850), buildValve(2, 1150)] },
    ]);
    await fixture.downloadPackage();
    await fixture.downloadPackage(
      computeExtentAround(translatePosition(TEST_ORIGIN, 2000, 0), 1000),
    );
    fixture.setAirplaneMode(true);

    const [valves] = await fixture.loadLayers(buildNearbyExtent(1000));

    expect(valves.state.status).toBe('cached');
    expect(listObjectIds(valves)).toEqual([1, 2]);
  });
});

describe('queue', () => {
  /** Has the size samples already, so every later feature request belongs to a download. */
  async function createEstimatedFixture(): Promise<MapFixture> {
    const fixture = await createMapFixture([VALVES, HYDRANTS]);
    await fixture.getMaps().estimatePackage(fixture.webMapId, PACKAGE_EXTENT);
    return fixture;
  }

  it('reports progress after every page', async () => {
    const fixture = await createEstimatedFixture();
    const progressValues = new Set<number>();
    fixture
      .getMaps()
      .packageStore.subscribe(({ packages }) => progressValues.add(packages[0].progress));

    await fixture.downloadPackage();

    expect([...progressValues]).toEqual([0, 3 / 6, 4 / 6, 0.99, 1]);
  });

  it('queues a download while another one runs', async () => {
    const { getPackageState, proxy, webMapId } = await createEstimatedFixture();
    proxy.setFaultSelector((url) => (url.includes('cursor=') ? new Promise(() => {}) : null));
    await getPackageState().startDownload(webMapId, PACKAGE_EXTENT);
    await getPackageState().startDownload(webMapId, buildNearbyExtent());
    const [running, queued] = getPackageState().packages;

    expect([running.status, queued.status]).toEqual(['downloading', 'queued']);
  });

  it('starts the next download when the running one is cancelled', async () => {
    const { getPackageState, proxy, webMapId } = await createEstimatedFixture();
    proxy.setFaultSelector((url) => (url.includes('cursor=') ? new Promise(() => {}) : null));
    await getPackageState().startDownload(webMapId, PACKAGE_EXTENT);
    await getPackageState().startDownload(webMapId, buildNearbyExtent());
    const [running, queued] = getPackageState().packages;

    await getPackageState().cancelDownload(running.id);

    expect(getPackageState().packages).toMatchObject([{ id: queued.id, status: 'downloading' }]);
  });

  it('keeps the previous copy when an update is cancelled', async () => {
    const fixture = await createEstimatedFixture();
    const readyPackage = await fixture.downloadPackage();
    fixture.portal.holdLayer('Hydrants');
    await fixture.getPackageState().updatePackage(readyPackage.id);

    await fixture.getPackageState().cancelDownload(readyPackage.id);

    expect(fixture.getPackageState().packages).toEqual([readyPackage]);
  });

  it('fails without a copy when a layer fails', async () => {
    const fixture = await createEstimatedFixture();
    fixture.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'upstreamFailed' : null));
    const failedPackage = await fixture.downloadPackage();

    expect(failedPackage).toMatchObject({
      status: 'failed',
      copy: null,
      failure: { layerName: 'Valves' },
    });
  });

  it('is ready after Retry once the failed layer has recovered', async () => {
    const fixture = await createEstimatedFixture();
    fixture.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'upstreamFailed' : null));
    const failedPackage = await fixture.downloadPackage();
    fixture.proxy.setFaultSelector(null);

    await fixture.getPackageState().retryDownload(failedPackage.id);

    expect((await fixture.waitForPackage()).status).toBe('ready');
  });

  it('resumes by itself after the user has logged in to a captive portal', async () => {
    const fixture = await createEstimatedFixture();
    fixture.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'captivePortal' : null));
    await fixture.downloadPackage();

    fixture.services.system.setForeground(false);
    fixture.proxy.setFaultSelector(null);
    fixture.services.system.setForeground(true);

    expect((await fixture.waitForPackage()).status).toBe('ready');
  });
});

describe('an excluded layer', () => {
  const WITHOUT_HYDRANTS = { status: 'ready', copy: { unavailableLayerNames: ['Hydrants'] } };

  async function createHydrantFixture() {
    const fixture = await createMapFixture([VALVES, HYDRANTS]);
    const [, hydrants] = await fixture.loadLayers();
    return { fixture, layerId: hydrants.layer.id };
  }

  async function restartDuringDownload(fixture: MapFixture, startDownload: () => Promise<unknown>) {
    fixture.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'disconnect' : null));
    await startDownload();
    await fixture.waitForPackage();
    fixture.proxy.setFaultSelector(null);
    await fixture.restartApp();
  }

  it('stays out of a new download that resumes after a restart', async () => {
    const { fixture, layerId } = await createHydrantFixture();
    fixture.portal.failLayer('Hydrants');
    fixture.getPackageState().excludeLayer(layerId);

    await restartDuringDownload(fixture, fixture.downloadPackage);

    expect(await fixture.waitForPackage()).toMatchObject(WITHOUT_HYDRANTS);
  });

  it('stays out of a retried download that resumes after a restart', async () => {
    const { fixture, layerId } = await createHydrantFixture();
    const { id } = await fixture.downloadPackage();
    fixture.portal.failLayer('Hydrants');
    await fixture.getPackageState().updatePackage(id);
    await fixture.waitForPackage();
    fixture.getPackageState().excludeLayer(layerId);

    await restartDuringDownload(fixture, () => fixture.getPackageState().retryDownload(id));

    expect(await fixture.waitForPackage()).toMatchObject(WITHOUT_HYDRANTS);
  });
});

describe('staleness', () => {
  it('is stale once the library lists a newer modified date', async () => {
    const fixture = await createMapFixture();
    await fixture.downloadPackage();
    fixture.portal.touchMap(MAP_TITLE);

    await fixture.getMaps().fetchLibraryPage('', null);

    expect(fixture.getPackageState().packages[0].status).toBe('stale');
  });

  it('is stale after a layer edit, although the clock was ahead at the download', async () => {
    const fixture = await createMapFixture();
    fixture.services.clock.shiftWallClock(365 * 24 * 3600 * 1000);
    await fixture.downloadPackage();
    fixture.portal.editLayer('Valves', (features) => features.slice(1));

    await fixture.openView().getState().refresh();

    expect(fixture.getPackageState().packages[0].status).toBe('stale');
  });

  it('is ready again after an update', async () => {
    const fixture = await createMapFixture();
    const { id } = await fixture.downloadPackage();
    fixture.portal.touchMap(MAP_TITLE);

    await fixture.getPackageState().updatePackage(id);

    expect((await fixture.waitForPackage()).status).toBe('ready');
  });
});

describe('deletion', () => {
  it('removes the features from an open view', async () => {
    const fixture = await createMapFixture();
    const view = fixture.openView();
    const { id } = await fixture.downloadPackage();
    fixture.setAirplaneMode(true);

    await fixture.getPackageState().deletePackage(id);

    const { layers } = await waitForState(view, (state) => state.isOutsideDownloadedArea);
    expect(layers).toMatchObject([{ features: [], state: { status: 'notDownloaded' } }]);
  });

  it('returns the space to the system, also on a full disk', async () => {
    const features = Array.from({ length: 5000 }, (_, index) => buildValve(index + 1, index % 100));
    const fixture = await createMapFixture([{ name: 'Valves', features }]);
    const emptyBytes = measureDatabaseBytes(fixture);
    await fixture.downloadPackage();
    const downloadedBytes = measureDatabaseBytes(fixture);
    fixture.services.database.setDiskFull(true);

    await fixture.getPackageState().deleteAllOfflineData();

    expect(downloadedBytes).toBeGreaterThan(emptyBytes + 500_000);
    expect(measureDatabaseBytes(fixture)).toBe(emptyBytes);
  });
});
