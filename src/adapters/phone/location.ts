import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { LOCATION_TIMEOUT_MS, type LocationReader, type LocationResult } from '../location';

/** Resolves to null after LOCATION_TIMEOUT_MS; expo-location has no timeout of its own. */
async function readPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      timeout,
    ]);
  } finally {
    clearTimeout(timer);
  }
}

async function readLocation(): Promise<LocationResult> {
  // First, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesOff' };

  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied', canAskAgain: permission.canAskAgain };

  const reading = await readPosition();
  if (!reading) return { status: 'timeout' };

  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  const { latitude, longitude, accuracy } = reading.coords;
  return {
    status: isApproximate ? 'approximate' : 'located',
    position: { lat: latitude, lng: longitude, accuracyM: accuracy, mocked: reading.mocked ?? false },
  };
}

export const location: LocationReader = {
  readLocation: () => readLocation().catch(() => ({ status: 'unavailable' })),
  openSettings: () => Linking.openSettings(),
};
