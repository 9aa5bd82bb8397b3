import { PNG } from 'pngjs';

import type { Position } from '@/contract/geometry';
import type { Color } from '@/contract/renderer';
import type { ScreenPoint } from '@/domain/viewport/screenGeometry';

import { buildLineFeature } from '../builders/geometryBuilders';
import { buildFeature, buildSimpleRenderer, TEST_ORIGIN } from '../builders/layerBuilders';
import { computeGeodesicEnd } from '../support/geodesics';
import { openPreview, type Preview } from '../support/openPreview';
import {
  captureOverlay,
  OVERLAY_CANVAS_SELECTOR,
  type Axis,
  type OverlayImage,
} from '../support/overlayPixels';
import {
  openAr,
  openMap,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../support/previewActions';
import { projectThroughPinhole } from '../support/projectThroughPinhole';

const TOLERANCE_PX = 2;
const ANGLES = { headingDeg: 6, pitchDeg: -20 };
const PORTRAIT = { widthPx: 390, heightPx: 844 };
const LANDSCAPE = { widthPx: 844, heightPx: 390 };
const BLUE: Color = [30, 136, 255, 255];
const RED: Color = [235, 52, 52, 255];

// The water main runs north past the user, 0.9 m to the east and 1.5 m deep.
const TUBE_POINT: [number, number, number] = [0.9, 7, -1.5];
const TRACE_POINT: [number, number, number] = [0.9, 3.15, 0];
// The power line crosses 9 m ahead and 1.25 m deep, at 30% opacity, with a vertex at this point.
const POWER_JOIN_POINT: [number, number, number] = [-1, 9, -1.25];

/** Places a vertex with an independent geodesic library. */
function locateVertex(eastM: number, northM: number, z: number): Position {
  const azimuthDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lat, lon } = computeGeodesicEnd(TEST_ORIGIN, azimuthDeg, Math.hypot(eastM, northM));
  return [lon, lat, z];
}

function buildPipeLayer(name: string, color: Color, ...vertices: Position[]) {
  const features = [buildLineFeature(1, ...vertices)];
  const renderer = buildSimpleRenderer({ color, sizePx: 4 });
  return { name, features, renderer, hasZ: true, zMode: 'relative' as const };
}

/** A valve 1.8 m east and 6 m north, whose picture is red above blue. */
function buildValveLayer() {
  const picture = new PNG({ width: 32, height: 32 });
  picture.data.fill(Buffer.from(RED)).fill(Buffer.from(BLUE), picture.data.length / 2);
  const imageUri = `data:image/png;base64,${PNG.sync.write(picture).toString('base64')}`;
  const features = [
    buildFeature({ geometry: { type: 'Point', coordinates: locateVertex(1.8, 6, 0) } }),
  ];
  return { name: 'Valves', features, renderer: buildSimpleRenderer({ imageUri, sizePx: 24 }) };
}

function measureCenterErrorPx(
  image: OverlayImage,
  point: ScreenPoint,
  axis: Axis,
  minAlpha: number,
) {
  const [startPx, endPx] = image.findRun(point, axis, minAlpha);
  return Math.abs((startPx + endPx) / 2 - point[axis]);
}

let preview: Preview;

async function toggleBand(): Promise<void> {
  await pressButton(preview.page, 'Layers');
  await preview.page.getByRole('switch', { name: 'Uncertainty band' }).click();
  await pressButton(preview.page, 'Close');
}

beforeAll(async () => {
  preview = await openPreview({
    simulator: { ...TEST_ORIGIN, ...ANGLES, deviceAccuracyM: 0.3, headingAccDeg: 4 },
  });
  const powerVertices = [
    locateVertex(-20, 9, -1.25),
    locateVertex(...POWER_JOIN_POINT),
    locateVertex(20, 9, -1.25),
  ];
  preview.portal.publishWebMap({
    title: 'Pixel test',
    layers: [
      buildPipeLayer('Water', BLUE, locateVertex(0.9, -100, -1.5), locateVertex(0.9, 100, -1.5)),
      { ...buildPipeLayer('Power', RED, ...powerVertices), opacity: 0.3 },
      buildPipeLayer('No depth', RED, locateVertex(-20, 12, 0), locateVertex(20, 12, 0)),
      buildPipeLayer('Distant', RED, locateVertex(-50, 190, -1), locateVertex(50, 190, -1)),
      buildValveLayer(),
    ],
  });
  await signIn(preview.page);
  await openMap(preview.page, 'Pixel test');
  await openAr(preview.page);
  await waitForLayers(preview.page);
  // The band would add its alpha to that of the tubes.
  await toggleBand();
}, 240_000);

afterAll(() => preview.close());

describe.each([
  ['landscape', 'ios', 90, LANDSCAPE],
  ['landscape', 'android', -90, LANDSCAPE],
  ['portrait', 'android', 0, PORTRAIT],
  ['portrait', 'ios', 0, PORTRAIT],
] as const)(
  'in %s with %s sensor values',
  (_orientation, sensorPlatform, screenRotationDeg, size) => {
    const view = { ...size, ...ANGLES };
    let image: OverlayImage;

    beforeAll(async () => {
      await preview.page.setViewportSize({ width: size.widthPx, height: size.heightPx });
      await preview.updateSimulator({ sensorPlatform, screenRotationDeg });
      image = await captureOverlay(preview.page);
    });

    it('centres the tube on the axis of a pipe that runs from behind the user', () => {
      const point = projectThroughPinhole(TUBE_POINT, view);

      expect(measureCenterErrorPx(image, point, 'xPx', 200)).toBeLessThan(TOLERANCE_PX);
    });

    it('draws a crossing tube at its depth', () => {
      const point = projectThroughPinhole(POWER_JOIN_POINT, view);

      expect(measureCenterErrorPx(image, point, 'yPx', 50)).toBeLessThan(TOLERANCE_PX);
    });

    it('centres the trace on the ground above the pipe', () => {
      const point = projectThroughPinhole(TRACE_POINT, view);

      expect(measureCenterErrorPx(image, point, 'xPx', 200)).toBeLessThan(TOLERANCE_PX);
    });
  },
);

describe('the band', () => {
  const angles = { headingDeg: -25, pitchDeg: -20 };

  /** Returns the alphas, in ascending order, of a row of ground that has only bands on it. */
  async function measureBandAlphas(deviceAccuracyM: number): Promise<number[]> {
    await preview.updateSimulator({ deviceAccuracyM });
    await waitForText(preview.page, new RegExp(`±${deviceAccuracyM}`));
    const image = await captureOverlay(preview.page);
    const alphas = Array.from(
      { length: 150 },
      (_, index) => image.readPixel({ xPx: 100 + index, yPx: 650 })[3] / 255,
    );
    return alphas.sort((first, second) => first - second);
  }

  beforeAll(async () => {
    await preview.updateSimulator(angles);
    await toggleBand();
  });

  afterAll(async () => {
    await preview.updateSimulator(ANGLES);
    await toggleBand();
  });

  it.each([
    ['landscape', 90, LANDSCAPE],
    ['portrait', 0, PORTRAIT],
  ] as const)(
    'ends at the 95%% error of position, datum, heading and record in %s',
    async (_orientation, screenRotationDeg, size) => {
      await preview.page.setViewportSize({ width: size.widthPx, height: size.heightPx });
      await preview.updateSimulator({ screenRotationDeg });
      const headingErrorM = Math.hypot(0.9, 3) * Math.sin((1.96 * 4 * Math.PI) / 180);
      const halfWidthM = Math.hypot(1.73 * 0.3 + 2, headingErrorM, 0.6);
      const edge = projectThroughPinhole([0.9 - halfWidthM, 3, 0], { ...size, ...angles });

      const image = await captureOverlay(preview.page);

      const [startPx] = image.findRun({ ...edge, xPx: edge.xPx + 20 }, 'xPx', 12);
      expect(Math.abs(startPx - edge.xPx)).toBeLessThan(TOLERANCE_PX);
    },
  );

  it('is denser at ±8 m than at ±1 m', async () => {
    const [narrowTintAlpha] = await measureBandAlphas(1);
    const [wideTintAlpha] = await measureBandAlphas(8);

    expect(wideTintAlpha).toBeGreaterThan(1.3 * narrowTintAlpha);
  });

  it('has a clear hatch at ±8 m', async () => {
    expect((await measureBandAlphas(8)).at(-1)).toBeGreaterThan(0.35);
  });

  it('is no more opaque under three bands than under one', async () => {
    const [tintAlpha] = await measureBandAlphas(8);

    // One band of this width has an alpha of 0.15. The sum of the three would be 0.35.
    expect(tintAlpha).toBeLessThan(0.18);
  });
});

describe('in portrait', () => {
  const tubePoint = projectThroughPinhole(TUBE_POINT, ANGLES);
  const tracePoint = projectThroughPinhole(TRACE_POINT, ANGLES);
  let image: OverlayImage;

  beforeAll(async () => {
    await preview.page.setViewportSize({ width: PORTRAIT.widthPx, height: PORTRAIT.heightPx });
    await preview.updateSimulator({ screenRotationDeg: 0 });
    image = await captureOverlay(preview.page);
  });

  it("paints the trace in the renderer's colour", () => {
    expect(image.readPixel(tracePoint)).toEqual(BLUE);
  });

  it("shows the renderer's colour on the lit side of the tube", () => {
    const [startPx, endPx] = image.findRun(tubePoint, 'xPx', 200);

    const differences = Array.from({ length: endPx - startPx }, (_, index) => {
      const pixel = image.readPixel({ ...tubePoint, xPx: startPx + index });
      return Math.max(...pixel.map((value, channel) => Math.abs(value - BLUE[channel])));
    });

    expect(Math.min(...differences)).toBeLessThanOrEqual(2);
  });

  it.each([
    ['along a segment', -1.25],
    ['at a join', -1],
  ])('applies 30%% opacity once %s, without darkening the colour', (_position, eastM) => {
    const [red, , , alpha] = image.readPixel(projectThroughPinhole([eastM, 9, -1.25], ANGLES));

    expect(alpha / 255).toBeCloseTo(0.3, 2);
    expect(Math.abs(red - RED[0])).toBeLessThan(12);
  });

  it('draws a tube of assumed depth hollow, at the default 1 m', () => {
    const [, , , alpha] = image.readPixel(projectThroughPinhole([-1, 12, -1], ANGLES));

    expect(alpha).toBeGreaterThan(100);
    expect(alpha).toBeLessThan(150);
  });

  it('keeps a pipe visible at 190 m', () => {
    const [, , , alpha] = image.readPixel(projectThroughPinhole([-20, 190, -1], ANGLES));

    expect(alpha).toBeGreaterThan(100);
  });

  it('draws a picture marker upright on a stem above its point', () => {
    const { xPx, yPx } = projectThroughPinhole([1.8, 6, 0], ANGLES);

    expect([32, 20].map((heightPx) => image.readPixel({ xPx, yPx: yPx - heightPx }))).toEqual([
      RED,
      BLUE,
    ]);
  });

  it('draws again after the GL context is lost and restored', async () => {
    await preview.page.locator(OVERLAY_CANVAS_SELECTOR).evaluate((canvas: HTMLCanvasElement) => {
      const extension = canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context');
      canvas.addEventListener('webglcontextlost', () =>
        setTimeout(() => extension?.restoreContext()),
      );
      extension?.loseContext();
      return new Promise((resolve) => canvas.addEventListener('webglcontextrestored', resolve));
    });

    expect((await captureOverlay(preview.page)).readPixel(tracePoint)).toEqual(BLUE);
  });

  it("opens the pipe's record on a tap", async () => {
    await preview.page.mouse.click(tubePoint.xPx, tubePoint.yPx);

    await expect(waitForText(preview.page, 'Recorded depth')).resolves.toBeUndefined();
  });
});
