import { createStoredDraft, openReportScope } from '@/test/support/reportScopeActions';

import { createDraftEditStore } from './draftEditStore';

async function createDraftWithFailedSave() {
  const draft = await createStoredDraft();
  draft.device.services.database.setDiskFull(true);
  await draft.reports.editDraft(draft.reportId, { notes: 'Lid in the verge' });
  draft.device.services.database.setDiskFull(false);
  return draft;
}

it('holds a change while its save is still running', () => {
  const store = createDraftEditStore(() => new Promise(() => undefined));

  void store.getState().editDraft('report-1', { title: 'Valve' });

  expect(store.getState().editsByReportId['report-1']?.changes).toEqual({ title: 'Valve' });
});

it('stores markup, emoji and line breaks unchanged', async () => {
  const { reports, reportId } = await createStoredDraft();
  const notes = `<b>"It's"</b> 🚧\r\n'); DROP TABLE reports; --\\n`;

  await reports.editDraft(reportId, { notes });

  expect(await reports.readReport(reportId)).toMatchObject({ notes });
});

it('stores the last keystroke when the app closes right after it', async () => {
  const { device, app, reports, reportId } = await createStoredDraft();

  for (const title of ['L', 'Le', 'Leak']) void reports.editDraft(reportId, { title });
  await app.close();

  const restarted = await openReportScope(device);
  expect(await restarted.reports.readReport(reportId)).toMatchObject({ title: 'Leak' });
});

describe('after a failed save', () => {
  it('keeps the text and the cause', async () => {
    const { reports, reportId } = await createDraftWithFailedSave();

    expect(reports.editStore.getState().editsByReportId[reportId]).toMatchObject({
      changes: { notes: 'Lid in the verge' },
      saveFailure: { error: new Error('database or disk is full') },
    });
  });

  it('stores the text with the next change of another field', async () => {
    const { reports, reportId } = await createDraftWithFailedSave();

    await reports.editDraft(reportId, { category: 'discrepancy' });

    expect(await reports.readReport(reportId)).toMatchObject({ notes: 'Lid in the verge' });
  });

  it('stores the text when the user returns to the app', async () => {
    const { device, reports, reportId } = await createDraftWithFailedSave();

    device.services.system.setForeground(true);

    expect(await reports.readReport(reportId)).toMatchObject({ notes: 'Lid in the verge' });
  });

  it('stores the text at sign-out', async () => {
    const { device, app, reportId } = await createDraftWithFailedSave();

    await app.sessionStore.getState().signOut();
    await app.close();

    const { reports } = await openReportScope(device);
    expect(await reports.readReport(reportId)).toMatchObject({ notes: 'Lid in the verge' });
  });

  it('sends the text', async () => {
    const { device, reports, reportId } = await createDraftWithFailedSave();

    await reports.sendReport(reportId);

    expect(device.services.mail.messages[0].body).toContain('Lid in the verge');
  });
});
