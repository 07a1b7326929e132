import type { Adapters } from '../adapters';
import { createLiveSocket } from '../liveSocket';
import { createDeviceStatus } from './deviceStatus';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { createNotifications } from './notifications';
import { createPinMap } from './pinMap';
import { printing } from './printing';
import { createKeyValueStorage, refreshTokenStorage } from './storage';
import { textSharing } from './textSharing';

export function createPhoneAdapters(serverUrl: string): Adapters {
  return {
    deviceStatus: createDeviceStatus(serverUrl),
    files,
    haptics,
    keyValueStorage: createKeyValueStorage(),
    liveSocket: createLiveSocket(serverUrl),
    location,
    notifications: createNotifications(),
    PinMap: createPinMap(),
    printing,
    refreshTokenStorage,
    textSharing,
  };
}
