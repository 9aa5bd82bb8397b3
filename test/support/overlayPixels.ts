import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';

import type { ScreenPoint } from '@/domain/viewport/screenGeometry';

export type Axis = keyof ScreenPoint;

export interface OverlayImage {
  /** Red, green, blue and alpha, not premultiplied. */
  readPixel(point: ScreenPoint): number[];
  /** Returns where the run of pixels around `point`, with an alpha of `minAlpha` or more, ends. */
  findRun(point: ScreenPoint, axis: Axis, minAlpha: number): [startPx: number, endPx: number];
  isEmpty: boolean;
}

export const OVERLAY_CANVAS_SELECTOR = '[data-testid="gl-view"] canvas';
const MAX_CAPTURE_COUNT = 40;
const CAPTURE_INTERVAL_MS = 300;
const OVERLAY_ONLY_STYLE = `
  * { visibility: hidden !important; background: transparent !important; }
  ${OVERLAY_CANVAS_SELECTOR} { visibility: visible !important; }`;

function decodeImage(bytes: Buffer): OverlayImage {
  const { data, width, height } = PNG.sync.read(bytes);

  function readPixel({ xPx, yPx }: ScreenPoint) {
    if (xPx < 0 || xPx >= width || yPx < 0 || yPx >= height) return [0, 0, 0, 0];
    const offset = (Math.floor(yPx) * width + Math.floor(xPx)) * 4;
    return [...data.subarray(offset, offset + 4)];
  }

  return {
    readPixel,
    isEmpty: data.every((value) => value === 0),
    findRun(point, axis, minAlpha) {
      const isInRun = (positionPx: number) =>
        readPixel({ ...point, [axis]: positionPx })[3] >= minAlpha;
      let startPx = Math.floor(point[axis]);
      let endPx = startPx;
      if (!isInRun(startPx)) throw new Error(`Nothing is drawn at ${JSON.stringify(point)}`);
      while (isInRun(startPx - 1)) startPx--;
      while (isInRun(endPx)) endPx++;
      return [startPx, endPx];
    },
  };
}

/** Captures the overlay as the browser composites it, once it is steady and `isReady`. */
export async function captureOverlay(
  page: Page,
  isReady = (image: OverlayImage) => !image.isEmpty,
): Promise<OverlayImage> {
  let previousBytes: Buffer | null = null;
  for (let captureIndex = 0; captureIndex < MAX_CAPTURE_COUNT; captureIndex++) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const bytes = await page.screenshot({ omitBackground: true, style: OVERLAY_ONLY_STYLE });
    const image = previousBytes?.equals(bytes) ? decodeImage(bytes) : null;
    if (image && isReady(image)) return image;
    previousBytes = bytes;
  }
  throw new Error(`The overlay was not steady and ready in ${MAX_CAPTURE_COUNT} captures`);
}
