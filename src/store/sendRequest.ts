import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { createApiError, toApiError } from './apiError';
import type { SessionThunk } from './services';
import { getAccessToken, handleDeactivation, refreshSession } from './sessionActions';

/** Sends a request as the current member, and repeats it once if the access token has expired. */
export const sendRequest =
  <Data>(config: AxiosRequestConfig): SessionThunk<Promise<AxiosResponse<Data>>> =>
  async (dispatch, getState, { httpClient, credentials }) => {
    const memberId = getState().session.member?.id;
    const hasMemberChanged = () => getState().session.member?.id !== memberId;

    async function sendWithToken(accessToken: string | null): Promise<AxiosResponse<Data>> {
      // Another browser tab can switch the shared cookie to a different member.
      if (hasMemberChanged()) throw createApiError('UNAUTHENTICATED', { status: 401 });
      const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      return httpClient.request<Data>({ ...config, headers: { ...config.headers, ...authorization } });
    }

    async function sendWithRefresh(): Promise<AxiosResponse<Data>> {
      const accessToken = await dispatch(getAccessToken());
      try {
        return await sendWithToken(accessToken);
      } catch (error) {
        if (toApiError(error).status !== 401 || !accessToken || hasMemberChanged()) throw error;
        // A concurrent request may have renewed the token already.
        if (credentials.accessToken === accessToken) await dispatch(refreshSession());
        return sendWithToken(credentials.accessToken);
      }
    }

    try {
      return await sendWithRefresh();
    } catch (error) {
      const { code } = toApiError(error);
      if (hasMemberChanged()) throw error;
      if (code === 'MEMBER_DEACTIVATED') await dispatch(handleDeactivation());
      // The member's role may have changed; a refresh updates the tabs.
      if (code === 'FORBIDDEN') await Promise.allSettled([dispatch(refreshSession())]);
      throw error;
    }
  };
