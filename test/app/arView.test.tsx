import { act, screen } from '@testing-library/react-native';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import {
  openAr,
  openDemoMap,
  openMap,
  pressButton,
  renderSignedInApp,
} from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';
import { waitForDrawnLayer } from '../support/sceneActions';

async function openDemoWith(configureServices = (_services) => {}) {
  const device = await createTestDevice();
  configureServices(device.services);
  await renderApp(device);
  await openDemoMap();
  return device;
}

async function skipGuide() {
  await pressButton('Open AR');
  await pressButton('Skip');
}

it.each([
  ['a camera', ({ camera }) => (camera.isPresent = false)],
  ['motion sensors', ({ motion }) => motion.setAvailable(false)],
])('offers 2D only on a device without %s', async (_name, configureServices) => {
  await openDemoWith(configureServices);

  expect(screen.queryByRole('button', { name: 'Open AR' })).not.toBeOnTheScreen();
});

it('shows the guide on first use only', async () => {
  await openDemoWith();
  await skipGuide();
  await pressButton('Back');

  await pressButton('Open AR');

  expect(await screen.findByText('Records only – not a locate')).toBeOnTheScreen();
});

it('explains the camera permission before the system asks', async () => {
  const { services } = await openDemoWith(
    ({ permissions }) => (permissions.statuses.camera = 'undetermined'),
  );

  await skipGuide();

  expect(await screen.findByText('Use your camera')).toBeOnTheScreen();
  expect(services.permissions.statuses.camera).toBe('undetermined');
});

it('continues into AR when precise location is allowed in the system settings', async () => {
  const { services } = await openDemoWith(
    ({ permissions }) => (permissions.statuses.location = 'approximate'),
  );
  await skipGuide();
  await pressButton('Open settings');

  services.permissions.statuses.location = 'granted';
  await act(async () => services.system.setForeground(true));

  expect(await screen.findByRole('button', { name: 'Nudge' })).toBeOnTheScreen();
});

it('draws the demo street without a location fix', async () => {
  const device = await openDemoWith(({ location }) => location.setPosition(null));

  await openAr();

  expect((await waitForDrawnLayer(device, 'Water mains')).segmentCount).toBeGreaterThan(0);
});

it('warns when the accuracy is worse than 5 m', async () => {
  await openDemoWith(({ location }) => location.setPosition({ ...TEST_ORIGIN, hAccM: 5.1 }));

  await openAr();

  expect(await screen.findByText('Low accuracy – overlay may be misplaced')).toBeOnTheScreen();
});

it('closes a sheet with the Android back button', async () => {
  const { services } = await openDemoWith();
  await openAr();
  await pressButton('Layers');

  act(() => services.system.pressBackButton());

  expect(screen.queryByLabelText('Water mains opacity')).not.toBeOnTheScreen();
});

it.each(['Retry all', 'Retry Gas mains'])(
  'draws a failed layer after %s in Layers',
  async (name) => {
    const { device } = await renderSignedInApp();
    await openMap();
    device.portal.failLayer('Gas mains');
    await openAr();
    await pressButton(/layers complete/);
    await screen.findByText('Failed');
    device.portal.restoreLayer('Gas mains');

    await pressButton(name);

    expect((await waitForDrawnLayer(device, 'Gas mains')).segmentCount).toBeGreaterThan(0);
  },
);
