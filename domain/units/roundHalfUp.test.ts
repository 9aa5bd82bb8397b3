import { roundHalfUp } from './roundHalfUp';

it.each([
  [1.25, 1, 1.3],
  [-2.5, 0, -3],
  [1.005, 2, 1.01],
  [1.249, 1, 1.2],
  [1234.5678, 20, 1234.5678],
])('rounds %d to %d decimal places as %d', (value, decimalPlaces, expected) => {
  expect(roundHalfUp(value, decimalPlaces)).toBe(expected);
});
