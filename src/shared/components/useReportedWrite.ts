import { useCallback } from 'react';

import { showToast } from './toast';
import { useErrorToast } from './useErrorToast';

/** Returns a function that awaits a write, shows its outcome in a toast, and resolves to whether it succeeded. */
export function useReportedWrite() {
  const showError = useErrorToast();
  return useCallback(
    async (request: { unwrap: () => Promise<unknown> }, successMessage: string): Promise<boolean> => {
      try {
        await request.unwrap();
        showToast(successMessage);
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [showError],
  );
}
