import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ReceiverStatus } from '@/domain/positioning/receiverFeed';
import type { BluetoothState } from '@/services/receiver/receiverTransport';
import type { ConnectionState } from '@/stores/positioning/connectionStore';
import type { ReceiverIdentity, SavedReceiverState } from '@/stores/positioning/savedReceiverStore';

import { useAppScope } from './useAppScope';
import { useFeedback } from './useFeedback';

/** Stays `unknown` until the Bluetooth permission is granted. */
export function useBluetoothState(): BluetoothState {
  const { bluetoothState, startWatching } = useStore(useAppScope().positioning.bluetoothStore);
  useEffect(startWatching, [startWatching]);
  return bluetoothState;
}

export function useReceiverConnection(): ConnectionState {
  return useStore(useAppScope().positioning.connectionStore);
}

export function useSavedReceivers(): SavedReceiverState {
  return useStore(useAppScope().positioning.savedReceiverStore);
}

/** Returns null unless a receiver is connected. A screen that is not `isVisible` gets no updates. */
export function useReceiverStatus(isVisible: boolean): ReceiverStatus | null {
  const { receiverStatusStore } = useAppScope().positioning;
  return useStore(receiverStatusStore, (status) => (isVisible ? status : null));
}

/** Returns a function that asks for confirmation, then disconnects and deletes a receiver. */
export function useForgetReceiver(): (receiver: ReceiverIdentity) => Promise<void> {
  const { t } = useTranslation();
  const { connectionStore, savedReceiverStore } = useAppScope().positioning;
  const { requestConfirmation } = useFeedback();

  return async ({ id, name }) => {
    const isConfirmed = await requestConfirmation({
      title: t('positioning.receivers.forgetTitle', { name }),
      message: t('positioning.receivers.forgetMessage'),
      confirmLabel: t('positioning.receivers.forget'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { connection, disconnectReceiver } = connectionStore.getState();
    if (connection?.receiver.id === id) disconnectReceiver();
    await savedReceiverStore.getState().deleteReceiver(id);
  };
}
