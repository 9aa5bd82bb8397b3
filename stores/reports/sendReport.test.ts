import { buildMeasurementRecord } from '@/test/builders/measurementBuilders';
import { createStoredDraft, readAllReports } from '@/test/support/reportScopeActions';

it.each(['cancelled', 'saved'] as const)(
  'keeps the draft when the composer reports %s',
  async (status) => {
    const { device, reports, reportId } = await createStoredDraft();
    device.services.mail.status = status;

    await reports.sendReport(reportId);

    expect(await reports.readReport(reportId)).toMatchObject({ status: 'draft', sentAt: null });
  },
);

it('does not open the composer for a report without a title', async () => {
  const { device, reports, reportId } = await createStoredDraft();
  await reports.editDraft(reportId, { title: '' });

  expect(await reports.sendReport(reportId)).toEqual({
    status: 'blocked',
    blocker: 'missingTitle',
  });
  expect(device.services.mail.messages).toEqual([]);
});

it('addresses a recipient that is not a chip yet', async () => {
  const { device, reports, reportId } = await createStoredDraft();
  await reports.editDraft(reportId, { recipientText: 'ann@example.org' });

  await reports.sendReport(reportId);

  expect(device.services.mail.messages[0].recipients).toEqual([
    'gis@example.org',
    'ann@example.org',
  ]);
});

it('attaches exactly the files that the body names, in that order', async () => {
  const { device, reports, reportId } = await createStoredDraft(2);
  await reports.addMeasurement(
    buildMeasurementRecord(),
    await device.services.photos.captureJpeg(),
  );
  await reports.editDraft(reportId, { isGisDataAttached: true });

  await reports.sendReport(reportId);

  const [{ body, attachments }] = device.services.mail.messages;
  expect(attachments).toHaveLength(4);
  expect(attachments.map(({ fileName }) => fileName)).toEqual(body.match(/\S+\.(jpg|geojson)/g));
});

it('sends on a full disk and says that the report is not marked', async () => {
  const { device, reports, reportId } = await createStoredDraft(1);
  device.services.database.setDiskFull(true);
  device.services.files.setDiskFull(true);

  expect(await reports.sendReport(reportId)).toMatchObject({ status: 'notRecorded' });
  expect(device.services.mail.messages).toHaveLength(1);
});

describe('a sent report', () => {
  it('ignores an edit', async () => {
    const { reports, reportId } = await createStoredDraft(1);
    await reports.sendReport(reportId);
    const [sentReport] = await readAllReports(reports);

    await reports.editDraft(reportId, { title: 'Changed' });

    expect(await reports.readReport(reportId)).toEqual(sentReport);
  });

  it('ignores a removal', async () => {
    const { reports, reportId } = await createStoredDraft(1);
    await reports.sendReport(reportId);
    const [sentReport] = await readAllReports(reports);

    await reports.removeItem(reportId, sentReport.photos[0]);

    expect(await reports.readReport(reportId)).toEqual(sentReport);
  });

  it('is sent again as the same message', async () => {
    const { device, reports, reportId } = await createStoredDraft(1);
    await reports.sendReport(reportId);

    await reports.sendReport(reportId);

    const [firstMessage, secondMessage] = device.services.mail.messages;
    expect(secondMessage).toEqual(firstMessage);
  });

  it('still suggests its recipients after it is deleted', async () => {
    const { reports, reportId } = await createStoredDraft();
    await reports.sendReport(reportId);

    await reports.deleteReport(reportId);

    expect(await reports.listRecentRecipients()).toEqual(['gis@example.org']);
  });
});
