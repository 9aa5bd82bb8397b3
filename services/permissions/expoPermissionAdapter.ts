import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

import {
  getBluetoothPermission,
  requestBluetoothPermission,
} from '../receiver/bluetoothPermissionAdapter';
import type { PermissionName, PermissionService, PermissionStatus } from './permissionService';

function convertResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  // Android reports an expired "Only this time" grant as denied, but can show the prompt again.
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertLocationResponse(response: LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'approximate' : convertResponse(response);
}

type StatusFunctions = Record<PermissionName, () => Promise<PermissionStatus>>;

const STATUS_READERS: StatusFunctions = {
  camera: async () => convertResponse(await Camera.getCameraPermissionsAsync()),
  location: async () => convertLocationResponse(await getForegroundPermissionsAsync()),
  bluetooth: getBluetoothPermission,
};

const PERMISSION_REQUESTS: StatusFunctions = {
  camera: async () => convertResponse(await Camera.requestCameraPermissionsAsync()),
  location: async () => convertLocationResponse(await requestForegroundPermissionsAsync()),
  bluetooth: requestBluetoothPermission,
};

export function createExpoPermissions(): PermissionService {
  return {
    getStatus: (name) => STATUS_READERS[name](),
    async requestPermission(name) {
      const status = await PERMISSION_REQUESTS[name]();
      return status === 'undetermined' ? 'denied' : status;
    },
    openSettings,
  };
}
