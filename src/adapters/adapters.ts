import type { BillingGateway } from './billingGateway';
import type { DeviceStatus } from './deviceStatus';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { LiveSocket } from './liveSocket';
import type { LocationReader } from './location';
import type { Notifications } from './notifications';
import type { PinMap } from './pinMap';
import type { Printing } from './printing';
import type { PushGateway } from './pushGateway';
import type { KeyValueStorage, RefreshTokenStorage } from './storage';
import type { TextSharing } from './textSharing';

/** Everything the app needs from the device. An entry point passes one implementation to createApp. */
export interface Adapters {
  /** Absent in a build that has no store connection. */
  billingGateway?: BillingGateway;
  deviceStatus: DeviceStatus;
  files: Files;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  liveSocket: LiveSocket;
  location: LocationReader;
  notifications: Notifications;
  /** Null where the device has no map. */
  PinMap: PinMap | null;
  printing: Printing;
  /** Replaces the gateway that goes through the server. */
  pushGateway?: PushGateway;
  refreshTokenStorage: RefreshTokenStorage;
  textSharing: TextSharing;
}
