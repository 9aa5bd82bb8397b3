import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/lib/i18n/i18n';
import type { CloseReason } from '@/services/receiver/receiverTransport';
import type { Unsubscribe } from '@/services/subscription';

import type { AppResources } from '../resources';
import type { BluetoothStore } from './bluetoothStore';
import { maintainConnection } from './maintainConnection';
import type { ReceiverIdentity, SavedReceiverStore } from './savedReceiverStore';

export interface Connection {
  receiver: ReceiverIdentity;
  /** `connecting` is one attempt that the user asked for. `reconnecting` never gives up. */
  status: 'connecting' | 'reconnecting' | 'connected';
}

export interface ConnectionState {
  connection: Connection | null;
  connectReceiver(receiver: ReceiverIdentity): void;
  /** Also stops the receiver from connecting by itself. */
  disconnectReceiver(): void;
}

export type ConnectionStore = StoreApi<ConnectionState>;

interface ConnectionDependencies {
  bluetoothStore: BluetoothStore;
  savedReceiverStore: SavedReceiverStore;
  onData(bytes: Uint8Array): void;
}

/** Keeps the preferred receiver connected, whichever screen is open. */
export function createConnectionStore(
  { services, deviceStore, feedbackStore, signal }: AppResources,
  { bluetoothStore, savedReceiverStore, onData }: ConnectionDependencies,
): ConnectionStore {
  const { recordConnection, updateReceiver } = savedReceiverStore.getState();
  let closeConnection: Unsubscribe | undefined;

  const store = createStore<ConnectionState>((_set, get) => ({
    connection: null,
    connectReceiver: (receiver) => replaceConnection({ receiver, status: 'connecting' }),
    disconnectReceiver() {
      const { connection } = get();
      if (connection) void updateReceiver(connection.receiver.id, { isPreferred: false });
      replaceConnection(null);
    },
  }));

  function resumePreferredReceiver(): void {
    const receiver = savedReceiverStore.getState().receivers.find(({ isPreferred }) => isPreferred);
    replaceConnection(receiver ? { receiver, status: 'reconnecting' } : null);
  }

  function handleClose(receiver: ReceiverIdentity, reason: CloseReason): void {
    if (store.getState().connection?.status !== 'connecting') {
      store.setState({ connection: { receiver, status: 'reconnecting' } });
      return;
    }
    const message = i18n.t(`positioning.connectionFailure.${reason}`, { name: receiver.name });
    feedbackStore.getState().showToast({ message, tone: 'error' });
    resumePreferredReceiver();
  }

  function replaceConnection(connection: Connection | null): void {
    closeConnection?.();
    closeConnection = undefined;
    store.setState({ connection });
    if (!connection) return;

    const { bluetoothState, startWatching } = bluetoothStore.getState();
    startWatching();
    if (bluetoothState !== 'on' || !deviceStore.getState().isForeground) return;
    const { receiver } = connection;
    closeConnection = maintainConnection(services.receiverTransport, receiver.id, {
      onOpen() {
        store.setState({ connection: { receiver, status: 'connected' } });
        void recordConnection(receiver);
      },
      onData,
      onClose: (reason) => handleClose(receiver, reason),
    });
  }

  /** Tries again at once when that is possible, and otherwise stops trying. */
  function restartConnection(): void {
    const { connection } = store.getState();
    if (connection) replaceConnection({ ...connection, status: 'reconnecting' });
  }

  bluetoothStore.subscribe(({ bluetoothState }, previous) => {
    if (bluetoothState !== previous.bluetoothState) restartConnection();
  });
  deviceStore.subscribe(({ isForeground }, previous) => {
    const isConnected = store.getState().connection?.status === 'connected';
    if (isForeground !== previous.isForeground && !isConnected) restartConnection();
  });
  signal.addEventListener('abort', () => replaceConnection(null));
  resumePreferredReceiver();
  return store;
}
