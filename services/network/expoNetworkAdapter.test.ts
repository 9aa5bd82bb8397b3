import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { createExpoNetwork } from './expoNetworkAdapter';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: true }, true],
  [{}, true],
])('reads the network state %j as online: %p', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createExpoNetwork().isOnline()).toBe(expected);
});

it('reads the state again when the app returns to the foreground', async () => {
  const onChange = jest.fn();
  createExpoNetwork().watchConnectivity(onChange);
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  await reportAppState('active');

  expect(onChange).toHaveBeenCalledWith(true);
});
