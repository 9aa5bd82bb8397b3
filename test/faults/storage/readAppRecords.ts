import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { computeNearbyExtent } from '@/domain/layers/viewPolicy';
import type { AppScope } from '@/stores/appScope';
import type { MapScope } from '@/stores/maps/mapScope';
import type { ReportScope } from '@/stores/reports/reportScope';
import type { AccountScope } from '@/stores/session/accountScope';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { waitForLoadedLayers } from '@/test/support/waitForState';

export async function loadNearbyLayers(
  maps: MapScope,
  webMapId: string,
  extent = computeNearbyExtent(TEST_ORIGIN),
) {
  const view = maps.getNearbyViewStore(webMapId);
  view.getState().setExtent(extent);
  const closeView = view.getState().openView();
  return waitForLoadedLayers(view).finally(closeView);
}

async function readReportRecords(reports: ReportScope) {
  const summaries = await reports.listReports();
  const details = await Promise.all(summaries.map(({ id }) => reports.readReport(id)));
  const existingFileNames = details
    .flatMap((report) => [...report!.photos, ...report!.measurements])
    .flatMap(({ file }) => file?.name ?? [])
    .filter((name) => existsSync(fileURLToPath(reports.getFileUri(name))));
  const recentRecipients = await reports.listRecentRecipients();
  return { reports: details, existingFileNames, recentRecipients };
}

/** Reads everything that the app has stored, as its screens do. The device must be offline. */
export async function readAppRecords(app: AppScope, scope: AccountScope) {
  const { packages, downloadedMaps } = scope.maps.packageStore.getState();
  return {
    account: scope.account,
    settings: app.settingsStore.getState().settings,
    receivers: app.positioning.savedReceiverStore.getState().receivers,
    alignmentOffsets: scope.alignmentStore.getState().offsets,
    packages,
    downloadedMaps,
    thumbnailUri: await scope.maps.loadThumbnail(downloadedMaps[0]),
    layers: await loadNearbyLayers(scope.maps, downloadedMaps[0].id),
    ...(await readReportRecords(scope.reports)),
  };
}
