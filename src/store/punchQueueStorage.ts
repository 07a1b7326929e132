import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/adapters/storage';

import {
  punchQueued,
  punchQueueReloaded,
  punchQueueSlice,
  punchRefused,
  punchStored,
  refusalDismissed,
  type PunchQueueState,
} from './punchQueueSlice';
import type { RootState } from './rootReducer';
import type { AppThunk } from './store';
import { readJson } from './storedJson';

const isQueueChange = isAnyOf(punchQueued, punchStored, punchRefused, refusalDismissed);

function createReloadAction(storage: KeyValueStorage, { punchQueue }: RootState) {
  return punchQueueReloaded({ ...punchQueue, ...readJson<PunchQueueState>(storage, punchQueueSlice.name) });
}

/** Adopts the stored queue, which another browser tab may have changed. */
export const reloadPunchQueue =
  (): AppThunk =>
  (dispatch, getState, { adapters }) => {
    dispatch(createReloadAction(adapters.keyValueStorage, getState()));
  };

/** Applies each change to the stored queue, so that one browser tab cannot overwrite the punches of another. */
export const createPunchQueueMiddleware =
  (storage: KeyValueStorage): Middleware<object, RootState> =>
  ({ getState }) =>
  (next) =>
  (action) => {
    if (isQueueChange(action)) next(createReloadAction(storage, getState()));
    return next(action);
  };
