import { webMapSchema } from '@/contract/maps';
import { loadWebMap } from '@/server/arcgis/webMap/loadWebMap';
import { buildLayerDefinition, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL } from '@/test/server/inMemoryArcgis';

import { createCountReporter, listArcgisFixtures } from './arcgisFixtures';
import { readJsonFixture } from './fixturePaths';

interface RawDefinition {
  name: string;
  subLayerIds?: number[] | null;
  fields?: { name: string; type: string }[];
}

const addCount = createCountReporter('Layer fixtures');
const fixtures = listArcgisFixtures('layers');
const serviceFixtures = fixtures.filter(({ name }) => name.endsWith('service-root.json'));
/** The `all-layers` fixtures hold several definitions each. */
const definitionFixtures = fixtures
  .filter((fixture) => !serviceFixtures.includes(fixture))
  .flatMap(({ name, json }) =>
    (json.layers ?? [json]).map((definition: unknown) => ({ name, json: definition })),
  );

async function loadLayers(url: string, json: unknown) {
  const session = createInMemorySession({ operationalLayers: [{ id: 'layer', url }] }, (request) =>
    request.url === url ? json : buildLayerDefinition(),
  );
  return webMapSchema.parse(await loadWebMap(session, WEB_MAP_ID)).layers;
}

describe.each(definitionFixtures)('$name', ({ json }) => {
  it('is available exactly when it has a geometry type', async () => {
    const [layer] = await loadLayers(`${SERVICE_URL}/0`, json);

    expect(layer.status).toBe(json.geometryType ? 'available' : 'unsupported');
    addCount(`definitions listed as ${layer.status}`);
  });

  it('keeps every field but the geometry', async () => {
    const [layer] = await loadLayers(`${SERVICE_URL}/0`, json);

    const { fields }: RawDefinition = json;
    const attributeFields = (fields ?? []).filter(({ type }) => type !== 'esriFieldTypeGeometry');
    expect(layer.fields.map(({ name }) => name)).toEqual(attributeFields.map(({ name }) => name));
    addCount('fields', layer.fields.length);
  });
});

it.each(serviceFixtures)('lists every leaf of $name', async ({ json }) => {
  const layers = await loadLayers(SERVICE_URL, json);

  const leaves: RawDefinition[] = json.layers.filter((layer: RawDefinition) => !layer.subLayerIds);
  expect(layers.map(({ name }) => name)).toEqual(leaves.map(({ name }) => name).reverse());
  addCount('service roots');
  addCount('service sublayers', layers.length);
});

it('reads the subtype field and vertical system of a utility network layer', async () => {
  const json = readJsonFixture('arcgis', 'layers', 'water-assembly-utility-network.json');

  const [layer] = await loadLayers(`${SERVICE_URL}/0`, json);

  expect(layer).toMatchObject({
    subtypeField: 'assetgroup',
    hasZ: true,
    zMode: 'elevation',
    zUnit: 'usFt',
  });
  expect(layer.subtypes).toHaveLength(json.subtypes.length);
});
