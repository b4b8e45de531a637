import NetInfo from '@react-native-community/netinfo';

import type { Subscribe } from '../subscription';

export function createConnectivitySubscription(apiUrl: string): Subscribe<boolean> {
  // The default probe asks Google. Configuring drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/reachability`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
  return (listener) =>
    NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
}
