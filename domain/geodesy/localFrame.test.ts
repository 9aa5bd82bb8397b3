import fc from 'fast-check';

import { computeGeodesicEnd } from '@/test/support/geodesics';

import { createLocalFrame } from './localFrame';

const buildRange = (min, max) => fc.double({ min, max, noNaN: true });
const originArbitrary = fc.record({ lat: buildRange(-85, 85), lon: buildRange(-180, 180) });

it('places a point within 0.1 mm of the geodesic offset up to 200 m', () => {
  fc.assert(
    fc.property(
      originArbitrary,
      buildRange(0, 360),
      buildRange(0, 200),
      (origin, azimuthDeg, distanceM) => {
        const target = computeGeodesicEnd(origin, azimuthDeg, distanceM);

        const { eastM, northM } = createLocalFrame(origin).convertToEnu(target);

        expect(eastM).toBeCloseTo(distanceM * Math.sin((azimuthDeg * Math.PI) / 180), 4);
        expect(northM).toBeCloseTo(distanceM * Math.cos((azimuthDeg * Math.PI) / 180), 4);
      },
    ),
    { seed: 1 },
  );
});

it('converts to geodetic coordinates and back without loss', () => {
  const offsetArbitrary = buildRange(-5000, 5000);
  const enuArbitrary = fc.record({
    eastM: offsetArbitrary,
    northM: offsetArbitrary,
    upM: offsetArbitrary,
  });
  fc.assert(
    fc.property(originArbitrary, enuArbitrary, (origin, enu) => {
      const frame = createLocalFrame(origin);

      expect(frame.convertToEnu(frame.convertToGeodetic(enu))).toEqual({
        eastM: expect.closeTo(enu.eastM, 5),
        northM: expect.closeTo(enu.northM, 5),
        upM: expect.closeTo(enu.upM, 5),
      });
    }),
    { seed: 1 },
  );
});

it('measures the short way across the antimeridian', () => {
  const frame = createLocalFrame({ lat: 0, lon: 179.9995 });

  expect(frame.convertToEnu({ lat: 0, lon: -179.9995 }).eastM).toBeCloseTo(111.319, 3);
});
