import type { NetworkService } from '@/services/network/networkService';
import type { PermissionService } from '@/services/permissions/permissionService';
import type { SecureStorage } from '@/services/secureStorage/secureStorage';
import { createExpoSystem } from '@/services/system/expoSystemAdapter';
import type { SystemService } from '@/services/system/systemService';

import type { SimulatorStore } from '../simulator/simulatorStore';

export function createSecureStorageStandIn(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
}

export function createNetworkStandIn(simulator: SimulatorStore): NetworkService {
  return {
    isOnline: async () => simulator.getState().isOnline,
    watchConnectivity: (onChange) =>
      simulator.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) onChange(isOnline);
      }),
  };
}

/** The simulated user accepts every prompt, and allows everything in the system settings. */
export function createPermissionStandIn(simulator: SimulatorStore): PermissionService {
  return {
    getStatus: async (name) => simulator.getState().permissions[name],
    async requestPermission(name) {
      simulator.setState(({ permissions }) => ({
        permissions: { ...permissions, [name]: 'granted' },
      }));
      return 'granted';
    },
    async openSettings() {
      simulator.setState({
        permissions: { camera: 'granted', location: 'granted', bluetooth: 'granted' },
      });
    },
  };
}

export function createSystemStandIn(simulator: SimulatorStore): SystemService {
  return {
    ...createExpoSystem(),
    interceptBackButton(onPress) {
      function handleKey({ key }: KeyboardEvent): void {
        if (key === 'Escape') onPress();
      }
      addEventListener('keydown', handleKey);
      return () => removeEventListener('keydown', handleKey);
    },
    // On a phone, permissions change in the system settings and the app then returns to the front.
    watchForeground: (onChange) =>
      simulator.subscribe(({ permissions }, previous) => {
        if (permissions !== previous.permissions) onChange(true);
      }),
  };
}
