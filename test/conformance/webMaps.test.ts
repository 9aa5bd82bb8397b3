import { webMapSchema } from '@/contract/maps';
import { fetchFeaturePage } from '@/server/arcgis/features/queryFeatures';
import { splitLayerId } from '@/server/arcgis/webMap/layerId';
import { loadWebMap } from '@/server/arcgis/webMap/loadWebMap';
import { buildLayerDefinition, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL, WORLD_EXTENT } from '@/test/server/inMemoryArcgis';

import { createCountReporter, listArcgisFixtures } from './arcgisFixtures';

interface RawLayer {
  id: string;
  title: string;
  layerType?: string;
  layers?: RawLayer[];
  layerDefinition?: { definitionExpression?: string };
  featureCollection?: { layers: { featureSet: { features: unknown[] } }[] };
}

const addCount = createCountReporter('Web map fixtures');

function listRawLayers(layers: RawLayer[]): RawLayer[] {
  return layers.flatMap((layer) =>
    layer.layerType === 'GroupLayer' ? listRawLayers(layer.layers ?? []) : layer,
  );
}

/** Fills in the service URLs of an Esri solution template, as deploying it would. */
function fillTemplateUrls(webMap: unknown) {
  const text = JSON.stringify(webMap)
    .replace(/"\{\{\w+\.layer(\d+)\.url\}\}/g, `"${SERVICE_URL}/$1`)
    .replace(/"url":"\{\{[\w.]+\}\}/g, `"url":"${SERVICE_URL}`);
  return JSON.parse(text);
}

/** The services of these maps were not recorded, so each answers with a generic definition. */
async function openMap(json: unknown) {
  const whereClauses: (string | undefined)[] = [];
  const session = createInMemorySession(fillTemplateUrls(json), ({ url, parameters }) => {
    if (url.includes('/content/items/')) return undefined;
    if (url.endsWith('Server')) return { layers: [0, 1, 2].map((id) => ({ id })) };
    if (!url.endsWith('/query'))
      return buildLayerDefinition({ fields: [], objectIdField: 'OBJECTID' });
    whereClauses.push(parameters?.where);
    return { features: [] };
  });
  const { layers } = webMapSchema.parse(await loadWebMap(session, WEB_MAP_ID));
  const availableLayers = layers.filter(({ status }) => status === 'available');
  const pages = await Promise.all(
    availableLayers.map(({ id }) => fetchFeaturePage(session, id, WORLD_EXTENT)),
  );
  return { layers, whereClauses, features: pages.flatMap((page) => page.features) };
}

describe.each(listArcgisFixtures('web-maps'))('$name', ({ json }) => {
  const rawLayers = listRawLayers(json.operationalLayers);

  it('accounts for every operational layer, in order', async () => {
    const { layers } = await openMap(json);

    const parentIds = new Set(layers.map(({ id }) => splitLayerId(id).parentId));
    const decodedIds = [...parentIds].map((id) =>
      Buffer.from(id.split('.')[1], 'base64url').toString(),
    );
    expect(decodedIds).toEqual(rawLayers.map(({ id }) => id));
    addCount('web maps');
    addCount('operational layers', rawLayers.length);
    layers.forEach(({ status }) => addCount(`listed as ${status}`));
  });

  it('makes every layer available except tiles', async () => {
    const { layers } = await openMap(json);

    const tileLayers = rawLayers.filter(({ layerType }) => layerType?.includes('Tile'));
    expect(layers.filter(({ status }) => status !== 'available')).toMatchObject(
      tileLayers.map(({ title }) => ({
        name: title,
        status: 'unsupported',
        statusReason: 'tiles',
      })),
    );
  });

  it('sends every definition expression', async () => {
    const { whereClauses } = await openMap(json);

    const expressions = rawLayers.flatMap(
      (layer) => layer.layerDefinition?.definitionExpression?.trim() || [],
    );
    expect(whereClauses).toEqual(
      expect.arrayContaining(expressions.map((expression) => `(${expression})`)),
    );
    addCount('definition expressions', expressions.length);
  });

  it('delivers every inline feature', async () => {
    const { features } = await openMap(json);

    const collections = rawLayers.flatMap((layer) => layer.featureCollection?.layers ?? []);
    expect(features).toHaveLength(collections.flatMap((layer) => layer.featureSet.features).length);
    addCount('inline features', features.length);
  });
});
