import { getNetworkStateAsync } from 'expo-network';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('maps the network state %j to isOnline %p', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await connectivity.isOnline()).toBe(expected);
});
