import { computeOffset } from '@/domain/geodesy/groundOffsets';
import { buildLineFeature } from '@/test/builders/geometryBuilders';
import { buildFeature, buildPosition, TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { findStartPosition } from './findStartPosition';

const MANHOLE = buildFeature({ geometry: { type: 'Point', coordinates: buildPosition(50, 50) } });

it('faces along a line in the densest area, 12 m before its end', () => {
  const remoteLine = buildLineFeature(1, buildPosition(2000, 0), buildPosition(2000, 90));
  const eastwardLine = buildLineFeature(1, buildPosition(10, 50), buildPosition(50, 50));

  const start = findStartPosition([remoteLine, eastwardLine, MANHOLE]);

  expect(start.headingDeg).toBeCloseTo(90);
  expect(computeOffset(TEST_ORIGIN, start).eastM).toBeCloseTo(38);
});

it('starts 12 m south of a point when there are no lines', () => {
  expect(computeOffset(TEST_ORIGIN, findStartPosition([MANHOLE])).northM).toBeCloseTo(38);
});
