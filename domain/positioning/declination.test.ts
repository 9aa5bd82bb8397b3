import { computeDeclinationDeg } from './declination';

const SEATTLE = { lat: 47.61, lon: -122.33 };
const NEW_YORK = { lat: 40.71, lon: -74.01 };

it.each([
  [SEATTLE, 14.8],
  [NEW_YORK, -12.5],
])('gives %j a declination of %d° in 2027', (position, expectedDeg) => {
  const declinationDeg = computeDeclinationDeg(position, Date.UTC(2027, 0));

  expect(Math.abs(declinationDeg - expectedDeg)).toBeLessThan(0.1);
});

it('keeps the last value of the model after 2030', () => {
  const lastValidDeg = computeDeclinationDeg(SEATTLE, Date.UTC(2029, 11, 30));

  expect(computeDeclinationDeg(SEATTLE, Date.UTC(2050, 0))).toBeCloseTo(lastValidDeg, 1);
});
