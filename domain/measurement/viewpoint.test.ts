import { buildRtkFix } from '@/test/builders/positioningBuilders';

import { computeMapUncertaintyM } from './viewpoint';

it('adds 2 m to the 95% error of a fix whose datum offset is unknown', () => {
  const fix = buildRtkFix({ hAccM: 0.1, datumOffset: undefined });

  expect(computeMapUncertaintyM(fix)).toBeCloseTo(2.173);
});

it('adds nothing once the datum offset is confirmed as zero', () => {
  const fix = buildRtkFix({ hAccM: 0.1, datumOffset: { eastM: 0, northM: 0, upM: 0 } });

  expect(computeMapUncertaintyM(fix)).toBeCloseTo(0.173);
});
