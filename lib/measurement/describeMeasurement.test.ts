import { ZERO_NUDGE } from '@/domain/positioning/nudge';
import { buildMeasurementRecord } from '@/test/builders/measurementBuilders';

import { createFormatter } from '../format/formatter';
import { describeMeasurement } from './describeMeasurement';

const formatter = createFormatter('metric', 'en-GB');

function findRowValue(label: string, overrides: Parameters<typeof buildMeasurementRecord>[0]) {
  const { rows } = describeMeasurement(buildMeasurementRecord(overrides), formatter);
  return rows.find((row) => row.label === label)?.value;
}

it('summarises a result in imperial units', () => {
  const { summary } = describeMeasurement(
    buildMeasurementRecord(),
    createFormatter('imperial', 'en-US'),
  );

  expect(summary).toBe('Outside tolerance: WV-1 (Valves), offset 1.6 ft east');
});

it('rounds an offset to whole metres at phone accuracy', () => {
  expect(findRowValue('Offset from record', { offsetM: 12.34, accuracyM: 7.2 })).toBe('12 m east');
});

it('gives no direction for an offset that is smaller than its accuracy', () => {
  expect(findRowValue('Offset from record', { offsetM: 3, accuracyM: 7.2 })).toBe('3 m');
});

it('names the datum allowance in the accuracy', () => {
  expect(findRowValue('Accuracy (95%)', { accuracyM: 2.04, datumAllowanceM: 2 })).toBe(
    '±2.1 m, including 2.0 m for an unconfirmed datum',
  );
});

it('names the part of the pipe that a height refers to', () => {
  const height = { offsetM: -0.12, accuracyM: 0.06, reference: 'invert' } as const;

  expect(findRowValue('Height', { height })).toBe('−0.12 m ±0.06 m from the recorded invert');
});

it('lists a nudge that was in force but not applied', () => {
  expect(findRowValue('Nudge in force', { nudge: { ...ZERO_NUDGE, dEastM: 0.5 } })).toMatch(
    /^E \+0\.5 m .*\(not applied to this result\)$/,
  );
});
