import { computeGeodesicDistanceM, computeGeodesicEnd } from '@/test/support/geodesics';

import { shiftPosition } from './shiftPosition';

it.each([
  { lat: 0, lon: 179.99999 },
  { lat: 49.9, lon: -119.5 },
  { lat: -70, lon: 11 },
])('moves %j by 20 m on both axes to within 0.3 mm', (start) => {
  const position = { ...start };
  const expected = computeGeodesicEnd(start, 45, 20 * Math.SQRT2);

  shiftPosition(position, 20, 20);

  expect(computeGeodesicDistanceM(position, expected)).toBeLessThan(0.0003);
});
