import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openAr, openMap, pressButton, renderSignedInApp } from '../support/appActions';
import { waitForDrawnLayer } from '../support/sceneActions';

/** The slider moves by 5% a step, from 100%. */
const STEPS_TO_30_PERCENT = 14;

async function setWaterOpacityTo30Percent() {
  const app = await renderSignedInApp();
  await openMap();
  await openAr();
  await pressButton('Layers');
  const slider = await screen.findByLabelText('Water mains opacity');
  for (let stepIndex = 0; stepIndex < STEPS_TO_30_PERCENT; stepIndex++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }
  return app;
}

it('draws a layer at the opacity set in AR', async () => {
  const { device } = await setWaterOpacityTo30Percent();

  await waitFor(() => expect(device.services.gl.getLayer('Water mains').opacity).toBe(0.3));
});

it('keeps the opacity after the app is reopened', async () => {
  const { device, restart } = await setWaterOpacityTo30Percent();

  await restart();
  await openMap();
  await openAr();

  expect((await waitForDrawnLayer(device, 'Water mains')).opacity).toBe(0.3);
});
