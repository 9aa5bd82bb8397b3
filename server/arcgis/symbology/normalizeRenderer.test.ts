import { FALLBACK_SYMBOL } from '@/contract/renderer';
import { buildField } from '@/test/builders/layerBuilders';

import { createFallbackRenderer } from './fallbackRenderer';
import { MAX_CLASS_COUNT } from './normalizeClasses';
import { normalizeRenderer } from './normalizeRenderer';

const symbol = { type: 'esriSLS', color: [200, 0, 0, 200], width: 3 };
const SIMPLE = { type: 'simple', symbol };
const UNIQUE_VALUE = { type: 'uniqueValue', field1: 'material', uniqueValueInfos: [] };
const CLASS_BREAKS = { type: 'classBreaks', field: 'diameter', classBreakInfos: [] };

function normalizeLineRenderer(renderer: unknown, transparency?: number) {
  return normalizeRenderer({
    drawingInfo: { renderer, transparency },
    geometryType: 'polyline',
    fields: ['material', 'status', 'diameter'].map((name) => buildField(name)),
    loadImage: jest.fn(),
  });
}

it.each([
  ['is absent', undefined],
  ['is of another type', { type: 'heatmap' }],
  ['needs Arcade', { ...CLASS_BREAKS, valueExpression: '$feature.diameter * 2' }],
  ['reads a field that the layer lacks', { ...UNIQUE_VALUE, field1: 'owner' }],
  [
    'has no total to normalise by',
    { ...CLASS_BREAKS, normalizationType: 'esriNormalizeByPercentOfTotal' },
  ],
  [
    'has too many classes',
    { ...UNIQUE_VALUE, uniqueValueInfos: Array(MAX_CLASS_COUNT + 1).fill({ value: 1 }) },
  ],
])('falls back to simplified grey when the renderer %s', async (_title, renderer) => {
  expect(await normalizeLineRenderer(renderer)).toEqual(createFallbackRenderer());
});

it("scales each symbol's alpha by the layer's transparency", async () => {
  expect(await normalizeLineRenderer(SIMPLE, 25)).toMatchObject({
    symbol: { color: [200, 0, 0, 150] },
  });
});

describe('unique values', () => {
  const twoFields = { ...UNIQUE_VALUE, field2: 'status', fieldDelimiter: ', ' };

  it("names a field in the layer's letter case", async () => {
    const renderer = await normalizeLineRenderer({ ...UNIQUE_VALUE, field1: 'MATERIAL' });

    expect(renderer).toMatchObject({ fields: ['material'] });
  });

  it.each(['$feature.STATUS', '$feature["status"]', " return $feature['status'];\n"])(
    'reads the field of the expression %j',
    async (valueExpression) => {
      const renderer = await normalizeLineRenderer({ ...UNIQUE_VALUE, valueExpression });

      expect(renderer).toMatchObject({ fields: ['status'], isSimplified: false });
    },
  );

  it.each([
    ['DI, 1', [['DI', '1']]],
    ['DI, <Null>', [['DI', null]]],
    [
      'Iron, cast, 1',
      [
        ['Iron', 'cast, 1'],
        ['Iron, cast', '1'],
      ],
    ],
  ])('splits the two-field value "%s"', async (value, values) => {
    const renderer = await normalizeLineRenderer({
      ...twoFields,
      uniqueValueInfos: [{ value, symbol }],
    });

    expect(renderer).toMatchObject({ classes: [{ values }] });
  });

  it('does not split the value of a single field', async () => {
    const uniqueValueInfos = [{ value: 'Iron,cast', symbol }];

    const renderer = await normalizeLineRenderer({ ...UNIQUE_VALUE, uniqueValueInfos });

    expect(renderer).toMatchObject({ classes: [{ values: [['Iron,cast']] }] });
  });

  it('prefers groups to the flat list', async () => {
    const renderer = await normalizeLineRenderer({
      ...UNIQUE_VALUE,
      uniqueValueInfos: [{ value: 'DI', symbol }],
      uniqueValueGroups: [{ classes: [{ values: [['DI'], ['CI']], symbol }] }],
    });

    expect(renderer).toMatchObject({ classes: [{ values: [['DI'], ['CI']] }] });
  });

  it('simplifies only the class whose symbol is unsupported', async () => {
    const uniqueValueInfos = [
      { value: 'DI', symbol },
      { value: 'CI', symbol: { type: 'esriTS' } },
    ];

    expect(await normalizeLineRenderer({ ...UNIQUE_VALUE, uniqueValueInfos })).toMatchObject({
      isSimplified: true,
      classes: [{ symbol: { color: symbol.color } }, { symbol: FALLBACK_SYMBOL }],
    });
  });
});

describe('class breaks', () => {
  it('sorts the classes and gives each its lower bound', async () => {
    const classBreakInfos = [
      { classMinValue: 500, classMaxValue: 900, symbol },
      { classMaxValue: 300, symbol },
      { classMaxValue: 100, symbol },
    ];

    const renderer = await normalizeLineRenderer({
      ...CLASS_BREAKS,
      minValue: 25,
      classBreakInfos,
    });

    expect(renderer).toMatchObject({
      classes: [{ minValue: 25 }, { minValue: 100 }, { minValue: 500 }],
    });
  });
});

describe('visual variables', () => {
  it('converts a size range in points to stops in pixels', async () => {
    const range = { minDataValue: 0, maxDataValue: 600, minSize: 3, maxSize: 9 };
    const visualVariables = [{ type: 'sizeInfo', field: 'DIAMETER', ...range }];

    const renderer = await normalizeLineRenderer({ ...SIMPLE, visualVariables });

    expect(renderer.visualVariables[0].stops).toEqual([
      { value: 0, sizePx: 4 },
      { value: 600, sizePx: 12 },
    ]);
  });

  it.each([
    ['$view.scale', false],
    ['Sqrt($feature.diameter)', true],
  ])('omits a size of %s and sets isSimplified to %s', async (valueExpression, isSimplified) => {
    const visualVariables = [{ type: 'sizeInfo', valueExpression, stops: [{ value: 1, size: 2 }] }];

    const renderer = await normalizeLineRenderer({ ...SIMPLE, visualVariables });

    expect(renderer).toMatchObject({ symbol: { sizePx: 4 }, visualVariables: [], isSimplified });
  });
});
