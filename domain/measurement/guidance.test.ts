import { ZERO_NUDGE } from '@/domain/positioning/nudge';
import { buildPointGeometry } from '@/test/builders/geometryBuilders';
import { buildAsset, buildViewpoint } from '@/test/builders/measurementBuilders';

import { computeGuidance, computeSearchRadiusM } from './guidance';
import { nudgeViewpoint } from './viewpoint';

it('turns the shorter way across north', () => {
  const guidance = computeGuidance(
    buildAsset(buildPointGeometry(10, 10)),
    buildViewpoint({ headingDeg: 350 }),
  );

  expect(guidance.turnDeg).toBeCloseTo(55);
});

it.each([
  { distanceM: 0.9, accuracyM: 0.04, hasArrived: true },
  { distanceM: 1.1, accuracyM: 0.04, hasArrived: false },
  { distanceM: 4.9, accuracyM: 5, hasArrived: true },
  { distanceM: 5.1, accuracyM: 5, hasArrived: false },
])(
  'has hasArrived $hasArrived at $distanceM m with an accuracy of $accuracyM m',
  ({ distanceM, accuracyM, hasArrived }) => {
    const guidance = computeGuidance(
      buildAsset(buildPointGeometry(0, distanceM)),
      buildViewpoint({ accuracyM }),
    );

    expect(guidance.hasArrived).toBe(hasArrived);
  },
);

it('leads to where the nudged overlay draws the asset', () => {
  const viewpoint = nudgeViewpoint(buildViewpoint(), { ...ZERO_NUDGE, dEastM: 4, rotDeg: 10 });

  expect(computeGuidance(buildAsset(buildPointGeometry(0, 4)), viewpoint).turnDeg).toBeCloseTo(55);
});

it('adds the remaining distance to the search radius', () => {
  const guidance = computeGuidance(buildAsset(buildPointGeometry(0, 4)), buildViewpoint());

  expect(computeSearchRadiusM({ ...guidance, accuracyM: 5 })).toBeCloseTo(9);
});
