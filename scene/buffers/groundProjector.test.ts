import fc from 'fast-check';

import { createLocalFrame } from '@/domain/geodesy/localFrame';
import { computeGeodesicEnd } from '@/test/support/geodesics';

import { createGroundProjector } from './groundProjector';

it('is within 0.5 mm of the geodesic up to 3 km, at any latitude and across the antimeridian', () => {
  const scenario = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.constantFrom(-119.496, 0, 179.999),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    distanceM: fc.integer({ min: 0, max: 3000 }),
  });

  fc.assert(
    fc.property(scenario, ({ lat, lon, azimuthDeg, distanceM }) => {
      const target = computeGeodesicEnd({ lat, lon }, azimuthDeg, distanceM);
      const record = new Float32Array(2);

      createGroundProjector(createLocalFrame({ lat, lon }))([target.lon, target.lat], record, 0);

      const azimuthRad = (azimuthDeg * Math.PI) / 180;
      const eastErrorM = record[0] - distanceM * Math.sin(azimuthRad);
      const northErrorM = record[1] - distanceM * Math.cos(azimuthRad);
      expect(Math.hypot(eastErrorM, northErrorM)).toBeLessThan(0.0005);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
