import { openAr, openDemoMap, pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { waitForLayers } from '../support/mapActions';
import { renderApp } from '../support/renderApp';
import { addNearbyAsset, sendOpenDraft } from '../support/reportActions';
import { waitForDrawnLayer } from '../support/sceneActions';

it('makes no request and mounts no Google map in a full demo run', async () => {
  const device = await createTestDevice();
  const app = await renderApp(device);

  await openDemoMap();
  await pressButton('Open 2D');
  await waitForDrawnLayer(device, 'Water mains');
  await pressButton('Back');
  await openAr();
  await waitForLayers();
  await addNearbyAsset('WM-1201');
  const message = await sendOpenDraft(app);

  expect(message.body).toContain('WM-1201');
  expect(device.proxy.requestUrls).toEqual([]);
  expect(device.portal.requests).toEqual([]);
  expect(device.services.basemap.mountCount).toBe(0);
});

it('draws the demo street in airplane mode without a location fix', async () => {
  const device = await createTestDevice();
  device.setAirplaneMode(true);
  device.services.location.setPosition(null);
  await renderApp(device);

  await openDemoMap();
  await openAr();
  await waitForLayers();

  expect((await waitForDrawnLayer(device, 'Water mains')).segmentCount).toBeGreaterThan(0);
});
