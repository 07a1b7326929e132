import type { Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import { api } from './api';
import type { RootState } from './rootReducer';

/** Empties the query cache and the stored Home when the user signs out or changes company. */
export const createCacheMiddleware =
  (storage: KeyValueStorage): Middleware<object, RootState> =>
  ({ getState, dispatch }) =>
  (next) =>
  (action) => {
    const previous = getState().session;
    const result = next(action);
    const current = getState().session;
    if (current.isSignedIn !== previous.isSignedIn || current.member?.id !== previous.member?.id) {
      storage.removeItem('home');
      dispatch(api.util.resetApiState());
    }
    return result;
  };
