import type { Color } from '@/contract/renderer';

import { buildLineFeature } from '../builders/geometryBuilders';
import { buildPosition, buildSimpleRenderer } from '../builders/layerBuilders';
import { openPreview, type Preview } from '../support/openPreview';
import {
  captureOverlay,
  OVERLAY_CANVAS_SELECTOR,
  type OverlayImage,
} from '../support/overlayPixels';
import { openMap, pressButton, signIn, waitForLayers } from '../support/previewActions';

const BLUE: Color = [30, 136, 255, 255];
const RED: Color = [235, 52, 52, 255];
const YELLOW: Color = [255, 204, 26, 255];
const WIDTH_PX = 390;
const CENTER_X_PX = WIDTH_PX / 2;
/** A row of the screen that no control covers. */
const ROW_Y_PX = 400;
const TOLERANCE_PX = 2;

/** React reports each commit to the hook that its developer tools install. */
const COUNT_COMMITS_SCRIPT = `
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(), supportsFiber: true, inject: () => 1,
    onCommitFiberRoot: () => commitCount++,
  };`;

function buildMainLayer(name: string, color: Color, eastM: number) {
  const features = [buildLineFeature(1, buildPosition(eastM, -30), buildPosition(eastM, 30))];
  return { name, features, renderer: buildSimpleRenderer({ color, sizePx: 4 }) };
}

function readRow(image: OverlayImage, yPx: number): number[][] {
  return Array.from({ length: WIDTH_PX }, (_, xPx) => image.readPixel({ xPx, yPx }));
}

function findLineXPx(image: OverlayImage, color: Color): number {
  const xPx = readRow(image, ROW_Y_PX).findIndex((pixel) => pixel.join() === color.join());
  const [startPx, endPx] = image.findRun({ xPx, yPx: ROW_Y_PX }, 'xPx', 128);
  return (startPx + endPx) / 2;
}

let preview: Preview;

async function measureMains() {
  const image = await captureOverlay(preview.page);
  const [waterXPx, powerXPx] = [findLineXPx(image, BLUE), findLineXPx(image, RED)];
  return { powerXPx, gapPx: powerXPx - waterXPx, middleXPx: (waterXPx + powerXPx) / 2 };
}

/** Ends at the centre of the row, past the distance that tells a drag from a tap. */
async function startDrag(): Promise<void> {
  const { mouse } = preview.page;
  await mouse.move(CENTER_X_PX, ROW_Y_PX - 40);
  await mouse.down();
  await mouse.move(CENTER_X_PX, ROW_Y_PX, { steps: 2 });
}

/** Drags 60 px to the right, with timestamps that do not depend on the machine's speed. */
async function dragMap(speedPxPerS: number): Promise<void> {
  const session = await preview.page.context().newCDPSession(preview.page);
  await startDrag();
  await preview.page.waitForTimeout(200);
  const startTimeS = Date.now() / 1000;
  const sendEvent = (type: 'mouseMoved' | 'mouseReleased', offsetPx: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: CENTER_X_PX + offsetPx,
      y: ROW_Y_PX,
      timestamp: startTimeS + offsetPx / speedPxPerS,
    });

  for (let offsetPx = 5; offsetPx <= 60; offsetPx += 5) await sendEvent('mouseMoved', offsetPx);
  await sendEvent('mouseReleased', 60);
}

beforeAll(async () => {
  preview = await openPreview({ simulator: { hasDeviceFix: false, hasMotionSensors: false } });
  const layers = [
    buildMainLayer('Water mains', BLUE, -4),
    buildMainLayer('Power', RED, 4),
    buildMainLayer('Gas', YELLOW, -2),
  ];
  preview.portal.publishWebMap({ title: 'Two mains', layers });
  await preview.page.addInitScript(COUNT_COMMITS_SCRIPT);
  await preview.page.reload();
  await signIn(preview.page);
  await openMap(preview.page, 'Two mains');
});
afterAll(() => preview.close());

beforeEach(async () => {
  await pressButton(preview.page, 'Open 2D');
  await waitForLayers(preview.page);
});
afterEach(() => pressButton(preview.page, 'Back'));

describe('BelowGroundView', () => {
  it('draws the mains up to its stated range, and fades them out past it', async () => {
    // At this scale the 30 m mains would reach the top of the pane.
    await pressButton(preview.page, 'Zoom in');
    await pressButton(preview.page, 'Zoom in');
    await preview.page.getByRole('radio', { name: '2D + 3D' }).click();
    const image = await captureOverlay(preview.page);
    const pane = await preview.page.locator(OVERLAY_CANVAS_SELECTOR).last().boundingBox();
    await preview.page.getByRole('radio', { name: '2D', exact: true }).click();

    // These rows show the ground at about 0.8 and 1.7 times the range.
    const areMainsDrawn = [35, 5].map((offsetPx) =>
      readRow(image, pane!.y + offsetPx).some(([, , , alpha]) => alpha > 128),
    );

    expect(areMainsDrawn).toEqual([true, false]);
  });
});

describe('FallbackMap', () => {
  it('draws two mains in their own colours, 8 m apart by the scale bar', async () => {
    const bar = await preview.page.getByLabel('Scale: 5 m').locator('div').last().boundingBox();

    const { gapPx } = await measureMains();

    expect(Math.abs(gapPx - (bar!.width * 8) / 5)).toBeLessThan(TOLERANCE_PX);
  });

  it.each([
    ['yellow', true, YELLOW],
    ['blue', false, BLUE],
  ])('gives a %s line a dark casing: %p', async (_colorName, hasCasing, color) => {
    const image = await captureOverlay(preview.page);
    const lineXPx = findLineXPx(image, color);

    const edgePixels = [1, 2, 3].map((offsetPx) =>
      image.readPixel({ xPx: lineXPx + offsetPx, yPx: ROW_Y_PX }),
    );

    expect(
      edgePixels.some(
        ([red, green, blue, alpha]) => alpha > 50 && Math.max(red, green, blue) < 180,
      ),
    ).toBe(hasCasing);
  });

  it('moves with a drag', async () => {
    await dragMap(150);

    const { middleXPx } = await measureMains();

    expect(Math.abs(middleXPx - (CENTER_X_PX + 60))).toBeLessThan(TOLERANCE_PX);
  });

  it('glides on after a fling', async () => {
    await dragMap(350);

    expect((await measureMains()).middleXPx).toBeGreaterThan(CENTER_X_PX + 70);
  });

  it('doubles the scale about a double tap', async () => {
    const { powerXPx, gapPx } = await measureMains();

    await preview.page.mouse.dblclick(powerXPx, ROW_Y_PX);

    expect(await measureMains()).toMatchObject({
      powerXPx: expect.closeTo(powerXPx, -1),
      gapPx: expect.closeTo(2 * gapPx, -1),
    });
  });

  it('opens no asset under a double tap', async () => {
    const { powerXPx } = await measureMains();

    await preview.page.mouse.dblclick(powerXPx, ROW_Y_PX);
    await captureOverlay(preview.page);

    expect(await preview.page.getByRole('button', { name: 'Add to report' }).count()).toBe(0);
  });

  it('does not render React on each frame of a drag', async () => {
    await startDrag();
    const initialCount = await preview.page.evaluate<number>('commitCount');
    expect(initialCount).toBeGreaterThan(0);

    await preview.page.mouse.move(CENTER_X_PX + 60, ROW_Y_PX, { steps: 30 });
    await preview.page.mouse.up();

    expect(await preview.page.evaluate('commitCount')).toBeLessThan(initialCount + 5);
  });

  it('doubles the scale with the zoom button', async () => {
    const { gapPx: initialGapPx } = await measureMains();

    await pressButton(preview.page, 'Zoom in');

    expect((await measureMains()).gapPx / initialGapPx).toBeCloseTo(2, 1);
  });

  it('zooms out with a pinch', async () => {
    const { gapPx: initialGapPx } = await measureMains();
    const session = await preview.page.context().newCDPSession(preview.page);

    for (let offsetPx = 150; offsetPx >= 50; offsetPx -= 10) {
      const touchPoints = [-offsetPx, offsetPx].map((xPx, id) => ({
        x: CENTER_X_PX + xPx,
        y: ROW_Y_PX,
        id,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: offsetPx === 150 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    // The fingers close to a third, of which the first steps only identify the gesture.
    const { gapPx } = await measureMains();
    expect(gapPx).toBeGreaterThan(initialGapPx / 3);
    expect(gapPx).toBeLessThan(initialGapPx / 2);
  });

  it('opens the asset beside a tap', async () => {
    const { powerXPx } = await measureMains();

    await preview.page.mouse.click(powerXPx + 15, ROW_Y_PX);

    await preview.page.getByRole('button', { name: 'Add to report' }).waitFor();
    expect(
      await preview.page
        .getByText(/^Power/)
        .filter({ visible: true })
        .count(),
    ).toBeGreaterThan(0);
  });
});
