import type { Feature } from '@/contract/features';
import {
  buildNearbyExtent,
  buildValve,
  createMapFixture,
  MAP_TITLE,
  type MapFixture,
} from '@/test/support/mapFixture';
import { waitForState } from '@/test/support/waitForState';

function createValveFixture(): Promise<MapFixture> {
  return createMapFixture([{ name: 'Valves', features: [buildValve(1)] }]);
}

/** Unlike `portal.editLayer`, this gives the layer no last edit date. */
function publishValves({ portal }: MapFixture, features: Feature[]): void {
  portal.publishWebMap({ title: MAP_TITLE, layers: [{ name: 'Valves', features }] });
}

/** Fetches the map, and returns the statuses of its packages once the newest one is stale. */
async function refreshUntilStale({ getMaps, webMapId }: MapFixture): Promise<string[]> {
  await getMaps().getWebMapStore(webMapId).getState().refreshMap();
  const state = await waitForState(
    getMaps().packageStore,
    ({ packages }) => packages.at(-1)?.status === 'stale',
  );
  return state.packages.map(({ status }) => status);
}

async function createStaleFixture() {
  const fixture = await createValveFixture();
  const { id: packageId } = await fixture.downloadPackage();
  publishValves(fixture, []);
  await refreshUntilStale(fixture);
  return { fixture, packageId };
}

it.each([
  ['an addition', [buildValve(1), buildValve(2)]],
  ['a deletion', []],
])('makes a package stale after %s', async (_edit, features) => {
  const fixture = await createValveFixture();
  await fixture.downloadPackage();

  publishValves(fixture, features);

  expect(await refreshUntilStale(fixture)).toEqual(['stale']);
});

it('leaves a package ready after an addition outside its area', async () => {
  const fixture = await createValveFixture();
  await fixture.downloadPackage(buildNearbyExtent());
  await fixture.downloadPackage(buildNearbyExtent(2000));
  await fixture.restartApp();

  publishValves(fixture, [buildValve(1), buildValve(2, 2000)]);

  expect(await refreshUntilStale(fixture)).toEqual(['ready', 'stale']);
});

it.each([
  [9, 'ready'],
  [11, 'stale'],
])(
  'shows an edited package that was counted %i minutes ago as %s',
  async (ageMinutes, expectedStatus) => {
    const fixture = await createValveFixture();
    await fixture.downloadPackage();
    // The second download fetches the map, which counts the first package.
    await fixture.downloadPackage();
    publishValves(fixture, []);

    fixture.services.clock.advanceTime(ageMinutes * 60_000);

    expect(await refreshUntilStale(fixture)).toEqual([expectedStatus, 'stale']);
  },
);

it('keeps a package stale after a restart without a network', async () => {
  const { fixture } = await createStaleFixture();
  fixture.setAirplaneMode(true);

  await fixture.restartApp();

  expect(fixture.getPackageState().packages[0].status).toBe('stale');
});

it('makes a stale package ready after an update', async () => {
  const { fixture, packageId } = await createStaleFixture();

  await fixture.getPackageState().updatePackage(packageId);

  expect((await fixture.waitForPackage()).status).toBe('ready');
});
