import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { connectReceiver } from '../support/positioningActions';
import { sendOpenDraft } from '../support/reportActions';
import {
  moveDevice,
  openLoadedAr,
  renderAr,
  renderArWithReceiver,
  saveEastNudge,
} from '../support/toolActions';

const MAP_TITLE = 'Main Street as-builts';

describe('a layer that fails to load', () => {
  async function renderArWithoutWater() {
    const device = await createTestDevice();
    device.portal.failLayer('Water mains');
    return renderAr(device, MAP_TITLE);
  }

  it('is named over the view', async () => {
    await renderArWithoutWater();

    expect(await screen.findByText('Did not load: Water mains')).toBeOnTheScreen();
  });

  it('loads with the Retry of its warning', async () => {
    const { device } = await renderArWithoutWater();
    device.portal.restoreLayer('Water mains');

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', { name: /^(\d) of \1 layers complete/ }),
    ).toBeOnTheScreen();
  });
});

describe('when the motion sensors stop', () => {
  it('says why AR shows no assets', async () => {
    const { device } = await renderAr(undefined, MAP_TITLE);

    device.services.motion.setAvailable(false);

    expect(await screen.findByText(/^Assets are hidden until the compass/)).toBeOnTheScreen();
  });

  it('says in the camera why the overlay is gone', async () => {
    const { device } = await renderAr(undefined, MAP_TITLE);
    await pressButton('Camera');
    await screen.findByRole('switch', { name: 'Overlay' });

    device.services.motion.setAvailable(false);

    expect(await screen.findByText(/^Assets are hidden until the compass/)).toBeOnTheScreen();
  });

  it('offers no overlay photo, which would show a clear street', async () => {
    const { device } = await renderAr(undefined, MAP_TITLE);
    await pressButton('Camera');
    await screen.findByRole('switch', { name: 'Overlay' });

    device.services.motion.setAvailable(false);

    await waitFor(() =>
      expect(screen.queryByRole('switch', { name: 'Overlay' })).not.toBeOnTheScreen(),
    );
  });
});

describe('with a sheet open', () => {
  async function openSheetWithOffset() {
    const app = await renderAr(undefined, MAP_TITLE);
    await saveEastNudge();
    await pressButton('Tools');
    return app;
  }

  it('shows that an offset is active', async () => {
    await openSheetWithOffset();

    expect(screen.getByText(/^Offset on/)).toBeOnTheScreen();
  });

  it('shows that the offset has been suspended', async () => {
    moveDevice(await openSheetWithOffset(), 0, 240);

    expect(await screen.findByText(/^Offset paused/)).toBeOnTheScreen();
  });
});

describe('the datum of an RTK receiver', () => {
  async function renderArWithUnknownDatum() {
    const app = await renderSignedInApp();
    await connectReceiver();
    await openTab('Maps');
    await openLoadedAr(MAP_TITLE);
    return app;
  }

  it('gets a warning in AR while it is unknown', async () => {
    await renderArWithUnknownDatum();

    expect(
      await screen.findByText('May be 2 m off – set the datum offset in Receivers'),
    ).toBeOnTheScreen();
  });

  it('is named as unknown beside a photo in the email', async () => {
    const app = await renderArWithUnknownDatum();
    await pressButton('Camera');
    await pressButton('Shutter');
    await screen.findByText(/^Photo added to/);

    expect((await sendOpenDraft(app)).body).toContain('Datum offset: not set');
  });

  it('gets no warning once it is confirmed', async () => {
    await renderArWithReceiver();
    await screen.findByText('receiver, RTK fixed');

    expect(screen.queryByText(/set the datum offset/)).not.toBeOnTheScreen();
  });
});
