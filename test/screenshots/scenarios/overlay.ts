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

export const scenarios: Scenario[] = [
  {
    name: 'accuracy',
    options: { simulator: { deviceAccuracyM: 5 } },
    async run({ page, captureState, updateSimulator }) {
      await signIn(page);
      await openTab(page, 'Receivers');
      await pressButton(page, /^Connect Rover/);
      await waitForText(page, 'RTK fixed');
      await openTab(page, 'Maps');
      await openMap(page);
      await openAr(page);
      await waitForLayers(page);
      await captureState('rtk');

      await updateSimulator({ pitchDeg: 50 });
      await waitForText(page, 'Nearest asset');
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
