import type { Unsubscribe } from '../subscription';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface DiscoveredReceiver {
  id: string;
  name: string;
  rssiDbm: number | null;
}

/** `noSerialService`: the device answered, but has no characteristic that could carry NMEA. */
export type CloseReason = 'unreachable' | 'noSerialService';

export interface ConnectionListener {
  onOpen(): void;
  /** A fragment of the receiver's output, of any size. */
  onData(bytes: Uint8Array): void;
  /** The attempt failed or the connection dropped. It is the last call. */
  onClose(reason: CloseReason): void;
}

/** Every method needs the Bluetooth permission. Without it, iOS shows its prompt. */
export interface ReceiverTransport {
  /** Reports the current state, then each change. */
  watchBluetoothState(onChange: (state: BluetoothState) => void): Unsubscribe;
  /** Reports every advertisement of every named device in range. An error ends the scan. */
  scanReceivers(onFound: (receiver: DiscoveredReceiver) => void, onError: () => void): Unsubscribe;
  /** Calls `listener` asynchronously. Unsubscribing cancels or disconnects, without `onClose`. */
  openConnection(receiverId: string, listener: ConnectionListener): Unsubscribe;
}
