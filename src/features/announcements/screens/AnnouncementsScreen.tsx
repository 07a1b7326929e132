import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import type { ScreenProps } from '@/shared/navigation/routes';
import { api } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useIsManager } from '@/store/useSession';

import { AnnouncementCard } from '../components/AnnouncementCard';

const PAGE_SIZE = 30;

export default function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>) {
  const { t } = useTranslation('announcements');
  const isManager = useIsManager();
  const query = usePagedList(api.endpoints.listAnnouncements, { limit: PAGE_SIZE });

  return (
    <ListScreen
      narrow
      title={t('title')}
      query={query}
      getKey={({ id }) => id}
      renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
      empty={
        <EmptyState
          illustration="announcement"
          title={t('empty.title')}
          message={t(isManager ? 'empty.manager' : 'empty.employee')}
        />
      }
      floatingAction={
        isManager
          ? { label: t('create'), icon: 'add', onPress: () => navigation.navigate('AnnouncementForm') }
          : undefined
      }
    />
  );
}
