import type { Report } from '@/domain/reports/report';
import { buildMeasurementRecord } from '@/test/builders/measurementBuilders';
import { createKillSwitch } from '@/test/support/createKillSwitch';
import { getAccountScope } from '@/test/support/getAccountScope';
import { listFileNames } from '@/test/support/listFileNames';
import {
  addPhoto,
  createStoredDraft,
  openReportScope,
  readAllReports,
} from '@/test/support/reportScopeActions';
import type { TestDevice } from '@/test/support/startTestDevice';

import { openAppScope } from '../appScope';
import type { ReportScope } from './reportScope';

type Action = (reports: ReportScope, report: Report, device: TestDevice) => Promise<unknown>;

const ACTIONS: Record<string, Action> = {
  'adding a photo': (reports, _report, device) => addPhoto(device, reports),
  'adding a drawing': async (reports, _report, { services }) =>
    reports.addMeasurement(buildMeasurementRecord(), await services.photos.captureJpeg()),
  'removing a photo': (reports, { id, photos }) => reports.removeItem(id, photos[0]),
  sending: (reports, { id }) => reports.sendReport(id),
  'deleting a report': (reports, { id }) => reports.deleteReport(id),
};

/** Runs `action` on a draft with two photos, kills the app part-way through and starts it again. */
async function restartAfterKill(action: Action, operationCount: number) {
  const { device, app, reports } = await createStoredDraft(2);
  const [report] = await readAllReports(reports);
  await app.close();

  const killSwitch = createKillSwitch(device.services);
  const killedApp = await openAppScope(killSwitch.services);
  killSwitch.killAfter(operationCount);
  await Promise.allSettled([action(getAccountScope(killedApp).reports, report, device)]);
  const wasKilled = killSwitch.hasKilled();
  await killedApp.close();
  return { ...(await openReportScope(device)), wasKilled };
}

async function listReferencedFileNames(reports: ReportScope): Promise<string[]> {
  const items = (await readAllReports(reports)).flatMap(({ photos, measurements }) => [
    ...photos,
    ...measurements,
  ]);
  return items.flatMap(({ file }) => file?.name ?? []).sort();
}

it.each(Object.keys(ACTIONS))(
  'has matching rows and files after a kill at any point of %s',
  async (name) => {
    let wasKilled = true;
    for (let operationCount = 0; wasKilled; operationCount++) {
      const restarted = await restartAfterKill(ACTIONS[name], operationCount);
      wasKilled = restarted.wasKilled;

      const fileNames = listFileNames(restarted.device.directories.documents);
      expect(fileNames).toEqual(await listReferencedFileNames(restarted.reports));
    }
  },
);

it('starts when the report directory cannot be read', async () => {
  const { device, app } = await createStoredDraft(1);
  await app.close();
  jest.spyOn(device.services.files, 'listFileNames').mockRejectedValue(new Error('EIO'));

  const { reports } = await openReportScope(device);

  expect(await reports.listReports()).toMatchObject([{ photoCount: 1 }]);
});

describe('the GIS file of a sent report', () => {
  async function sendWithGisData() {
    const draft = await createStoredDraft();
    await draft.reports.editDraft(draft.reportId, { isGisDataAttached: true });
    await draft.reports.sendReport(draft.reportId);
    return draft;
  }

  it('survives a restart, for an email that waits in the outbox', async () => {
    const { device, app } = await sendWithGisData();
    await app.close();

    await openReportScope(device);

    expect(listFileNames(device.directories.documents)).toEqual([
      expect.stringMatching(/\.geojson$/),
    ]);
  });

  it('is deleted with the report', async () => {
    const { device, reports, reportId } = await sendWithGisData();

    await reports.deleteReport(reportId);

    expect(listFileNames(device.directories.documents)).toEqual([]);
  });
});

it('lists no real report in the demo', async () => {
  const { app } = await createStoredDraft(1);

  await app.sessionStore.getState().signOut();
  await app.sessionStore.getState().startDemo();

  expect(await getAccountScope(app).reports.listReports()).toEqual([]);
});

it('keeps the files of real reports when the demo starts', async () => {
  const { device, app } = await createStoredDraft(1);

  await app.sessionStore.getState().signOut();
  await app.sessionStore.getState().startDemo();

  expect(listFileNames(device.directories.documents)).toHaveLength(1);
});
