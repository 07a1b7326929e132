import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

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

function changeAppState(...states: AppStateStatus[]) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  states.forEach((state) => calls.forEach(([, handleChange]) => handleChange(state)));
}

describe('from the foreground', () => {
  beforeEach(() => {
    AppState.currentState = 'active';
  });

  test('reports a visit to the background and the return', () => {
    const listener = jest.fn();
    createDeviceStatus(SERVER_URL).subscribeToForeground(listener);
    changeAppState('inactive', 'background', 'active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('ignores a system prompt above the app', () => {
    const listener = jest.fn();
    createDeviceStatus(SERVER_URL).subscribeToForeground(listener);
    changeAppState('inactive', 'active');

    expect(listener).not.toHaveBeenCalled();
  });

  test('reads the connection again on the return', () => {
    createDeviceStatus(SERVER_URL);
    changeAppState('background', 'active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
