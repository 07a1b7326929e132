import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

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

/** Resolves to whether location services are on, after offering Android's dialog that switches them on. */
async function enableServices(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (Platform.OS !== 'android') return false;
  return Location.enableNetworkProviderAsync().then(
    () => true,
    () => false,
  );
}

function isApproximate({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

/** Requests only what is missing, because on Android any request pauses the activity and so refetches every query. */
async function obtainPermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted && !isApproximate(permission)) return permission;
  return Location.requestForegroundPermissionsAsync();
}

async function readLocation(): Promise<LocationResult> {
  // First, because iOS reports the permission as denied while location services are off.
  if (!(await enableServices())) return { status: 'servicesOff' };

  const permission = await obtainPermission();
  if (!permission.granted) return { status: 'denied', canAskAgain: permission.canAskAgain };

  const reading = await readPosition();
  if (!reading) return { status: 'timeout' };

  const { latitude, longitude, accuracy } = reading.coords;
  return {
    status: isApproximate(permission) ? 'approximate' : 'located',
    position: { lat: latitude, lng: longitude, accuracyM: accuracy, mocked: reading.mocked ?? false },
  };
}

export const location: LocationReader = {
  readLocation: () => readLocation().catch(() => ({ status: 'unavailable' })),
  openSettings: () => Linking.openSettings(),
};
