import type { Position } from '@/contract/geometry';
import type { MapSymbol } from '@/contract/renderer';

import { buildLineFeature } from '../builders/geometryBuilders';
import { buildPosition, buildSimpleRenderer, TEST_ORIGIN } from '../builders/layerBuilders';
import { openPreview, type Preview } from '../support/openPreview';
import { captureOverlay, type OverlayImage } from '../support/overlayPixels';
import { openAr, openMap, pressButton, signIn, waitForLayers } from '../support/previewActions';
import { projectThroughPinhole } from '../support/projectThroughPinhole';

const ANGLES = { headingDeg: 0, pitchDeg: -20 };
const EYE_HEIGHT_M = 1.5;

// Blue solid mains run north. One is in the first layer and one in the last.
const FIRST_MAIN_EAST_M = -1.225;
const LAST_MAIN_EAST_M = 1.225;
const MAIN_DEPTH_M = 2;

// Red cables cross them. In front of each main, a cable is between two hoops and in a dash's gap.
const CABLE_START_EAST_M = -5.875;
const HOLLOW_CABLE = { northM: 5, depthM: 1 };
const FAINT_CABLE = { northM: 6, depthM: 1 };
const DASHED_CABLE = { northM: 4.2, depthM: 1 };
const DEEP_CABLE = { northM: 14, depthM: 3 };

type Cable = typeof HOLLOW_CABLE;

let preview: Preview;
let image: OverlayImage;

function buildPipeLayer(name: string, vertices: Position[], symbol: Partial<MapSymbol>) {
  const features = [buildLineFeature(1, ...vertices)];
  const renderer = buildSimpleRenderer({ sizePx: 4, ...symbol });
  return { name, features, renderer, hasZ: true, zMode: 'relative' as const };
}

function buildMainLayer(name: string, eastM: number) {
  const vertices = [-10, 40].map((northM) => buildPosition(eastM, northM, -MAIN_DEPTH_M));
  return buildPipeLayer(name, vertices, { color: [0, 0, 255, 255] });
}

function buildCableLayer(name: string, { northM, depthM }: Cable, symbol?: Partial<MapSymbol>) {
  const vertices = [CABLE_START_EAST_M, 6].map((eastM) => buildPosition(eastM, northM, -depthM));
  return buildPipeLayer(name, vertices, { color: [255, 0, 0, 255], ...symbol });
}

/** Reads the pixel at which the axes of a cable and of a main line up. */
function readCrossing({ northM, depthM }: Cable, mainEastM: number) {
  const eastM = (mainEastM * (EYE_HEIGHT_M + depthM)) / (EYE_HEIGHT_M + MAIN_DEPTH_M);
  const [red, green, blue] = image.readPixel(
    projectThroughPinhole([eastM, northM, -depthM], ANGLES),
  );
  // Only the white highlights have green.
  return { red: red - green, blue: blue - green };
}

beforeAll(async () => {
  preview = await openPreview({ simulator: { ...TEST_ORIGIN, ...ANGLES, deviceAccuracyM: 0.3 } });
  preview.portal.publishWebMap({
    title: 'Crossings',
    layers: [
      buildMainLayer('First main', FIRST_MAIN_EAST_M),
      // A z of 0 is missing, so this cable is drawn at the default 1 m.
      buildCableLayer('Hollow', { ...HOLLOW_CABLE, depthM: 0 }),
      { ...buildCableLayer('Faint', FAINT_CABLE), opacity: 0.3 },
      buildCableLayer('Dashed', DASHED_CABLE, { dashStyle: 'dash' }),
      { ...buildCableLayer('Deep', DEEP_CABLE), opacity: 0.3 },
      buildMainLayer('Last main', LAST_MAIN_EAST_M),
    ],
  });
  await signIn(preview.page);
  await openMap(preview.page, 'Crossings');
  await openAr(preview.page);
  await waitForLayers(preview.page);
  await pressButton(preview.page, 'Layers');
  await preview.page.getByRole('switch', { name: 'Uncertainty band' }).click();
  await pressButton(preview.page, 'Close');
  image = await captureOverlay(preview.page);
}, 240_000);

afterAll(() => preview.close());

describe.each([
  ['an earlier', FIRST_MAIN_EAST_M],
  ['a later', LAST_MAIN_EAST_M],
])('with a solid tube in %s layer', (_order, mainEastM) => {
  describe.each([
    ['a hollow tube', HOLLOW_CABLE],
    ['a tube at 30% opacity', FAINT_CABLE],
    ['the gap of a dashed tube', DASHED_CABLE],
  ])('%s in front of it', (_style, cable) => {
    it('keeps its colour', () => {
      expect(readCrossing(cable, mainEastM).red).toBeGreaterThan(30);
    });

    it('does not hide the solid tube', () => {
      expect(readCrossing(cable, mainEastM).blue).toBeGreaterThan(80);
    });
  });

  it('does not tint the solid tube with a translucent one behind it', () => {
    expect(readCrossing(DEEP_CABLE, mainEastM).red).toBeLessThan(3);
  });
});
