import { translatePosition } from '@/domain/geodesy/groundOffsets';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildRtkFix } from '@/test/builders/positioningBuilders';

import { addFixSample, averageFixes, EMPTY_FIX_SERIES, REQUIRED_FIX_COUNT } from './fixAveraging';
import { ZERO_DATUM_OFFSET } from './gnssDevice';
import type { PositionFix } from './positionFix';

/** Adds one fix per second. */
function buildSeries(fixOverrides: Partial<PositionFix>[]) {
  return fixOverrides
    .map((overrides, index) =>
      buildRtkFix({ time: new Date(index * 1000).toISOString(), ...overrides }),
    )
    .reduce((series, fix) => addFixSample(series, { fix, groundPoint: null }), EMPTY_FIX_SERIES);
}

it('keeps the worst reported accuracy however well the fixes agree', () => {
  const { samples } = buildSeries([{ hAccM: 0.02 }, { hAccM: 0.05 }, { hAccM: 0.02 }]);

  expect(averageFixes(samples).fix.hAccM).toBe(0.05);
});

it('uses the spread as the accuracy when the fixes scatter more than reported', () => {
  const { samples } = buildSeries([
    translatePosition(TEST_ORIGIN, 0.3, 0.4),
    translatePosition(TEST_ORIGIN, -0.3, -0.4),
  ]);

  expect(averageFixes(samples).fix.hAccM).toBeCloseTo(0.5, 3);
});

it.each<Partial<PositionFix>>([
  { fixQuality: 'rtkFloat' },
  { source: 'device' },
  { datumOffset: ZERO_DATUM_OFFSET },
])('restarts after a change to %j', (change) => {
  expect(buildSeries([{}, {}, change])).toMatchObject({
    samples: [{ fix: change }],
    hasRestarted: true,
  });
});

it('counts the fixes of one epoch once', () => {
  const time = '2027-01-08T10:00:00.000Z';

  expect(buildSeries([{ time }, { time }, { time }]).samples).toHaveLength(1);
});

it('keeps a complete series when the fix quality drops afterwards', () => {
  const { samples } = buildSeries([
    ...Array(REQUIRED_FIX_COUNT).fill({}),
    { fixQuality: 'rtkFloat' },
  ]);

  expect(samples).toHaveLength(REQUIRED_FIX_COUNT);
});

it('gives no elevation unless every fix has one', () => {
  const groundPoint = { ...TEST_ORIGIN, elevationM: 344, vAccM: 0.03 };
  const samples = [groundPoint, null].map((value) => ({ fix: buildRtkFix(), groundPoint: value }));

  expect(averageFixes(samples).groundPoint).toBeNull();
});
