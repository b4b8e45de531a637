import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivitySubscription } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes our own API and no third party', () => {
  createConnectivitySubscription('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/reachability',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [null, true],
  [false, false],
])('a reachability of %s counts as online: %s', (isInternetReachable, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivitySubscription('https://api.example.com')(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0]({ isConnected: true, isInternetReachable } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
