import {
  buildArcgisError,
  buildDrawingInfo,
  buildItem,
  buildLayerDefinition,
  buildRows,
  listIds,
  WEB_MAP_ID,
} from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL, WORLD_EXTENT } from '@/test/server/inMemoryArcgis';

import { featureCursorSchema } from '../features/cursor';
import { fetchFeaturePage } from '../features/queryFeatures';
import { loadWebMap } from './loadWebMap';

const LAYER_URL = `${SERVICE_URL}/0`;
const ITEM_URL = 'https://www.arcgis.com/sharing/rest/content/items/item1';
const MAINS = { id: 'mains', title: 'Water mains', url: LAYER_URL };
const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];

/** Any URL that `repliesByUrl` lacks answers as a layer without features. */
async function openMap(operationalLayers: unknown[], repliesByUrl: Record<string, unknown> = {}) {
  let lastQuery = {};
  const session = createInMemorySession({ operationalLayers }, ({ url, parameters }) => {
    if (!url.endsWith('/query')) return repliesByUrl[url] ?? buildLayerDefinition();
    lastQuery = { url, where: parameters?.where };
    return { features: [] };
  });
  const { layers } = await loadWebMap(session, WEB_MAP_ID);
  async function captureQuery(layerIndex = 0) {
    await fetchFeaturePage(session, layers[layerIndex].id, WORLD_EXTENT);
    return lastQuery;
  }
  return { session, layers, captureQuery };
}

function buildGroup(title: string, layers: unknown[], properties = {}) {
  return { layerType: 'GroupLayer', title, layers, ...properties };
}

describe('operational layers', () => {
  it('combines the visibility, opacity and titles of nested groups', async () => {
    const innerGroup = buildGroup('Water', [{ ...MAINS, opacity: 0.5 }], { visibility: false });

    const { layers } = await openMap([buildGroup('Utilities', [innerGroup], { opacity: 0.5 })]);

    expect(layers).toMatchObject([
      { groupNames: ['Utilities', 'Water'], visible: false, opacity: 0.25 },
    ]);
  });

  it('keeps the id of a layer that the author moves', async () => {
    const before = await openMap([MAINS]);
    const after = await openMap([{ ...MAINS, id: 'gas' }, buildGroup('Water', [MAINS])]);

    expect(after.layers[1].id).toBe(before.layers[0].id);
  });

  it('queries the right service for each of two layers with the same id', async () => {
    const { captureQuery } = await openMap([MAINS, { ...MAINS, url: `${SERVICE_URL}/1` }]);

    expect(await captureQuery(1)).toMatchObject({ url: `${SERVICE_URL}/1/query` });
  });

  it("uses the service's name for a layer without a title", async () => {
    expect((await openMap([{ id: 'a', url: LAYER_URL }])).layers[0].name).toBe('Mains');
  });

  it.each([
    [{ layerType: 'VectorTileLayer' }, 'tiles'],
    [{ layerType: 'ArcGISTiledMapServiceLayer', url: SERVICE_URL }, 'tiles'],
    [{ layerType: 'ArcGISTiledImageServiceLayer' }, 'imagery'],
    [{ url: 'https://gis.example.test/Ortho/ImageServer' }, 'imagery'],
    [{ type: 'WMS', url: `${SERVICE_URL}/WMSServer` }, 'imagery'],
    [{ layerType: 'KML' }, 'layerType'],
    [null, 'layerType'],
  ])('lists %j as unsupported because of %s', async (layer, statusReason) => {
    expect((await openMap([layer])).layers).toMatchObject([
      { status: 'unsupported', statusReason },
    ]);
  });

  it('refuses more than 1,000 layers', async () => {
    await expect(openMap(listIds(1001).map(() => MAINS))).rejects.toThrow('more than 1000 layers');
  });

  it('refuses groups nested more than 16 deep', async () => {
    const layer = listIds(17).reduce<object>((child) => buildGroup('Group', [child]), MAINS);

    await expect(openMap([layer])).rejects.toThrow('more than 16 deep');
  });
});

describe('overrides', () => {
  const itemLayer = {
    id: 0,
    layerDefinition: {
      drawingInfo: buildDrawingInfo(GREEN),
      definitionExpression: 'a = 1 OR b = 2',
    },
    popupInfo: { title: 'Main {material}' },
  };

  function openWithItem(layerDefinition: object, itemData: object = { layers: [itemLayer] }) {
    return openMap([{ ...MAINS, itemId: 'item1', layerDefinition }], {
      [`${ITEM_URL}/data`]: itemData,
    });
  }

  it("prefers the layer item's renderer to the service's", async () => {
    expect((await openWithItem({})).layers[0].renderer).toMatchObject({ symbol: { color: GREEN } });
  });

  it('prefers the web map to the layer item, property by property', async () => {
    const { layers } = await openWithItem({ drawingInfo: buildDrawingInfo(RED) });

    expect(layers[0]).toMatchObject({
      renderer: { symbol: { color: RED } },
      popup: { titleTemplate: 'Main {material}' },
    });
  });

  it.each([
    [undefined, '(a = 1 OR b = 2)'],
    ['c = 3', '(c = 3)'],
    ['', '1=1'],
  ])("turns the web map's definitionExpression %j into %s", async (definitionExpression, where) => {
    const { captureQuery } = await openWithItem({ definitionExpression });

    expect(await captureQuery()).toMatchObject({ where });
  });

  it.each([
    [403, 'available'],
    [500, 'failed'],
  ])('lists a layer whose item answers error %i as %s', async (code, status) => {
    expect((await openWithItem({}, buildArcgisError(code))).layers[0].status).toBe(status);
  });
});

describe('a map service', () => {
  const service = {
    layers: [
      { id: 0, name: 'Water', parentLayerId: -1, subLayerIds: [1, 2], defaultVisibility: false },
      { id: 1, name: 'Valves', parentLayerId: 0, subLayerIds: null, defaultVisibility: true },
      { id: 2, name: 'Mains', parentLayerId: 0, subLayerIds: null, defaultVisibility: true },
      { id: 3, name: 'Parcels', parentLayerId: -1, subLayerIds: null, defaultVisibility: true },
    ],
  };

  function openService(properties = {}, reply: object = service) {
    const layer = {
      id: 'city',
      title: 'City',
      layerType: 'ArcGISMapServiceLayer',
      url: SERVICE_URL,
    };
    return openMap([{ ...layer, ...properties }], { [SERVICE_URL]: reply });
  }

  it('expands to its leaves, the lowest first', async () => {
    expect((await openService()).layers).toMatchObject([
      { name: 'Parcels', groupNames: ['City'] },
      { name: 'Mains', groupNames: ['City', 'Water'] },
      { name: 'Valves', groupNames: ['City', 'Water'] },
    ]);
  });

  it.each([
    [{}, ['Parcels']],
    [{ layers: [{ id: 0, defaultVisibility: true }] }, ['Parcels', 'Mains', 'Valves']],
    [{ visibleLayers: [0] }, ['Mains', 'Valves']],
    [{ visibleLayers: [0, 2] }, ['Mains']],
    [{ visibleLayers: [-1] }, []],
  ])('with %j shows %j', async (properties, expectedNames) => {
    const { layers } = await openService(properties);

    expect(layers.filter(({ visible }) => visible).map(({ name }) => name)).toEqual(expectedNames);
  });

  it("queries a sublayer's layerUrl", async () => {
    const layerUrl = 'https://gis.example.test/Parcels/FeatureServer/7';

    const { captureQuery } = await openService({ layers: [{ id: 3, layerUrl }] });

    expect(await captureQuery()).toMatchObject({ url: `${layerUrl}/query` });
  });

  it('queries the source of a sublayer that the author copied', async () => {
    const copy = { id: 101, layerDefinition: { source: { type: 'mapLayer', mapLayerId: 2 } } };

    const { captureQuery } = await openService({ layers: [copy] });

    expect(await captureQuery(3)).toMatchObject({ url: `${SERVICE_URL}/2/query` });
  });

  it('is listed as one failed layer when it cannot be read', async () => {
    const { layers } = await openService({}, buildArcgisError(500));

    expect(layers).toMatchObject([{ name: 'City', status: 'failed' }]);
  });
});

describe('a subtype group layer', () => {
  function openSubtypeGroup() {
    const layers = [
      { subtypeCode: 1, title: 'Trunk', layerDefinition: { drawingInfo: buildDrawingInfo(RED) } },
      { subtypeCode: 2, title: 'Service', visibility: false },
    ];
    const layerDefinition = { definitionExpression: 'a = 1 OR b = 2' };
    return openMap([{ ...MAINS, layerType: 'SubtypeGroupLayer', layers, layerDefinition }], {
      [LAYER_URL]: buildLayerDefinition({
        subtypeField: 'ASSETGROUP',
        fields: [{ name: 'assetgroup' }],
      }),
    });
  }

  it('gives each subtype its own renderer and visibility', async () => {
    expect((await openSubtypeGroup()).layers).toMatchObject([
      { name: 'Trunk', visible: true, renderer: { symbol: { color: RED } } },
      { name: 'Service', visible: false },
    ]);
  });

  it("queries a subtype within the group's filter", async () => {
    const { captureQuery } = await openSubtypeGroup();

    expect(await captureQuery(1)).toMatchObject({ where: '(a = 1 OR b = 2) AND (assetgroup = 2)' });
  });
});

describe('a feature collection', () => {
  function buildCollection(featureCount: number) {
    return {
      layers: [
        {
          layerDefinition: buildLayerDefinition(),
          featureSet: { features: buildRows(featureCount) },
        },
      ],
    };
  }

  it.each([
    ['crosses the bbox without a vertex in it', { xmin: -119.46, xmax: -119.45 }, 1],
    ['lies outside the bbox', { xmin: -119.3, xmax: -119.2 }, 0],
  ])('selects a line that %s accordingly', async (_name, bounds, expectedCount) => {
    const { session, layers } = await openMap([{ id: 'a', featureCollection: buildCollection(1) }]);

    const page = await fetchFeaturePage(session, layers[0].id, { ...WORLD_EXTENT, ...bounds });

    expect(page.features).toHaveLength(expectedCount);
  });

  it('is paged', async () => {
    const { session, layers } = await openMap([
      { id: 'a', featureCollection: buildCollection(2001) },
    ]);
    const { nextCursor } = await fetchFeaturePage(session, layers[0].id, WORLD_EXTENT);

    const page = await fetchFeaturePage(
      session,
      layers[0].id,
      WORLD_EXTENT,
      featureCursorSchema.parse(nextCursor),
    );

    expect(page).toMatchObject({ features: [{ objectId: 2001 }], nextCursor: null });
  });

  it('is read from its item when the web map holds only the itemId', async () => {
    const { session, layers } = await openMap([{ id: 'a', itemId: 'item1' }], {
      [ITEM_URL]: buildItem({ type: 'Feature Collection' }),
      [`${ITEM_URL}/data`]: buildCollection(2),
    });

    expect((await fetchFeaturePage(session, layers[0].id, WORLD_EXTENT)).features).toHaveLength(2);
  });
});

it('marks a sketch whose features have their own symbols as simplified', async () => {
  const features = [{ ...buildRows(1)[0], symbol: buildDrawingInfo(RED).renderer.symbol }];
  const sketch = { layerDefinition: buildLayerDefinition(), featureSet: { features } };

  const { layers } = await openMap([{ featureCollection: { layers: [sketch] } }]);

  expect(layers).toMatchObject([{ status: 'available', renderer: { isSimplified: true } }]);
});
