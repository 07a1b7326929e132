import { LOCATION_TIMEOUT_MS, type LocationReader, type LocationResult } from '../location';

function toFailure(error: GeolocationPositionError): LocationResult {
  if (error.code === error.PERMISSION_DENIED) return { status: 'denied', canAskAgain: false };
  return { status: error.code === error.TIMEOUT ? 'timeout' : 'unavailable' };
}

export const location: LocationReader = {
  readLocation: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'located',
            position: {
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
              mocked: false,
            },
          }),
        (error) => resolve(toFailure(error)),
        { enableHighAccuracy: true, maximumAge: 0, timeout: LOCATION_TIMEOUT_MS },
      );
    }),
  openSettings: null,
};
