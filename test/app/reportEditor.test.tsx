import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildMeasurementRecord } from '../builders/measurementBuilders';
import { enterText, pressButton, pressDialogButton } from '../support/appActions';
import { renderApp } from '../support/renderApp';
import { openReport, renderAppWithDraft, sendReport, startReport } from '../support/reportActions';
import { createStoredDraft } from '../support/reportScopeActions';

async function renderEditor(photoCount = 0) {
  const app = await renderAppWithDraft(photoCount);
  await openReport(/^Valve check/);
  return { app, ...app.device.services };
}

describe('the title', () => {
  it('wraps, and Return ends the editing', async () => {
    await renderEditor();

    const { props } = await screen.findByLabelText('Title');

    expect(props).toMatchObject({ multiline: true, submitBehavior: 'blurAndSubmit' });
  });

  it('takes a pasted line break as a space', async () => {
    await renderEditor();

    await enterText('Title', 'Valve 12\r\nMain Street');

    expect(screen.getByLabelText('Title').props.value).toBe('Valve 12 Main Street');
  });
});

describe('editing', () => {
  it('shows a failed save and keeps the typed text', async () => {
    const { database } = await renderEditor();
    database.setDiskFull(true);

    await enterText('Notes', 'Lid in the verge');

    expect(await screen.findByText(/not saved\. This device is out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lid in the verge');
  });

  it('saves on Retry once there is storage', async () => {
    const { database } = await renderEditor();
    database.setDiskFull(true);
    await enterText('Notes', 'Lid in the verge');
    await screen.findByText('Not saved');
    database.setDiskFull(false);

    await pressButton('Retry');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });

  it('offers the recipient of an earlier report', async () => {
    const { app } = await renderEditor();
    await sendReport(app);
    await pressButton('Back');
    await startReport();

    await pressButton('Add gis@example.org');

    expect(screen.getByRole('button', { name: 'Remove gis@example.org' })).toBeOnTheScreen();
  });

  it('makes an older draft the open one', async () => {
    await renderAppWithDraft();
    await startReport();
    await pressButton('Back');
    await openReport(/^Valve check, Draft/);

    await pressButton('Use this one');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Valve check, Open/ })).toBeOnTheScreen();
  });

  it('leaves a removed measurement out of the email', async () => {
    const draft = await createStoredDraft();
    await draft.reports.addMeasurement(buildMeasurementRecord());
    await draft.app.close();
    const app = await renderApp(draft.device);
    await openReport(/^Valve check/);

    await pressButton('Remove As-built check');
    await pressDialogButton('Remove');

    expect((await sendReport(app)).body).not.toContain('As-built check');
  });

  it('steps through the photos in the viewer', async () => {
    await renderEditor(3);
    await pressButton('View photo 2');

    await pressButton('Next photo');

    expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('opens one composer for a double tap', async () => {
    const { mail } = await renderEditor();
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await screen.findByRole('button', { name: 'Send again', disabled: false });
    expect(mail.messages).toHaveLength(1);
  });

  it('attaches GIS data when the switch is on', async () => {
    const { app } = await renderEditor(1);

    await app.user.press(screen.getByRole('switch', { name: 'Attach GIS data', checked: false }));

    const { attachments } = await sendReport(app);
    expect(JSON.parse(attachments[1].content.toString()).features).toHaveLength(1);
  });

  it('makes the report read-only', async () => {
    const { app } = await renderEditor(1);

    await sendReport(app);

    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Remove|Take photo)/ })).not.toBeOnTheScreen();
  });

  it.each([
    ['Yes, mark as sent', 'Send again'],
    ['No, not yet', 'Send'],
  ])(
    'follows the answer "%s" when the composer cannot tell',
    async (answer, expectedButtonName) => {
      const { mail } = await renderEditor();
      mail.status = 'undetermined';
      await pressButton('Send');

      await pressDialogButton(answer);

      await waitFor(() =>
        expect(screen.getByRole('button', { name: expectedButtonName })).toBeEnabled(),
      );
    },
  );

  it('explains how to add a mail account', async () => {
    const { mail } = await renderEditor();
    mail.hasAccount = false;

    await pressButton('Send');

    const expectedStep = Platform.OS === 'ios' ? /open Apple’s Mail app/ : /install a mail app/;
    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  });
});
