import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, pressDialogButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { createMapFixture, MAP_TITLE, type MapFixture } from '../support/mapFixture';
import { renderApp } from '../support/renderApp';

const ONLINE_MAP_TITLE = 'Downtown utilities';

/** A signed-in device with one downloaded map and the app closed. */
async function createDeviceWithPackage(): Promise<MapFixture> {
  const fixture = await createMapFixture();
  await fixture.downloadPackage();
  await fixture.getApp().close();
  return fixture;
}

it('lists the downloaded map while a network that claims to be online stays silent', async () => {
  const device = await createDeviceWithPackage();
  device.proxy.setFaultSelector(() => new Promise(() => {}));

  await renderApp(device);

  expect(await screen.findByText(MAP_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/^No answer from the server/)).not.toBeOnTheScreen();
});

it('lists every map again once a captive portal lets requests through', async () => {
  const device = await createDeviceWithPackage();
  device.proxy.setFaultSelector(() => 'captivePortal');
  await renderApp(device);
  await screen.findByText(/^No answer from the server/);

  await act(async () => device.services.system.setForeground(false));
  device.proxy.setFaultSelector(null);
  await act(async () => device.services.system.setForeground(true));

  expect(await screen.findByText(ONLINE_MAP_TITLE)).toBeOnTheScreen();
});

it('stays signed in through a week offline, and recovers when the network returns', async () => {
  const device = await createDeviceWithPackage();
  device.setAirplaneMode(true);
  device.services.clock.advanceTime(7 * 24 * 3600 * 1000);
  device.portal.expireAccessTokens();
  await renderApp(device);
  await screen.findByText(MAP_TITLE);

  await act(async () => device.setAirplaneMode(false));

  expect(await screen.findByText(ONLINE_MAP_TITLE)).toBeOnTheScreen();
});

it('searches the downloaded maps offline', async () => {
  const device = await createDeviceWithPackage();
  device.setAirplaneMode(true);
  const { user } = await renderApp(device);

  await user.paste(await screen.findByLabelText('Search maps'), 'storm');

  expect(await screen.findByText('No map matches “storm”.')).toBeOnTheScreen();
});

it('lists no map offline after Delete all offline data', async () => {
  const device = await createDeviceWithPackage();
  device.setAirplaneMode(true);
  await renderApp(device);

  await openTab('Settings');
  await pressButton('Delete all offline data');
  await pressDialogButton('Delete');
  await screen.findByText('Offline data deleted');
  await openTab('Maps');

  expect(await screen.findByText('No downloaded maps')).toBeOnTheScreen();
});

it('loads further pages at the end of the list', async () => {
  const device = await createTestDevice();
  for (let index = 0; index < 120; index++) {
    device.portal.publishWebMap({ title: `Site ${index}`, layers: [] });
  }
  await renderSignedInApp(device);

  await waitFor(() => {
    fireEvent(screen.getByTestId('map-list'), 'endReached');
    // The crew account has four maps of its own.
    expect(screen.getByTestId('map-list').props.data).toHaveLength(124);
  });
});
