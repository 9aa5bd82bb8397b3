import { screen } from '@testing-library/react-native';

import {
  openAr,
  openMap,
  openTab,
  pressButton,
  pressDialogButton,
  renderSignedInApp,
  signIn,
  signOut,
} from '../support/appActions';
import { listFileNames } from '../support/listFileNames';
import type { RenderedApp } from '../support/renderApp';
import {
  addNearbyAsset,
  openReport,
  renderAppWithDraft,
  sendOpenDraft,
  sendReport,
  startReport,
  takePhoto,
} from '../support/reportActions';

/** The composer reads every attachment, so a row without its file would fail the send. */
async function expectFilesToMatchEmail(app: RenderedApp, expectedCount: number) {
  await openReport(/^Valve check/);
  const { attachments } = await sendReport(app);
  const attachmentNames = attachments.map(({ fileName }) => fileName).sort();
  expect(attachmentNames).toHaveLength(expectedCount);
  expect(listFileNames(app.device.directories.documents)).toEqual(attachmentNames);
}

describe('after a restart', () => {
  it.each(['Title', 'Notes', 'Recipients'])('shows what was being typed in %s', async (label) => {
    const { user, restart } = await renderSignedInApp();
    await startReport();
    await user.type(screen.getByLabelText(label), 'gis@exa', { skipBlur: true });

    await restart();

    await openReport(/, Open, /);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('gis@exa');
  });

  it('shows the chosen category', async () => {
    const { user, restart } = await renderSignedInApp();
    await startReport();
    await user.press(screen.getByRole('radio', { name: 'Safety issue' }));

    await restart();

    await openReport(/, Open, /);
    expect(screen.getByRole('radio', { name: 'Safety issue' })).toBeChecked();
  });

  it('has a photo that was just taken', async () => {
    const app = await renderAppWithDraft(1);
    await openReport(/^Valve check/);
    await takePhoto();

    await app.restart();

    await expectFilesToMatchEmail(app, 2);
  });

  it('has nothing of a photo that was just removed', async () => {
    const app = await renderAppWithDraft(2);
    await openReport(/^Valve check/);
    await pressButton('Remove photo 1');
    await pressDialogButton('Remove');

    await app.restart();

    await expectFilesToMatchEmail(app, 1);
  });

  it('has nothing of a report that was just deleted', async () => {
    const app = await renderAppWithDraft(2);
    await openReport(/^Valve check/);
    await pressButton('Delete report');
    await pressDialogButton('Delete');

    await app.restart();

    await openTab('Reports');
    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
    expect(listFileNames(app.device.directories.documents)).toEqual([]);
  });
});

describe('after the session ends', () => {
  it('keeps the draft through a sign-out', async () => {
    const app = await renderAppWithDraft(1);
    await signOut();
    await app.restart();

    await signIn(app);

    await expectFilesToMatchEmail(app, 1);
  });

  it('keeps the draft through a rejected refresh', async () => {
    const app = await renderAppWithDraft(1);
    app.device.portal.expireAccessTokens();
    app.device.portal.revokeRefreshTokens();
    await app.restart();

    await signIn(app);

    await expectFilesToMatchEmail(app, 1);
  });

  it('shows another account none of it', async () => {
    const app = await renderAppWithDraft(1);
    await signOut();

    await signIn(app, 'inspector');

    await openTab('Reports');
    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });
});

it('emails an attached asset offline after all offline data was deleted', async () => {
  const app = await renderSignedInApp();
  await openMap();
  await openAr();
  await addNearbyAsset('WM-20801');
  app.device.setAirplaneMode(true);
  await app.restart();
  await openTab('Settings');
  await pressButton('Delete all offline data');
  await pressDialogButton('Delete');

  const { body } = await sendOpenDraft(app);

  expect(body).toContain('Depth: 1.5 m (recorded)');
});
