import { computeDistanceM } from '@/domain/geodesy/groundOffsets';
import { buildLatLon, buildPose } from '@/test/builders/positioningBuilders';

import { alignByAiming, alignByStanding, type AlignmentResult } from './alignToAsset';
import { applyNudge } from './applyNudge';
import { convertToAttitude } from './cameraAttitude';
import { ZERO_NUDGE } from './nudge';
import { createPose } from './pose';

const MANHOLE = buildLatLon(0, 0);

/** The pose that sensors with 1.5 m of position error and 8° of heading error report. */
function buildMeasuredPose(eastM: number, northM: number, headingDeg: number) {
  return buildPose({ ...buildLatLon(eastM + 1.2, northM - 0.9), headingDeg: headingDeg + 8 });
}

function getNudge(result: AlignmentResult) {
  if (result.status !== 'aligned') throw new Error(`Expected aligned, received ${result.status}`);
  return result.nudge;
}

it('removes 1.5 m and 8° of error to within 0.05 m and 0.5°', () => {
  const shift = getNudge(alignByStanding(buildMeasuredPose(0, 0, 0), ZERO_NUDGE, MANHOLE));
  const nudge = getNudge(alignByAiming(buildMeasuredPose(20, 0, 270), shift, MANHOLE, 1.5));

  const corrected = applyNudge(buildMeasuredPose(-7, 31, 120), nudge, createPose());

  expect(computeDistanceM(corrected, buildLatLon(-7, 31))).toBeLessThan(0.05);
  expect(Math.abs(convertToAttitude(corrected.orientation).headingDeg - 120)).toBeLessThan(0.5);
});

it('replaces the shift and keeps the height and the rotation when standing', () => {
  const nudge = { dEastM: 5, dNorthM: 5, dUpM: 0.3, rotDeg: 2 };

  expect(getNudge(alignByStanding(buildMeasuredPose(0, 0, 0), nudge, MANHOLE))).toEqual({
    dEastM: 1.2,
    dNorthM: -0.9,
    dUpM: 0.3,
    rotDeg: 2,
  });
});

it('turns the short way across north', () => {
  const result = alignByAiming(
    buildPose({ headingDeg: 355 }),
    ZERO_NUDGE,
    buildLatLon(0, 20),
    0.02,
  );

  expect(getNudge(result).rotDeg).toBe(-5);
});

it('refuses a shift beyond the nudge limit', () => {
  expect(alignByStanding(buildPose(), ZERO_NUDGE, buildLatLon(21))).toEqual({
    status: 'tooFar',
    distanceM: expect.closeTo(21),
  });
});

it('refuses to aim at a target that is too close for the accuracy', () => {
  expect(alignByAiming(buildPose(), ZERO_NUDGE, buildLatLon(0, 30), 3)).toEqual({
    status: 'tooClose',
    minDistanceM: 35,
  });
});

it('refuses to aim with the camera pointing at the feet', () => {
  expect(
    alignByAiming(buildPose({ pitchDeg: -85 }), ZERO_NUDGE, buildLatLon(0, 30), 0.02).status,
  ).toBe('tooSteep');
});

it('refuses without a position', () => {
  expect(alignByStanding(createPose(), ZERO_NUDGE, MANHOLE).status).toBe('noPose');
});
