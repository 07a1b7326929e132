import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { isApiError, type ApiError } from './apiError';
import { writeFailedOffline } from './connectionSlice';
import { sendRequest } from './sendRequest';
import type { SessionDispatch } from './services';

/** What a generated endpoint's `query` returns. */
export interface RequestArgs {
  url: string;
  method?: string;
  params?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** A punch is queued when there is no connection, so its failure needs no toast. */
const QUEUED_WRITE_URL = '/punches';

const MAX_CACHE_AGE_SECONDS = 30;

const axiosBaseQuery: BaseQueryFn<RequestArgs, unknown, ApiError> = async (
  { url, method, params, headers, body },
  { dispatch, signal, type },
) => {
  try {
    const request = sendRequest({ url, method, params, headers, data: body, signal });
    const { data } = await (dispatch as SessionDispatch)(request);
    return { data };
  } catch (error) {
    if (!isApiError(error)) throw error;
    if (
      type === 'mutation' &&
      error.code === 'NETWORK_ERROR' &&
      !signal.aborted &&
      url !== QUEUED_WRITE_URL
    ) {
      dispatch(writeFailedOffline());
    }
    return { error };
  }
};

/** The empty API that api.generated.ts injects its endpoints into. Import from ./api instead. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
});
