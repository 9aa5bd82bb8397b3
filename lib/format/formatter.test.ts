import { createFormatter } from './formatter';

const metric = createFormatter('metric', 'en-GB');

it('converts a length to feet in the imperial system', () => {
  expect(createFormatter('imperial', 'en-US').formatLength(3.048)).toBe('10.0 ft');
});

it("uses the locale's decimal separator", () => {
  expect(createFormatter('metric', 'de-DE').formatLength(1.5)).toBe('1,5 m');
});

it('writes Latin digits in a locale that has its own', () => {
  expect(createFormatter('metric', 'ar-EG').formatLength(1234.5)).toBe('1,234.5 m');
});

it.each([
  [0.5, '+0.5 m'],
  [-0.5, '−0.5 m'],
  [-0.001, '0.0 m'],
])('formats the signed length %d as %s', (lengthM, expected) => {
  expect(metric.formatSignedLength(lengthM)).toBe(expected);
});

it.each([
  [0.004, '12.35 m'],
  [0.03, '12.35 m'],
  [0.6, '12.3 m'],
  [25, '12 m'],
])('rounds 12.347 m at an accuracy of %d m to %s', (accuracyM, expected) => {
  expect(metric.formatDistance(12.347, accuracyM)).toBe(expected);
});

it.each([
  [0.014, '±0.02 m'],
  [0.07, '±0.07 m'],
  [3.01, '±3.1 m'],
  [12.2, '±13 m'],
])('rounds the accuracy %d m up to %s', (accuracyM, expected) => {
  expect(metric.formatAccuracy(accuracyM)).toBe(expected);
});

it.each([
  ['2027-01-08T11:59:30Z', 'just now'],
  ['2027-01-08T11:55:00Z', '5 min ago'],
  ['2027-01-08T09:00:00Z', '3 h ago'],
  ['2027-01-07T09:00:00Z', '1 day ago'],
])('gives the age of %s at noon as %s', (time, expected) => {
  expect(metric.formatAge(time, Date.parse('2027-01-08T12:00:00Z'))).toBe(expected);
});

it('gives a date instead of an age when the clock was set back', () => {
  expect(metric.formatAge('2027-01-08T12:00:00', Date.parse('2026-12-01T12:00:00Z'))).toBe(
    'on 8 Jan 2027',
  );
});
