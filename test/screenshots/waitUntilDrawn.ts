import type { Page } from 'playwright-core';

/** Longer than a sheet's animation and the debounce before a resized map loads its area. */
const LAYOUT_DELAY_MS = 600;
const LABEL_DELAY_MS = 300;

/** A WebGL canvas cannot be read between frames, so its first draw call sets `data-drawn`. */
export const MARK_DRAWN_CANVASES_SCRIPT = `
  for (const name of ['clear', 'drawArrays', 'drawElements']) {
    const drawFunction = WebGL2RenderingContext.prototype[name];
    WebGL2RenderingContext.prototype[name] = function (...parameters) {
      this.canvas.dataset.drawn ??= '';
      return drawFunction.apply(this, parameters);
    };
  }
  undefined`;

const PENDING_SELECTOR = [
  '[data-testid="gl-view"]:not(:has(canvas[data-drawn]))',
  '[aria-label*="layers complete"][aria-busy="true"]',
].join();

/** Waits for the layers and the first GL frame, since each screen size has its own GL context. */
export async function waitUntilDrawn(page: Page): Promise<void> {
  await page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const pendingViews = page.locator(PENDING_SELECTOR).filter({ visible: true });
  await pendingViews.first().waitFor({ state: 'hidden' });
  await page.waitForTimeout(LABEL_DELAY_MS);
}

export async function waitForImages(page: Page, imageCount: number): Promise<void> {
  await page.waitForFunction(
    `[...document.images].filter((image) => image.naturalWidth > 0 && image.offsetWidth > 0).length >= ${imageCount}`,
  );
}
