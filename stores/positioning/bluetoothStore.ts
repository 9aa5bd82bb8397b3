import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothState } from '@/services/receiver/receiverTransport';

import type { AppResources } from '../resources';
import { createSubscriptionSwitch } from './subscriptionSwitch';

interface BluetoothStoreState {
  bluetoothState: BluetoothState;
  /**
   * Follows the radio from now on, whenever the permission is granted. It is called on demand,
   * because iOS shows an alert when an app starts to use Bluetooth while the radio is off.
   */
  startWatching(): void;
}

export type BluetoothStore = StoreApi<BluetoothStoreState>;

export function createBluetoothStore({
  services,
  deviceStore,
  signal,
}: AppResources): BluetoothStore {
  let isNeeded = false;
  const store = createStore<BluetoothStoreState>(() => ({
    bluetoothState: 'unknown',
    startWatching() {
      isNeeded = true;
      updateSubscription();
    },
  }));

  const setWatching = createSubscriptionSwitch(() => {
    const unsubscribe = services.receiverTransport.watchBluetoothState((bluetoothState) =>
      store.setState({ bluetoothState }),
    );
    return () => {
      unsubscribe();
      store.setState({ bluetoothState: 'unknown' });
    };
  });

  function updateSubscription(): void {
    const isPermitted = deviceStore.getState().permissions.bluetooth === 'granted';
    setWatching(isNeeded && isPermitted && !signal.aborted);
  }

  deviceStore.subscribe(updateSubscription);
  signal.addEventListener('abort', updateSubscription);
  return store;
}
