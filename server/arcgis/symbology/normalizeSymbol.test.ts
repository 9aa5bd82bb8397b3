import { normalizeSymbol } from './normalizeSymbol';

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const outline = { type: 'esriSLS', style: 'esriSLSDash', color: RED, width: 1.5 };

describe('web symbols', () => {
  it('converts a line width from points to pixels', () => {
    expect(normalizeSymbol(outline, 'polyline')).toMatchObject({ sizePx: 2, dashStyle: 'dash' });
  });

  it.each([
    ['a null fill colour', { type: 'esriSFS', color: null, outline }],
    ['the null fill style', { type: 'esriSFS', style: 'esriSFSNull', color: [0, 0, 0], outline }],
    ['a line symbol', outline],
  ])('draws only the outline of a polygon with %s', (_title, symbol) => {
    expect(normalizeSymbol(symbol, 'polygon')).toMatchObject({
      color: [0, 0, 0, 0],
      outlineColor: RED,
      dashStyle: 'dash',
    });
  });

  it('draws a hatch as a translucent fill', () => {
    const symbol = { type: 'esriSFS', style: 'esriSFSCross', color: RED };

    expect(normalizeSymbol(symbol, 'polygon')?.color).toEqual([255, 0, 0, 89]);
  });

  it("draws a cross in its outline's colour", () => {
    const symbol = { type: 'esriSMS', style: 'esriSMSX', color: WHITE, size: 6, outline };

    expect(normalizeSymbol(symbol, 'point')).toMatchObject({ shape: 'x', color: RED });
  });
});

describe('CIM symbols', () => {
  function normalizeLayers(type: string, ...symbolLayers: object[]) {
    return normalizeSymbol({ type: 'CIMSymbolReference', symbol: { type, symbolLayers } }, null);
  }

  function buildStroke(overrides: object = {}) {
    return { type: 'CIMSolidStroke', enable: true, color: RED, width: 3, ...overrides };
  }

  function buildMarker(color: number[], vertices = '') {
    const symbol = { type: 'CIMPolygonSymbol', symbolLayers: [{ type: 'CIMSolidFill', color }] };
    const ring = vertices.split(' ').map((vertex) => vertex.split(',').map(Number));
    return { type: 'CIMVectorMarker', markerGraphics: [{ symbol, geometry: { rings: [ring] } }] };
  }

  it.each([
    ['CIMRGBColor', [10, 20, 30, 40], [10, 20, 30, 102]],
    ['CIMHSVColor', [120, 100, 100, 100], [0, 255, 0, 255]],
    ['CIMCMYKColor', [100, 0, 0, 0, 100], [0, 255, 255, 255]],
    ['CIMLABColor', [53.24, 80.09, 67.2, 100], RED],
  ])('converts the %s %j', (type, values, expectedColor) => {
    const symbol = normalizeLayers('CIMLineSymbol', buildStroke({ color: { type, values } }));

    expect(symbol?.color).toEqual(expectedColor);
  });

  it('skips a disabled layer', () => {
    const disabledStroke = buildStroke({ enable: false, color: [0, 0, 255, 255] });

    expect(normalizeLayers('CIMLineSymbol', disabledStroke, buildStroke())?.color).toEqual(RED);
  });

  it.each([
    [[5, 3], 'dash'],
    [[1, 2], 'dot'],
    [[6, 2, 1, 2], 'dashDot'],
    [[6, 2, 1, 2, 1, 2], 'dashDotDot'],
    [[12, 3], 'longDash'],
  ])('classifies the dash template %j as %s', (dashTemplate, expectedStyle) => {
    const stroke = buildStroke({ effects: [{ dashTemplate }] });

    expect(normalizeLayers('CIMLineSymbol', stroke)?.dashStyle).toBe(expectedStyle);
  });

  it('takes the colour of a marker from the plate under its white glyph', () => {
    const symbol = normalizeLayers('CIMPointSymbol', buildMarker(WHITE), buildMarker(RED));

    expect(symbol?.color).toEqual(RED);
  });

  it.each([
    ['triangle', '0,0 1,2 2,0 0,0'],
    ['square', '0,0 0,2 2,2 2,0 0,0'],
    ['diamond', '0,1 1,2 2,1 1,0 0,1'],
  ])('recognises a %s', (expectedShape, vertices) => {
    const symbol = normalizeLayers('CIMPointSymbol', buildMarker(RED, vertices));

    expect(symbol?.shape).toBe(expectedShape);
  });

  it('rejects a marker that is nested 10,000 deep without overflowing the stack', () => {
    let marker: object = buildMarker(RED);
    for (let depth = 0; depth < 10_000; depth++) {
      const symbol = { type: 'CIMPointSymbol', symbolLayers: [marker] };
      marker = { type: 'CIMCharacterMarker', symbol };
    }

    expect(normalizeLayers('CIMPointSymbol', marker)).toBeNull();
  });
});
