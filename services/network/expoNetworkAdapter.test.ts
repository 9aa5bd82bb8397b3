import { getNetworkStateAsync } from 'expo-network';

import { createExpoNetwork } from './expoNetworkAdapter';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reads the network state %j as online: %p', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createExpoNetwork().isOnline()).toBe(expected);
});
