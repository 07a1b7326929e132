import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/shared/components/option';
import type { StateCode } from '@/store/api';

/** Returns India's states and union territories in the alphabetical order of the current language. */
export function useStateOptions(): Option<string>[] {
  const { t } = useTranslation('settings');
  return useMemo(() => {
    const names: Record<StateCode, string> = t('states', { returnObjects: true });
    return Object.entries(names)
      .map(([value, label]) => ({ value, label }))
      .sort((first, second) => first.label.localeCompare(second.label));
  }, [t]);
}
