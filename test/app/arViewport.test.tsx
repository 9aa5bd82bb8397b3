import { act, screen, waitFor } from '@testing-library/react-native';

import { openAr, openMap, pressButton, renderSignedInApp } from '../support/appActions';
import { waitForDrawnLayer } from '../support/sceneActions';

const LAYER_NAME = 'Water mains';

async function openDrawnAr() {
  const { device } = await renderSignedInApp();
  await openMap();
  await openAr();
  await waitForDrawnLayer(device, LAYER_NAME);
  return device;
}

it('labels a nearby pipe with its depth', async () => {
  await openDrawnAr();

  await waitFor(() => {
    const [label] = screen.getAllByTestId('asset-label', { includeHiddenElements: true });
    expect(label).toHaveTextContent(/Sewer mains.*2\.4 m deep/);
  });
});

it('points to the nearest asset when the camera faces the sky', async () => {
  const { services } = await openDrawnAr();

  services.motion.setAttitude({ pitchDeg: 60 });

  expect(await screen.findByText(/^Sewer mains · .* m away, ±7.3 m$/)).toBeOnTheScreen();
});

it('draws again after the GL context is lost', async () => {
  const device = await openDrawnAr();

  device.services.gl.loseContext();

  expect((await waitForDrawnLayer(device, LAYER_NAME)).segmentCount).toBeGreaterThan(0);
});

it('stops the camera, the sensors, GL and the wake lock in the background', async () => {
  const { camera, motion, gl, system } = (await openDrawnAr()).services;
  const countUsers = () => [
    camera.previewCount,
    motion.getSubscriberCount(),
    gl.viewCount,
    system.wakeLockCount,
  ];
  expect(countUsers()).toEqual([1, 1, 1, 1]);

  await act(async () => system.setForeground(false));

  await waitFor(() => expect(countUsers()).toEqual([0, 0, 0, 0]));
});

it('holds no GL resources after repeated visits', async () => {
  const device = await openDrawnAr();

  for (let visitIndex = 0; visitIndex < 3; visitIndex++) {
    await pressButton('Back');
    await openAr();
    await waitForDrawnLayer(device, LAYER_NAME);
  }
  expect(device.services.gl.getLiveResourceCount()).toBeGreaterThan(0);
  await pressButton('Back');

  await waitFor(() => expect(device.services.gl.getLiveResourceCount()).toBe(0));
});

it('explains a camera failure and recovers on Retry', async () => {
  const { device } = await renderSignedInApp();
  device.services.camera.mountError = new Error('The camera is in use');
  await openMap();
  await openAr();
  await screen.findByText('The camera did not start');

  device.services.camera.mountError = null;
  await pressButton('Retry');

  expect((await waitForDrawnLayer(device, LAYER_NAME)).segmentCount).toBeGreaterThan(0);
});
