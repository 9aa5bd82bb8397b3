import { DEMO_WEB_MAP } from '@/domain/demo/demoMap';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { findNearestFeatures } from '@/domain/layers/nearestFeatures';
import { computeNearbyExtent, NEARBY_POLICY } from '@/domain/layers/viewPolicy';
import { TEST_ORIGIN } from '@/test/builders/layerBuilders';
import { registerCleanup } from '@/test/support/cleanup';
import { createTestDevice, openTestAppScope } from '@/test/support/createTestDevice';
import { getAccountScope } from '@/test/support/getAccountScope';
import { waitForLoadedLayers } from '@/test/support/waitForState';

import { createDemoAnchorStore, DEMO_FALLBACK_POSITION } from './demoAnchorStore';

async function openDemoView(position: LatLon) {
  const device = await createTestDevice();
  device.setAirplaneMode(true);
  const app = await openTestAppScope(device);
  await app.sessionStore.getState().startDemo();
  const { maps } = getAccountScope(app);
  const view = maps.createLayerViewStore(DEMO_WEB_MAP.id, NEARBY_POLICY);
  view.getState().setExtent(computeNearbyExtent(position));
  registerCleanup(view.getState().openView());
  return { maps, view, layers: await waitForLoadedLayers(view) };
}

it('has every layer complete offline and without a fix', async () => {
  const { layers } = await openDemoView(DEMO_FALLBACK_POSITION);

  const drawnLayers = layers.filter(
    ({ state, features }) => state.status === 'complete' && features.length > 0,
  );
  expect(drawnLayers).toHaveLength(DEMO_WEB_MAP.layers.length);
});

it('moves the street under the user at the first fix', async () => {
  const { maps, view } = await openDemoView(TEST_ORIGIN);

  maps.demoAnchorStore.getState().followUser(TEST_ORIGIN);

  const [nearest] = findNearestFeatures(await waitForLoadedLayers(view), TEST_ORIGIN, 1);
  expect(nearest.nearestPoint.distanceM).toBeLessThan(5);
});

it.each([
  ['stays while the user walks to its end', 120, 0],
  ['follows a user who has left it', 300, 300],
])('has a street that %s', (_title, userEastM, anchorEastM) => {
  const store = createDemoAnchorStore();
  store.getState().followUser(translatePosition(TEST_ORIGIN, 0, 0));

  store.getState().followUser(translatePosition(TEST_ORIGIN, userEastM, 0));

  expect(store.getState().anchor).toEqual(translatePosition(TEST_ORIGIN, anchorEastM, 0));
});
