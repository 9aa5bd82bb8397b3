import { buildLatLon } from '../../builders/positioningBuilders';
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

export const scenarios: Scenario[] = [
  {
    name: 'receivers',
    async run({ page, captureState, updateSimulator }) {
      await signIn(page);
      await openTab(page, 'Receivers');
      await waitForText(page, 'Rover 4F21');
      await captureState('scanning');

      await pressButton(page, 'Connect Rover 4F21');
      await waitForText(page, 'RTK fixed');
      await captureState('connected');

      await updateSimulator({ receiverFixQuality: 'none' });
      await waitForText(page, 'clear view of the sky');
      await captureState('no-fix');

      await updateSimulator({ isReceiverSilent: true });
      await waitForText(page, 'No data');
      await captureState('silent');

      await updateSimulator({ isReceiverOn: false });
      await waitForText(page, 'Reconnecting');
      await captureState('reconnecting');

      await updateSimulator({ isBluetoothOn: false });
      await waitForText(page, 'Bluetooth is off');
      await captureState('bluetooth-off');

      await updateSimulator({ isBluetoothOn: true });
      await pressButton(page, 'Cancel');
      await captureState('saved');
    },
  },
  {
    name: 'receivers-empty',
    options: { simulator: { isReceiverOn: false } },
    async run({ page, captureState }) {
      await signIn(page);
      await openTab(page, 'Receivers');
      await waitForText(page, 'No receivers found');
      await captureState('nothing-found');
    },
  },
  {
    name: 'receivers-permission',
    options: {
      simulator: { permissions: { camera: 'granted', location: 'granted', bluetooth: 'denied' } },
    },
    async run({ page, captureState }) {
      await signIn(page);
      await openTab(page, 'Receivers');
      await captureState('denied');
    },
  },
  {
    name: 'datum-offset',
    async run({ page, captureState }) {
      await signIn(page);
      await openTab(page, 'Receivers');
      await pressButton(page, 'Connect Rover 4F21');
      await pressButton(page, /^Datum offset/);
      await captureState('typed');

      const { lat, lon } = buildLatLon(-1.35, 0.51);
      await page.getByRole('radio', { name: 'Measure it' }).click();
      await page.getByLabel('Latitude').fill(lat.toFixed(3));
      await page.getByLabel('Longitude').fill(lon.toFixed(8));
      await pressButton(page, 'Measure');
      await captureState('invalid-control-point', () =>
        page.getByText(/^Enter at least/).scrollIntoViewIfNeeded(),
      );

      await page.getByLabel('Latitude').fill(lat.toFixed(8));
      await pressButton(page, 'Measure');
      await waitForText(page, /^Measured/);
      await captureState('measured');
    },
  },
  {
    name: 'nudge',
    options: { simulator: { deviceErrorEastM: 1.5, headingErrorDeg: 4 } },
    async run({ page, captureState, updateSimulator }) {
      await signIn(page);
      await openMap(page);
      await openAr(page);
      await waitForLayers(page);
      await pressButton(page, 'Nudge');
      await page.getByRole('button', { name: 'Move east' }).click({ delay: 1500 });
      for (const name of ['Move south', 'Move up', 'Rotate left']) await pressButton(page, name);
      await captureState('pad');

      await pressButton(page, 'Align to an asset');
      await captureState('choose-target');

      await pressButton(page, /MH-20801/);
      await captureState('align');

      await pressButton(page, 'Aiming at it');
      await captureState('too-close');

      await pressButton(page, 'Close');
      await pressButton(page, 'Save');
      await updateSimulator({ headingAccDeg: 35 });
      await waitForText(page, 'Calibrate the compass');
      await captureState('offset-and-calibration');

      await updateSimulator({ headingAccDeg: 10, ...buildLatLon(0, 240) });
      await waitForText(page, /^Offset paused/);
      await waitForLayers(page);
      await captureState('offset-suspended');
    },
  },
];
