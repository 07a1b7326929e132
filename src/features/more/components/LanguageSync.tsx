import { useEffect } from 'react';

import { useGetMemberQuery, useUpdateMemberPreferencesMutation } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { useIsOnline } from '@/store/useIsOnline';
import { useCurrentMember } from '@/store/useSession';

/** Tells the server the app's language, in which it then writes this member's messages and push notifications. */
export function LanguageSync() {
  const language = useAppSelector(selectLanguage);
  const isOnline = useIsOnline();
  const { currentData: member } = useGetMemberQuery({ id: useCurrentMember().id });
  const [updatePreferences, { originalArgs }] = useUpdateMemberPreferencesMutation();
  // After one request the server's value is ignored, or two devices would keep overwriting each other.
  const knownLanguage = originalArgs?.memberPreferences.language ?? member?.language;

  useEffect(() => {
    if (isOnline && knownLanguage && knownLanguage !== language) {
      void updatePreferences({ memberPreferences: { language } });
    }
  }, [isOnline, knownLanguage, language, updatePreferences]);

  return null;
}
