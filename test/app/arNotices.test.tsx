import { screen, within } from '@testing-library/react-native';

import { pressButton, pressDialogButton } from '../support/appActions';
import { PHONE_WINDOW, setWindow } from '../support/setWindow';
import { moveDevice, renderAr, saveEastNudge } from '../support/toolActions';

const MAP_TITLE = 'Main Street as-builts';

function degradePose(app) {
  moveDevice(app, 0, 240, 9);
  app.device.services.location.setHeadingAccuracy(35);
}

it('reports no heading while the motion sensors are silent', async () => {
  const { device } = await renderAr(undefined, MAP_TITLE);

  device.services.motion.setAvailable(false);

  expect(await screen.findByText('±3.0 m · no heading')).toBeOnTheScreen();
});

describe('three warnings on a phone', () => {
  const ALL_WARNINGS = /Low accuracy.*Offset paused.*Calibrate the compass/;

  async function renderWarnings() {
    const app = await renderAr(undefined, MAP_TITLE);
    await saveEastNudge();
    degradePose(app);
  }

  it('share one card', async () => {
    await renderWarnings();

    expect(await screen.findByRole('button', { name: ALL_WARNINGS })).toBeOnTheScreen();
  });

  it('offer their buttons after a press on the card', async () => {
    await renderWarnings();

    await pressButton(ALL_WARNINGS);
    await pressDialogButton('Apply');
    await pressDialogButton('Close');

    expect(await screen.findByText(/^Offset on/)).toBeOnTheScreen();
  });
});

describe('with the largest text on a phone', () => {
  async function renderWarnings() {
    setWindow({ ...PHONE_WINDOW, fontScale: 2 });
    degradePose(await renderAr(undefined, MAP_TITLE));
    await screen.findByText('+1');
  }

  it('shows only the most important warning', async () => {
    await renderWarnings();

    expect(screen.getByText(/^Low accuracy/)).toBeOnTheScreen();
    expect(screen.queryByText('Calibrate the compass')).not.toBeOnTheScreen();
  });

  it('shows the other warnings after a press', async () => {
    await renderWarnings();

    await pressButton(/Low accuracy/);

    expect(
      within(screen.getByTestId('dialog')).getByText('Calibrate the compass'),
    ).toBeOnTheScreen();
  });

  it('counts the warnings above a sheet', async () => {
    await renderWarnings();

    await pressButton('Layers');

    expect(screen.getByRole('button', { name: /^Low accuracy/ })).toHaveTextContent(/2$/);
  });

  it('keeps the disclaimer above a sheet', async () => {
    await renderWarnings();

    await pressButton('Layers');

    expect(screen.getByText('Not a locate')).toBeOnTheScreen();
  });
});
