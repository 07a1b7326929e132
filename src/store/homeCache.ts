import type { Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import { api, type Dashboard } from './api';
import type { RootState } from './rootReducer';
import type { AppDispatch } from './store';

const STORAGE_KEY = 'home';

const selectHomeQuery = api.endpoints.getDashboard.select();
const selectHome = (state: RootState) => selectHomeQuery(state).data;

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
  const value = JSON.parse(json) as Dashboard;
  dispatch(api.util.upsertQueryEntries([{ endpointName: 'getDashboard', arg: undefined, value }]));
  dispatch(api.util.prefetch('getDashboard', undefined, { force: true }));
}
