import { createStore } from 'zustand/vanilla';

import type {
  BluetoothState,
  ConnectionListener,
  DiscoveredReceiver,
  ReceiverTransport,
} from '@/services/receiver/receiverTransport';
import type { Unsubscribe } from '@/services/subscription';

import {
  buildEpoch,
  encodeAscii,
  splitIntoChunks,
  type EpochValues,
} from '../builders/nmeaBuilders';
import { createPeriodicSource } from './periodicSource';

export const FAKE_RECEIVER: DiscoveredReceiver = { id: 'rover', name: 'Rover 4F21', rssiDbm: -54 };
/** A Bluetooth device in range that is not a receiver. */
export const FAKE_BEACON: DiscoveredReceiver = {
  id: 'beacon',
  name: 'Tool tag 7A10',
  rssiDbm: -86,
};

export interface FakeReceiverTransport extends ReceiverTransport {
  setBluetoothState(state: BluetoothState): void;
  /** Switching off drops the connection, and no device advertises. */
  setPowered(isPowered: boolean): void;
  /** A silent receiver stays connected and sends nothing. */
  setSilent(isSilent: boolean): void;
  /** Changes the given values from the next epoch on. */
  setEpoch(changes: Partial<EpochValues>): void;
  getConnectionCount(): number;
  getAttemptCount(): number;
  getScanCount(): number;
}

const EPOCH_INTERVAL_MS = 100;
const ADVERTISING_INTERVAL_MS = 500;
const CONNECTION_DELAY_MS = 20;
/** The payload of one notification at the default MTU. */
const FRAGMENT_BYTE_COUNT = 20;

function sendFragments(text: string, listener: ConnectionListener): void {
  splitIntoChunks(encodeAscii(text), FRAGMENT_BYTE_COUNT).forEach((bytes) =>
    listener.onData(bytes),
  );
}

/** A receiver that sends an RTK fix at `TEST_ORIGIN`, good to 0.02 m, ten times a second. */
export function createFakeReceiverTransport(): FakeReceiverTransport {
  const switches = createStore(() => ({
    bluetoothState: 'on' as BluetoothState,
    isPowered: true,
    isSilent: false,
  }));
  const epochValues: Partial<EpochValues> = {};
  let attemptCount = 0;

  function isReachable(): boolean {
    return switches.getState().isPowered && switches.getState().bluetoothState === 'on';
  }

  const epochs = createPeriodicSource(
    () => (switches.getState().isSilent ? '' : buildEpoch({ ...epochValues, timeMs: Date.now() })),
    EPOCH_INTERVAL_MS,
  );
  const advertisements = createPeriodicSource(
    () => (isReachable() ? [FAKE_RECEIVER, FAKE_BEACON] : []),
    ADVERTISING_INTERVAL_MS,
  );

  function openConnection(receiverId: string, listener: ConnectionListener): Unsubscribe {
    attemptCount++;
    const subscriptions: Unsubscribe[] = [];
    const timer = setTimeout(() => {
      if (!isReachable()) return listener.onClose('unreachable');
      if (receiverId !== FAKE_RECEIVER.id) return listener.onClose('noSerialService');
      listener.onOpen();
      subscriptions.push(
        epochs.subscribe((text) => sendFragments(text, listener)),
        switches.subscribe(() => {
          if (isReachable()) return;
          closeConnection();
          listener.onClose('unreachable');
        }),
      );
    }, CONNECTION_DELAY_MS);

    function closeConnection(): void {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
    return closeConnection;
  }

  return {
    openConnection,
    watchBluetoothState(onChange) {
      // The library reports the current state asynchronously too.
      void Promise.resolve().then(() => onChange(switches.getState().bluetoothState));
      return switches.subscribe(({ bluetoothState }, previous) => {
        if (bluetoothState !== previous.bluetoothState) onChange(bluetoothState);
      });
    },
    scanReceivers: (onFound) =>
      advertisements.subscribe((receivers) => receivers.forEach((receiver) => onFound(receiver))),
    setBluetoothState: (bluetoothState) => switches.setState({ bluetoothState }),
    setPowered: (isPowered) => switches.setState({ isPowered }),
    setSilent: (isSilent) => switches.setState({ isSilent }),
    setEpoch: (changes) => void Object.assign(epochValues, changes),
    getConnectionCount: epochs.getSubscriberCount,
    getAttemptCount: () => attemptCount,
    getScanCount: advertisements.getSubscriberCount,
  };
}
