import { Geodesic } from 'geographiclib-geodesic';

import { shiftPosition } from './shiftPosition';

it.each([
  { lat: 0, lon: 179.99999 },
  { lat: 49.9, lon: -119.5 },
  { lat: -70, lon: 11 },
])('moves %j by 20 m on both axes to within 0.3 mm', (start) => {
  const position = { ...start };
  const expected = Geodesic.WGS84.Direct(start.lat, start.lon, 45, 20 * Math.SQRT2);

  shiftPosition(position, 20, 20);

  const { s12: errorM } = Geodesic.WGS84.Inverse(
    position.lat,
    position.lon,
    expected.lat2!,
    expected.lon2!,
  );
  expect(errorM).toBeLessThan(0.0003);
});
