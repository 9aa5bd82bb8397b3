import { copyFileSync } from 'node:fs';

import { createTestDevice, openTestAppScope } from '../support/createTestDevice';
import { getAccountScope } from '../support/getAccountScope';
import { buildNearbyExtent, createMapFixture, listObjectIds } from '../support/mapFixture';
import { waitForDownloads, waitForState } from '../support/waitForState';
import { loadNearbyLayers } from './storage/readAppRecords';
import { accessDatabaseFile, findDatabasePath, restoreDump } from './storage/storageDump';
import { SAMPLE_MAP } from './storage/storeSampleData';

const DELETE_BROWSING_CACHE = 'DELETE FROM snapshots WHERE copy_id IS NULL';
const DELETE_PENDING_COPY = 'DELETE FROM package_copies WHERE NOT is_complete';
/** The dump's package is 16 tiles wide, and ends about this far east of the origin. */
const PACKAGE_EDGE_M = 550;

/** Restores the version 1 dump, and runs `sql` on it before any migration. */
async function createVersion1Device(sql = '') {
  const device = await createTestDevice();
  restoreDump(device, 'device-1-account-1');
  accessDatabaseFile(findDatabasePath(device, 'account'), (database) => database.exec(sql));
  return device;
}

async function loadMains(eastM: number, sql?: string) {
  const device = await createVersion1Device(sql);
  device.setAirplaneMode(true);
  const { maps } = getAccountScope(await openTestAppScope(device));
  const [{ id: webMapId }] = maps.packageStore.getState().downloadedMaps;
  return (await loadNearbyLayers(maps, webMapId, buildNearbyExtent(eastM)))[0];
}

/** The dump's portal no longer runs, so its database goes to an account of one that does. */
async function openVersion1Online(sql?: string) {
  const dumpPath = findDatabasePath(await createVersion1Device(sql), 'account');
  const fixture = await createMapFixture();
  const webMapId = fixture.portal.publishWebMap(SAMPLE_MAP);
  copyFileSync(dumpPath, findDatabasePath(fixture, 'account'));
  await fixture.restartApp();
  return { portal: fixture.portal, maps: fixture.getMaps(), webMapId };
}

/** Adds an empty package east of the dump's, and gives each a last edit date. */
function buildAdjacentPackageSql(westernDateSql: string, easternDateSql: string): string {
  return `
    UPDATE snapshots SET part_key = json_set(part_key, '$[3]', ${westernDateSql}) WHERE copy_id = 1;
    INSERT INTO packages SELECT 2, web_map_id, extent_json FROM packages;
    INSERT INTO package_copies
      SELECT 3, 2, 1, manifest_json, thumbnail_uri, layers_json FROM package_copies WHERE id = 1;
    INSERT INTO snapshots
      SELECT NULL, web_map_id, layer_id, fetched_at, west + 16, south, east + 16, north,
        west + 16, south, east + 16, north, 0, 0, 0, 3,
        json_set(part_key, '$[1]', west + 16, '$[3]', ${easternDateSql}), NULL
      FROM snapshots WHERE copy_id = 1`;
}

it('reads a package alone as cached, with every feature', async () => {
  const mains = await loadMains(0, DELETE_BROWSING_CACHE);

  expect([mains.state.status, listObjectIds(mains)]).toEqual(['cached', [1, 2, 3]]);
});

it('reads a view across a package and browsed tiles as cached, with every feature', async () => {
  const mains = await loadMains(200);

  expect([mains.state.status, listObjectIds(mains)]).toEqual(['cached', [1, 2, 3]]);
});

it.each([
  ['the same last edit date', 'cached', "'2026-10-01'", "'2026-10-01'"],
  ['different last edit dates', 'partial', "'2026-10-01'", "'2026-10-02'"],
  ['no last edit date', 'partial', 'NULL', 'NULL'],
])(
  'reads a view across two packages with %s as %s',
  async (_dates, expectedStatus, westernDateSql, easternDateSql) => {
    const mains = await loadMains(
      PACKAGE_EDGE_M,
      buildAdjacentPackageSql(westernDateSql, easternDateSql),
    );

    expect(mains.state.status).toBe(expectedStatus);
  },
);

it('completes an interrupted update', async () => {
  const { maps } = await openVersion1Online();

  expect(await waitForDownloads(maps.packageStore)).toMatchObject([
    { status: 'ready', copy: { featureCount: 4 } },
  ]);
});

it('makes a package stale after a deletion from a layer without a last edit date', async () => {
  const { portal, maps, webMapId } = await openVersion1Online(DELETE_PENDING_COPY);
  const [mains, meters] = SAMPLE_MAP.layers;
  portal.publishWebMap({
    ...SAMPLE_MAP,
    layers: [{ ...mains, features: mains.features.slice(1) }, meters],
  });

  await maps.getWebMapStore(webMapId).getState().refreshMap();

  const { packages } = await waitForState(
    maps.packageStore,
    (state) => state.packages[0].status !== 'ready',
  );
  expect(packages[0].status).toBe('stale');
});
