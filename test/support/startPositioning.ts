import type { AppScope } from '@/stores/appScope';

import { FAKE_RECEIVER } from '../fakes/fakeReceiver';
import { registerCleanup } from './cleanup';
import { createTestDevice, openTestAppScope } from './createTestDevice';

/** Starts the app's stores on a test device, with Jest's fake timers in control of every clock. */
export async function startPositioning() {
  const device = await createTestDevice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  registerCleanup(() => jest.useRealTimers());
  const app = await openTestAppScope(device);
  return { ...device.services, ...app.positioning, device, app };
}

export async function connectFakeReceiver(app: AppScope): Promise<void> {
  app.positioning.connectionStore.getState().connectReceiver(FAKE_RECEIVER);
  await jest.advanceTimersByTimeAsync(500);
}

export function getToastMessage(app: AppScope): string | undefined {
  return app.feedbackStore.getState().toast?.message;
}
