import type { Page } from 'playwright-core';

/** Longer than a sheet's animation and the debounce before a resized map loads its area. */
const LAYOUT_DELAY_MS = 600;
const LABEL_DELAY_MS = 300;

/** A WebGL canvas cannot be read between frames, so its first draw call records its size. */
export const MARK_DRAWN_CANVASES_SCRIPT = `
  for (const name of ['clear', 'drawArrays', 'drawElements']) {
    const drawFunction = WebGL2RenderingContext.prototype[name];
    WebGL2RenderingContext.prototype[name] = function (...parameters) {
      this.canvas.dataset.drawnSize ??= [this.canvas.clientWidth, this.canvas.clientHeight].join();
      return drawFunction.apply(this, parameters);
    };
  }
  undefined`;

const IS_GL_DRAWN_SCRIPT = `
  [...document.querySelectorAll('[data-testid="gl-view"]')].every((view) =>
    view.clientWidth === 0 ||
    view.querySelector('canvas')?.dataset.drawnSize === [view.clientWidth, view.clientHeight].join())`;
const LOADING_BADGE_SELECTOR = '[aria-label*="layers complete"][aria-busy="true"]:visible';

/** Waits for the layers and the first GL frame, since each screen size has its own GL context. */
export async function waitUntilDrawn(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.locator(LOADING_BADGE_SELECTOR).waitFor({ state: 'hidden' });
  await page.waitForFunction(IS_GL_DRAWN_SCRIPT);
  await page.waitForTimeout(LABEL_DELAY_MS);
}

export async function waitForImages(page: Page, imageCount: number): Promise<void> {
  await page.waitForFunction(
    `[...document.images].filter((image) => image.naturalWidth > 0 && image.offsetWidth > 0).length >= ${imageCount}`,
  );
}
