import type { Session, SessionRefresh } from './api.generated';
import { createApiError, toApiError } from './apiError';
import type { SessionThunk } from './services';
import { memberDeactivated, sessionEnded, sessionReceived, type SessionEndReason } from './sessionSlice';

/** Adopts a session that the server returned, such as after verifying a code or creating a company. */
export const startSession =
  ({ accessToken, refreshToken, member, memberships }: Session): SessionThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters, credentials }) => {
    if (refreshToken) await adapters.refreshTokenStorage.save(refreshToken);
    credentials.accessToken = accessToken;
    dispatch(sessionReceived({ member, memberships }));
  };

const endSession =
  (reason: SessionEndReason | null): SessionThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters, credentials }) => {
    credentials.accessToken = null;
    dispatch(sessionEnded(reason));
    await adapters.refreshTokenStorage.clear();
  };

/** Leaves the current company, and signs out unless the user is active in another. */
export const handleDeactivation = (): SessionThunk<Promise<void>> => async (dispatch, getState) => {
  if (!getState().session.member) return;
  dispatch(memberDeactivated());
  if (!getState().session.memberships.some(({ active }) => active)) {
    await dispatch(endSession('MEMBER_DEACTIVATED'));
  }
};

const requestRefresh =
  (companyId?: string): SessionThunk<Promise<void>> =>
  async (dispatch, getState, { adapters, httpClient }) => {
    const refreshToken = (await adapters.refreshTokenStorage.load()) ?? undefined;
    try {
      const body: SessionRefresh = { refreshToken, companyId };
      const { data } = await httpClient.post<Session>('/auth/refresh', body);
      // The user can sign out while the request is in flight.
      if (!getState().session.isSignedIn) throw createApiError('UNAUTHENTICATED', { status: 401 });
      await dispatch(startSession(data));
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'UNAUTHENTICATED' && getState().session.isSignedIn) await dispatch(endSession(code));
      if (code === 'MEMBER_DEACTIVATED' && !companyId) await dispatch(handleDeactivation());
      throw error;
    }
  };

/** Refreshes run one at a time, because each rotates the refresh token. */
const enqueueRefresh =
  (companyId?: string): SessionThunk<Promise<void>> =>
  (dispatch, _getState, { credentials }) => {
    const sendRefresh = () => dispatch(requestRefresh(companyId));
    const refresh = (credentials.pendingRefresh?.then(sendRefresh, sendRefresh) ?? sendRefresh()).finally(
      () => {
        if (credentials.pendingRefresh === refresh) credentials.pendingRefresh = null;
      },
    );
    credentials.pendingRefresh = refresh;
    return refresh;
  };

/** Renews the access token and the member's name and role. Concurrent callers share one request. */
export const refreshSession =
  (): SessionThunk<Promise<void>> =>
  (dispatch, _getState, { credentials }) =>
    credentials.pendingRefresh ?? dispatch(enqueueRefresh());

/** Selects another of the user's companies. Rejects with an ApiError. */
export const switchCompany = (companyId: string) => enqueueRefresh(companyId);

/** Resolves to the access token, after a refresh if there is none yet, as after a restart. */
export const getAccessToken =
  (): SessionThunk<Promise<string | null>> =>
  async (dispatch, getState, { credentials }) => {
    if (!credentials.accessToken && getState().session.isSignedIn) await dispatch(refreshSession());
    return credentials.accessToken;
  };

/** Signs out on this device at once, then revokes the session on the server if it is reachable. */
export const signOut =
  (): SessionThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters, httpClient }) => {
    const refreshToken = (await adapters.refreshTokenStorage.load()) ?? undefined;
    await dispatch(endSession(null));
    await Promise.allSettled([httpClient.post('/auth/logout', { refreshToken })]);
  };
