import { buildFix, buildLatLon, buildRtkFix } from '@/test/builders/positioningBuilders';

import { createAlignmentOffset, findSuspensionReason } from './alignmentOffset';
import { ZERO_NUDGE } from './nudge';
import type { PositionFix } from './positionFix';

const NUDGE = { ...ZERO_NUDGE, dEastM: 0.5 };

function findReason(fix: PositionFix | null, elapsedHours = 0) {
  const offset = createAlignmentOffset(
    'map',
    NUDGE,
    { fix: buildRtkFix(), position: buildRtkFix() },
    0,
  );
  return findSuspensionReason(offset!, { fix, position: fix }, elapsedHours * 3_600_000);
}

it.each([
  ['199 m away', buildRtkFix(buildLatLon(199)), 0],
  ['after 3.9 hours', buildRtkFix(), 3.9],
  ['on RTK float', buildRtkFix({ fixQuality: 'rtkFloat' }), 0],
  ['while the fix is lost', null, 0],
])('keeps the offset %s', (_name, fix, elapsedHours) => {
  expect(findReason(fix, elapsedHours)).toBeNull();
});

it('suspends the offset beyond 200 m', () => {
  expect(findReason(buildRtkFix(buildLatLon(201)))).toBe('distance');
});

it.each([4.1, -4.1])('suspends the offset when the clock has moved %d hours', (elapsedHours) => {
  expect(findReason(buildRtkFix(), elapsedHours)).toBe('age');
});

it.each([
  ['the device location', buildFix()],
  ['a receiver without RTK', buildRtkFix({ fixQuality: 'autonomous' })],
  ['another datum offset', buildRtkFix({ datumOffset: { eastM: 1, northM: 0, upM: 0 } })],
])('suspends an RTK offset with %s', (_name, fix) => {
  expect(findReason(fix)).toBe('source');
});

it('creates no offset without a position', () => {
  expect(createAlignmentOffset('map', NUDGE, { fix: null, position: null }, 0)).toBeNull();
});
