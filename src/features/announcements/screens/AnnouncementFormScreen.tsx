import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/shared/components/RecordLoader';
import { FormSkeleton } from '@/shared/components/Skeleton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetAnnouncementQuery } from '@/store/api';

import { AnnouncementForm } from '../components/AnnouncementForm';

export default function AnnouncementFormScreen({ route }: ScreenProps<'AnnouncementForm'>) {
  const { t } = useTranslation('announcements');
  const id = route.params?.announcementId;
  const query = useGetAnnouncementQuery(id ? { id } : skipToken);

  if (!id) return <AnnouncementForm />;

  return (
    <RecordLoader title={t('form.editTitle')} query={query} skeleton={<FormSkeleton fieldCount={2} />}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </RecordLoader>
  );
}
