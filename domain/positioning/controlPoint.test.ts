import { buildLatLon, buildRtkFix } from '@/test/builders/positioningBuilders';

import { measureDatumOffset } from './controlPoint';
import { applyDatumOffset, computeGroundPoint } from './gnssDevice';

const CONTROL_POINT = { ...buildLatLon(-1.35, 0.51), elevationM: 343.14 };
const EXPECTED_MEASUREMENT = {
  status: 'measured',
  datumOffset: {
    eastM: expect.closeTo(-1.35, 4),
    northM: expect.closeTo(0.51, 4),
    upM: expect.closeTo(-0.86, 4),
  },
};

function buildAverage(fix = buildRtkFix({ altM: 346 }), spreadM = 0.01) {
  return { fix, groundPoint: computeGroundPoint(fix, 2), spreadM, fixCount: 10 };
}

it('measures the offset from the receiver to the control point', () => {
  expect(measureDatumOffset(buildAverage(), CONTROL_POINT)).toEqual(EXPECTED_MEASUREMENT);
});

it('measures the same offset whatever offset was set before', () => {
  const fix = applyDatumOffset(buildRtkFix({ altM: 346 }), { eastM: 2, northM: -3, upM: 1 });

  expect(measureDatumOffset(buildAverage(fix), CONTROL_POINT)).toEqual(EXPECTED_MEASUREMENT);
});

it.each([
  ['notFixed', buildAverage(buildRtkFix({ fixQuality: 'rtkFloat' })), CONTROL_POINT],
  ['moved', buildAverage(buildRtkFix(), 0.2), CONTROL_POINT],
  ['tooFar', buildAverage(), { ...CONTROL_POINT, lon: -CONTROL_POINT.lon }],
  ['noAltitude', buildAverage(buildRtkFix({ vAccM: 1 })), CONTROL_POINT],
  ['wrongElevation', buildAverage(), { ...CONTROL_POINT, elevationM: 1125.8 }],
])('refuses with %s', (status, average, controlPoint) => {
  expect(measureDatumOffset(average, controlPoint).status).toBe(status);
});
