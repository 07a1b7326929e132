import type { Adapters } from '@/adapters/adapters';
import type { KeyValueStorage, RefreshTokenStorage } from '@/adapters/storage';

import { FakeLiveSocket } from './fakeLiveSocket';
import { FakeNotifications } from './fakeNotifications';

export const OFFICE_POSITION = { lat: 12.9716, lng: 77.5946, accuracyM: 10, mocked: false };

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

function createMemoryTokenStorage(): RefreshTokenStorage {
  let storedToken: string | null = null;
  return {
    usesCookie: false,
    load: async () => storedToken,
    save: async (refreshToken) => void (storedToken = refreshToken),
    clear: async () => void (storedToken = null),
  };
}

/** A value that a test changes and that the app subscribes to. */
function createSignal() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    getValue: () => currentValue,
    setValue(value: boolean) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeDevice() {
  return { connection: createSignal(), foreground: createSignal() };
}

type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Every device call is a Jest mock that succeeds. */
export function createFakeAdapters({ connection, foreground }: FakeDevice = createFakeDevice()): Adapters {
  return {
    deviceStatus: {
      subscribeToConnection(listener) {
        listener(connection.getValue());
        return connection.subscribe(listener);
      },
      subscribeToForeground: foreground.subscribe,
    },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      saveFile: jest.fn().mockResolvedValue('saved'),
      shareFile: jest.fn().mockResolvedValue('shared'),
    },
    haptics: { play: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    liveSocket: new FakeLiveSocket(),
    location: {
      readLocation: jest.fn().mockResolvedValue({ status: 'located', position: OFFICE_POSITION }),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    notifications: new FakeNotifications(),
    PinMap: null,
    printing: {
      createPdf: jest.fn(async ({ name }) => ({
        name,
        mimeType: 'application/pdf',
        bytes: new Uint8Array(),
      })),
    },
    refreshTokenStorage: createMemoryTokenStorage(),
    textSharing: { shareText: jest.fn().mockResolvedValue('shared') },
  };
}
