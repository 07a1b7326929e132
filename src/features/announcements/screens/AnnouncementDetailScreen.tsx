import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { CardSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetAnnouncementQuery, useMarkAnnouncementReadMutation } from '@/store/api';
import { toApiError } from '@/store/apiError';
import { useIsOnline } from '@/store/useIsOnline';
import { useIsManager } from '@/store/useSession';

import { AnnouncementArticle } from '../components/AnnouncementArticle';
import { AnnouncementMenu } from '../components/AnnouncementMenu';

export default function AnnouncementDetailScreen({ route, navigation }: ScreenProps<'AnnouncementDetail'>) {
  const { t } = useTranslation('announcements');
  const id = route.params.announcementId;
  const isManager = useIsManager();
  const isOnline = useIsOnline();
  const query = useGetAnnouncementQuery({ id });
  const [markRead] = useMarkAnnouncementReadMutation();
  const isUnread = query.currentData?.read === false;

  useEffect(() => {
    if (isUnread && isOnline) void markRead({ id });
  }, [id, isOnline, isUnread, markRead]);

  if (toApiError(query.error).code === 'NOT_FOUND') {
    return (
      <Screen narrow title={t('detail.title')}>
        <EmptyState
          illustration="announcement"
          title={t('detail.missingTitle')}
          action={{ label: t('detail.missingAction'), onPress: () => navigation.popTo('Announcements') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      narrow
      title={t('detail.title')}
      headerRight={isManager && query.currentData && <AnnouncementMenu announcement={query.currentData} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<CardSkeleton lineCount={6} />}>
        {(announcement) => <AnnouncementArticle announcement={announcement} />}
      </QueryState>
    </Screen>
  );
}
