import { BleManager, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '../subscription';
import type { BluetoothState } from './receiverTransport';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

/** The constructor returns one shared instance. On iOS, creating it shows the permission prompt. */
export function getBleManager(): BleManager {
  return new BleManager();
}

export function watchBluetoothState(onChange: (state: BluetoothState) => void): Unsubscribe {
  const subscription = getBleManager().onStateChange(
    (state) => onChange(BLUETOOTH_STATES[state]),
    true,
  );
  return () => subscription.remove();
}
