import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { FormSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetAnnouncementQuery } from '@/store/api';

import { AnnouncementForm } from '../components/AnnouncementForm';

export default function AnnouncementFormScreen({ route }: ScreenProps<'AnnouncementForm'>) {
  const { t } = useTranslation('announcements');
  const id = route.params?.announcementId;
  const query = useGetAnnouncementQuery(id ? { id } : skipToken);

  if (!id || query.currentData) return <AnnouncementForm announcement={query.currentData} />;
  return (
    <Screen narrow title={t('form.editTitle')}>
      <QueryState query={query} skeleton={<FormSkeleton fieldCount={2} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
