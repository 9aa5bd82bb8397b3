import { buildFeature, buildMapLayer, TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { createTestDevice } from '@/test/support/createTestDevice';
import { listFileNames } from '@/test/support/listFileNames';
import {
  addPhoto,
  createStoredDraft,
  openReportScope,
  readAllReports,
} from '@/test/support/reportScopeActions';

const WATER_MAIN = { layer: buildMapLayer(), feature: buildFeature() };
const USER_LOCATION = { position: TEST_ORIGIN, groundPoint: null };

describe('the receiving draft', () => {
  it('is created once for items that arrive together', async () => {
    const { device, reports } = await openReportScope(await createTestDevice());

    await Promise.all([reports.addFeature(WATER_MAIN, USER_LOCATION), addPhoto(device, reports)]);

    expect(await reports.listReports()).toMatchObject([{ isOpen: true, photoCount: 1 }]);
  });

  it('is the one edited last, also when the clock went back', async () => {
    const { device, reports, reportId } = await createStoredDraft();
    await reports.createDraft();
    device.services.clock.shiftWallClock(-86_400_000);
    await reports.editDraft(reportId, { notes: 'Lid in the verge' });

    expect(await addPhoto(device, reports)).toMatchObject({ reportId });
  });

  it('is the requested one while another is open', async () => {
    const { device, reports, reportId } = await createStoredDraft();
    await reports.createDraft();

    expect(await addPhoto(device, reports, reportId)).toMatchObject({ reportId });
  });

  it('is never a sent report', async () => {
    const { device, reports, reportId } = await createStoredDraft();
    await reports.sendReport(reportId);

    await addPhoto(device, reports, reportId);

    expect(await reports.listReports()).toMatchObject([
      { status: 'draft', photoCount: 1 },
      { status: 'sent', photoCount: 0 },
    ]);
  });
});

it('attaches a feature once', async () => {
  const { reports } = await createStoredDraft();
  await reports.addFeature(WATER_MAIN, USER_LOCATION);

  expect(await reports.addFeature(WATER_MAIN, USER_LOCATION)).toMatchObject({
    status: 'duplicate',
  });
});

it('names a photo file after its local capture time', async () => {
  const { device } = await createStoredDraft(1);

  expect(listFileNames(device.directories.documents)).toEqual([
    expect.stringMatching(/^photo-20270108-102233-[\da-f]{8}\.jpg$/),
  ]);
});

it('refuses the 21st photo and keeps no file of it', async () => {
  const { device, reports } = await createStoredDraft(20);

  expect(await addPhoto(device, reports)).toMatchObject({ status: 'limitReached' });
  expect(listFileNames(device.directories.documents)).toHaveLength(20);
});

it.each(['files', 'database'] as const)(
  'leaves the draft and its files intact when the disk is full for the %s',
  async (serviceName) => {
    const { device, reports } = await createStoredDraft(1);
    const reportsBefore = await readAllReports(reports);
    device.services[serviceName].setDiskFull(true);

    await expect(addPhoto(device, reports)).rejects.toThrow(/no space|disk is full/);

    expect(await readAllReports(reports)).toEqual(reportsBefore);
    expect(listFileNames(device.directories.documents)).toHaveLength(1);
    expect(listFileNames(device.directories.cache)).toEqual([]);
  },
);

it('deletes the file of a removed photo, also on a full disk', async () => {
  const { device, reports, reportId } = await createStoredDraft(2);
  const [{ photos }] = await readAllReports(reports);
  device.services.database.setDiskFull(true);

  await reports.removeItem(reportId, photos[0]);

  expect(listFileNames(device.directories.documents)).toEqual([photos[1].file.name]);
});

it('counts the stored bytes of all reports', async () => {
  const { device, reports } = await createStoredDraft(3);

  expect(await reports.getStorageBytes()).toBe(3 * device.services.photos.byteCount);
});
