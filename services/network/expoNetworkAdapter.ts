import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkService } from './networkService';

/**
 * Either flag is enough. An Enterprise portal can be on a network without internet access, and
 * Android reports a transport that the library does not know, such as USB, as not connected.
 */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false || state.isInternetReachable === true;
}

async function isOnline(): Promise<boolean> {
  return isConnected(await getNetworkStateAsync());
}

export function createExpoNetwork(): NetworkService {
  return {
    isOnline,
    watchConnectivity(onChange) {
      const subscriptions = [
        addNetworkStateListener((state) => onChange(isConnected(state))),
        // Android hides the network from a background app, and the library misses its return.
        AppState.addEventListener('change', async (state) => {
          if (state === 'active') onChange(await isOnline());
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
