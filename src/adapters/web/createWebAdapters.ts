import type { Adapters } from '../adapters';
import { createLiveSocket } from '../liveSocket';
import { deviceStatus } from './deviceStatus';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { createNotifications } from './notifications';
import { printing } from './printing';
import { refreshTokenStorage } from './storage';
import { textSharing } from './textSharing';

export function createWebAdapters(serverUrl: string): Adapters {
  return {
    deviceStatus,
    files,
    haptics,
    keyValueStorage: localStorage,
    liveSocket: createLiveSocket(serverUrl),
    location,
    notifications: createNotifications(),
    PinMap: null,
    printing,
    refreshTokenStorage,
    textSharing,
  };
}
