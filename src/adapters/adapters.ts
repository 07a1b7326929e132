import type { DeviceStatus } from './deviceStatus';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { LocationReader } from './location';
import type { KeyValueStorage, RefreshTokenStorage } from './storage';
import type { TextSharing } from './textSharing';

/** Everything the app needs from the device. An entry point passes one implementation to createApp. */
export interface Adapters {
  deviceStatus: DeviceStatus;
  files: Files;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  location: LocationReader;
  refreshTokenStorage: RefreshTokenStorage;
  textSharing: TextSharing;
}
