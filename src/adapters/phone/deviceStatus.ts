import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceStatus } from '../deviceStatus';

export function createDeviceStatus(serverUrl: string): DeviceStatus {
  // The default reachability probe goes to a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    subscribeToConnection: (listener) =>
      // Both values are null while unknown, which counts as online.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
