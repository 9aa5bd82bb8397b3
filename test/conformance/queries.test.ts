import { arcgisToGeoJSON, geojsonToArcGIS } from '@terraformer/arcgis';

import type { Geometry } from '@/contract/geometry';
import { countFeatures, fetchFeaturePage } from '@/server/arcgis/features/queryFeatures';
import { buildLayerDefinition, buildRow, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL, WORLD_EXTENT } from '@/test/server/inMemoryArcgis';

import { createCountReporter, listArcgisFixtures } from './arcgisFixtures';
import { readJsonFixture } from './fixturePaths';

const LAYER_ID = `${WEB_MAP_ID}.${Buffer.from('layer').toString('base64url')}`;
const EARTH_RADIUS_M = 6_378_137;

const addCount = createCountReporter('Query fixtures');
const fixtures = listArcgisFixtures('queries');
const errorFixtures = fixtures.filter(({ json }) => json.error);
const featureFixtures = fixtures.filter(({ json }) => json.features);
/** These were recorded without `outSR`, so they stand for a service that ignores it. */
const statePlaneFixtures = featureFixtures.filter(
  ({ json }) => json.spatialReference.wkt && json.features.length > 0,
);
const convertibleFixtures = featureFixtures.filter(
  (fixture) => !statePlaneFixtures.includes(fixture),
);

function createLayerSession(
  answerQuery: (parameters: Record<string, string>) => unknown,
  definition = {},
) {
  const webMap = { operationalLayers: [{ id: 'layer', url: `${SERVICE_URL}/0` }] };
  return createInMemorySession(webMap, ({ url, parameters = {} }) =>
    url.endsWith('/query')
      ? answerQuery(parameters)
      : buildLayerDefinition({ maxRecordCount: 2000, ...definition }),
  );
}

/** Serves the reply as the only page, since the pages after it were not recorded. */
function fetchAsOnlyPage(json: { fields?: unknown; features?: unknown }) {
  const session = createLayerSession(() => ({ ...json, exceededTransferLimit: false }), {
    fields: json.fields,
  });
  return fetchFeaturePage(session, LAYER_ID, WORLD_EXTENT);
}

function mapPositions(
  coordinates: unknown[],
  convertPosition: (position: number[]) => unknown,
): unknown {
  if (coordinates.every((child) => Array.isArray(child))) {
    return coordinates.map((child) => mapPositions(child, convertPosition));
  }
  return convertPosition(coordinates.map(Number));
}

function projectToWebMercator([lon, lat, ...z]: number[]) {
  const y = EARTH_RADIUS_M * Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return [(EARTH_RADIUS_M * lon * Math.PI) / 180, y, ...z];
}

it.each(convertibleFixtures)(
  'converts the geometry of $name as Terraformer does',
  async ({ json }) => {
    const { features, omittedFeatureCount } = await fetchAsOnlyPage(json);

    const isMercator = json.spatialReference.wkid === 102100;
    const expectPosition = (position: number[]) =>
      position
        .slice(0, json.hasZ ? 3 : 2)
        .map((value) => expect.closeTo(value, isMercator ? 4 : 12));
    const expectedCoordinates = json.features
      .map((feature: { geometry: object }) => arcgisToGeoJSON(feature.geometry))
      .filter(({ coordinates }: Geometry) => coordinates.length > 0)
      .map(({ coordinates }: Geometry) => mapPositions(coordinates, expectPosition));
    expect(
      features.map(({ geometry: { coordinates } }) =>
        isMercator ? mapPositions(coordinates, projectToWebMercator) : coordinates,
      ),
    ).toEqual(expectedCoordinates);
    expect(features.length + omittedFeatureCount).toBe(json.features.length);
    addCount('replies converted');
    addCount('features', features.length);
    addCount('records without geometry', omittedFeatureCount);
  },
);

it.each(statePlaneFixtures)(
  'fails the layer for $name instead of misplacing it',
  async ({ json }) => {
    await expect(fetchAsOnlyPage(json)).rejects.toThrow(/received NAD_1983_.*StatePlane/);
    addCount('replies refused for their coordinate system');
  },
);

it.each(errorFixtures)('reports $name from a server that got no token', async ({ json }) => {
  const code = json.error.code === 499 ? 'noAccess' : 'upstreamFailed';

  await expect(fetchAsOnlyPage(json)).rejects.toMatchObject({
    code,
    message: expect.stringContaining(json.error.message),
  });
  addCount('error replies');
});

it('reads a count', async () => {
  const session = createLayerSession(() =>
    readJsonFixture('arcgis', 'queries', 'parcels-kent-county-count.json'),
  );

  expect(await countFeatures(session, LAYER_ID, WORLD_EXTENT)).toBe(222_460);
  addCount('count replies');
});

it('continues by object id after an empty page with exceededTransferLimit', async () => {
  const idList = readJsonFixture('arcgis', 'queries', 'parcels-kent-county-ids.json');
  const session = createLayerSession(({ returnIdsOnly, objectIds }) => {
    if (objectIds) return { features: objectIds.split(',').map((id) => buildRow(Number(id))) };
    return returnIdsOnly
      ? idList
      : readJsonFixture('arcgis', 'queries', 'empty-page-limit-exceeded.json');
  });

  const { features } = await fetchFeaturePage(session, LAYER_ID, WORLD_EXTENT);

  expect(features.map(({ objectId }) => objectId)).toEqual(idList.objectIds);
  addCount('object id replies');
});

it('restores the New Westminster parcels from their ArcGIS form', async () => {
  const parcels: GeoJSON.FeatureCollection = readJsonFixture(
    'arcgis',
    'queries',
    'parcels-new-westminster.geojson',
  );
  const rows = parcels.features.map(({ geometry }, index) => ({
    attributes: { index },
    geometry: geojsonToArcGIS(geometry),
  }));

  const { features } = await fetchAsOnlyPage({ features: rows });

  expect(features.map(({ geometry }) => geometry)).toEqual(
    rows.map(({ geometry }) => arcgisToGeoJSON(geometry)),
  );
  addCount('replies converted');
  addCount('features', features.length);
});
