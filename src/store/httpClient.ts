import {
  AxiosError,
  create,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import type { Problem } from './api.generated';
import { createApiError, type ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  serverUrl: string;
  /** Asks the server to keep the refresh token in a cookie. */
  usesCookie: boolean;
  /** Replaces the network layer. */
  transport?: AxiosAdapter;
}

function readProblem({ data, headers }: AxiosResponse<Problem | ArrayBuffer>): Problem | null {
  if (!String(headers['content-type']).startsWith('application/problem+json')) return null;
  // A download asks for bytes, so its error body arrives as bytes too.
  return 'byteLength' in data ? (JSON.parse(new TextDecoder().decode(data)) as Problem) : data;
}

function convertError(error: unknown): ApiError {
  if (!isAxiosError<Problem | ArrayBuffer>(error)) throw error;
  const { response } = error;
  if (!response) return createApiError(error.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK_ERROR');

  // A response without problem details comes from a proxy in front of the server.
  const problem = readProblem(response);
  return createApiError(problem?.code ?? 'UNAVAILABLE', { ...problem, status: response.status });
}

/** Creates an axios instance whose requests reject with an ApiError. */
export function createHttpClient({ serverUrl, usesCookie, transport }: HttpClientOptions): AxiosInstance {
  const client = create({
    baseURL: `${serverUrl}/api/v1`,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: usesCookie,
    adapter: transport,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
  // An interceptor, because generated endpoints would overwrite a default header with undefined.
  client.interceptors.request.use((config) => {
    if (usesCookie) config.headers.set('X-Session-Transport', 'cookie');
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => Promise.reject(convertError(error)));
  return client;
}
