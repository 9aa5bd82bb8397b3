import { encode as encodeBmp } from 'bmp-ts';
import { PNG } from 'pngjs';
import sharp from 'sharp';

import type { GeometryType } from '@/contract/layers';
import { FALLBACK_SYMBOL } from '@/contract/renderer';
import { buildSimpleRenderer, buildSymbol } from '@/test/builders/layerBuilders';
import { buildUniqueValueRenderer } from '@/test/builders/rendererBuilders';

import {
  embedPictures,
  MAX_PICTURE_COUNT,
  PICTURES_TIMEOUT_MS,
  type ImageLoader,
} from './embedPictures';
import { listSymbols } from './rendererSymbols';

const GRAY_RESULT = { isSimplified: true, color: FALLBACK_SYMBOL.color, imageUri: null };

function createImage(width: number, height: number, background = '#C82828') {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function embedPicture(loadImage: ImageLoader, geometryType: GeometryType = 'point') {
  const source = buildSimpleRenderer({ imageUri: 'valve' });
  const renderer = await embedPictures(source, geometryType, loadImage);
  return { isSimplified: renderer.isSimplified, ...listSymbols(renderer)[0] };
}

function buildPictureRenderer(imageUris: string[]) {
  const classes = imageUris.map((imageUri) => ({
    values: [],
    label: '',
    symbol: buildSymbol({ imageUri }),
  }));
  return buildUniqueValueRenderer({ classes });
}

function decodePng(imageUri: string | null) {
  return PNG.sync.read(Buffer.from(imageUri!.replace('data:image/png;base64,', ''), 'base64'));
}

afterEach(() => jest.useRealTimers());

it.each([
  ['PNG', () => createImage(8, 8).png({ palette: true }).toBuffer()],
  ['JPEG', () => createImage(8, 8).jpeg().toBuffer()],
  ['GIF', () => createImage(8, 8).gif().toBuffer()],
  ['BMP', async () => encodeBmp({ data: Buffer.from([0, 40, 40, 200]), width: 1, height: 1 }).data],
])('converts a %s picture to an 8-bit RGBA PNG', async (_format, loadImage) => {
  const png = decodePng((await embedPicture(loadImage)).imageUri);

  expect(png).toMatchObject({ depth: 8, colorType: 6 });
  expect([...png.data.subarray(0, 4)]).toEqual(
    [200, 40, 40, 255].map((channel) => expect.closeTo(channel, -1)),
  );
});

it('shrinks a large picture to 64 px and keeps its aspect ratio', async () => {
  const { imageUri } = await embedPicture(() => createImage(400, 200).png().toBuffer());

  expect(decodePng(imageUri)).toMatchObject({ width: 64, height: 32 });
});

it('takes the dominant colour from a glyph rather than from its larger white plate', async () => {
  const plate = { top: 8, bottom: 8, left: 8, right: 8, background: '#FFFFFF' };

  const { color } = await embedPicture(() => createImage(16, 16).extend(plate).png().toBuffer());

  expect(color).toEqual([200, 40, 40, 255]);
});

it("fills a polygon with its picture's colour, translucently", async () => {
  const result = await embedPicture(() => createImage(8, 8).png().toBuffer(), 'polygon');

  expect(result).toMatchObject({ color: [200, 40, 40, 89], imageUri: null });
});

it.each([
  ['cannot be loaded', () => Promise.reject(new Error('Not found'))],
  ['is an SVG file', async () => Buffer.from('<svg width="8" height="8"/>')],
  ['is truncated', async () => (await createImage(8, 8).png().toBuffer()).subarray(0, 40)],
  ['exceeds 4 megapixels', () => createImage(2001, 2000).png().toBuffer()],
])('draws a simplified grey marker when the picture %s', async (_title, loadImage) => {
  expect(await embedPicture(loadImage)).toMatchObject(GRAY_RESULT);
});

it('stops waiting for a picture after the timeout', async () => {
  jest.useFakeTimers();

  const result = embedPicture(() => new Promise(() => undefined));
  jest.advanceTimersByTime(PICTURES_TIMEOUT_MS);

  expect(await result).toMatchObject(GRAY_RESULT);
});

it('loads a picture once for all the classes that use it', async () => {
  const loadImage = jest.fn(() => createImage(8, 8).png().toBuffer());

  await embedPictures(buildPictureRenderer(['valve', 'valve']), 'point', loadImage);

  expect(loadImage.mock.calls).toEqual([['valve']]);
});

it('loads no more pictures than the limit', async () => {
  const imageUris = Array.from({ length: MAX_PICTURE_COUNT + 1 }, (_, index) => `valve-${index}`);
  const loadImage = jest.fn(() => Promise.reject(new Error('Not found')));

  await embedPictures(buildPictureRenderer(imageUris), 'point', loadImage);

  expect(loadImage).toHaveBeenCalledTimes(MAX_PICTURE_COUNT);
});

it('keeps only the colour of a picture whose copies would exceed 2 MB', async () => {
  const source = buildPictureRenderer(Array(20_000).fill('valve'));

  const renderer = await embedPictures(source, 'point', () => createImage(8, 8).png().toBuffer());

  expect(renderer.isSimplified).toBe(true);
  expect(listSymbols(renderer)[0]).toMatchObject({ color: [200, 40, 40, 255], imageUri: null });
});
