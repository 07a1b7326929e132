import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnnouncementCard } from '@/features/announcements/components/AnnouncementCard';
import { SectionHeading } from '@/shared/components/SectionHeading';
import type { Announcement } from '@/store/api';

export function LatestAnnouncements({ announcements }: { announcements: readonly Announcement[] }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading
        title={t('announcements')}
        action={{ label: t('common:actions.seeAll'), onPress: () => navigation.navigate('Announcements') }}
      />
      {announcements.map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
    </>
  );
}
