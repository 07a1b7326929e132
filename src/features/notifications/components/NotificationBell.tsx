import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';

/** The button on a header block that opens the inbox. */
export function NotificationBell({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      variant="onHeader"
      icon="notifications-outline"
      label={unreadCount > 0 ? t('bellLabel', { count: unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
