import { combineSlices } from '@reduxjs/toolkit';

import { api } from './api';
import { connectionSlice } from './connectionSlice';
import { punchCardSlice } from './punchCardSlice';
import { punchQueueSlice } from './punchQueueSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  api,
  connectionSlice,
  punchCardSlice,
  punchQueueSlice,
  sessionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** Written to the device after every change and restored before the first render. */
export const PERSISTED_SLICES = [
  'punchQueue',
  'punchCard',
  'session',
  'settings',
] satisfies (keyof RootState)[];
