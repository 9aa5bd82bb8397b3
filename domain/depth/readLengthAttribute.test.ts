import { buildField, buildMapLayer } from '@/test/builders/layerBuilders';

import {
  createLengthReader,
  DEPTH_RANGE_M,
  DIAMETER_RANGE_M,
  readLengthAttribute,
} from './readLengthAttribute';

const SIZE_FIELD = { name: 'SIZE', unit: 'in' } as const;

it.each([
  ['450 mm', 'm', 0.45],
  ['12"', 'mm', 0.3048],
  ['0,45', 'm', 0.45],
  [' 450 ', 'mm', 0.45],
  ['1,200', 'mm', 1.2],
  [8, 'in', 0.2032],
] as const)('reads %p in a field of %s as %p m', (value, unit, expectedM) => {
  expect(readLengthAttribute(value, unit, DIAMETER_RANGE_M)).toBeCloseTo(expectedM, 9);
});

it.each(['Unknown', '', '0', '-9999', '300 x 450', null, undefined, 0, -1, 999, -9999, NaN])(
  'reads %p as missing',
  (value) => {
    expect(readLengthAttribute(value, 'mm', DIAMETER_RANGE_M)).toBeNull();
  },
);

it.each([
  [0.009, null],
  [0.01, 0.01],
  [60, 60],
  [60.1, null],
])('reads a depth of %p m as %p', (value, expectedM) => {
  expect(readLengthAttribute(value, 'm', DEPTH_RANGE_M)).toBe(expectedM);
});

it('reads a coded value from its label', () => {
  const layer = buildMapLayer({ fields: [buildField('SIZE', { codedValues: { 3: '12"' } })] });

  expect(createLengthReader(layer, SIZE_FIELD, DIAMETER_RANGE_M)({ SIZE: 3 })).toBeCloseTo(0.3048);
});

it('does not read the code of an "Unknown" label as a length', () => {
  const layer = buildMapLayer({ fields: [buildField('SIZE', { codedValues: { 99: 'Unknown' } })] });

  expect(createLengthReader(layer, SIZE_FIELD, DIAMETER_RANGE_M)({ SIZE: 99 })).toBeNull();
});

it("uses the labels of the feature's subtype", () => {
  const layer = buildMapLayer({
    fields: [buildField('SIZE', { codedValues: { 3: '12"' } })],
    subtypeField: 'TYPE',
    subtypes: [{ code: '2', name: 'Service', codedValuesByField: { SIZE: { 3: '25 mm' } } }],
  });

  expect(createLengthReader(layer, SIZE_FIELD, DIAMETER_RANGE_M)({ TYPE: 2, SIZE: 3 })).toBe(0.025);
});

describe('a negated depth field', () => {
  const mapping = { name: 'DEPTH', unit: 'cm', isNegated: true } as const;
  const readDepthM = createLengthReader(buildMapLayer(), mapping, DEPTH_RANGE_M);

  it.each([-120, '-1,2 m'])('reads %p as 1.2 m', (value) => {
    expect(readDepthM({ DEPTH: value })).toBeCloseTo(1.2, 9);
  });

  it.each([120, 0, -999, '-9999'])('reads %p as missing', (value) => {
    expect(readDepthM({ DEPTH: value })).toBeNull();
  });
});
