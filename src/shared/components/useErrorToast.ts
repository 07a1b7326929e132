import { useCallback } from 'react';

import { useErrorText } from '@/shared/i18n/useErrorText';

import { showToast } from './toast';

/** Returns a function that shows why an action outside a form failed. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorText = useErrorText();
  return useCallback((error) => showToast(getErrorText(error), 'danger'), [getErrorText]);
}
