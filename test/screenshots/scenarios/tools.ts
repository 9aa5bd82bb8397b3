import type { Page } from 'playwright-core';

import type { LayerInput } from '@/dev/portal/content/inferLayer';
import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { buildMainGeometry } from '../../builders/geometryBuilders';
import { buildFeature, TEST_ORIGIN } from '../../builders/layerBuilders';
import {
  openAr,
  openMap,
  openTab,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../../support/previewActions';
import type { Scenario } from '../scenario';
import { waitUntilDrawn } from '../waitUntilDrawn';

const LONG_ATTRIBUTES = {
  'Inspection notes':
    'Root intrusion at 14 m and 22 m from the upstream manhole. Relined in 2019; the liner has lifted near the service connection.',
  ...Object.fromEntries(Array.from({ length: 36 }, (_, index) => [`Field ${index + 1}`, index])),
};

/** Each pipe is `[eastM, z, diameterMm]`. */
const CONGESTED_LAYERS: LayerInput[] = Object.entries({
  'Combined trunk sewers (abandoned and in service)': [[0, -3.4, 1200]],
  Water: [
    [-1.1, -1.5, 300],
    [-0.7, -1.7, 150],
    [2.9, -1.4, 200],
  ],
  Gas: [
    [0.9, 0, 114],
    [1.2, -1.1, 219],
  ],
  Telecoms: [
    [-2.6, -0.6, 100],
    [-2.45, -0.6, 100],
    [-2.3, -0.6, 100],
    [-2.15, -0.75, 100],
  ],
  Power: [
    [1.9, -0.9, 125],
    [2.1, 0, 0],
  ],
}).map(([name, pipes], layerIndex) => ({
  name,
  zMode: 'relative',
  features: pipes.map(([eastM, z, diameterMm], index) =>
    buildFeature({
      objectId: index + 1,
      geometry: buildMainGeometry(eastM, z),
      attributes: {
        assetid: `SSGM-${layerIndex}297-328${index}`,
        diameter: `${diameterMm} mm`,
        upelev: 342.35,
        ...LONG_ATTRIBUTES,
      },
    }),
  ),
}));

async function openTool(page: Page, toolName: string, assetTitle?: string): Promise<void> {
  await pressButton(page, 'Tools');
  await pressButton(page, new RegExp(toolName));
  if (assetTitle) await pressButton(page, new RegExp(assetTitle));
}

async function signInWithReceiver(page: Page): Promise<void> {
  await signIn(page);
  await openTab(page, 'Receivers');
  await page.getByRole('button', { name: /^Connect Rover/ }).click();
  await pressButton(page, /^Datum offset/);
  await pressButton(page, 'Save');
  await openTab(page, 'Maps');
}

async function openLoadedAr(page: Page): Promise<void> {
  await openAr(page);
  await waitForLayers(page);
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
}

export const scenarios: Scenario[] = [
  {
    name: 'rtk',
    // A slow software-rendered frame would switch to the device location and restart the averaging.
    options: { simulator: { hasDeviceFix: false } },
    async run({ page, captureState, updateSimulator }) {
      await signInWithReceiver(page);
      await openMap(page);
      await openLoadedAr(page);
      await pressButton(page, 'Nearby');
      await captureState('nearby');
      await pressButton(page, /WM-20801/);
      await captureState('feature');
      await pressButton(page, 'As-built check');
      await captureState('as-built-start');
      await pressButton(page, 'Start averaging');
      await waitForText(page, 'Repeat');
      await captureState('as-built-result');
      await pressButton(page, 'Close');

      await openTool(page, 'Cross-section');
      await captureState('cross-section');
      await captureState('cross-section-list', () => scrollToText(page, /2 to 3/));
      await pressButton(page, 'Close');

      await openTool(page, 'Boundary check', 'ROW-20801');
      await captureState('boundary');
      await pressButton(page, 'Close');

      await openTool(page, 'Guide me', 'MH-20801');
      await captureState('guide');
      await updateSimulator(translatePosition(TEST_ORIGIN, 0, 9.5));
      await waitForText(page, 'You have arrived');
      await captureState('guide-arrived');
    },
  },
  {
    name: 'phone',
    async run({ page, portal, captureState, updateSimulator }) {
      portal.failLayer('Gas mains');
      await signIn(page);
      await openMap(page);
      await openLoadedAr(page);
      await pressButton(page, 'Tools');
      await captureState('menu');
      await pressButton(page, /As-built check/);
      await captureState('picker');
      await pressButton(page, /WM-20801/);
      await captureState('as-built-low-accuracy');
      await pressButton(page, 'Start averaging');
      await waitForText(page, 'Accuracy too low to tell');
      await captureState('as-built-inconclusive');
      await captureState('as-built-averaging', async () => {
        for (const name of ['Repeat', 'Start averaging']) {
          if (await page.getByRole('button', { name }).isVisible()) await pressButton(page, name);
        }
      });
      await pressButton(page, 'Close');

      await openTool(page, 'Measure');
      await captureState('measure-start');
      await updateSimulator({ headingDeg: 60 });
      await waitForText(page, 'On the ground');
      await pressButton(page, 'Set point');
      await updateSimulator({ headingDeg: 70, pitchDeg: -20 });
      await captureState('measure');
      await pressButton(page, 'Set point');
      await captureState('measure-result');
      await updateSimulator({ headingDeg: 0, pitchDeg: 4 });
      await captureState('measure-above-horizon');
      await updateSimulator({ pitchDeg: -16 });
      await pressButton(page, 'Close');

      await openTool(page, 'Boundary check', 'ROW-20801');
      await captureState('boundary-too-close');
      await pressButton(page, 'Close');
      await openTool(page, 'Cross-section');
      await captureState('cross-section-missing-layer');
      await updateSimulator(translatePosition(TEST_ORIGIN, 30, 0));
      await waitForText(page, 'No crossing found here');
      await captureState('cross-section-empty');
      await updateSimulator({ hasDeviceFix: false });
      await waitForText(page, /Move to open sky, check/);
      await captureState('no-fix');
    },
  },
  {
    name: 'congested',
    async run({ page, portal, captureState }) {
      portal.publishWebMap({ title: 'Congested corridor', layers: CONGESTED_LAYERS });
      await signInWithReceiver(page);
      await openMap(page, 'Congested corridor');
      await pressButton(page, /^Combined.*settings$/);
      await waitForText(page, 'Suggested');
      await captureState('layer-settings');
      await pressButton(page, 'Choose the depth field');
      await captureState('layer-settings-fields');
      await pressButton(page, /upelev/);
      await captureState('layer-settings-elevation', () => scrollToText(page, 'Use as depth'));
      await pressButton(page, 'Use as diameter');
      await captureState('layer-settings-end', () => scrollToText(page, 'Use the default'));
      await pressButton(page, 'Done');

      await openLoadedAr(page);
      await openTool(page, 'Cross-section');
      await captureState('cross-section-congested');
      await pressButton(page, 'Close');
      const { width, height } = page.viewportSize()!;
      await page.mouse.click(width * 0.45, height * 0.55);
      await waitForText(page, 'Inspection notes');
      await captureState('feature-long');
    },
  },
  {
    name: 'without-sensors',
    options: { simulator: { hasMotionSensors: false } },
    async run({ page, captureState }) {
      await signIn(page);
      await openTab(page, 'Settings');
      await page.getByRole('radio', { name: 'Imperial' }).click();
      await openTab(page, 'Maps');
      await openMap(page);
      await pressButton(page, 'Open 2D');
      await waitForLayers(page);
      await openTool(page, 'Guide me', 'MH-20801');
      await captureState('guide-2d-imperial');
      await pressButton(page, 'Close');
      await openTool(page, 'Cross-section');
      await waitForText(page, /^Missing or incomplete: Fibre ducts$/);
      await captureState('cross-section-2d-imperial', async () => {
        // The map is framed for the size at which the tool opens.
        for (const name of ['Close', 'Show my location']) await pressButton(page, name);
        await openTool(page, 'Cross-section');
        await waitForText(page, /^Missing or incomplete: Fibre ducts$/);
        await waitUntilDrawn(page);
      });
    },
  },
];
