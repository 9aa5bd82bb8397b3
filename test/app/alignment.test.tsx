import { screen, waitFor } from '@testing-library/react-native';

import { buildLatLon } from '../builders/positioningBuilders';
import { FAKE_VIEW_SIZE } from '../fakes/fakeGl';
import { openAr, openDemoMap, pressButton, pressDialogButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { expectOriginDrawnEast } from '../support/positioningActions';
import { renderApp } from '../support/renderApp';
import { moveDevice, renderAr, saveEastNudge } from '../support/toolActions';

/** Manhole MH-20801 of the sample district. */
const MANHOLE = { eastM: 0.3, northM: 10 };

async function alignToManhole(actionName: string) {
  await pressButton('Align to an asset');
  await pressButton(/MH-20801/);
  await pressButton(actionName);
}

describe('Nudge panel', () => {
  it('moves the overlay 1 m on a long press, before Save', async () => {
    const app = await renderAr();
    await pressButton('Nudge');

    await app.user.longPress(await screen.findByRole('button', { name: 'Move west' }));

    await expectOriginDrawnEast(app, -1);
  });

  it('restores the saved offset when it is closed after Reset without Save', async () => {
    const app = await renderAr();
    await saveEastNudge();
    await pressButton('Nudge');
    await pressButton('Reset');
    await expectOriginDrawnEast(app, 0);

    await pressButton('Close');

    await expectOriginDrawnEast(app, 0.5);
  });

  it('keeps the edit and shows the cause when Save fails', async () => {
    const { device } = await renderAr();
    await pressButton('Nudge');
    await pressButton('Rotate right');
    device.services.database.setDiskFull(true);

    await pressButton('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('E 0.0 m · N 0.0 m · Up 0.0 m · +0.5°')).toBeOnTheScreen();
  });

  it('saves an offset in the demo without a fix', async () => {
    const device = await createTestDevice();
    device.services.location.setPosition(null);
    await renderApp(device);
    await openDemoMap();
    await openAr();

    await saveEastNudge();

    expect(await screen.findByText('Offset on · 0.5 m')).toBeOnTheScreen();
  });
});

it('suspends an offset after four hours until the user applies it again', async () => {
  const app = await renderAr();
  await saveEastNudge();

  app.device.services.clock.advanceTime(4.1 * 3_600_000);
  await screen.findByText('Offset paused: it is over 4 hours old');
  await expectOriginDrawnEast(app, 0);
  await pressButton('Apply');

  await expectOriginDrawnEast(app, 0.5);
});

describe('discarding a suspended offset', () => {
  async function requestDiscard() {
    const app = await renderAr();
    await saveEastNudge();
    app.device.services.clock.advanceTime(4.1 * 3_600_000);
    await pressButton('Discard offset');
  }

  it('deletes it after a confirmation', async () => {
    await requestDiscard();

    await pressDialogButton('Discard');

    await waitFor(() => expect(screen.queryByText(/^Offset paused/)).not.toBeOnTheScreen());
  });

  it('keeps it when the user cancels', async () => {
    await requestDiscard();

    await pressDialogButton('Cancel');

    expect(await screen.findByText(/^Offset paused/)).toBeOnTheScreen();
  });
});

describe('Align to an asset', () => {
  it('removes 1.5 m and 8° of error by standing on a manhole and aiming at it', async () => {
    const app = await renderAr();
    const { gl, motion } = app.device.services;
    await pressButton('Nudge');

    moveDevice(app, MANHOLE.eastM + 1.5, MANHOLE.northM, 0.5);
    await alignToManhole('Standing on it');
    moveDevice(app, MANHOLE.eastM + 1.5, MANHOLE.northM - 7, 0.5);
    motion.setAttitude({ headingDeg: 8 });
    await alignToManhole('Aiming at it');
    await pressButton('Save');
    await screen.findByText('Offset on · 1.5 m · +8.0°');

    const pointDueNorth = buildLatLon(MANHOLE.eastM, 60);
    expect(gl.getFrame().projectToScreen(pointDueNorth).xPx).toBeCloseTo(
      FAKE_VIEW_SIZE.widthPx / 2,
      0,
    );
  });

  it('does not highlight an earlier target when Nudge opens again', async () => {
    const app = await renderAr();
    await pressButton('Nudge');
    await pressButton('Align to an asset');
    await pressButton(/MH-20801/);
    await pressButton(/layers complete/);
    await pressButton('Close');

    await pressButton('Nudge');
    await pressButton('Move east');

    await expectOriginDrawnEast(app, 0.1);
    expect(app.device.services.gl.getLayer('Manholes').selectedObjectId).toBeNull();
  });

  it('says why a target is too close to aim at', async () => {
    const app = await renderAr();
    moveDevice(app, MANHOLE.eastM, MANHOLE.northM - 7, 3);
    await pressButton('Nudge');

    await alignToManhole('Aiming at it');

    expect(
      await screen.findByText(/at ±3.0 m accuracy. Aim from at least 35 m away/),
    ).toBeOnTheScreen();
  });
});

it('prompts for a figure of eight when the heading accuracy is worse than 15°', async () => {
  const { device } = await renderAr();

  device.services.location.setHeadingAccuracy(35);

  expect(await screen.findByText(/figure of eight/)).toBeOnTheScreen();
});
