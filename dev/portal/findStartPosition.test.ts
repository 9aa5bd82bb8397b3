import type { Position } from '@/contract/geometry';
import { computeOffset } from '@/domain/geodesy/groundOffsets';
import { buildFeature, buildPosition, TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { findStartPosition } from './findStartPosition';

const MANHOLE = buildFeature({ geometry: { type: 'Point', coordinates: buildPosition(50, 50) } });

function buildLine(...coordinates: Position[]) {
  return buildFeature({ geometry: { type: 'LineString', coordinates } });
}

it('faces along a line in the densest area, 12 m before its end', () => {
  const remoteLine = buildLine(buildPosition(2000, 0), buildPosition(2000, 90));
  const eastwardLine = buildLine(buildPosition(10, 50), buildPosition(50, 50));

  const start = findStartPosition([remoteLine, eastwardLine, MANHOLE]);

  expect(start.headingDeg).toBeCloseTo(90);
  expect(computeOffset(TEST_ORIGIN, start).eastM).toBeCloseTo(38);
});

it('starts 12 m south of a point when there are no lines', () => {
  expect(computeOffset(TEST_ORIGIN, findStartPosition([MANHOLE])).northM).toBeCloseTo(38);
});
