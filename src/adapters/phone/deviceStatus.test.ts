import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceStatus } from './deviceStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const SERVER_URL = 'https://hr.example.com';

test('probes our own server for reachability', () => {
  createDeviceStatus(SERVER_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/healthz` }),
  );
});

test.each([
  [true, true, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s is online: %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createDeviceStatus(SERVER_URL).subscribeToConnection(listener);
    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test.each([
  ['active', true],
  ['background', false],
])('the app state %s is foreground: %s', (state, expected) => {
  const listener = jest.fn();
  createDeviceStatus(SERVER_URL).subscribeToForeground(listener);
  (AppState.addEventListener as jest.Mock).mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
