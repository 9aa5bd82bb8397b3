import { mapPageSchema } from '@/contract/maps';
import { convertToWebMapRef, loadWebMapItem } from '@/server/arcgis/portal/items';
import { searchPlaces } from '@/server/arcgis/portal/searchPlaces';
import { searchWebMaps } from '@/server/arcgis/portal/searchWebMaps';
import { fetchUser } from '@/server/arcgis/portal/user';
import { loadWebMap } from '@/server/arcgis/webMap/loadWebMap';
import { buildLayerDefinition, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL } from '@/test/server/inMemoryArcgis';

import { createCountReporter, listArcgisFixtures } from './arcgisFixtures';
import { readJsonFixture } from './fixturePaths';

const addCount = createCountReporter('Portal fixtures');

function readPortalFixture(name: string) {
  return readJsonFixture('arcgis', 'portal', `${name}.json`);
}

it.each(listArcgisFixtures('portal').filter(({ json }) => json.results))(
  'lists the web maps of $name',
  async ({ json }) => {
    const session = createInMemorySession({}, ({ url }) =>
      url.endsWith('/search') ? json : readPortalFixture('user-groups'),
    );

    const page = mapPageSchema.parse(await searchWebMaps(session, '', 1));

    const results: { id: string; type: string }[] = json.results;
    expect(page.maps.map(({ id }) => id)).toEqual(
      results.filter(({ type }) => type === 'Web Map').map(({ id }) => id),
    );
    expect(page.nextCursor === null).toBe(json.nextStart === -1);
    addCount('search replies');
    addCount('search results', results.length);
    addCount('web maps among them', page.maps.length);
  },
);

it("reads a user's groups", async () => {
  const json = readPortalFixture('user-groups');

  const user = await fetchUser(createInMemorySession({}, () => json));

  expect(user).toMatchObject({
    username: 'data61',
    groups: json.groups.map(({ id }: { id: string }) => ({ id })),
  });
});

it('finds a web map among search results of other types', async () => {
  const search = readPortalFixture('search-mixed-types');
  search.results.push(readPortalFixture('item-web-map'));
  const session = createInMemorySession({}, ({ url }) =>
    url.endsWith('/search') ? search : readPortalFixture('user-groups'),
  );

  expect((await searchWebMaps(session, '', 1)).maps).toMatchObject([
    { title: 'Accidental Deaths' },
  ]);
});

it('reads a web map item', async () => {
  const session = createInMemorySession({}, () => readPortalFixture('item-web-map'));

  expect(convertToWebMapRef(await loadWebMapItem(session, 'item'))).toMatchObject({
    title: 'Accidental Deaths',
    modified: '2020-08-18T19:15:39.000Z',
  });
});

it('does not take a layer item for a web map', async () => {
  const session = createInMemorySession({}, () => readPortalFixture('item-layer'));

  await expect(loadWebMapItem(session, 'item')).rejects.toMatchObject({ code: 'notFound' });
});

it('takes the popup from a layer item', async () => {
  const itemData = readPortalFixture('item-layer-data');
  const operationalLayers = [
    { id: 'roads', itemId: 'item', url: `${SERVICE_URL}/${itemData.layers[0].id}` },
  ];
  const session = createInMemorySession({ operationalLayers }, ({ url }) =>
    url.endsWith('/data') ? itemData : buildLayerDefinition({ fields: [{ name: 'RoadNameBase' }] }),
  );

  const { layers } = await loadWebMap(session, WEB_MAP_ID);

  expect(layers[0].popup?.titleTemplate).toBe('RoadSegment: {RoadNameBase}');
});

it.each(['self-anonymous', 'self-signed-in'])(
  'finds places through the locator of %s',
  async (name) => {
    const portal = readPortalFixture(name);
    const repliesByUrl: Record<string, unknown> = {
      'https://www.arcgis.com/sharing/rest/portals/self': portal,
      [`${portal.helperServices.geocode[0].url}/findAddressCandidates`]:
        readPortalFixture('find-address-candidates'),
    };

    const places = await searchPlaces(
      createInMemorySession({}, ({ url }) => repliesByUrl[url]),
      'Testing Hill',
    );

    expect(places[0]).toEqual({
      name: '37 Testing Hill St, Brighton, 02135',
      lat: 42.34715866620412,
      lon: -71.15594062146499,
    });
    addCount('portal locators');
  },
);
