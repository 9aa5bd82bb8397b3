import type { Report } from '@/domain/reports/report';
import type { ReportScope } from '@/stores/reports/reportScope';

import { buildPhotoMetadata } from '../builders/reportBuilders';
import { createTestDevice, openTestAppScope } from './createTestDevice';
import { getAccountScope } from './getAccountScope';
import type { TestDevice } from './startTestDevice';

/** Starts the app's stores, without React, and signs in unless a session is stored. */
export async function openReportScope(device: TestDevice) {
  const app = await openTestAppScope(device);
  const { session, signIn } = app.sessionStore.getState();
  if (session.status === 'signedOut') await signIn('');
  return { device, app, reports: getAccountScope(app).reports };
}

export async function addPhoto(device: TestDevice, reports: ReportScope, reportId?: string) {
  return reports.addPhoto(
    await device.services.photos.captureJpeg(),
    buildPhotoMetadata(),
    reportId,
  );
}

/** Signs in on a new device and stores the draft "Valve check", which is ready to send. */
export async function createStoredDraft(photoCount = 0) {
  const { device, app, reports } = await openReportScope(await createTestDevice());
  const reportId = await reports.createDraft();
  await reports.editDraft(reportId, { title: 'Valve check', recipients: ['gis@example.org'] });
  for (let index = 0; index < photoCount; index++) await addPhoto(device, reports);
  return { device, app, reports, reportId };
}

export async function readAllReports(reports: ReportScope): Promise<Report[]> {
  const summaries = await reports.listReports();
  return Promise.all(summaries.map(async ({ id }) => (await reports.readReport(id))!));
}
