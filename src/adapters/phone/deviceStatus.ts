import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceStatus } from '../deviceStatus';

/** iOS's `inactive` state, as under a system prompt or Control Centre, counts as no change. */
function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState === 'active';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state === 'active';
    if (state === 'inactive' || isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

export function createDeviceStatus(serverUrl: string): DeviceStatus {
  // The default reachability probe goes to a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  // iOS reports no change of network to a suspended app, and a probe that was in flight has timed out.
  subscribeToForeground((isForeground) => isForeground && void NetInfo.refresh());

  return {
    subscribeToConnection: (listener) =>
      // Both values are null while unknown, which counts as online.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    subscribeToForeground,
  };
}
