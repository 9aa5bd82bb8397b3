import { PNG } from 'pngjs';

import type { Attributes } from '@/contract/features';
import { FALLBACK_SYMBOL, rendererSchema, type MapSymbol } from '@/contract/renderer';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import {
  LINKED_PICTURE,
  listClassSamples,
  normalizeFixture,
  RENDERER_FIXTURES,
  type RawJson,
  type RendererFixture,
} from './rendererFixtures';

const PIXELS_PER_POINT = 4 / 3;

const WEB_FIXTURES = RENDERER_FIXTURES.filter(
  ({ renderer }) => !renderer.valueExpression && !JSON.stringify(renderer).includes('"CIM'),
);

const VARIABLE_FIXTURES = WEB_FIXTURES.flatMap((fixture) => {
  const variables: RawJson[] = fixture.renderer.visualVariables ?? [];
  return variables.filter(({ field }) => field).map((variable) => ({ ...fixture, variable }));
});

function needsArcade({ renderer }: RendererFixture): boolean {
  return [renderer, ...(renderer.visualVariables ?? [])].some(
    ({ valueExpression }) => valueExpression && valueExpression !== '$view.scale',
  );
}

function decodePicture(base64OrDataUri: string) {
  return PNG.sync.read(Buffer.from(base64OrDataUri.split(',').at(-1)!, 'base64'));
}

/** The mean of each channel, weighted by alpha, which resizing leaves nearly unchanged. */
function computeMeanColor({ data }: PNG): number[] {
  const alphas = [...data].filter((_value, offset) => offset % 4 === 3);
  const totalAlpha = alphas.reduce((sum, alpha) => sum + alpha, 0);
  return [0, 1, 2].map(
    (channel) =>
      alphas.reduce((sum, alpha, index) => sum + alpha * data[index * 4 + channel], 0) / totalAlpha,
  );
}

function expectPicture(symbol: MapSymbol, expectedPicture: PNG) {
  const expectedColor = computeMeanColor(expectedPicture).map((mean) => expect.closeTo(mean, -1));
  expect(computeMeanColor(decodePicture(symbol.imageUri!))).toEqual(expectedColor);
}

function isPainted(paint: RawJson): boolean {
  return paint?.color?.[3] > 5 && paint.width !== 0 && !paint.style?.endsWith('Null');
}

function expectWebSymbol(symbol: MapSymbol, rawSymbol: RawJson, transparency: number) {
  if (rawSymbol.type === 'esriPMS') {
    expectPicture(symbol, decodePicture(rawSymbol.imageData ?? LINKED_PICTURE.toString('base64')));
  } else if (isPainted(rawSymbol)) {
    const isHatch = /Diagonal/.test(rawSymbol.style);
    const expectedAlpha = rawSymbol.color[3] * (1 - transparency / 100) * (isHatch ? 0.35 : 1);
    expect(symbol.color.slice(0, 3)).toEqual(rawSymbol.color.slice(0, 3));
    expect(Math.abs(symbol.color[3] - expectedAlpha)).toBeLessThan(1);
    expect(symbol.sizePx).toBeCloseTo((rawSymbol.size ?? rawSymbol.width ?? 0) * PIXELS_PER_POINT);
  } else if (isPainted(rawSymbol.outline)) {
    expect(symbol.outlineColor?.slice(0, 3)).toEqual(rawSymbol.outline.color.slice(0, 3));
  } else {
    expect(symbol).toBe(FALLBACK_SYMBOL);
  }
}

async function resolveFixtureSymbol(fixture: RendererFixture, attributes: Attributes) {
  return createSymbolResolver(await normalizeFixture(fixture))(attributes);
}

it('simplifies exactly the renderers that need Arcade', async () => {
  const simplifiedFixtures = [];
  for (const fixture of RENDERER_FIXTURES) {
    const renderer = rendererSchema.parse(await normalizeFixture(fixture));
    if (renderer.isSimplified) simplifiedFixtures.push(fixture);
  }
  process.stdout.write(
    `Renderers: ${RENDERER_FIXTURES.length} read, ${simplifiedFixtures.length} simplified, ` +
      `${WEB_FIXTURES.length} compared with their JSON class by class\n`,
  );

  const getName = ({ fileName, index }: RendererFixture) => `${fileName} ${index}`;
  expect(simplifiedFixtures.map(getName)).toEqual(
    RENDERER_FIXTURES.filter(needsArcade).map(getName),
  );
});

it.each(WEB_FIXTURES)('gives each class of $fileName $index its symbol', async (fixture) => {
  const renderer = await normalizeFixture(fixture);
  const resolveSymbol = createSymbolResolver({ ...renderer, visualVariables: [] });

  for (const { attributes, symbol } of listClassSamples(fixture.renderer)) {
    expectWebSymbol(resolveSymbol(attributes), symbol, fixture.transparency);
  }
});

describe('visual variables', () => {
  function selectFixtures(type: string) {
    return VARIABLE_FIXTURES.filter(({ variable }) => variable.type === type);
  }

  function resolveAtValue(fixture: (typeof VARIABLE_FIXTURES)[number], value: number) {
    const { field, normalizationField } = fixture.variable;
    const [{ attributes }] = listClassSamples(fixture.renderer);
    return resolveFixtureSymbol(fixture, {
      ...attributes,
      [normalizationField]: 1,
      [field]: value,
    });
  }

  it.each(selectFixtures('colorInfo'))('colours $fileName $index by its ramp', async (fixture) => {
    const [first, second] = fixture.variable.stops;

    const { color } = await resolveAtValue(fixture, (first.value + second.value) / 2);

    for (const channel of [0, 1, 2]) {
      const expectedValue = (first.color[channel] + second.color[channel]) / 2;
      expect(Math.abs(color[channel] - expectedValue)).toBeLessThan(1);
    }
  });

  it.each(selectFixtures('sizeInfo'))('sizes $fileName $index by its range', async (fixture) => {
    const { maxDataValue, maxSize } = fixture.variable;

    const { sizePx } = await resolveAtValue(fixture, maxDataValue);

    expect(sizePx).toBeCloseTo((maxSize.stops?.[0].size ?? maxSize) * PIXELS_PER_POINT);
  });

  it.each(selectFixtures('transparencyInfo'))('fades $fileName $index', async (fixture) => {
    const [first, second] = fixture.variable.stops;

    const firstAlpha = (await resolveAtValue(fixture, first.value)).color[3];
    const secondAlpha = (await resolveAtValue(fixture, second.value)).color[3];

    const expectedRatio = (100 - first.transparency) / (100 - second.transparency);
    expect(firstAlpha / secondAlpha).toBeCloseTo(expectedRatio);
  });
});

describe('CIM symbols', () => {
  function findFixture(fileName: string) {
    return RENDERER_FIXTURES.find(
      (fixture) => fixture.fileName === fileName && JSON.stringify(fixture).includes('"CIM'),
    )!;
  }

  // The files' HSV and CMYK values are converted here with the textbook formulas.
  it.each([
    ['cim-line-class-breaks.lyrx', { FNR: 60 }, [245, 184, 0, 255], 1],
    ['cim-line-dashed.lyrx', { GEMEINDE: 'Linienführung' }, [172, 96, 40, 255], 1.5],
    ['cim-line-unique-values.lyrx', { TRNR: 0 }, [191, 217, 254, 255], 1],
    ['cim-line-unique-values.lyrx', { TRNR: -1 }, [130, 130, 130, 255], 1],
    ['cim-point-character-markers.lyrx', { O_ART: 2012 }, [0, 255, 0, 255], 16],
    ['cim-point-vector-marker.lyrx', {}, [112, 143, 60, 255], 4],
    ['cim-polygon-unique-values.lyrx', { ES: 'ES_I' }, [253, 209, 200, 255], 0],
    ['winter-operations-1.json', {}, [0, 121, 193, 255], 19.5],
  ])('resolves %s for %j', async (fileName, attributes, color, sizePt) => {
    const symbol = await resolveFixtureSymbol(findFixture(fileName), attributes);

    expect(symbol).toMatchObject({ color, sizePx: expect.closeTo(sizePt * PIXELS_PER_POINT) });
  });

  it('draws a picture marker as its picture', async () => {
    const fixture = findFixture('cim-point-picture-marker.lyrx');
    const [{ values, symbol: reference }] = fixture.renderer.groups[0].classes;

    const symbol = await resolveFixtureSymbol(fixture, {
      Was_ist_zu_tun: values[0].fieldValues[0],
    });

    expectPicture(symbol, decodePicture(reference.symbol.symbolLayers[0].url));
  });
});
