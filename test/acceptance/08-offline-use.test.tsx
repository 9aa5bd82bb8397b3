import { act, screen } from '@testing-library/react-native';

import { openAr, openMap } from '../support/appActions';
import { waitForLayers } from '../support/mapActions';
import { DOWNLOADED_MAP_TITLE, renderDownloadedMap } from '../support/offlineActions';
import type { RenderedApp } from '../support/renderApp';
import { waitForDrawnLayer } from '../support/sceneActions';

async function reopenInAirplaneMode(): Promise<RenderedApp> {
  const app = await renderDownloadedMap();
  await act(async () => app.device.setAirplaneMode(true));
  await app.restart();
  return app;
}

it('lists only the downloaded map after reopening in airplane mode', async () => {
  await reopenInAirplaneMode();

  expect(await screen.findByText(DOWNLOADED_MAP_TITLE)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Modified /)).toHaveLength(1);
});

it('opens the downloaded map in AR with its features', async () => {
  const { device } = await reopenInAirplaneMode();

  await openMap(DOWNLOADED_MAP_TITLE);
  await openAr();
  await waitForLayers();

  expect((await waitForDrawnLayer(device, 'Water mains')).colors).toContainEqual([30, 136, 255]);
});
