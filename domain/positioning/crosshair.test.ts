import { computeOffset } from '@/domain/geodesy/groundOffsets';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildPose } from '@/test/builders/positioningBuilders';

import { computeCrosshairGroundPoint } from './crosshair';
import { ZERO_NUDGE } from './nudge';

it.each([
  ['no nudge', {}, [1.5, 0]],
  ['an overlay moved 0.5 m east', { dEastM: 0.5 }, [1, 0]],
  ['an overlay raised 0.5 m', { dUpM: 0.5 }, [1, 0]],
  ['an overlay turned 90° clockwise', { rotDeg: 90 }, [0, 1.5]],
])('finds the map position 45° down to the east with %s', (_name, changes, [eastM, northM]) => {
  const pose = buildPose({ headingDeg: 90, pitchDeg: -45 });

  const point = computeCrosshairGroundPoint(pose, { ...ZERO_NUDGE, ...changes }, 1.5);

  expect(computeOffset(TEST_ORIGIN, point!)).toMatchObject({
    eastM: expect.closeTo(eastM, 4),
    northM: expect.closeTo(northM, 4),
  });
});

it.each([10, 0, -0.1])('finds no ground at a pitch of %d°', (pitchDeg) => {
  expect(computeCrosshairGroundPoint(buildPose({ pitchDeg }), ZERO_NUDGE, 1.5)).toBeNull();
});
