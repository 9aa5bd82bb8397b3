import type { NetworkService } from '@/services/network/networkService';

import { createEmitter } from './emitter';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isOnline: async () => isConnected,
    watchConnectivity: changes.subscribe,
    setOnline(isOnline) {
      if (isOnline === isConnected) return;
      isConnected = isOnline;
      changes.emit(isOnline);
    },
  };
}
