import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { waitFor } from '@testing-library/react-native';

import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { TEST_ORIGIN } from '../builders/layerBuilders';
import { openAr, openMap, pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { buildMain, buildValve, MAP_TITLE } from '../support/mapFixture';
import type { TestDevice } from '../support/startTestDevice';
import { measureHeapBytes } from './walk/measureHeapBytes';
import { activeSubscriptions, trackSubscribe, trackTimers } from './walk/trackResources';

const mockEventHandlerMaps: Map<string, unknown[]>[] = [];

jest.mock('mitt', () => () => {
  const emitter = jest.requireActual('mitt')();
  mockEventHandlerMaps.push(emitter.all);
  return emitter;
});

jest.mock('zustand/vanilla', () => ({
  createStore(createState) {
    const store = jest.requireActual('zustand/vanilla').createStore(createState);
    store.subscribe = jest.requireActual('./walk/trackResources').trackSubscribe(store.subscribe);
    return store;
  },
}));

const WALK_LENGTH_M = 10_000;
const VISIT_LENGTH_M = 100;
const STEP_LENGTH_M = 25;
const ASSET_SPACING_M = 2;
/** Longer than a screen transition and a debounce. */
const SETTLE_DURATION_MS = 1500;
/** Caches fill during the first visits. */
const WARM_UP_LENGTH_M = 2000;
const MAX_HEAP_GROWTH_BYTES = 2_000_000;
const FULL_WALK_TIMEOUT_MS = 30 * 60_000;
const itInFullWalk = process.env.FAULT_WALK === 'full' ? it : it.skip;

async function waitForStableValue<Value>(readValue: () => Value): Promise<Value> {
  const value = readValue();
  await delay(SETTLE_DURATION_MS);
  return isDeepStrictEqual(readValue(), value) ? value : waitForStableValue(readValue);
}

function publishRoute({ portal }: TestDevice, lengthM: number): void {
  const offsetsM = Array.from(
    { length: lengthM / ASSET_SPACING_M },
    (_, index) => index * ASSET_SPACING_M,
  );
  const mains = offsetsM.map((eastM, index) =>
    buildMain(index + 1, [eastM, 3], [eastM + ASSET_SPACING_M, 3]),
  );
  const valves = offsetsM.map((eastM, index) => buildValve(index + 1, eastM, 3));
  const layers = [
    { name: 'Mains', features: mains },
    { name: 'Valves', features: valves },
  ];
  portal.publishWebMap({ title: MAP_TITLE, layers });
}

/** Opens Map Detail of a route that runs `lengthM` east from `TEST_ORIGIN`. */
async function openRoute(lengthM: number) {
  const device = await createTestDevice();
  const { camera, gl, location, motion, network, system } = device.services;
  const pendingTimers = trackTimers();
  network.watchConnectivity = trackSubscribe(network.watchConnectivity);
  system.watchForeground = trackSubscribe(system.watchForeground);
  system.interceptBackButton = trackSubscribe(system.interceptBackButton);
  publishRoute(device, lengthM);
  await renderSignedInApp(device);
  await openMap(MAP_TITLE);

  function countResources() {
    return {
      glResourceCount: gl.getLiveResourceCount(),
      glViewCount: gl.viewCount,
      cameraPreviewCount: camera.previewCount,
      wakeLockCount: system.wakeLockCount,
      sensorSubscriptionCount: location.getSubscriberCount() + motion.getSubscriberCount(),
      subscriptionCount: activeSubscriptions.size,
      eventHandlerCount: mockEventHandlerMaps.flatMap((map) => [...map.values()].flat()).length,
      timerCount: pendingTimers.size,
    };
  }
  return { device, countResources: () => waitForStableValue(countResources) };
}

async function moveUser({ services }: TestDevice, eastM: number): Promise<void> {
  const position = translatePosition(TEST_ORIGIN, eastM, 0);
  services.location.setPosition(position);
  await waitFor(() => {
    expect(Math.abs(services.gl.getFrame().getOffsetFromEye(position).eastM)).toBeLessThan(1);
    expect(services.gl.getLayer('Mains').segmentCount).toBeGreaterThan(0);
    expect(services.gl.getLayer('Valves').pointCount).toBeGreaterThan(0);
  });
}

/** Enters AR, walks `VISIT_LENGTH_M` and leaves AR, until the user reaches `endM`. */
async function walkRoute(device: TestDevice, startM: number, endM: number): Promise<void> {
  for (let visitStartM = startM; visitStartM < endM; visitStartM += VISIT_LENGTH_M) {
    await openAr();
    for (let offsetM = STEP_LENGTH_M; offsetM <= VISIT_LENGTH_M; offsetM += STEP_LENGTH_M) {
      await moveUser(device, visitStartM + offsetM);
    }
    await pressButton('Back');
  }
}

it('holds as many GL resources, timers and subscriptions after four AR visits as after one', async () => {
  const { device, countResources } = await openRoute(4 * VISIT_LENGTH_M);
  await walkRoute(device, 0, VISIT_LENGTH_M);
  const initialCounts = await countResources();

  await walkRoute(device, VISIT_LENGTH_M, 4 * VISIT_LENGTH_M);

  expect(await countResources()).toEqual({ ...initialCounts, glResourceCount: 0 });
});

itInFullWalk(
  'keeps the heap and every resource count flat over 10 km and 100 AR visits',
  async () => {
    const { device, countResources } = await openRoute(WALK_LENGTH_M);
    await walkRoute(device, 0, WARM_UP_LENGTH_M);
    const initialCounts = await countResources();
    const initialHeapBytes = measureHeapBytes(device);

    await walkRoute(device, WARM_UP_LENGTH_M, WALK_LENGTH_M);

    expect(await countResources()).toEqual({ ...initialCounts, glResourceCount: 0 });
    expect(measureHeapBytes(device) - initialHeapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
  },
  FULL_WALK_TIMEOUT_MS,
);
