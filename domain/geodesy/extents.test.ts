import { Geodesic } from 'geographiclib-geodesic';

import {
  computeAreaKm2,
  computeExtentAround,
  computeGeometryExtent,
  splitAtAntimeridian,
} from './extents';

it.each([0, 49.9, -78])('computes the area to 0.1%% at latitude %d', (lat) => {
  const extent = computeExtentAround({ lat, lon: 179.99 }, 2500);
  const polygon = Geodesic.WGS84.Polygon(false);
  polygon.AddPoint(extent.ymin, extent.xmin);
  polygon.AddPoint(extent.ymin, extent.xmax);
  polygon.AddPoint(extent.ymax, extent.xmax);
  polygon.AddPoint(extent.ymax, extent.xmin);
  const expectedAreaKm2 = (polygon.Compute(false, true).area ?? 0) / 1e6;

  expect(computeAreaKm2(extent) / expectedAreaKm2).toBeCloseTo(1, 3);
});

it.each([
  [179, -179],
  [179, 181],
  [-181, -179],
])('splits the longitudes from %d to %d at the antimeridian', (xmin, xmax) => {
  expect(splitAtAntimeridian({ xmin, xmax, ymin: 0, ymax: 1 })).toMatchObject([
    { xmin: 179, xmax: 180 },
    { xmin: -180, xmax: -179 },
  ]);
});

it('includes the antimeridian in the extent of a line across it', () => {
  const extent = computeGeometryExtent({
    type: 'LineString',
    coordinates: [
      [179.9, 1],
      [-179.9, 2],
    ],
  });

  expect(extent).toEqual({ xmin: -180, ymin: 1, xmax: 180, ymax: 2 });
});
