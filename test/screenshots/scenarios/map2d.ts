import type { Page } from 'playwright-core';

import {
  openDemoMap,
  openMap,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../../support/previewActions';
import type { Scenario } from '../scenario';

async function openMap2d(page: Page): Promise<void> {
  await signIn(page);
  await openMap(page);
  await pressButton(page, 'Open 2D');
  await waitForLayers(page);
}

async function searchPlace(page: Page, text: string, expectedText: RegExp): Promise<void> {
  await page.getByLabel('Search for a place').fill(text);
  await waitForText(page, expectedText);
}

export const scenarios: Scenario[] = [
  {
    name: 'map',
    async run({ page, captureState }) {
      await openMap2d(page);
      await captureState('plan');
      await pressButton(page, 'Legend and map options');
      await captureState('legend');
      await pressButton(page, 'Close');
      await page.getByRole('radio', { name: '2D + 3D' }).click();
      await waitForLayers(page);
      await captureState('split');
      await page.getByRole('img', { name: 'Map of the layers' }).click();
      await waitForText(page, 'Add to report');
      await captureState('selection');
      await pressButton(page, 'Close');
      await page.getByRole('radio', { name: '2D', exact: true }).click();
      for (let step = 0; step < 8; step++) await pressButton(page, 'Zoom out');
      await waitForText(page, 'Zoom in to see everything');
      await captureState('zoomed-out');
    },
  },
  {
    name: 'search',
    async run({ page, captureState, updateSimulator }) {
      await openMap2d(page);
      await searchPlace(page, 'main street', /City Hall/);
      await captureState('results');
      await searchPlace(page, 'Atlantis', /No place matches/);
      await captureState('no-results');
      await searchPlace(page, '-119.603, 49.494', /comes before/);
      await captureState('refused');
      await updateSimulator({ isOnline: false });
      await searchPlace(page, 'main street', /need a connection/);
      await captureState('offline');
      await searchPlace(page, `49°53'17"N 119°29'45"W`, /Go to these/);
      await captureState('coordinates');
      await pressButton(page, /Go to these/);
      await captureState('place');
    },
  },
  {
    name: 'demo',
    options: {
      simulator: {
        permissions: { camera: 'granted', location: 'undetermined', bluetooth: 'granted' },
      },
    },
    async run({ page, captureState }) {
      await openDemoMap(page);
      await pressButton(page, 'Open 2D');
      await waitForLayers(page);
      await captureState('without-location');
    },
  },
];
