import type { NearestPoint } from '@/domain/geometry/nearestPoint';
import { buildMapLayer, TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { createFormatter } from '../format/formatter';
import { describeProximity } from './describeProximity';

function describePoint(overrides: Partial<NearestPoint>, positionAccuracyM: number) {
  const point = {
    ...TEST_ORIGIN,
    z: null,
    distanceM: 12.34,
    bearingDeg: 90,
    isInside: false,
    ...overrides,
  };
  return describeProximity(
    point,
    buildMapLayer(),
    positionAccuracyM,
    createFormatter('metric', 'en-GB'),
  );
}

it('is limited by the record accuracy with an RTK position', () => {
  expect(describePoint({}, 0.03)).toEqual({ value: '12.3 m', detail: '±0.61 m · east' });
});

it('rounds to whole metres with a phone position', () => {
  expect(describePoint({}, 5).value).toBe('12 m');
});

it('says Inside when the edge is beyond the accuracy', () => {
  expect(describePoint({ isInside: true }, 5).value).toBe('Inside');
});

it('does not say Inside when the edge is within the accuracy', () => {
  expect(describePoint({ isInside: true, distanceM: 2 }, 5).value).toBe('Near edge');
});
