import createLimiter from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_ANTENNA_HEIGHT_M, type GnssDevice } from '@/domain/positioning/gnssDevice';
import { createReceiverRepository } from '@/repositories/receiverRepository';

import type { AppResources } from '../resources';

export type ReceiverIdentity = Pick<GnssDevice, 'id' | 'name'>;

/** Each action applies once it is stored, and resolves to false after it has shown a failure. */
export interface SavedReceiverState {
  receivers: GnssDevice[];
  /** Saves the receiver as the preferred one, with the current time. */
  recordConnection(receiver: ReceiverIdentity): Promise<boolean>;
  updateReceiver(receiverId: string, changes: Partial<GnssDevice>): Promise<boolean>;
  deleteReceiver(receiverId: string): Promise<boolean>;
}

export type SavedReceiverStore = StoreApi<SavedReceiverState>;

export async function createSavedReceiverStore(app: AppResources): Promise<SavedReceiverStore> {
  const repository = createReceiverRepository(app.deviceDatabase);
  const receivers = await repository.listReceivers();
  // A change reads the stored receiver first, so two at once would overwrite each other.
  const enqueue = createLimiter(1);

  return createStore<SavedReceiverState>((set, get) => {
    function findReceiver(receiverId: string): GnssDevice | undefined {
      return get().receivers.find(({ id }) => id === receiverId);
    }

    async function runWrite(write: () => Promise<void>): Promise<boolean> {
      try {
        await write();
        set({ receivers: await repository.listReceivers() });
        return true;
      } catch (error) {
        if (!app.signal.aborted) app.feedbackStore.getState().showError(error);
        return false;
      }
    }

    return {
      receivers,
      recordConnection: ({ id, name }) =>
        enqueue(runWrite, () =>
          repository.saveReceiver({
            antennaHeightM: DEFAULT_ANTENNA_HEIGHT_M,
            datumOffset: null,
            ...findReceiver(id),
            id,
            name,
            isPreferred: true,
            lastConnected: new Date(app.services.clock.getTimeMs()).toISOString(),
          }),
        ),
      updateReceiver: (receiverId, changes) =>
        enqueue(runWrite, async () => {
          const receiver = findReceiver(receiverId);
          if (receiver) await repository.saveReceiver({ ...receiver, ...changes });
        }),
      deleteReceiver: (receiverId) =>
        enqueue(runWrite, () => repository.deleteReceiver(receiverId)),
    };
  });
}
