import {
  FALLBACK_SYMBOL,
  type ClassBreaksRenderer,
  type VisualVariable,
} from '@/contract/renderer';
import { buildSimpleRenderer, buildSymbol } from '@/test/builders/layerBuilders';
import {
  buildClassBreaksRenderer,
  buildUniqueValueRenderer,
} from '@/test/builders/rendererBuilders';

import { createSymbolResolver } from './resolveSymbol';

const RED = buildSymbol({ color: [255, 0, 0, 255] });
const GREEN = buildSymbol({ color: [0, 255, 0, 255] });

describe('a unique-value renderer', () => {
  function createResolver(fields: string[], ...values: (string | null)[][]) {
    const classes = [{ values, symbol: RED, label: '' }];
    return createSymbolResolver(buildUniqueValueRenderer({ fields, classes }));
  }

  it('gives every value of a class the same symbol object', () => {
    const resolveSymbol = createResolver(['material'], ['DI'], ['CI']);

    expect(resolveSymbol({ material: 'DI' })).toBe(RED);
    expect(resolveSymbol({ material: 'CI' })).toBe(RED);
  });

  it.each(['8', '8.0'])('matches the number 8 with the class value "%s"', (value) => {
    expect(createResolver(['size'], [value])({ size: 8 })).toBe(RED);
  });

  it('does not match the number 0 with a blank class value', () => {
    expect(createResolver(['size'], [' '])({ size: 0 })).toBe(FALLBACK_SYMBOL);
  });

  it('matches an absent attribute with the null class', () => {
    expect(createResolver(['material'], [null])({})).toBe(RED);
  });

  it('requires all fields to match', () => {
    const resolveSymbol = createResolver(['material', 'status'], ['DI', '1']);

    expect(resolveSymbol({ material: 'DI', status: 1 })).toBe(RED);
    expect(resolveSymbol({ material: 'DI', status: 2 })).toBe(FALLBACK_SYMBOL);
  });

  it("uses the author's default symbol for a feature in no class", () => {
    const renderer = buildUniqueValueRenderer({ defaultClass: { symbol: GREEN, label: '' } });

    expect(createSymbolResolver(renderer)({ material: 'PVC' })).toBe(GREEN);
  });
});

describe('a class-breaks renderer', () => {
  function createResolver(normalization: ClassBreaksRenderer['normalization'] = null) {
    const classes = [
      { minValue: 0, maxValue: 10, symbol: RED, label: '' },
      { minValue: 10, maxValue: 20, symbol: GREEN, label: '' },
    ];
    return createSymbolResolver(buildClassBreaksRenderer({ classes, normalization }));
  }

  it.each([
    ['includes the minimum in the first class', 0, RED],
    ['assigns a shared bound to the lower class', 10, RED],
    ['includes the maximum in the last class', 20, GREEN],
    ['reads a number that is stored as text', '15', GREEN],
    ['draws a value above the last class in grey', 21, FALLBACK_SYMBOL],
    ['does not read null as 0', null, FALLBACK_SYMBOL],
  ])('%s', (_title, diameter, expectedSymbol) => {
    expect(createResolver()({ diameter })).toBe(expectedSymbol);
  });

  it.each([
    [{ type: 'field', field: 'count' }, GREEN],
    [{ type: 'log' }, RED],
    [{ type: 'percentOfTotal', total: 10_000 }, GREEN],
  ] as const)('applies the normalisation %j', (normalization, expectedSymbol) => {
    expect(createResolver(normalization)({ diameter: 1500, count: 100 })).toBe(expectedSymbol);
  });
});

describe('visual variables', () => {
  const input = { field: 'age', normalizationField: null };
  const colorRamp: VisualVariable = {
    type: 'color',
    ...input,
    stops: [
      { value: 10, color: [0, 0, 0, 255] },
      { value: 20, color: [100, 0, 0, 255] },
      { value: 40, color: [100, 200, 0, 255] },
    ],
  };

  function createResolver(variable: VisualVariable) {
    return createSymbolResolver({ ...buildSimpleRenderer(GREEN), visualVariables: [variable] });
  }

  it.each([
    [0, [0, 0, 0, 255]],
    [20, [100, 0, 0, 255]],
    [25, [100, 50, 0, 255]],
    [99, [100, 200, 0, 255]],
  ])('colours the value %d as %j', (age, expectedColor) => {
    expect(createResolver(colorRamp)({ age }).color).toEqual(expectedColor);
  });

  it('keeps the class symbol when the value is null', () => {
    expect(createResolver(colorRamp)({ age: null })).toEqual(GREEN);
  });

  it('interpolates the size', () => {
    const stops = [
      { value: 0, sizePx: 2 },
      { value: 100, sizePx: 10 },
    ];

    expect(createResolver({ type: 'size', ...input, stops })({ age: 25 }).sizePx).toBe(4);
  });

  it('fades a feature to no less than 15%', () => {
    const stops = [{ value: 0, opacity: 0 }];

    const { color } = createResolver({ type: 'opacity', ...input, stops })({ age: 0 });

    expect(color).toEqual([0, 255, 0, 38]);
  });
});

it('draws a feature in grey when its symbol is invisible', () => {
  const renderer = buildSimpleRenderer({ color: [255, 0, 0, 0] });

  expect(createSymbolResolver(renderer)({})).toBe(FALLBACK_SYMBOL);
});

it('raises a barely visible symbol to 15% opacity', () => {
  const renderer = buildSimpleRenderer({ color: [255, 0, 0, 10] });

  expect(createSymbolResolver(renderer)({}).color).toEqual([255, 0, 0, 38]);
});
