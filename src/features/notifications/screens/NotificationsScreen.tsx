import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListScreen } from '@/shared/components/ListScreen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { useErrorToast } from '@/shared/components/useErrorToast';
import type { ScreenProps } from '@/shared/navigation/routes';
import { api, useMarkNotificationsReadMutation } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';
import { usePagedList } from '@/store/usePagedList';

import { NotificationCard } from '../components/NotificationCard';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useOpenNotification } from '../hooks/useOpenNotification';

const PAGE_SIZE = 30;

export default function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const language = useAppSelector(selectLanguage);
  const query = usePagedList(api.endpoints.listNotifications, { language, limit: PAGE_SIZE });
  const permissionState = useNotificationPermission();
  const openNotification = useOpenNotification(navigation);
  const showError = useErrorToast();
  const [markRead] = useMarkNotificationsReadMutation();
  const unreadCount = query.currentData?.unreadCount ?? 0;
  const markAllRead = () => void markRead({ notificationSelection: {} }).unwrap().catch(showError);

  return (
    <ListScreen
      narrow
      title={t('title')}
      headerRight={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      query={query}
      getKey={({ id }) => id}
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
      )}
      empty={<EmptyState illustration="bell" title={t('empty.title')} message={t('empty.message')} />}
    >
      {permissionState.requestPermission && <PermissionNotice {...permissionState} />}
      {unreadCount > 0 && (
        <SectionHeading
          title={t('unreadCount', { count: unreadCount })}
          action={{ label: t('markAllRead'), onPress: markAllRead }}
        />
      )}
    </ListScreen>
  );
}
