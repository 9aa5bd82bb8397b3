import type { Page } from 'playwright-core';

import { buildLatLon } from '../../builders/positioningBuilders';
import {
  openAr,
  openMap,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../../support/previewActions';
import type { Scenario } from '../scenario';
import { waitForImages, waitUntilDrawn } from '../waitUntilDrawn';

/** The map is framed for the size at which it opens. */
async function showAreaAgain(page: Page): Promise<void> {
  for (const name of ['Back', 'Show area']) await pressButton(page, name);
  await waitForLayers(page);
  await waitUntilDrawn(page);
}

export const scenarios: Scenario[] = [
  {
    name: 'area',
    async run({ page, captureState, updateSimulator }) {
      await signIn(page);
      await openMap(page);
      await pressButton(page, 'Download for offline');
      await waitForText(page, /\d assets$/);
      await captureState('estimate', () => waitForText(page, /\d\sMB$/));
      await updateSimulator({ freeBytes: 300_000 });
      await captureState('storage-refusal', () => waitForText(page, /of free storage/));
      for (let step = 0; step < 3; step++) await pressButton(page, 'Zoom out');
      await waitForText(page, /the limit is/);
      await captureState('area-refusal');
    },
  },
  {
    name: 'package',
    async run({ page, portal, captureState, updateSimulator }) {
      await signIn(page);
      await openMap(page);
      await pressButton(page, 'Download for offline');
      await waitForText(page, /\d assets$/);
      await page.route('**/features?*', () => undefined);
      await pressButton(page, 'Download');
      await waitForText(page, /^Downloading/);
      await captureState('downloading');
      portal.failLayer('Gas mains');
      await page.unrouteAll();
      await waitForText(page, 'Download failed');
      await captureState('failed');
      portal.restoreLayer('Gas mains');
      await pressButton(page, 'Retry download');
      await waitForText(page, 'Ready offline');
      await captureState('ready');

      portal.touchMap('Downtown utilities');
      await page.reload();
      await waitForText(page, 'Offline, out of date');
      await captureState('library', () => waitForImages(page, 4));
      await openMap(page);
      await captureState('stale');

      await updateSimulator({ isOnline: false });
      await pressButton(page, 'Show area');
      await waitForLayers(page);
      await captureState('coverage', () => showAreaAgain(page));
      await pressButton(page, 'Zoom out');
      await waitForText(page, 'Not downloaded past the dashed line');
      await captureState('past-edge', () => waitForLayers(page));
      await page.getByLabel('Search for a place').fill('49.95, -119.4');
      await pressButton(page, /Go to these/);
      await waitForText(page, 'No data downloaded here');
      await captureState('outside');

      await pressButton(page, 'Back');
      await openAr(page);
      for (const name of ['Nudge', 'Move east', 'Save']) await pressButton(page, name);
      await updateSimulator({ deviceAccuracyM: 9, headingAccDeg: 35, ...buildLatLon(0, 240) });
      await waitForText(page, 'Calibrate the compass');
      await page.getByRole('alert').waitFor({ state: 'hidden' });
      await captureState('ar-all-warnings');
      await pressButton(page, /Low accuracy/);
      await captureState('ar-warnings-dialog');
      await pressButton(page, 'Close');
      await updateSimulator({ fontScale: 2 });
      await pressButton(page, 'More');
      await captureState('ar-menu');
      await pressButton(page, /Nudge/);
      await captureState('ar-all-warnings-with-sheet');
    },
  },
];
