import { createFormatter } from '../format/formatter';
import { formatDepth, formatShortDepth, formatStandaloneDepth } from './formatDepth';

const metric = createFormatter('metric', 'en-GB');
const recordedDepth = { depthM: 1.5, depthSource: 'recorded', depthReference: null } as const;

it('names the reference and the source', () => {
  const depth = { ...recordedDepth, depthReference: 'invert' } as const;

  expect(formatDepth(depth, metric)).toBe('1.5 m to invert (recorded)');
});

it('follows the units setting', () => {
  expect(formatDepth(recordedDepth, createFormatter('imperial', 'en-US'))).toBe(
    '4.9 ft (recorded)',
  );
});

it('describes a negative depth as a height', () => {
  expect(formatDepth({ ...recordedDepth, depthM: -6 }, metric)).toBe(
    '6.0 m above ground (recorded)',
  );
});

it.each([
  ['recorded', '1.5 m'],
  ['estimated', 'est. 1.5 m'],
  ['assumed', 'depth assumed'],
] as const)('labels a depth that is %s as "%s"', (depthSource, expectedText) => {
  expect(formatShortDepth({ ...recordedDepth, depthSource }, metric)).toBe(expectedText);
});

it.each([
  ['1.5 m deep', {}],
  ['est. 1.5 m deep', { depthSource: 'estimated' }],
  ['1.5 m deep to top', { depthReference: 'top' }],
  ['6.0 m above ground', { depthM: -6 }],
  ['depth assumed', { depthSource: 'assumed' }],
] as const)('words a depth that stands alone as "%s"', (expectedText, overrides) => {
  expect(formatStandaloneDepth({ ...recordedDepth, ...overrides }, metric)).toBe(expectedText);
});
