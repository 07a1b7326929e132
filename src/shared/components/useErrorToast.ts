import { useCallback } from 'react';

import { useErrorText } from '@/shared/i18n/useErrorText';
import { toApiError } from '@/store/apiError';

import { showToast } from './toast';

/** Returns a function that shows why a write outside a form failed. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback(
    (error) => {
      // The store shows its own toast for a write without a connection.
      if (toApiError(error).code !== 'NETWORK_ERROR') showToast(getErrorText(error), 'danger');
    },
    [getErrorText],
  );
}
