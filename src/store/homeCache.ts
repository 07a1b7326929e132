import type { Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import { api, type Dashboard } from './api';
import type { RootState } from './rootReducer';
import type { AppDispatch, AppThunk } from './store';
import { readJson } from './storedJson';

const STORAGE_KEY = 'home';

/** Increment it when a `Dashboard` that an earlier release stored would no longer render. */
const FORMAT_VERSION = 1;

interface StoredHome {
  version: number;
  dashboard: Dashboard | undefined;
}

// Android keeps the store while no screen is mounted, and the next start may be offline.
api.enhanceEndpoints({ endpoints: { getDashboard: { keepUnusedDataFor: Infinity } } });

const selectHomeQuery = api.endpoints.getDashboard.select();
export const selectHome = (state: RootState) => selectHomeQuery(state).data;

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
      const stored: StoredHome = { version: FORMAT_VERSION, dashboard: selectHome(current) };
      storage.setItem(STORAGE_KEY, JSON.stringify(stored));
    }
    return result;
  };

/** Puts the stored Home into the query cache. It sends no request, because Android also starts the app headless. */
export function restoreHome(dispatch: AppDispatch, storage: KeyValueStorage): void {
  const stored = readJson<StoredHome>(storage, STORAGE_KEY);
  const value = stored?.version === FORMAT_VERSION ? stored.dashboard : undefined;
  if (!value) return;
  dispatch(api.util.upsertQueryEntries([{ endpointName: 'getDashboard', arg: undefined, value }]));
}

/** Requests a current Home if one is cached, because a restored entry counts as fresh. */
export const refreshHome = (): AppThunk => (dispatch, getState) => {
  if (selectHome(getState())) dispatch(api.util.prefetch('getDashboard', undefined, { force: true }));
};
