import { openAppScope, type AppScope } from '@/stores/appScope';

import { registerCleanup } from './cleanup';
import { startTestDevice, type TestDevice } from './startTestDevice';

/** Starts a test device that is closed after the current test. */
export async function createTestDevice(): Promise<TestDevice> {
  const device = await startTestDevice();
  registerCleanup(device.close);
  return device;
}

/** Starts the app's stores without React. They are closed after the current test. */
export async function openTestAppScope(device: TestDevice): Promise<AppScope> {
  const app = await openAppScope(device.services);
  registerCleanup(app.close);
  return app;
}
