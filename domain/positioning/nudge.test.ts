import { stepNudge, ZERO_NUDGE } from './nudge';

function applyEastSteps(amountsM: number[]) {
  return amountsM.reduce((nudge, amountM) => stepNudge(nudge, 'dEastM', amountM), ZERO_NUDGE);
}

it('reaches exactly 7.3 m in 73 steps', () => {
  expect(applyEastSteps(Array(73).fill(0.1)).dEastM).toBe(7.3);
});

it('returns to exactly zero after as many steps back', () => {
  expect(applyEastSteps([-0.1, -0.1, -0.1, 0.1, 0.1, 0.1])).toEqual(ZERO_NUDGE);
});

it.each([
  ['dEastM', 20],
  ['dNorthM', -20],
  ['dUpM', 10],
  ['rotDeg', -180],
] as const)('stops %s at %d', (axis, limit) => {
  expect(stepNudge(ZERO_NUDGE, axis, limit * 1.01)[axis]).toBe(limit);
});
