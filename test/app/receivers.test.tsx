import { act, screen, waitFor } from '@testing-library/react-native';

import { buildLatLon } from '../builders/positioningBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressDialogButton,
  renderSignedInApp,
} from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { connectReceiver } from '../support/positioningActions';
import { setWindow, TABLET_WINDOW } from '../support/setWindow';

async function renderConnectedReceiver() {
  const app = await renderSignedInApp();
  await connectReceiver();
  return { ...app, receiver: app.device.services.receiverTransport };
}

describe('on a tablet', () => {
  beforeEach(() => setWindow(TABLET_WINDOW));

  it("shows the device's accuracy while no receiver is connected", async () => {
    const { device } = await renderSignedInApp();
    device.services.location.setPosition({ ...buildLatLon(0, 0), hAccM: 4.2 });

    await openTab('Receivers');

    expect(await screen.findByText('±4.2 m')).toBeOnTheScreen();
  });

  it('says that location is not allowed', async () => {
    const device = await createTestDevice();
    device.services.permissions.statuses.location = 'undetermined';
    await renderSignedInApp(device);

    await openTab('Receivers');

    expect(await screen.findByText(/^Location is not allowed/)).toBeOnTheScreen();
  });

  it('stops the location when the user leaves the tab', async () => {
    const { device } = await renderSignedInApp();
    await openTab('Receivers');
    await screen.findByText('In use until a receiver has a fix.');

    await openTab('Maps');

    await waitFor(() => expect(device.services.location.getSubscriberCount()).toBe(0));
  });

  it('removes the setup steps once a receiver is connected', async () => {
    await renderSignedInApp();
    await openTab('Receivers');
    await screen.findByText('Set up a receiver');

    await connectReceiver();

    expect(screen.queryByText('Set up a receiver')).not.toBeOnTheScreen();
  });
});

describe('finding a receiver', () => {
  it('lists its signal strength', async () => {
    await renderSignedInApp();

    await openTab('Receivers');

    expect(await screen.findByText('Strong · −54 dBm')).toBeOnTheScreen();
  });

  it('stops scanning when the user leaves the tab', async () => {
    const { device } = await renderSignedInApp();
    await openTab('Receivers');
    await screen.findByText('Scanning…');

    await openTab('Maps');

    expect(device.services.receiverTransport.getScanCount()).toBe(0);
  });

  it('says that Bluetooth is off', async () => {
    const { device } = await renderSignedInApp();
    device.services.receiverTransport.setBluetoothState('off');

    await openTab('Receivers');

    expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('offers the settings when the permission is denied', async () => {
    const device = await createTestDevice();
    device.services.permissions.statuses.bluetooth = 'denied';
    await renderSignedInApp(device);
    await openTab('Receivers');

    await pressButton('Open settings');

    expect(device.services.permissions.openSettingsCount).toBe(1);
  });

  it('says that another kind of device sends no positions', async () => {
    await renderSignedInApp();
    await openTab('Receivers');

    await pressButton('Connect Tool tag 7A10');

    expect(await screen.findByText(/^Tool tag 7A10 does not send positions/)).toBeOnTheScreen();
  });
});

describe('a connected receiver', () => {
  it('has its accuracy marked as estimated without GST', async () => {
    const { receiver } = await renderConnectedReceiver();

    receiver.setEpoch({ fixQuality: 'dgps', hdop: 2, hAccM: null });

    expect(await screen.findByText('±3.0 m')).toBeOnTheScreen();
    expect(screen.getByText('estimated')).toBeOnTheScreen();
  });

  it('shows its satellites while it has no fix', async () => {
    const { receiver } = await renderConnectedReceiver();

    receiver.setEpoch({ fixQuality: 'none', satellites: 2 });

    expect(await screen.findByText('No fix')).toBeOnTheScreen();
    expect(await screen.findByText('2')).toBeOnTheScreen();
  });

  it('explains what to do when it is silent', async () => {
    const { receiver } = await renderConnectedReceiver();

    act(() => receiver.setSilent(true));

    expect(await screen.findByText(/Switch on NMEA output/)).toBeOnTheScreen();
  });

  it('is disconnected and listed as nearby again after Forget', async () => {
    const { receiver } = await renderConnectedReceiver();

    await pressButton('Forget Rover 4F21');
    await pressDialogButton('Forget');

    expect(await screen.findByText('Strong · −54 dBm')).toBeOnTheScreen();
    expect(receiver.getConnectionCount()).toBe(0);
  });
});

describe('antenna height', () => {
  it.each(['1,8', '1.8'])('reads "%s" as 1.80 m', async (text) => {
    await renderConnectedReceiver();

    await enterText('Antenna height', text);

    expect(await screen.findByText('Antenna 1.80 m')).toBeOnTheScreen();
  });

  it('refuses text and keeps the previous value', async () => {
    await renderConnectedReceiver();

    await enterText('Antenna height', 'tall');

    expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
    expect(screen.getByText('Antenna 2.00 m')).toBeOnTheScreen();
  });
});

describe('datum offset', () => {
  it('is typed, and survives a restart', async () => {
    const { restart } = await renderConnectedReceiver();
    await pressButton(/^Datum offset/);
    await enterText('East', '-1,35');
    await pressButton('Save');
    await screen.findByText('Datum offset saved');

    await restart();
    await openTab('Receivers');

    expect(await screen.findByText('E −1.35 m · N 0.00 m · Up 0.00 m')).toBeOnTheScreen();
  });

  async function renderControlPointForm() {
    const { user } = await renderConnectedReceiver();
    const { lat, lon } = buildLatLon(-1.35, 0.51);
    await pressButton(/^Datum offset/);
    await user.press(screen.getByRole('radio', { name: 'Measure it' }));
    await enterText('Latitude', lat.toFixed(9));
    await enterText('Longitude', lon.toFixed(9));
  }

  it('is measured on a control point', async () => {
    await renderControlPointForm();
    await enterText('Elevation in m', '343.14');

    await pressButton('Measure');
    await pressButton('Save');

    expect(await screen.findByText('E −1.35 m · N +0.51 m · Up −0.86 m')).toBeOnTheScreen();
  });

  it('reports no height for a control point without an elevation', async () => {
    await renderControlPointForm();

    await pressButton('Measure');

    expect(await screen.findByText(/The height was not measured/)).toBeOnTheScreen();
  });
});
