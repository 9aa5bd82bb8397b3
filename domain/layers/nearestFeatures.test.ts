import {
  buildLineGeometry,
  buildPointGeometry,
  buildSquareRing,
} from '@/test/builders/geometryBuilders';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildLayerOf } from '@/test/builders/measurementBuilders';

import { getFeatureKey } from './layerData';
import { findNearestFeatures } from './nearestFeatures';

const valves = buildLayerOf(
  [buildPointGeometry(0, 9), buildPointGeometry(3, 0), buildPointGeometry(0, -5)],
  { id: 'valves' },
);

it('ranks a main by its nearest point although it has no vertex nearby', () => {
  const mains = buildLayerOf([buildLineGeometry([4, -900], [4, 900])], { id: 'mains' });

  const nearest = findNearestFeatures([valves, mains], TEST_ORIGIN, 3);

  expect(nearest.map(getFeatureKey)).toEqual(['valves/2', 'mains/1', 'valves/3']);
});

it('ranks a polygon that contains the position first', () => {
  const areas = buildLayerOf([{ type: 'Polygon', coordinates: [buildSquareRing(50)] }], {
    id: 'areas',
  });

  expect(findNearestFeatures([valves, areas], TEST_ORIGIN, 1).map(getFeatureKey)).toEqual([
    'areas/1',
  ]);
});

it('omits features beyond maxDistanceM', () => {
  expect(findNearestFeatures([valves], TEST_ORIGIN, 10, 4).map(getFeatureKey)).toEqual([
    'valves/2',
  ]);
});
