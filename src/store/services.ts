import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/adapters/adapters';

import type { SessionState } from './sessionSlice';

/** The third argument of every thunk. */
export interface Services {
  adapters: Adapters;
  httpClient: AxiosInstance;
  /** The server's origin, such as https://hr.example.com. */
  serverUrl: string;
  /** Outside the Redux state, so that the access token stays in memory only. */
  credentials: { accessToken: string | null; pendingRefresh: Promise<void> | null };
}

/** A thunk that reads only the session. The store's own type depends on these, so they cannot use it. */
export type SessionThunk<Result> = ThunkAction<Result, { session: SessionState }, Services, UnknownAction>;

export type SessionDispatch = ThunkDispatch<{ session: SessionState }, Services, UnknownAction>;
