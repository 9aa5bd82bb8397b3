import type { Geometry } from '@/contract/geometry';
import { buildLineGeometry, buildSquareRing } from '@/test/builders/geometryBuilders';
import { buildPosition, TEST_ORIGIN } from '@/test/builders/layerBuilders';

import { findNearestPoint } from './nearestPoint';

function findFromOrigin(geometry: Geometry) {
  return findNearestPoint(geometry, TEST_ORIGIN);
}

it('stops at the end of a line', () => {
  expect(findFromOrigin(buildLineGeometry([3, 4], [3, 40])).distanceM).toBeCloseTo(5, 3);
});

it('does not join the points of a multipoint', () => {
  const coordinates = [buildPosition(-3, 4), buildPosition(30, 4)];

  expect(findFromOrigin({ type: 'MultiPoint', coordinates }).distanceM).toBeCloseTo(5, 3);
});

it('interpolates z along a segment', () => {
  expect(findFromOrigin(buildLineGeometry([2, -10, -1], [2, 30, -3])).z).toBeCloseTo(-1.5, 3);
});

it.each([0, -9999])('gives no z on a segment that has a placeholder z of %i', (z) => {
  expect(findFromOrigin(buildLineGeometry([2, -10, 340], [2, 10, z])).z).toBeNull();
});

it('measures to a line that has only zero-length segments', () => {
  const { distanceM, bearingDeg } = findFromOrigin(buildLineGeometry([3, 0], [3, 0], [3, 0]));

  expect([distanceM, bearingDeg]).toEqual([expect.closeTo(3), expect.closeTo(90)]);
});

it('closes an unclosed ring', () => {
  const ringWithoutWestSide = buildSquareRing(10, 8).slice(0, -1);

  const nearest = findFromOrigin({ type: 'Polygon', coordinates: [ringWithoutWestSide] });

  expect(nearest).toMatchObject({ isInside: true, distanceM: expect.closeTo(2) });
});

it('is outside a polygon when in its hole', () => {
  const nearest = findFromOrigin({
    type: 'Polygon',
    coordinates: [buildSquareRing(10), buildSquareRing(2)],
  });

  expect(nearest).toMatchObject({ isInside: false, distanceM: expect.closeTo(2) });
});

it('is inside a multipolygon when on an island within a hole', () => {
  const coordinates = [[buildSquareRing(10), buildSquareRing(5)], [buildSquareRing(1)]];

  const nearest = findFromOrigin({ type: 'MultiPolygon', coordinates });

  expect(nearest).toMatchObject({ isInside: true, distanceM: expect.closeTo(1) });
});

it('is infinitely far from a geometry without vertices', () => {
  expect(findFromOrigin({ type: 'Polygon', coordinates: [[]] }).distanceM).toBe(Infinity);
});
