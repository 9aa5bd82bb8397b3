import { listPaths } from '@/contract/geometry';
import { webMapSchema } from '@/contract/maps';
import { FALLBACK_SYMBOL } from '@/contract/renderer';
import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { createDemoFeatures, DEMO_WEB_MAP } from './demoMap';

it('satisfies the contract of a web map', () => {
  expect(webMapSchema.parse(DEMO_WEB_MAP)).toEqual(DEMO_WEB_MAP);
});

describe.each(DEMO_WEB_MAP.layers)('the layer $name', (layer) => {
  const features = createDemoFeatures(layer.id, TEST_ORIGIN);

  it('has distinct object ids', () => {
    expect(new Set(features.map(({ objectId }) => objectId)).size).toBe(features.length);
  });

  it('has a class for every feature', () => {
    const resolveSymbol = createSymbolResolver(layer.renderer);

    const symbols = features.map(({ attributes }) => resolveSymbol(attributes));

    expect(symbols).not.toHaveLength(0);
    expect(symbols).not.toContain(FALLBACK_SYMBOL);
  });
});

it.each([
  { lat: 0, lon: 0 },
  { lat: 78.2, lon: 15.6 },
  { lat: -16.8, lon: 179.9999 },
])('extends about 100 m around the anchor %j', (anchor) => {
  const distancesM = DEMO_WEB_MAP.layers
    .flatMap(({ id }) => createDemoFeatures(id, anchor))
    .flatMap(({ geometry }) => listPaths(geometry).flat())
    .map(([lon, lat]) => computeDistanceM(anchor, { lat, lon }));

  expect(Math.max(...distancesM)).toBeGreaterThan(95);
  expect(Math.max(...distancesM)).toBeLessThan(115);
});

it('rejects an unknown layer id', () => {
  expect(() => createDemoFeatures('fibre', TEST_ORIGIN)).toThrow('received fibre');
});
