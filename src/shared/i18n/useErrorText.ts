import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldErrorCode } from '@/store/api';
import { toApiError } from '@/store/apiError';

/** Returns a function that translates the `error` of a query, or any caught value. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      const { code, params } = toApiError(error);
      // A newer server can send a code that this version of the app has no text for.
      return t([`codes.${code}`, 'codes.INTERNAL'], { replace: params });
    },
    [t],
  );
}

/** Returns a function that translates the code of one entry of `ApiError.fieldErrors`. */
export function useFieldErrorText(): (code: FieldErrorCode) => string {
  const { t } = useTranslation('errors');
  return useCallback((code) => t([`fields.${code}`, 'fields.INVALID']), [t]);
}
