import type { Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import { api } from './api';
import type { RootState } from './rootReducer';
import type { AppDispatch } from './store';

const STORAGE_KEY = 'home';
const HOME_ENDPOINT = 'getDashboard';

function selectHome(state: RootState): unknown {
  return Object.values(state.api.queries).find((query) => query?.endpointName === HOME_ENDPOINT)?.data;
}

/** Stores Home, the only query that persists, and empties both caches on sign-out or a change of company. */
export const createCacheMiddleware =
  (storage: KeyValueStorage): Middleware<object, RootState> =>
  ({ getState, dispatch }) =>
  (next) =>
  (action) => {
    const previous = getState();
    const result = next(action);
    const current = getState();

    if (
      current.session.isSignedIn !== previous.session.isSignedIn ||
      current.session.member?.id !== previous.session.member?.id
    ) {
      storage.removeItem(STORAGE_KEY);
      dispatch(api.util.resetApiState());
    } else if (selectHome(current) && selectHome(current) !== selectHome(previous)) {
      storage.setItem(STORAGE_KEY, JSON.stringify(selectHome(current)));
    }
    return result;
  };

/** Puts the stored Home into the query cache and requests a current one. */
export function restoreHome(dispatch: AppDispatch, storage: KeyValueStorage): void {
  const json = storage.getItem(STORAGE_KEY);
  if (!json) return;
  dispatch(
    api.util.upsertQueryEntries([{ endpointName: HOME_ENDPOINT, arg: undefined, value: JSON.parse(json) }]),
  );
  dispatch(api.util.prefetch(HOME_ENDPOINT, undefined, { force: true }));
}
