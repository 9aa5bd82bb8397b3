import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { buildPhotoMetadata } from '@/test/builders/reportBuilders';

import { NEW_REPORT_ID, type ReportRecord } from './reportModel';
import { completeTask, type ActiveAccount, type Simulation, type Step } from './simulation';

const BLANK_RECORD: ReportRecord = { status: 'draft', notes: '', photos: [] };

export function listReportSteps(simulation: Simulation, account: ActiveAccount): Step[] {
  const { device, random } = simulation;
  const { reportModel, user } = account;
  const { reports } = account.scope;
  const records = reportModel.getRecords();
  const reportIds = Object.keys(records);
  const draftIds = reportIds.filter((id) => records[id].status === 'draft');
  const draftId = random.selectItem(draftIds);
  const draft = records[draftId] ?? BLANK_RECORD;
  const createText = (kind: string) => `${user} ${kind} ${random.drawInteger(0, 1e9)}`;

  async function applyChange(id: string, record: ReportRecord | null, task: Promise<unknown>) {
    const outcome = await completeTask(simulation, task);
    reportModel.expectChange(id, record, outcome?.status === 'fulfilled');
    return outcome?.status ?? 'killed';
  }

  async function createDraft() {
    return `create a draft: ${await applyChange(NEW_REPORT_ID, BLANK_RECORD, reports.createDraft())}`;
  }

  async function takePhoto() {
    const content = createText('photo');
    const uri = await device.services.photos.captureJpeg();
    writeFileSync(fileURLToPath(uri), content);
    const task = reports.addPhoto(uri, buildPhotoMetadata(), draftId);
    const record = { ...draft, photos: [...draft.photos, content] };
    return `take "${content}": ${await applyChange(draftId ?? NEW_REPORT_ID, record, task)}`;
  }

  async function removePhoto() {
    const task = reports
      .readReport(draftId)
      .then((report) => reports.removeItem(draftId, report!.photos[0]));
    const record = { ...draft, photos: draft.photos.slice(1) };
    return `remove "${draft.photos[0]}": ${await applyChange(draftId, record, task)}`;
  }

  async function editDraft() {
    const notes = createText('notes');
    reportModel.recordTypedNotes(draftId, notes);
    await reports.editDraft(draftId, { title: 'Valve', recipients: ['gis@example.org'], notes });
    const isSaved = !reports.editStore.getState().editsByReportId[draftId]?.saveFailure;
    reportModel.expectChange(draftId, { ...draft, notes }, isSaved);
    return `type "${notes}": ${isSaved ? 'saved' : 'not saved'}`;
  }

  async function sendDraft() {
    const { mail } = device.services;
    mail.status = random.selectItem(['sent', 'sent', 'cancelled']);
    const outcome = await completeTask(simulation, reports.sendReport(draftId));
    const status = outcome?.status === 'fulfilled' ? outcome.value.status : 'failed';
    const message = mail.messages.pop();
    if (message || status === 'sent') {
      expect(message?.attachments.map(({ content }) => String(content))).toEqual(draft.photos);
    }
    if (message && mail.status === 'sent') {
      reportModel.expectChange(draftId, { ...draft, status: 'sent' }, status === 'sent');
    }
    return `send a draft: ${status}`;
  }

  async function deleteReport() {
    const reportId = random.selectItem(reportIds);
    return `delete a report: ${await applyChange(reportId, null, reports.deleteReport(reportId))}`;
  }

  return [
    { weight: 2, runStep: createDraft },
    { weight: 6, runStep: takePhoto },
    { weight: draft.photos.length > 0 ? 2 : 0, runStep: removePhoto },
    { weight: draftId ? 6 : 0, runStep: editDraft },
    { weight: draftId ? 4 : 0, runStep: sendDraft },
    { weight: reportIds.length > 0 ? 2 : 0, runStep: deleteReport },
  ];
}
