import { countCalendarDays, createZonedTime } from './zonedTime';

describe('createZonedTime', () => {
  it.each([
    [0, '2027-01-08T03:00:00+00:00'],
    [-210, '2027-01-07T23:30:00-03:30'],
    [345, '2027-01-08T08:45:00+05:45'],
  ])('writes an offset of %d minutes', (offsetMinutes, expectedTime) => {
    expect(createZonedTime(Date.UTC(2027, 0, 8, 3), offsetMinutes)).toBe(expectedTime);
  });
});

describe('countCalendarDays', () => {
  it('counts a day at local midnight', () => {
    expect(countCalendarDays('2026-12-31T23:59:00-08:00', '2027-01-01T00:01:00-08:00')).toBe(1);
  });
});
