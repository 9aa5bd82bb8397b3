import { applyDatumOffset, type GnssDevice } from '@/domain/positioning/gnssDevice';
import type { TimedFix } from '@/domain/positioning/positionFix';
import {
  createReceiverFeed,
  type ReceiverFeed,
  type ReceiverStatus,
} from '@/domain/positioning/receiverFeed';

import type { AppResources } from '../resources';
import { createBluetoothStore, type BluetoothStore } from './bluetoothStore';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createSavedReceiverStore, type SavedReceiverStore } from './savedReceiverStore';

/** The external receiver as a source of positions. */
export interface ReceiverSource {
  bluetoothStore: BluetoothStore;
  connectionStore: ConnectionStore;
  savedReceiverStore: SavedReceiverStore;
  /** Returns the fix in the map's datum. It allocates only when the fix or the datum changed. */
  getCurrentFix(nowMs: number): TimedFix | null;
  /** Returns null unless a receiver is connected. */
  getStatus(nowMs: number): ReceiverStatus | null;
  getConnectedReceiver(): GnssDevice | undefined;
  /** Sets the function that is called after each fragment of output has been parsed. */
  setDataListener(listener: () => void): void;
}

/** On resuming, the system first delivers the output that it queued while the app was suspended. */
const BACKLOG_DURATION_MS = 300;

export async function createReceiverSource(app: AppResources): Promise<ReceiverSource> {
  const { clock } = app.services;
  const savedReceiverStore = await createSavedReceiverStore(app);
  const bluetoothStore = createBluetoothStore(app);
  const connectionStore = createConnectionStore(app, {
    bluetoothStore,
    savedReceiverStore,
    onData: parseData,
  });
  let feed: ReceiverFeed | null = null;
  let receiver: GnssDevice | undefined;
  let conversion: { input: TimedFix; output: TimedFix } | null = null;
  let resumedAtMs = -Infinity;
  let dataListener: (() => void) | undefined;

  function parseData(bytes: Uint8Array): void {
    const nowMs = clock.getMonotonicMs();
    if (!feed || nowMs - resumedAtMs < BACKLOG_DURATION_MS) return;
    feed.addChunk(bytes, nowMs);
    dataListener?.();
  }

  /** The monotonic clock stops while the phone sleeps, so no fix is kept through the background. */
  function updateFeed(): void {
    const { connection } = connectionStore.getState();
    const isReading = connection?.status === 'connected' && app.deviceStore.getState().isForeground;
    feed = isReading
      ? (feed ?? createReceiverFeed(clock.getMonotonicMs(), clock.getTimeMs()))
      : null;
    receiver = savedReceiverStore
      .getState()
      .receivers.find(({ id }) => id === connection?.receiver.id);
    conversion = null;
  }

  function getCurrentFix(nowMs: number): TimedFix | null {
    const input = feed?.getCurrentFix(nowMs);
    if (!input) return null;
    if (conversion?.input !== input) {
      const fix = applyDatumOffset(input.fix, receiver?.datumOffset ?? null);
      conversion = { input, output: { ...input, fix } };
    }
    return conversion.output;
  }

  connectionStore.subscribe(updateFeed);
  savedReceiverStore.subscribe(updateFeed);
  app.deviceStore.subscribe(({ isForeground }, previous) => {
    if (isForeground && !previous.isForeground) resumedAtMs = clock.getMonotonicMs();
    updateFeed();
  });

  return {
    bluetoothStore,
    connectionStore,
    savedReceiverStore,
    getCurrentFix,
    getStatus: (nowMs) => feed?.getStatus(nowMs) ?? null,
    getConnectedReceiver: () => receiver,
    setDataListener: (listener) => void (dataListener = listener),
  };
}
