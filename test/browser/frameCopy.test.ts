import { buildSync } from 'esbuild';
import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../support/launchChromium';

const PAGE_SOURCE = `
  import { WebGLRenderer } from 'three';
  import { convertToStraightAlpha, copyFrame } from '../../services/gl/frameCopy';

  globalThis.readCopiedPixel = ({ isMultisampled, isConverted }) => {
    const canvas = document.createElement('canvas');
    const gl = canvas.getContext('webgl2', { antialias: isMultisampled });
    const renderer = new WebGLRenderer({ canvas, context: gl });
    const fillFrame = (...color) => {
      renderer.state.buffers.color.setClear(...color);
      renderer.clear();
    };
    fillFrame(0.4, 0, 0.2, 0.4);
    if (isConverted) convertToStraightAlpha(renderer);
    const { framebuffer } = copyFrame(gl);
    fillFrame(0, 1, 0, 1);

    const pixel = new Uint8Array(4);
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
    gl.readPixels(10, 10, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel);
    return [...pixel];
  };
`;

let browser: Browser;
let page: Page;

beforeAll(async () => {
  const stdin = { contents: PAGE_SOURCE, resolveDir: __dirname };
  const [bundle] = buildSync({ stdin, bundle: true, write: false }).outputFiles;
  browser = await launchChromium();
  page = await browser.newPage();
  await page.addScriptTag({ content: bundle.text });
});

afterAll(() => browser.close());

it('keeps a multisampled frame after a later one is drawn', async () => {
  const pixel = await page.evaluate(
    'readCopiedPixel({ isMultisampled: true, isConverted: false })',
  );

  expect(pixel).toEqual([102, 0, 51, 102]);
});

it('divides the colours by alpha', async () => {
  const pixel = await page.evaluate(
    'readCopiedPixel({ isMultisampled: false, isConverted: true })',
  );

  expect(pixel).toEqual([255, 0, expect.closeTo(127.5, -0.5), 102]);
});
