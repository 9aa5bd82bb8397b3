import type { Geometry } from '@/contract/geometry';
import { convertToTileRanges } from '@/domain/tiles/tileRange';
import { buildFeature } from '@/test/builders/layerBuilders';

import { mergeSnapshots } from './mergeSnapshots';

/** The tiles from 0° to 0.125° in both directions. */
const [NEWER_RANGE] = convertToTileRanges({ xmin: 0, ymin: 0, xmax: 0.1249, ymax: 0.1249 });

function mergeUnderEmptySnapshot(geometry: Geometry) {
  return mergeSnapshots([
    { range: NEWER_RANGE, features: [] },
    { range: null, features: [buildFeature({ geometry })] },
  ]);
}

/** Builds a path from `lon lat` pairs. */
function parsePath(text: string): number[][] {
  return text.split(', ').map((pair) => pair.split(' ').map(Number));
}

it.each<[string, Geometry]>([
  ['a line that crosses', { type: 'LineString', coordinates: parsePath('-1 0.05, 1 0.05') }],
  [
    'a polygon that encloses',
    { type: 'Polygon', coordinates: [parsePath('-1 -1, 1 -1, 0 1, -1 -1')] },
  ],
  [
    'a multipoint with a point in',
    { type: 'MultiPoint', coordinates: parsePath('-1 0, 0.05 0.05') },
  ],
])('drops %s the tiles of a newer snapshot that lacks it', (_title, geometry) => {
  expect(mergeUnderEmptySnapshot(geometry)).toEqual({ features: [], hasConflict: true });
});

it.each([
  ['passes a corner of the newer tiles', '-0.2 0.1, 0.1 -0.2'],
  ['enters the newer tiles by only 1 m', '-1 0.05, 0.00001 0.05'],
  ['crosses the antimeridian at the same latitude', '179.9 0.05, -179.9 0.05'],
])('keeps a line that %s', (_title, path) => {
  const geometry: Geometry = { type: 'LineString', coordinates: parsePath(path) };

  expect(mergeUnderEmptySnapshot(geometry)).toMatchObject({
    features: [{ geometry }],
    hasConflict: false,
  });
});

it('takes the newer attributes of a feature that both snapshots hold', () => {
  const newerFeature = buildFeature({ attributes: { STATUS: 'Abandoned' } });

  const merged = mergeSnapshots([
    { range: NEWER_RANGE, features: [newerFeature] },
    { range: null, features: [buildFeature({ attributes: { STATUS: 'Active' } })] },
  ]);

  expect(merged).toEqual({ features: [newerFeature], hasConflict: false });
});
