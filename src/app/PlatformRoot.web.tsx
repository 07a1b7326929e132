import { useEffect, type ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';

/** Browsers need no gesture or keyboard provider, whose libraries would add a third to the first load. */
export function PlatformRoot({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
}
