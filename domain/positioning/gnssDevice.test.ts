import { buildFix, buildRtkFix } from '@/test/builders/positioningBuilders';

import { computeGroundPoint } from './gnssDevice';

it('puts the ground one antenna height below the fix', () => {
  expect(computeGroundPoint(buildRtkFix({ altM: 346 }), 1.75)?.elevationM).toBe(344.25);
});

it('estimates the vertical accuracy of an RTK fixed position without GST', () => {
  expect(computeGroundPoint(buildRtkFix({ hAccM: 0.02, vAccM: undefined }), 2)?.vAccM).toBe(0.04);
});

it.each([
  ['a phone’s altitude', buildFix({ altM: 346, vAccM: 0.01 })],
  ['a vertical accuracy over 0.3 m', buildRtkFix({ vAccM: 0.31 })],
  ['RTK float without GST', buildRtkFix({ fixQuality: 'rtkFloat', vAccM: undefined })],
])('takes no ground from %s', (_name, fix) => {
  expect(computeGroundPoint(fix, 2)).toBeNull();
});
