import type { Adapters } from '@/adapters/adapters';
import type { AppRole, Language } from '@/store/api';
import { startSession } from '@/store/sessionActions';
import { createStore } from '@/store/store';

import { createFakeAdapters, createFakeDevice } from './createFakeAdapters';
import { createSession } from './sessionFixtures';
import { createStubServer, type Stubs } from './stubServer';

export interface TestOptions {
  /** Null is signed out. The default is `owner`. */
  role?: AppRole | null;
  language?: Language;
  stubs?: Stubs;
  adapters?: Partial<Adapters>;
  isOnline?: boolean;
}

/** Creates the real store over fake adapters and a stub server. */
export function createTestStore({
  role = 'owner',
  language = 'en',
  stubs,
  isOnline = true,
  ...options
}: TestOptions = {}) {
  const device = createFakeDevice();
  device.connection.setValue(isOnline);
  const adapters = { ...createFakeAdapters(device), ...options.adapters };
  const session = createSession(role ?? 'owner');
  const server = createStubServer({ 'POST /auth/refresh': session, ...stubs }, device.connection.getValue);
  const store = createStore({
    adapters,
    serverUrl: 'https://hr.example.com',
    deviceLanguage: language,
    transport: server.transport,
  });

  if (role) {
    void adapters.refreshTokenStorage.save('refresh-token');
    // With no refresh token to save, the session starts synchronously.
    void store.dispatch(startSession({ ...session, refreshToken: undefined }));
  }
  return { store, server, adapters, device };
}
