import { buildFeature } from '@/test/builders/layerBuilders';

import { isFeature } from './featureGuard';

it('accepts a feature with a negative id, z values and a null attribute', () => {
  const geometry = { type: 'MultiPoint', coordinates: [[-180, 90, -1.5]] };

  expect(isFeature({ objectId: -7, geometry, attributes: { A: null, B: 1, C: '' } })).toBe(true);
});

it.each([
  ['no geometry', { geometry: null }],
  ['an unknown geometry type', { geometry: { type: 'constructor', coordinates: [1, 2] } }],
  ['no vertices', { geometry: { type: 'LineString', coordinates: [] } }],
  ['the nesting of another type', { geometry: { type: 'Polygon', coordinates: [[1, 2]] } }],
  ['projected coordinates', { geometry: { type: 'Point', coordinates: [320_000, 5_500_000] } }],
  ['a null latitude', { geometry: { type: 'Point', coordinates: [1, null] } }],
  ['a text z', { geometry: { type: 'Point', coordinates: [1, 2, '3'] } }],
  ['a fractional id', { objectId: 1.5 }],
  ['a nested attribute', { attributes: { A: {} } }],
])('rejects a feature with %s', (_title, overrides) => {
  expect(isFeature({ ...buildFeature(), ...overrides })).toBe(false);
});
