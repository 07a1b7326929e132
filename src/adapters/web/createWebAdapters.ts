import type { Adapters } from '../adapters';
import { deviceStatus } from './deviceStatus';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { refreshTokenStorage } from './storage';
import { textSharing } from './textSharing';

export function createWebAdapters(): Adapters {
  return {
    deviceStatus,
    files,
    haptics,
    keyValueStorage: localStorage,
    location,
    refreshTokenStorage,
    textSharing,
  };
}
