import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { buildMainGeometry } from '../builders/geometryBuilders';
import { buildFeature, buildSimpleRenderer, TEST_ORIGIN } from '../builders/layerBuilders';
import { openPreview, type Preview } from '../support/openPreview';
import { captureOverlay } from '../support/overlayPixels';
import {
  openAr,
  openMap,
  openTab,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../support/previewActions';

type Rgb = [number, number, number];

/** Nothing in the simulated street has this colour. */
const PIPE_COLOR: Rgb = [255, 0, 255];
const STAMP_TEXT_COLOR: Rgb = [255, 255, 255];
const STAMP_WARNING_COLOR: Rgb = [246, 212, 138];
const PHOTO_WIDTH_PX = 1536;
const PHOTO_HEIGHT_PX = 2048;
const SETUP_TIMEOUT_MS = 240_000;

/** Returns a reader of pixel rows, with the image scaled to the photo's size. */
async function decodeImage(bytes: Buffer): Promise<(rowIndex: number) => number[][]> {
  const data = await sharp(bytes)
    .resize(PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return (rowIndex) =>
    Array.from({ length: PHOTO_WIDTH_PX }, (_, columnIndex) => {
      const offset = (rowIndex * PHOTO_WIDTH_PX + columnIndex) * 3;
      return [...data.subarray(offset, offset + 3)];
    });
}

function isSimilarColor(pixel: number[], color: number[]): boolean {
  return pixel.every((channel, index) => Math.abs(channel - color[index]) <= 24);
}

/** Returns the median column with the pipe's hue, which the thin ground trace hardly moves. */
function findPipeColumn(row: number[][]): number {
  const columns = row.flatMap(([red, green, blue], index) =>
    Math.min(red, blue) - green > 110 ? index : [],
  );
  return columns[Math.floor(columns.length / 2)];
}

async function readFirstPhoto(page: Page): Promise<Buffer> {
  const thumbnail = page.getByRole('button', { name: 'View photo 1' }).locator('img');
  const bytes = await thumbnail.evaluate((image: HTMLImageElement) =>
    fetch(image.src)
      .then((response) => response.arrayBuffer())
      .then((buffer) => Array.from(new Uint8Array(buffer))),
  );
  return Buffer.from(bytes);
}

describe('a photo with the overlay', () => {
  let preview: Preview;
  let viewfinderPng: Buffer;
  let photoJpeg: Buffer;

  beforeAll(async () => {
    preview = await openPreview({ simulator: { ...TEST_ORIGIN, headingDeg: 0 } });
    const { page, portal } = preview;
    const features = [buildFeature({ geometry: buildMainGeometry(1, -1.5) })];
    const renderer = buildSimpleRenderer({ color: [...PIPE_COLOR, 255] });
    portal.publishWebMap({
      title: 'Photo check',
      layers: [{ name: 'Pipes', features, renderer, hasZ: true, zMode: 'relative' }],
    });
    await signIn(page);
    await openMap(page, 'Photo check');
    await openAr(page);
    await waitForLayers(page);
    await pressButton(page, 'Camera');
    await waitForText(page, 'Overlay on');
    await captureOverlay(page);
    viewfinderPng = await page.getByTestId('camera-preview').screenshot();
    await pressButton(page, 'Shutter');
    await pressButton(page, 'View');
    photoJpeg = await readFirstPhoto(page);
  }, SETUP_TIMEOUT_MS);

  afterAll(() => preview.close());

  it('is a JPEG of 2048 px on the long side', async () => {
    expect(await sharp(photoJpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1536,
      height: 2048,
    });
  });

  it('holds the camera image as the viewfinder framed it', async () => {
    // This row runs above the horizon, through buildings and sky.
    const photoRow = (await decodeImage(photoJpeg))(400);
    const viewfinderRow = (await decodeImage(viewfinderPng))(400);

    const matches = photoRow.filter((pixel, index) => isSimilarColor(pixel, viewfinderRow[index]));

    expect(matches.length / PHOTO_WIDTH_PX).toBeGreaterThan(0.9);
  });

  it('holds the pipe in its colour, where the viewfinder showed it', async () => {
    const photoColumn = findPipeColumn((await decodeImage(photoJpeg))(1700));
    const viewfinderColumn = findPipeColumn((await decodeImage(viewfinderPng))(1700));

    // 8 px of the photo are 2 px of the viewfinder.
    expect(Math.abs(photoColumn - viewfinderColumn)).toBeLessThan(8);
  });

  it.each([
    ['position and time', STAMP_TEXT_COLOR],
    ['disclaimer', STAMP_WARNING_COLOR],
  ])('holds the stamped %s along the bottom edge', async (_name, color) => {
    const readRow = await decodeImage(photoJpeg);
    const pixels = Array.from({ length: 190 }, (_, index) =>
      readRow(PHOTO_HEIGHT_PX - 1 - index),
    ).flat();

    const textShare = pixels.filter((pixel) => isSimilarColor(pixel, color)).length / pixels.length;

    expect(textShare).toBeGreaterThan(0.005);
    expect(textShare).toBeLessThan(0.2);
  });
});

describe('a swipe on a report card', () => {
  let preview: Preview;

  beforeAll(async () => {
    preview = await openPreview();
  });

  afterAll(() => preview.close());

  it('asks before deleting the report', async () => {
    const { page } = preview;
    await pressButton(page, 'Try demo');
    await openTab(page, 'Reports');
    await pressButton(page, 'New report');
    await pressButton(page, 'Back');
    const card = (await page.getByRole('button', { name: 'Untitled report' }).boundingBox())!;

    await page.mouse.move(card.x + 300, card.y + 40);
    await page.mouse.down();
    await page.mouse.move(card.x + 100, card.y + 40, { steps: 10 });
    await page.mouse.up();
    await pressButton(page, 'Delete');

    await waitForText(page, 'No reports yet');
    expect(await page.getByText('Untitled report').count()).toBe(0);
  });
});
