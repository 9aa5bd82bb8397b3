import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { getBluetoothPermission, requestBluetoothPermission } from './bluetoothPermissionAdapter';

let mockUserDefaults: Record<string, unknown>;
let mockStates: string[];

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {
    get: (key: string) => mockUserDefaults[key],
    set: (values: object) => Object.assign(mockUserDefaults, values),
  },
}));

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(() => ({
    onStateChange(listener: (state: string) => void) {
      mockStates.forEach((state) => setTimeout(listener, 0, state));
      return { remove: jest.fn() };
    },
  })),
}));

afterEach(() => jest.restoreAllMocks().clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockUserDefaults = {};
    mockStates = ['Unknown', 'Unauthorized'];
  });

  it('reads the status without creating the manager, which would show the prompt', async () => {
    expect(await getBluetoothPermission()).toBe('undetermined');
    expect(BleManager).not.toHaveBeenCalled();
  });

  it('waits for the answer to the prompt', async () => {
    expect(await requestBluetoothPermission()).toBe('denied');
  });

  it('is granted while the radio is off', async () => {
    mockStates = ['PoweredOff'];

    expect(await requestBluetoothPermission()).toBe('granted');
  });

  it('notices that a denied permission was granted in the system settings', async () => {
    await requestBluetoothPermission();

    mockStates = ['PoweredOn'];

    expect(await getBluetoothPermission()).toBe('granted');
  });
});

describe('on Android', () => {
  function simulateAndroid(apiLevel: number, isGranted: boolean) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn());
  }

  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']],
  ])('requests the permissions of API level %d', async (apiLevel, names) => {
    const requestMultiple = simulateAndroid(apiLevel, true);

    await requestBluetoothPermission();

    expect(requestMultiple).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
  });

  it('stays denied after a refusal, so that the app can offer the settings', async () => {
    simulateAndroid(34, false);

    await requestBluetoothPermission();

    expect(await getBluetoothPermission()).toBe('denied');
  });
});
