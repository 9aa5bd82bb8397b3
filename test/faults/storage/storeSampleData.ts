import assert from 'node:assert';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { computeExtentAround } from '@/domain/geodesy/extents';
import type { LayerData } from '@/domain/layers/layerData';
import { openAppScope, type AppScope } from '@/stores/appScope';
import type { AccountScope } from '@/stores/session/accountScope';
import { buildMainGeometry, buildPointGeometry } from '@/test/builders/geometryBuilders';
import { buildFeature, TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { buildMeasurementRecord } from '@/test/builders/measurementBuilders';
import { buildPhotoMetadata } from '@/test/builders/reportBuilders';
import type { TestDevice } from '@/test/support/startTestDevice';
import { waitForDownloads } from '@/test/support/waitForState';

import { loadNearbyLayers, readAppRecords } from './readAppRecords';
import type { DumpManifest } from './storageDump';

const NUDGE = { dEastM: 0.25, dNorthM: -0.5, dUpM: 0.1, rotDeg: 2 };
const MAINS = [1, 2, 3].map((objectId) => ({
  objectId,
  geometry: buildMainGeometry(objectId, -1.5),
  attributes: { ASSET: `WM-${objectId}`, DEPTH: 1.5 },
}));
const LAYERS = [
  { name: 'Mains', features: MAINS, maxRecordCount: 2 },
  { name: 'Meters', features: [buildFeature({ geometry: buildPointGeometry(5, 5) })] },
];
export const SAMPLE_MAP = { title: 'Sample site', layers: LAYERS };

async function storeDeviceData({ settingsStore, positioning }: AppScope): Promise<void> {
  await settingsStore.getState().updateSettings({ units: 'imperial', cameraHeightM: 1.65 });
  const { recordConnection, updateReceiver } = positioning.savedReceiverStore.getState();
  await recordConnection({ id: 'receiver-1', name: 'Survey pole' });
  const datumOffset = { eastM: 1.2, northM: -0.4, upM: 0.3 };
  await updateReceiver('receiver-1', { antennaHeightM: 1.8, datumOffset });
}

/** Stores a package, an interrupted update without one layer, a browsing cache and a denied layer. */
async function storeMapData(device: TestDevice, scope: AccountScope): Promise<LayerData> {
  const { api, maps, alignmentStore } = scope;
  const { startDownload, updatePackage, excludeLayer, retryDownload } =
    maps.packageStore.getState();
  const webMapId = device.portal.publishWebMap(SAMPLE_MAP);
  // The portal's picture would be most of the dump.
  api!.getImageDataUri = async () => 'data:image/png;base64,iVBORw0KGgo=';
  await startDownload(webMapId, computeExtentAround(TEST_ORIGIN, 500));
  const [{ id: packageId }] = await waitForDownloads(maps.packageStore);
  const [mains, meters] = await loadNearbyLayers(maps, webMapId);

  device.proxy.setFaultSelector((url) => (url.includes('cursor=') ? 'upstreamFailed' : null));
  await updatePackage(packageId);
  await waitForDownloads(maps.packageStore);
  excludeLayer(meters.layer.id);
  await retryDownload(packageId);
  await waitForDownloads(maps.packageStore);

  const deniedPath = `/layers/${encodeURIComponent(meters.layer.id)}/`;
  device.proxy.setFaultSelector((url) => (url.startsWith(deniedPath) ? 'noAccess' : null));
  await loadNearbyLayers(maps, webMapId);

  const { updateLayer } = maps.getWebMapStore(webMapId).getState();
  updateLayer(mains.layer.id, { opacity: 0.4, depthField: { name: 'DEPTH', unit: 'm' } });
  await alignmentStore.getState().saveOffset({
    webMapId,
    nudge: NUDGE,
    savedAt: '2027-01-08T10:00:00.000Z',
    position: TEST_ORIGIN,
    sourceKey: 'device',
  });
  return mains;
}

/** Stores a sent report, and a draft with one item of each kind. */
async function storeReports(device: TestDevice, { reports }: AccountScope, mains: LayerData) {
  const { captureJpeg } = device.services.photos;
  const sentId = await reports.createDraft();
  await reports.addPhoto(await captureJpeg(), buildPhotoMetadata());
  const recipients = ['gis@example.org'];
  await reports.editDraft(sentId, { title: 'Valve check', recipients, isGisDataAttached: true });
  await reports.sendReport(sentId);

  await reports.editDraft(await reports.createDraft(), {
    title: "Main at O'Keefe Street",
    category: 'discrepancy',
    notes: 'Ø 200 mm, marked "abandoned".\nFound 0.5 m east.',
    recipientText: 'survey@',
  });
  const hit = { layer: mains.layer, feature: mains.features[0] };
  await reports.addFeature(hit, { position: TEST_ORIGIN, groundPoint: null });
  await reports.addMeasurement(buildMeasurementRecord(), await captureJpeg());
  const overlay = { nudge: NUDGE, missingLayerNames: ['Meters'] };
  await reports.addPhoto(await captureJpeg(), buildPhotoMetadata({ overlay }));
}

/** Puts rows in every table through the app's own actions, and describes what is stored. */
export async function storeSampleData(device: TestDevice): Promise<DumpManifest> {
  const app = await openAppScope(device.services);
  const { signIn, restoreSession } = app.sessionStore.getState();

  function getScope() {
    const { session } = app.sessionStore.getState();
    assert(session.status === 'signedIn');
    return session.scope;
  }

  await signIn('');
  await storeDeviceData(app);
  await storeReports(device, getScope(), await storeMapData(device, getScope()));
  device.setAirplaneMode(true);
  // A new session holds nothing in memory, so the records come from storage.
  await restoreSession();
  const records = await readAppRecords(app, getScope());
  await app.close();
  const paths = readdirSync(device.directories.documents, { recursive: true, encoding: 'utf8' });
  return {
    secureStorageKeys: [...device.services.secureStorage.items.keys()],
    documentPaths: paths.filter((entryPath) => path.extname(entryPath) !== ''),
    records,
  };
}
