export const LOCATION_TIMEOUT_MS = 15_000;

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** True when a mock provider supplied the position. Only Android reports this. */
  mocked: boolean;
}

export type LocationResult =
  | { status: 'located'; position: Position }
  /** The user granted approximate location only, so `position` can be kilometres off. */
  | { status: 'approximate'; position: Position }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'servicesOff' }
  | { status: 'timeout' }
  | { status: 'unavailable' };

export interface LocationReader {
  /** Asks for permission if needed and reads a fresh position. Never rejects. */
  readLocation(): Promise<LocationResult>;
  /** Opens the app's system settings. Null in browsers, which have no such link. */
  openSettings: (() => Promise<void>) | null;
}
