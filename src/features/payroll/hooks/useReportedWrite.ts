import { useCallback } from 'react';

import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';

/** Returns a function that awaits a write, shows its outcome in a toast, and resolves to whether it succeeded. */
export function useReportedWrite() {
  const showErrorToast = useErrorToast();
  return useCallback(
    async (request: { unwrap: () => Promise<unknown> }, successMessage: string): Promise<boolean> => {
      try {
        await request.unwrap();
        showToast(successMessage);
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [showErrorToast],
  );
}
