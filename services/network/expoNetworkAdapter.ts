import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from './networkService';

/** Ignores `isInternetReachable`: an Enterprise portal can be on a network without internet access. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createExpoNetwork(): NetworkService {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    watchConnectivity(onChange) {
      const subscription = addNetworkStateListener((state) => onChange(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
