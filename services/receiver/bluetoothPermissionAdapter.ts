import { PermissionsAndroid, Platform, Settings, type Permission } from 'react-native';

import type { PermissionStatus } from '../permissions/permissionService';
import { watchBluetoothState } from './bleManagerAdapter';

/** In the user defaults, which iOS deletes together with the permission when the app is removed. */
const IOS_STATUS_KEY = 'bluetoothPermissionStatus';
const ANDROID_12_API_LEVEL = 31;

/** Android's check cannot tell a refused permission from one that was never requested. */
let hasRequestedOnAndroid = false;

function listAndroidPermissions(): Permission[] {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for precise location that does not include the approximate one.
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]
    : [ACCESS_FINE_LOCATION];
}

async function getAndroidPermission(): Promise<PermissionStatus> {
  const checks = listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission));
  if ((await Promise.all(checks)).every(Boolean)) return 'granted';
  return hasRequestedOnAndroid ? 'denied' : 'undetermined';
}

/** The state stays unknown until the user has answered the prompt, which iOS shows only once. */
function requestIosPermission(): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    const unsubscribe = watchBluetoothState((state) => {
      if (state === 'unknown') return;
      const status = state === 'unauthorized' ? 'denied' : 'granted';
      unsubscribe();
      Settings.set({ [IOS_STATUS_KEY]: status });
      resolve(status);
    });
  });
}

/**
 * The library cannot read the iOS permission without requesting it, so the last answer is stored.
 * A permission that is withdrawn later appears as the transport's `unauthorized` state.
 */
async function getIosPermission(): Promise<PermissionStatus> {
  const storedStatus: unknown = Settings.get(IOS_STATUS_KEY);
  if (storedStatus === 'denied') return requestIosPermission();
  return storedStatus === 'granted' ? 'granted' : 'undetermined';
}

/** Never shows the permission prompt. */
export function getBluetoothPermission(): Promise<PermissionStatus> {
  return Platform.OS === 'ios' ? getIosPermission() : getAndroidPermission();
}

export async function requestBluetoothPermission(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') return requestIosPermission();
  await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  hasRequestedOnAndroid = true;
  return getAndroidPermission();
}
