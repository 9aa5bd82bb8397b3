import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderDownloadArea } from '../support/offlineActions';

const LAYER_NAME = 'Gas mains';
const EXCLUSION_NOTE = `Not included, service unavailable: ${LAYER_NAME}`;

async function downloadWithoutLayer() {
  const device = await createTestDevice();
  device.portal.failLayer(LAYER_NAME);
  await renderDownloadArea(device);
  await pressButton(`Continue without ${LAYER_NAME}`);
  await screen.findByText(EXCLUSION_NOTE);
  await pressButton('Download');
  await screen.findByText('Ready offline');
  return device;
}

it('names the excluded layer on the package', async () => {
  await downloadWithoutLayer();

  expect(screen.getByText(EXCLUSION_NOTE)).toBeOnTheScreen();
});

it('lists the excluded layer as missing offline', async () => {
  const device = await downloadWithoutLayer();
  await act(async () => device.setAirplaneMode(true));

  await pressButton('Open 2D');
  await pressButton('Layers');

  expect(await screen.findByText(`Missing or incomplete: ${LAYER_NAME}`)).toBeOnTheScreen();
});

it('includes the layer again in an update', async () => {
  const device = await downloadWithoutLayer();
  device.portal.restoreLayer(LAYER_NAME);

  await pressButton('Update offline copy');

  await waitFor(() => expect(screen.queryByText(/Not included/)).not.toBeOnTheScreen());
});

it('completes a failed download without its failing layer', async () => {
  const { device } = await renderDownloadArea();
  device.proxy.setFaultSelector((url) => {
    if (url.includes('/maps/')) device.portal.failLayer(LAYER_NAME);
    return null;
  });
  await pressButton('Download');
  await screen.findByText('Download failed');

  await pressButton(`Continue without ${LAYER_NAME}`);

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});
