import { buildMotionSample, buildPose } from '@/test/builders/positioningBuilders';

import { computeCameraAttitude, computeFacingDeg } from './cameraAttitude';

const UPRIGHT = { rotation: { alpha: 0, beta: Math.PI / 2, gamma: 0 }, screenRotationDeg: 0 };

it.each([
  ['android', 15],
  ['ios', 285],
] as const)(
  'gives an upright %s phone with zero yaw a heading of %d° at 15° declination',
  (platform, expectedDeg) => {
    const { headingDeg } = computeCameraAttitude({ ...UPRIGHT, platform, declinationDeg: 15 });

    expect(headingDeg).toBeCloseTo(expectedDeg, 6);
  },
);

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  it.each([0, 90, 180, -90])(
    'recovers the view with the screen rotated %d°',
    (screenRotationDeg) => {
      const sample = buildMotionSample({
        platform,
        screenRotationDeg,
        declinationDeg: -12.5,
        headingDeg: 123,
        pitchDeg: -35,
        rollDeg: 7,
      });

      expect(computeCameraAttitude({ ...sample, declinationDeg: -12.5 })).toMatchObject({
        headingDeg: expect.closeTo(123, 6),
        pitchDeg: expect.closeTo(-35, 6),
        rollDeg: expect.closeTo(7, 6),
      });
    },
  );
});

it('faces along the top edge of a phone that is tipped just past flat', () => {
  const { orientation } = buildPose({ headingDeg: 40, pitchDeg: -92 });

  expect(computeFacingDeg(orientation)).toBeCloseTo(40, 6);
});
