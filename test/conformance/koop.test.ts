import Koop from '@koopjs/koop-core';

import type { Feature } from '@/contract/features';
import { startHttpServer } from '@/dev/startHttpServer';
import { startTestBackend } from '@/test/server/testBackend';

import { createCountReporter, listArcgisFixtures } from './arcgisFixtures';

// Koop reads optional settings files through this package, which warns when there are none.
jest.mock('config', () => ({}));

const PAGE_SIZE = 100;
const PENTICTON_BBOX = '-119.7,49.4,-119.5,49.6';

const addCount = createCountReporter('Penticton network through Koop');
const collections: GeoJSON.FeatureCollection[] = listArcgisFixtures(
  'networks/penticton',
  '.geojson',
).map(({ json }) => json);

/** Serves collection N as layer N, with the 1-based index of a feature as its object id. */
class PentictonModel {
  async getData(request: { params: { layer: string } }) {
    const features = collections[Number(request.params.layer)].features.map((feature, index) => ({
      ...feature,
      properties: { ...feature.properties, row_id: index + 1 },
    }));
    return {
      type: 'FeatureCollection',
      features,
      metadata: { idField: 'row_id', maxRecordCount: PAGE_SIZE },
    };
  }
}

/** Koop is a FeatureServer implementation that owes nothing to this project's fake portal. */
function startKoop() {
  const ignoreMessage = () => undefined;
  const logger = Object.fromEntries(
    ['silly', 'debug', 'info', 'warn', 'error'].map((level) => [level, ignoreMessage]),
  );
  const koop = new Koop({ logger });
  koop.register({ type: 'provider', name: 'penticton', version: '1.0.0', Model: PentictonModel });
  return startHttpServer((request, response) => {
    if (request.url?.includes('/query')) addCount('queries');
    koop.server(request, response);
  });
}

let koop: Awaited<ReturnType<typeof startKoop>>;
beforeAll(async () => {
  koop = await startKoop();
});
afterAll(() => koop.close());

it('delivers each of the 1,538 features once, with its geometry', async () => {
  const backend = await startTestBackend({ environment: { ARCGIS_PRIVATE_HOSTS: koop.origin } });
  const serviceUrl = `${koop.origin}/penticton/rest/services/network/FeatureServer`;
  backend.setLayers(...collections.map((_collection, id) => ({ id, url: `${serviceUrl}/${id}` })));

  const features: Feature[] = [];
  for (const layer of await backend.getLayers()) {
    features.push(...(await backend.getAllFeatures({ layerId: layer.id, bbox: PENTICTON_BBOX })));
  }

  expect(features).toHaveLength(1538);
  expect(features.map(({ objectId, geometry }) => ({ objectId, geometry }))).toEqual(
    collections.flatMap((collection) =>
      collection.features.map(({ geometry }, index) => ({ objectId: index + 1, geometry })),
    ),
  );
  addCount('features', features.length);
});
