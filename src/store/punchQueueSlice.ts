import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Punch, PunchInput } from './api.generated';
import type { ApiError } from './apiError';

/** A punch that the server has neither stored nor refused. */
export interface QueuedPunch {
  memberId: string;
  input: Omit<PunchInput, 'queued'>;
}

interface RefusedPunch extends QueuedPunch {
  error: ApiError;
}

/** Devices hold this shape with unsent punches in it, so a release may add to it but must still read it. */
export interface PunchQueueState {
  /** Oldest first. It outlasts a sign-out, and each punch waits for its own member to sign in again. */
  queued: QueuedPunch[];
  refused: RefusedPunch[];
}

const initialState: PunchQueueState = { queued: [], refused: [] };

function removePunch<Entry extends QueuedPunch>(entries: Entry[], id: string): Entry[] {
  return entries.filter(({ input }) => input.id !== id);
}

export const punchQueueSlice = createSlice({
  name: 'punchQueue',
  initialState,
  reducers: {
    punchQueueReloaded: (_state, { payload }: PayloadAction<PunchQueueState>) => payload,
    punchQueued(state, { payload }: PayloadAction<QueuedPunch>) {
      state.queued.push(payload);
    },
    punchStored(state, { payload }: PayloadAction<Punch>) {
      state.queued = removePunch(state.queued, payload.id);
    },
    punchRefused(state, { payload }: PayloadAction<RefusedPunch>) {
      state.queued = removePunch(state.queued, payload.input.id);
      const { id, type, deviceAt } = payload.input;
      state.refused = [...removePunch(state.refused, id), { ...payload, input: { id, type, deviceAt } }];
    },
    refusalDismissed(state, { payload: id }: PayloadAction<string>) {
      state.refused = removePunch(state.refused, id);
    },
  },
  selectors: {
    selectQueuedPunches: (state, memberId: string) =>
      state.queued.filter((punch) => punch.memberId === memberId),
    selectRefusedPunches: (state, memberId: string) =>
      state.refused.filter((punch) => punch.memberId === memberId),
  },
});

export const { punchQueueReloaded, punchQueued, punchStored, punchRefused, refusalDismissed } =
  punchQueueSlice.actions;
export const { selectQueuedPunches, selectRefusedPunches } = punchQueueSlice.selectors;
