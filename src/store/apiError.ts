import type { ErrorCode, FieldError } from './api.generated';

/** The server's codes, and two for requests that got no response. */
export type ApiErrorCode = ErrorCode | 'NETWORK_ERROR' | 'TIMEOUT';

export interface ApiError {
  /** The HTTP status; null when there was no response. */
  status: number | null;
  code: ApiErrorCode;
  fieldErrors: FieldError[];
  /** Values for the placeholders of the translated text. */
  params: Record<string, string>;
}

export function createApiError(code: ApiErrorCode, details: Partial<Omit<ApiError, 'code'>> = {}): ApiError {
  const { status = null, fieldErrors = [], params = {} } = details;
  return { status, code, fieldErrors, params };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'fieldErrors' in error;
}

/** Narrows a caught value or a query's `error`. Anything that is not an ApiError becomes INTERNAL. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error) ? error : createApiError('INTERNAL');
}
