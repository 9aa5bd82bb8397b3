import { createFormatter } from './formatter';
import { joinNumbersToUnits } from './nonBreakingUnits';

it('joins every number in a sentence to its unit', () => {
  expect(joinNumbersToUnits('Edge 1.5 m ±0.02 m')).toBe('Edge 1.5\u00A0m ±0.02\u00A0m');
});

it('leaves a word that only starts like a unit free to wrap', () => {
  expect(joinNumbersToUnits('3 more, 1 of 2 here')).toBe('3 more, 1 of 2 here');
});

it.each(['metric', 'imperial'] as const)('covers every %s unit of the formatter', (units) => {
  const formatter = createFormatter(units, 'en-GB');
  const quantities = [
    formatter.formatLength(1.5),
    formatter.formatDistance(5000, 1),
    formatter.formatDiameter(0.45),
    formatter.formatArea(2),
    ...[1e3, 1e6, 1e9].map(formatter.formatBytes),
  ];

  expect(joinNumbersToUnits(quantities.join())).not.toContain(' ');
});
