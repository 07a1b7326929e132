import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/shared/components/toast';
import { formatMobile } from '@/shared/format/contact';
import type { Member } from '@/store/api';

/** Returns an action for each address that `member` has: a call and an e-mail. */
export function useContactActions({ mobile, email }: Pick<Member, 'mobile' | 'email'>) {
  const { t } = useTranslation('employees');
  const openUrl = (url: string) => Linking.openURL(url).catch(() => showToast(t('contact.failed'), 'danger'));

  const actions = [
    {
      icon: 'call-outline',
      title: t('contact.call'),
      subtitle: formatMobile(mobile),
      onPress: () => openUrl(`tel:+91${mobile}`),
    },
    {
      icon: 'mail-outline',
      title: t('contact.email'),
      subtitle: email,
      onPress: () => openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
    },
  ] as const;
  return actions.filter(({ subtitle }) => subtitle !== '');
}
