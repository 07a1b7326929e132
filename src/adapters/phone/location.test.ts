import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { LOCATION_TIMEOUT_MS } from '../location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const hasServices = Location.hasServicesEnabledAsync as jest.Mock;
const enableProvider = Location.enableNetworkProviderAsync as jest.Mock;
const getPermission = Location.getForegroundPermissionsAsync as jest.Mock;
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getPosition = Location.getCurrentPositionAsync as jest.Mock;
const coords = { latitude: 12.97, longitude: 77.59, accuracy: 8 };

beforeEach(() => {
  hasServices.mockResolvedValue(true);
  getPermission.mockResolvedValue({ granted: false });
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockResolvedValue({ coords });
});

test('reads a position', async () => {
  expect(await location.readLocation()).toEqual({
    status: 'located',
    position: { lat: 12.97, lng: 77.59, accuracyM: 8, mocked: false },
  });
});

test('does not request a permission that it has', async () => {
  getPermission.mockResolvedValue({ granted: true, android: { accuracy: 'fine' } });

  expect(await location.readLocation()).toMatchObject({ status: 'located' });
  expect(requestPermission).not.toHaveBeenCalled();
});

test('requests precise location when it has only approximate location', async () => {
  getPermission.mockResolvedValue({ granted: true, android: { accuracy: 'coarse' } });

  await location.readLocation();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('reports a mocked position', async () => {
  getPosition.mockResolvedValue({ coords, mocked: true });

  expect(await location.readLocation()).toMatchObject({ position: { mocked: true } });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'reports %j as approximate',
  async (details) => {
    requestPermission.mockResolvedValue({ granted: true, ...details });

    expect(await location.readLocation()).toMatchObject({ status: 'approximate' });
  },
);

test.each([true, false])('reports a denial with canAskAgain %s', async (canAskAgain) => {
  requestPermission.mockResolvedValue({ granted: false, canAskAgain });

  expect(await location.readLocation()).toEqual({ status: 'denied', canAskAgain });
});

test('reports that location services are off', async () => {
  hasServices.mockResolvedValue(false);
  enableProvider.mockRejectedValue(new Error('dialog dismissed'));

  expect(await location.readLocation()).toEqual({ status: 'servicesOff' });
});

test('continues on Android once its dialog has switched location services on', async () => {
  hasServices.mockResolvedValue(false);
  enableProvider.mockResolvedValue(undefined);

  const expected = Platform.OS === 'android' ? 'located' : 'servicesOff';
  expect(await location.readLocation()).toMatchObject({ status: expected });
});

test('times out', async () => {
  getPosition.mockReturnValue(new Promise(() => {}));
  const result = location.readLocation();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});

test('reports a provider failure as unavailable', async () => {
  getPosition.mockRejectedValue(new Error('no provider'));

  expect(await location.readLocation()).toEqual({ status: 'unavailable' });
});
