import type { Page } from 'playwright-core';

import {
  openAr,
  openMap,
  openTab,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../../support/previewActions';
import { projectThroughPinhole } from '../../support/projectThroughPinhole';
import type { Scenario } from '../scenario';

async function connectReceiver(page: Page): Promise<void> {
  await signIn(page);
  await openTab(page, 'Receivers');
  await pressButton(page, /^Connect Rover/);
  await waitForText(page, 'RTK fixed');
}

async function openOverlay(page: Page): Promise<void> {
  await openTab(page, 'Maps');
  await openMap(page);
  await openAr(page);
  await waitForLayers(page);
}

export const scenarios: Scenario[] = [
  {
    name: 'confirmed-datum',
    async run({ page, captureState }) {
      await connectReceiver(page);
      await pressButton(page, /^Datum offset/);
      await pressButton(page, 'Save');
      await openOverlay(page);
      await captureState('rtk-confirmed-datum');
    },
  },
  {
    name: 'accuracy',
    options: { simulator: { deviceAccuracyM: 5 } },
    async run({ page, captureState, updateSimulator }) {
      await connectReceiver(page);
      await openOverlay(page);
      await captureState('rtk');

      await updateSimulator({ pitchDeg: 50 });
      await waitForText(page, /away, ±/);
      await captureState('nearest-asset');

      await updateSimulator({ pitchDeg: -16, isReceiverOn: false, headingAccDeg: 35 });
      await waitForText(page, /±5/);
      await captureState('phone');

      const waterMain = projectThroughPinhole([-1.2, 5, -1.5], { pitchDeg: -16 });
      await page.mouse.click(waterMain.xPx, waterMain.yPx);
      await waitForText(page, 'Recorded depth');
      await captureState('selection');
    },
  },
];
