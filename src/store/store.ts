import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { AxiosAdapter } from 'axios';

import type { Adapters } from '@/adapters/adapters';
import type { DeviceStatus } from '@/adapters/deviceStatus';

import { api, type Language } from './api';
import { connectionChanged } from './connectionSlice';
import { createCacheMiddleware, restoreHome } from './homeCache';
import { createHttpClient } from './httpClient';
import { loadSlices, persistSlices } from './persistence';
import { createPunchQueueMiddleware } from './punchQueueStorage';
import { rootReducer, type RootState } from './rootReducer';
import type { Services } from './services';
import { languageChanged } from './settingsSlice';

interface StoreOptions {
  adapters: Adapters;
  serverUrl: string;
  /** Applies until the user picks a language. */
  deviceLanguage: Language;
  transport?: AxiosAdapter;
}

export function createStore({ adapters, serverUrl, deviceLanguage, transport }: StoreOptions) {
  const storage = adapters.keyValueStorage;
  const services: Services = {
    adapters,
    httpClient: createHttpClient({
      serverUrl,
      usesCookie: adapters.refreshTokenStorage.usesCookie,
      transport,
    }),
    serverUrl,
    credentials: { accessToken: null, pendingRefresh: null },
  };
  const defaults = rootReducer(undefined, languageChanged(deviceLanguage));
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: loadSlices(storage, defaults),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(
        createCacheMiddleware(storage),
        createPunchQueueMiddleware(storage),
        api.middleware,
      ),
  });
  persistSlices(store, storage);
  restoreHome(store.dispatch, storage);
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** Tracks the connection, and refetches the mounted queries on reconnection and on return to the foreground. */
export function subscribeToDeviceStatus(store: AppStore, deviceStatus: DeviceStatus): () => void {
  return setupListeners(store.dispatch, (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    const unsubscribeFromConnection = deviceStatus.subscribeToConnection((isOnline) => {
      if (isOnline === store.getState().connection.isOnline) return;
      dispatch(connectionChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const unsubscribeFromForeground = deviceStatus.subscribeToForeground((isForeground) =>
      dispatch(isForeground ? onFocus() : onFocusLost()),
    );
    return () => {
      unsubscribeFromConnection();
      unsubscribeFromForeground();
    };
  });
}
