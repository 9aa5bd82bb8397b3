import type { Feature } from '@/contract/features';
import type { Extent } from '@/contract/geometry';
import type { LayerInput } from '@/dev/portal/content/inferLayer';
import { computeExtentAround } from '@/domain/geodesy/extents';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LayerData } from '@/domain/layers/layerData';
import { computeNearbyExtent, NEARBY_POLICY } from '@/domain/layers/viewPolicy';
import { openAppScope } from '@/stores/appScope';
import type { LayerViewStore } from '@/stores/maps/layerViewStore';

import { buildLineGeometry, buildPointGeometry } from '../builders/geometryBuilders';
import { buildFeature, TEST_ORIGIN } from '../builders/layerBuilders';
import { registerCleanup } from './cleanup';
import { createTestDevice } from './createTestDevice';
import { getAccountScope } from './getAccountScope';
import { waitForDownloads, waitForLoadedLayers } from './waitForState';

export const MAP_TITLE = 'Test site';
export const PACKAGE_EXTENT = computeExtentAround(TEST_ORIGIN, 1000);

/** Builds a point at an offset from `TEST_ORIGIN`. */
export function buildValve(objectId: number, eastM = objectId, northM = 0): Feature {
  const geometry = buildPointGeometry(eastM, northM);
  return buildFeature({ objectId, geometry, attributes: { ASSET: `V-${objectId}` } });
}

/** Builds valves with the ids 1 to `count`, 1 m apart. */
export function buildValves(count: number): Feature[] {
  return Array.from({ length: count }, (_, index) => buildValve(index + 1));
}

/** Builds a line through `[eastM, northM]` offsets from `TEST_ORIGIN`. */
export function buildMain(objectId: number, ...offsets: [number, number][]): Feature {
  const geometry = buildLineGeometry(...offsets);
  return buildFeature({ objectId, geometry, attributes: { ASSET: `M-${objectId}` } });
}

/** Returns the area that AR loads for a user who is `eastM` east of `TEST_ORIGIN`. */
export function buildNearbyExtent(eastM = 0): Extent {
  return computeNearbyExtent(translatePosition(TEST_ORIGIN, eastM, 0));
}

export function listObjectIds({ features }: Pick<LayerData, 'features'>): number[] {
  return features.map(({ objectId }) => objectId).sort((left, right) => left - right);
}

/** Publishes a map of `layers` and signs in, with the app's stores running without React. */
export async function createMapFixture(
  layers: LayerInput[] = [{ name: 'Valves', features: buildValves(3) }],
) {
  const device = await createTestDevice();
  const webMapId = device.portal.publishWebMap({ title: MAP_TITLE, layers });
  let app = await openAppScope(device.services);
  registerCleanup(() => app.close());
  await app.sessionStore.getState().signIn('');

  const getMaps = () => getAccountScope(app).maps;
  const getPackageState = () => getMaps().packageStore.getState();

  function openView(extent = buildNearbyExtent(), policy = NEARBY_POLICY): LayerViewStore {
    const view = getMaps().createLayerViewStore(webMapId, policy);
    view.getState().setExtent(extent);
    registerCleanup(view.getState().openView());
    return view;
  }

  /** Returns the newest package once no download is queued or running. */
  async function waitForPackage() {
    const packages = await waitForDownloads(getMaps().packageStore);
    return packages[packages.length - 1];
  }

  return {
    ...device,
    webMapId,
    getApp: () => app,
    getMaps,
    getPackageState,
    getToastMessage: () => app.feedbackStore.getState().toast?.message,
    listFeatureRequests: () => device.proxy.requestUrls.filter((url) => url.includes('/features')),
    openView,
    /** Opens a view and returns its layers once none is loading. */
    loadLayers: (extent?: Extent) => waitForLoadedLayers(openView(extent)),
    waitForPackage,
    async downloadPackage(extent = PACKAGE_EXTENT) {
      expect(await getPackageState().startDownload(webMapId, extent)).toBeNull();
      return waitForPackage();
    },
    /** Ends the app as the system does, without letting it finish any write, and starts it again. */
    async restartApp() {
      device.services.database.closeConnections();
      await app.close();
      app = await openAppScope(device.services);
    },
  };
}

export type MapFixture = Awaited<ReturnType<typeof createMapFixture>>;
