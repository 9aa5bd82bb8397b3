import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName, PermissionStatus } from '@/services/permissions/permissionService';
import type { Services } from '@/services/services';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  hasCamera: boolean;
  /** Whether the device has both a camera and motion sensors. */
  isArSupported: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  requestPermission(name: PermissionName): Promise<void>;
}

export type DeviceStore = StoreApi<DeviceState>;

async function readPermissions({ permissions }: Services): Promise<DeviceState['permissions']> {
  const [camera, location, bluetooth] = await Promise.all([
    permissions.getStatus('camera'),
    permissions.getStatus('location'),
    permissions.getStatus('bluetooth'),
  ]);
  return { camera, location, bluetooth };
}

/** Mirrors connectivity, foreground state, capabilities and permissions until `signal` aborts. */
export async function createDeviceStore(
  services: Services,
  signal: AbortSignal,
): Promise<DeviceStore> {
  const [hasCamera, hasMotionSensors, permissions] = await Promise.all([
    services.camera.isAvailable(),
    services.motion.isAvailable(),
    readPermissions(services),
  ]);
  const isOnline = await services.network.isOnline();
  const store = createStore<DeviceState>((set) => ({
    isOnline,
    isForeground: true,
    hasCamera,
    isArSupported: hasCamera && hasMotionSensors,
    permissions,
    async requestPermission(name) {
      const status = await services.permissions.requestPermission(name);
      // Android's Bluetooth prompt also asks for location, so every status is read again.
      set({ permissions: { ...(await readPermissions(services)), [name]: status } });
    },
  }));

  const subscriptions = [
    services.network.watchConnectivity((isConnected) => store.setState({ isOnline: isConnected })),
    services.system.watchForeground(async (isForeground) => {
      store.setState({ isForeground });
      // The user may be returning from the system settings.
      if (isForeground) store.setState({ permissions: await readPermissions(services) });
    }),
  ];
  subscriptions.forEach((unsubscribe) => signal.addEventListener('abort', unsubscribe));
  return store;
}
