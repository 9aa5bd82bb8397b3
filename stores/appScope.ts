import { DEVICE_MIGRATIONS } from '@/lib/database/migrations';
import { openDatabase } from '@/lib/database/openDatabase';
import { createSettingsRepository } from '@/repositories/settingsRepository';
import type { Services } from '@/services/services';

import { createDeviceStore } from './deviceStore';
import { createFeedbackStore } from './feedbackStore';
import { createPositioningScope, type PositioningScope } from './positioning/positioningScope';
import type { AppResources } from './resources';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createSettingsStore } from './settingsStore';

export interface AppScope extends AppResources {
  positioning: PositioningScope;
  sessionStore: SessionStore;
  /** Stops every store and closes the databases. The stored session is kept. */
  close(): Promise<void>;
}

/** Opens the device database, creates the app's stores and restores the stored session. */
export async function openAppScope(services: Services): Promise<AppScope> {
  const deviceDatabase = await openDatabase(services.database, 'device.db', DEVICE_MIGRATIONS);
  const controller = new AbortController();
  const { signal } = controller;

  async function releaseResources(): Promise<void> {
    controller.abort();
    await deviceDatabase.close();
  }

  try {
    const feedbackStore = createFeedbackStore();
    const [deviceStore, settingsStore] = await Promise.all([
      createDeviceStore(services, signal),
      createSettingsStore(
        createSettingsRepository(deviceDatabase),
        services.system.locale,
        feedbackStore.getState().showError,
      ),
    ]);
    const app = { services, deviceDatabase, deviceStore, feedbackStore, settingsStore, signal };
    const positioning = await createPositioningScope(app);
    const sessionStore = createSessionStore(app);
    await sessionStore.getState().restoreSession();

    async function close(): Promise<void> {
      await sessionStore.getState().closeSession();
      await releaseResources();
    }
    return { ...app, positioning, sessionStore, close };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
