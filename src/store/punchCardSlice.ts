import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Punch, type PunchType } from './api';
import { punchStored } from './punchQueueSlice';
import { sessionEnded } from './sessionSlice';

const RECENT_PUNCH_COUNT = 20;

export type RecentPunch = Omit<Punch, 'lat' | 'lng' | 'accuracyM'>;

interface PunchCardState {
  /** The punches that this device saw stored, which the cached Home may not list yet. */
  recentPunches: RecentPunch[];
  /** Server time minus device time, when Home was last received. */
  clockOffsetMs: number;
  reminders: Record<PunchType, boolean>;
}

const initialState: PunchCardState = {
  recentPunches: [],
  clockOffsetMs: 0,
  reminders: { in: true, out: true },
};

export const punchCardSlice = createSlice({
  name: 'punchCard',
  initialState,
  reducers: {
    reminderSwitched(state, { payload }: PayloadAction<{ type: PunchType; isEnabled: boolean }>) {
      state.reminders[payload.type] = payload.isEnabled;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(punchStored, (state, { payload: { lat, lng, accuracyM, ...punch } }) => {
        state.recentPunches = [...state.recentPunches, punch].slice(-RECENT_PUNCH_COUNT);
      })
      .addCase(sessionEnded, (state) => ({ ...initialState, reminders: state.reminders }))
      .addMatcher(api.endpoints.getDashboard.matchFulfilled, (state, { payload: { punchStatus }, meta }) => {
        if (punchStatus) state.clockOffsetMs = Date.parse(punchStatus.asOf) - meta.fulfilledTimeStamp;
      }),
  selectors: {
    selectRecentPunches: (state) => state.recentPunches,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectReminders: (state) => state.reminders,
  },
});

export const { reminderSwitched } = punchCardSlice.actions;
export const { selectRecentPunches, selectClockOffsetMs, selectReminders } = punchCardSlice.selectors;
