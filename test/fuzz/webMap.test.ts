import fc from 'fast-check';

import { webMapSchema } from '@/contract/maps';
import { fetchFeaturePage } from '@/server/arcgis/features/queryFeatures';
import { layerIdSchema } from '@/server/arcgis/webMap/layerId';
import { loadWebMap } from '@/server/arcgis/webMap/loadWebMap';
import { HttpError } from '@/server/httpError';
import { buildLayerDefinition, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL, WORLD_EXTENT } from '@/test/server/inMemoryArcgis';

import { FUZZ_PARAMETERS } from './fuzzParameters';

const TIMEOUT_MS = 60_000 + FUZZ_PARAMETERS.numRuns * 50;

/** Mostly `arbitrary`, so that inputs get past the first check, and sometimes any JSON value. */
function corrupt(arbitrary: fc.Arbitrary<unknown>) {
  return fc.oneof(
    { arbitrary, weight: 9 },
    { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 },
  );
}

function generateObject(properties: Record<string, fc.Arbitrary<unknown>>) {
  const entries = Object.entries(properties).map(([name, arbitrary]) => [name, corrupt(arbitrary)]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

function generateList(arbitrary: fc.Arbitrary<unknown>, maxLength = 3) {
  return fc.array(corrupt(arbitrary), { maxLength });
}

const id = fc.integer({ min: -1, max: 6 });
const fieldName = fc.constantFrom('OBJECTID', 'objectid', 'kind', '__proto__', 'constructor', '');
const ordinate = fc.integer({ min: -3, max: 91 });
const vertices = generateList(fc.array(ordinate, { minLength: 2, maxLength: 4 }), 5);
const geometry = fc.oneof(
  generateObject({ x: ordinate, y: ordinate, z: ordinate }),
  generateObject({ points: vertices }),
  generateObject({ paths: generateList(vertices), hasM: fc.boolean() }),
  generateObject({ rings: generateList(vertices) }),
);
const featureSet = generateObject({
  spatialReference: generateObject({ wkid: fc.constantFrom(4326, 4326, 102100, 2229) }),
  features: generateList(
    generateObject({ geometry, attributes: fc.dictionary(fieldName, corrupt(id), { maxKeys: 2 }) }),
  ),
  objectIds: generateList(id),
  exceededTransferLimit: fc.boolean(),
});
const domain = generateObject({
  codedValues: generateList(generateObject({ code: id, name: fc.string() }), 1),
});
const layerDefinition = generateObject({
  geometryType: fc.constantFrom('esriGeometryPoint', 'esriGeometryPolyline', 'esriGeometryPolygon'),
  fields: generateList(
    generateObject({ name: fieldName, type: fc.constant('esriFieldTypeOID'), domain }),
  ),
  subtypeField: fieldName,
  subtypes: generateList(
    generateObject({ code: id, domains: fc.dictionary(fieldName, domain, { maxKeys: 1 }) }),
    1,
  ),
  definitionExpression: fc.string(),
  elevationInfo: generateObject({ mode: fc.constant('relativeToGround'), offset: fc.double() }),
  editingInfo: generateObject({ lastEditDate: fc.double() }),
  maxRecordCount: id,
  advancedQueryCapabilities: generateObject({ supportsPagination: fc.boolean() }),
});
const service = generateObject({
  layers: generateList(generateObject({ id, parentLayerId: id, subLayerIds: generateList(id, 1) })),
});
const sublayer = generateObject({
  id,
  subtypeCode: id,
  opacity: fc.double(),
  visibility: fc.boolean(),
});
const commonProperties = {
  id: fc.string({ unit: 'binary', maxLength: 2 }),
  title: fc.string(),
  opacity: fc.double(),
};
const leafLayer = fc.oneof(
  generateObject({
    ...commonProperties,
    layerType: fc.constantFrom(
      'ArcGISFeatureLayer',
      'ArcGISMapServiceLayer',
      'SubtypeGroupLayer',
      'WMS',
    ),
    url: fc.constantFrom(SERVICE_URL, `${SERVICE_URL}/0`, `${SERVICE_URL}/0/?a=b`, 'file:///0'),
    layers: generateList(sublayer),
    popupInfo: generateObject({
      title: fieldName.map((name) => `{${name}}`),
      fieldInfos: generateList(generateObject({ fieldName, visible: fc.boolean() })),
    }),
  }),
  generateObject({
    ...commonProperties,
    featureCollection: generateObject({
      layers: generateList(generateObject({ layerDefinition, featureSet }), 2),
    }),
  }),
);
const groupLayer = generateObject({
  ...commonProperties,
  layerType: fc.constant('GroupLayer'),
  layers: generateList(leafLayer, 2),
});
const layerList = generateList(fc.oneof(leafLayer, groupLayer));

/** An `HttpError` is a clear error. Anything else is a crash. */
function acceptHttpError(error: unknown): null {
  if (error instanceof HttpError) return null;
  throw error;
}

it(
  'lists every layer of any web map with a valid and distinct id',
  async () => {
    const property = fc.asyncProperty(
      layerList,
      service,
      layerDefinition,
      async (operationalLayers, serviceJson, definition) => {
        const session = createInMemorySession({ operationalLayers }, ({ url }) =>
          url === SERVICE_URL ? serviceJson : definition,
        );

        const { layers } = webMapSchema.parse(await loadWebMap(session, WEB_MAP_ID));

        expect(layers.length).toBeGreaterThanOrEqual(operationalLayers.length);
        expect(new Set(layers.map((layer) => layerIdSchema.parse(layer.id))).size).toBe(
          layers.length,
        );
      },
    );
    await fc.assert(property, FUZZ_PARAMETERS);
  },
  TIMEOUT_MS,
);

it(
  'turns any feature set into finite coordinates and distinct ids, or a clear error',
  async () => {
    const property = fc.asyncProperty(corrupt(featureSet), fc.boolean(), async (json, isInline) => {
      const featureCollection = {
        layers: [{ layerDefinition: buildLayerDefinition(), featureSet: json }],
      };
      const operationalLayers = [isInline ? { featureCollection } : { url: `${SERVICE_URL}/0` }];
      const session = createInMemorySession({ operationalLayers }, ({ url }) =>
        url.endsWith('/query') ? json : buildLayerDefinition(),
      );
      const { layers } = await loadWebMap(session, WEB_MAP_ID);

      const page = await fetchFeaturePage(session, layers[0].id, WORLD_EXTENT).catch(
        acceptHttpError,
      );

      const features = page?.features ?? [];
      expect(
        features.flatMap((feature) => feature.geometry.coordinates.flat(3)).every(Number.isFinite),
      ).toBe(true);
      expect(new Set(features.map(({ objectId }) => objectId)).size).toBe(features.length);
    });
    await fc.assert(property, FUZZ_PARAMETERS);
  },
  TIMEOUT_MS,
);
