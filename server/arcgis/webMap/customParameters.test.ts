import {
  buildLayerDefinition,
  buildRows,
  createQueryHandler,
  WEB_MAP_ID,
} from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL, WORLD_EXTENT } from '@/test/server/inMemoryArcgis';

import { countFeatures, fetchFeaturePage } from '../features/queryFeatures';
import { loadWebMap } from './loadWebMap';

const LAYER_URL = `${SERVICE_URL}/0`;

/** Opens, pages and counts a layer, and returns the parameters of each request to its service. */
async function captureParameters(layer: object) {
  const sentParameters: Record<string, string>[] = [];
  const answerQuery = createQueryHandler(buildRows(15));
  const webMap = { operationalLayers: [layer] };
  const session = createInMemorySession(webMap, ({ url, parameters = {} }) => {
    sentParameters.push(parameters);
    if (url === SERVICE_URL) return { layers: [{ id: 0 }] };
    if (url === LAYER_URL) return buildLayerDefinition({ advancedQueryCapabilities: undefined });
    return answerQuery({ parameters });
  });
  const { layers } = await loadWebMap(session, WEB_MAP_ID);
  await fetchFeaturePage(session, layers[0].id, WORLD_EXTENT);
  await countFeatures(session, layers[0].id, WORLD_EXTENT);
  return sentParameters;
}

it.each([
  ['a feature layer', LAYER_URL],
  ['a map service', SERVICE_URL],
])('sends the customParameters of %s with every request', async (_name, url) => {
  const sentParameters = await captureParameters({ url, customParameters: { district: 7 } });

  expect(new Set(sentParameters.map(({ district }) => district))).toEqual(new Set(['7']));
});

it('leaves out a custom parameter that would round coordinates', async () => {
  const customParameters = { geometryPrecision: 3 };

  const sentParameters = await captureParameters({ url: LAYER_URL, customParameters });

  expect(sentParameters.flatMap(Object.keys)).not.toContain('geometryPrecision');
});
