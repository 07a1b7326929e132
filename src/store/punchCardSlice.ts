import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Punch, PunchType } from './api.generated';
import { punchStored } from './punchQueueSlice';
import { sessionEnded } from './sessionSlice';

const RECENT_PUNCH_COUNT = 20;

export type RecentPunch = Omit<Punch, 'lat' | 'lng' | 'accuracyM'>;

interface PunchCardState {
  /** The punches that this device saw stored, which the cached Home may not list yet. */
  recentPunches: RecentPunch[];
  /** The last server time received, and how far it was ahead of the device's clock. */
  serverClock: { asOf: string; offsetMs: number } | null;
  reminders: Record<PunchType, boolean>;
}

const initialState: PunchCardState = {
  recentPunches: [],
  serverClock: null,
  reminders: { in: true, out: true },
};

export const punchCardSlice = createSlice({
  name: 'punchCard',
  initialState,
  reducers: {
    serverTimeReceived(state, { payload }: PayloadAction<{ asOf: string; deviceTimeMs: number }>) {
      // The same value again comes from the cache, and is no longer the current time.
      if (state.serverClock?.asOf === payload.asOf) return;
      state.serverClock = { asOf: payload.asOf, offsetMs: Date.parse(payload.asOf) - payload.deviceTimeMs };
    },
    reminderSwitched(state, { payload }: PayloadAction<{ type: PunchType; isEnabled: boolean }>) {
      state.reminders[payload.type] = payload.isEnabled;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(punchStored, (state, { payload: { lat, lng, accuracyM, ...punch } }) => {
        state.recentPunches = [...state.recentPunches, punch].slice(-RECENT_PUNCH_COUNT);
      })
      .addCase(sessionEnded, (state) => ({ ...initialState, reminders: state.reminders })),
  selectors: {
    selectRecentPunches: (state) => state.recentPunches,
    selectClockOffsetMs: (state) => state.serverClock?.offsetMs ?? 0,
    selectReminders: (state) => state.reminders,
  },
});

export const { serverTimeReceived, reminderSwitched } = punchCardSlice.actions;
export const { selectRecentPunches, selectClockOffsetMs, selectReminders } = punchCardSlice.selectors;
