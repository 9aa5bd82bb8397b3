import { parseLength } from './parseLength';

const RANGE_M = { min: 0.01, max: 10 };

it.each([
  ['2.0', 2],
  ['2,0', 2],
  [' 2 M ', 2],
  [',5', 0.5],
  ['2.', 2],
  ['١٫٨', 1.8],
  ['۰٫۹', 0.9],
  ['२.५', 2.5],
  ['2.000', 2],
  ['450 mm', 0.45],
  ['1,200mm', 1.2],
  ['1 200 mm', 1.2],
  ['1,200.5 mm', 1.2005],
  ['12"', 0.3048],
  ['12”', 0.3048],
  ['3/4 in', 0.01905],
  ['1-1/2"', 0.0381],
  [`5' 6"`, 1.6764],
  ['5ft 6in', 1.6764],
])('reads %s as %d m', (text, expectedM) => {
  expect(parseLength(text, 'm', RANGE_M)).toEqual({
    status: 'valid',
    lengthM: expect.closeTo(expectedM, 9),
  });
});

it('applies the default unit to a bare number', () => {
  expect(parseLength('10', 'ft', RANGE_M)).toEqual({ status: 'valid', lengthM: 3.048 });
});

it('reads a typographic minus sign', () => {
  expect(parseLength('−1,35', 'm', { min: -5, max: 5 })).toEqual({
    status: 'valid',
    lengthM: -1.35,
  });
});

it.each(['', 'Unknown', '1.2.3', '2 furlongs', '1e3', '1-2', '150/200', '--1'])(
  'refuses %j as not a length',
  (text) => {
    expect(parseLength(text, 'm', RANGE_M)).toEqual({ status: 'notALength' });
  },
);

it('refuses a length outside the range', () => {
  expect(parseLength('11', 'm', RANGE_M)).toEqual({ status: 'outOfRange' });
});

it('reports a separator as ambiguous when both readings are in range', () => {
  expect(parseLength('1,200', 'mm', { min: 0, max: 10 })).toEqual({ status: 'ambiguous' });
});
