import type { Adapters } from '../adapters';
import { createDeviceStatus } from './deviceStatus';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { createKeyValueStorage, refreshTokenStorage } from './storage';
import { textSharing } from './textSharing';

export function createPhoneAdapters(serverUrl: string): Adapters {
  return {
    deviceStatus: createDeviceStatus(serverUrl),
    files,
    haptics,
    keyValueStorage: createKeyValueStorage(),
    location,
    refreshTokenStorage,
    textSharing,
  };
}
