import fc from 'fast-check';

import { rendererSchema } from '@/contract/renderer';
import VALVE_PICTURES from '@/domain/demo/valvePictures.json';
import { isSymbolVisible } from '@/domain/symbology/colors';
import { createLegend } from '@/domain/symbology/legend';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';
import { normalizeRenderer } from '@/server/arcgis/symbology/normalizeRenderer';
import { buildField } from '@/test/builders/layerBuilders';

import { FUZZ_PARAMETERS } from './fuzzParameters';

type Shape = Record<string, fc.Arbitrary<unknown>>;

const invalidValue = fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined, freq: 2 });

/** Generates objects of `shape` in which about one property in 25 is absent or arbitrary JSON. */
function generateObject(shape: Shape) {
  const entries = Object.entries(shape).map(([key, arbitrary]) => [
    key,
    fc.oneof({ arbitrary, weight: 24 }, invalidValue),
  ]);
  return fc.record(Object.fromEntries(entries));
}

function generateList(arbitrary: fc.Arbitrary<unknown>) {
  return fc.array(arbitrary, { maxLength: 2 });
}

const number = fc.oneof(
  { arbitrary: fc.integer({ min: -1, max: 100 }), weight: 6 },
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);
const fieldName = fc.constantFrom('a', 'A', 'b', 'constructor');
const classValue = fc.constantFrom('1', '1,1', '<Null>', ',,,,,,,,,,', '', 1, null);
const valueExpression = fc.constantFrom(null, null, null, '$feature.b', '$view.scale', 'a + 1');
const channels = fc.array(number, { minLength: 3, maxLength: 4 });
const color = fc.oneof(
  channels,
  generateObject({
    type: fc.constantFrom(
      'CIMRGBColor',
      'CIMHSVColor',
      'CIMHSLColor',
      'CIMCMYKColor',
      'CIMLABColor',
    ),
    values: channels,
  }),
);
const url = fc
  .nat(VALVE_PICTURES.gas.length * 2)
  .map((length) => VALVE_PICTURES.gas.slice(0, length));
const style = fc.constantFrom('esriSLSNull', 'esriSLSDash', 'esriSFSCross', 'esriSMSX');

function generateCimSymbol(nestedShape: Shape = {}) {
  const layer = generateObject({
    type: fc.constantFrom('CIMSolidStroke', 'CIMSolidFill', 'CIMVectorMarker'),
    color,
    width: number,
    size: number,
    effects: generateList(generateObject({ dashTemplate: generateList(number) })),
    ...nestedShape,
  });
  const type = fc.constantFrom('CIMPointSymbol', 'CIMLineSymbol', 'CIMPolygonSymbol');
  return generateObject({ type, symbolLayers: generateList(layer) });
}

const markerGraphic = generateObject({
  symbol: generateCimSymbol(),
  geometry: generateObject({
    rings: generateList(fc.array(generateList(number), { maxLength: 5 })),
  }),
});

const symbol = fc.oneof(
  generateObject({
    type: fc.constantFrom('esriSLS', 'esriSFS', 'esriSMS', 'esriPMS', 'esriPFS'),
    color,
    style,
    url,
    size: number,
    width: number,
    outline: generateObject({ color, style, width: number }),
  }),
  generateObject({
    type: fc.constant('CIMSymbolReference'),
    symbol: generateCimSymbol({ markerGraphics: generateList(markerGraphic) }),
  }),
);

const visualVariable = generateObject({
  type: fc.constantFrom('colorInfo', 'sizeInfo', 'transparencyInfo', 'rotationInfo'),
  field: fieldName,
  normalizationField: fc.option(fieldName, { freq: 2 }),
  valueExpression,
  stops: generateList(generateObject({ value: number, color, size: number, transparency: number })),
  minDataValue: number,
  maxDataValue: number,
  minSize: number,
  maxSize: number,
});

const commonShape = { visualVariables: generateList(visualVariable), valueExpression };
const renderer = fc.oneof(
  generateObject({ type: fc.constantFrom('simple', 'CIMSimpleRenderer'), ...commonShape, symbol }),
  generateObject({
    type: fc.constant('uniqueValue'),
    ...commonShape,
    field1: fieldName,
    field2: fc.option(fieldName, { freq: 2 }),
    fieldDelimiter: fc.constantFrom(',', ''),
    defaultSymbol: symbol,
    uniqueValueInfos: generateList(generateObject({ value: classValue, symbol })),
    uniqueValueGroups: generateList(
      generateObject({
        classes: generateList(generateObject({ values: generateList(generateList(classValue)) })),
      }),
    ),
  }),
  generateObject({
    type: fc.constant('classBreaks'),
    ...commonShape,
    field: fieldName,
    minValue: number,
    normalizationType: fc.constantFrom(null, 'esriNormalizeByLog', 'esriNormalizeByField'),
    normalizationField: fieldName,
    classBreakInfos: generateList(generateObject({ classMaxValue: number, symbol })),
  }),
);

const source = fc.record({
  drawingInfo: generateObject({ renderer, transparency: number }),
  geometryType: fc.constantFrom('point', 'polyline', 'polygon', null),
  fields: fc.constantFrom([buildField('a'), buildField('b')], []),
  loadImage: fc.constant(() => Promise.reject(new Error('Not found'))),
});
const attributes = fc.record({ a: fc.oneof(number, classValue), b: number });

it('turns any drawingInfo into a valid renderer whose symbols are all drawable', async () => {
  const property = fc.asyncProperty(source, attributes, async (input, featureAttributes) => {
    const json = JSON.stringify(await normalizeRenderer(input));
    const result = rendererSchema.parse(JSON.parse(json));

    const legendEntries = createLegend({ renderer: result, fields: [] }).entries;
    const featureSymbol = createSymbolResolver(result)(featureAttributes);

    for (const drawnSymbol of [featureSymbol, ...legendEntries.map((entry) => entry.symbol)]) {
      const values = [...drawnSymbol.color, drawnSymbol.sizePx];
      expect(values.filter((value) => !(value >= 0 && value <= 256))).toEqual([]);
      expect(isSymbolVisible(drawnSymbol)).toBe(true);
    }
  });

  await fc.assert(property, FUZZ_PARAMETERS);
});
