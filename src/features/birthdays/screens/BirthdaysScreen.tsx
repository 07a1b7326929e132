import { useTranslation } from 'react-i18next';

import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import { api } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useCurrentMember } from '@/store/useSession';

import { BirthdayRow } from '../components/BirthdayRow';
import { CelebrationCard } from '../components/CelebrationCard';
import { isCelebration } from '../isCelebration';

export default function BirthdaysScreen() {
  const { t } = useTranslation('birthdays');
  const { id: memberId } = useCurrentMember();
  const query = usePagedList(api.endpoints.listBirthdays, {});
  const birthdays = query.currentData?.items ?? [];
  const celebration = birthdays.find((birthday) => isCelebration(birthday, memberId));

  return (
    <ListScreen
      narrow
      title={t('title')}
      query={query}
      items={birthdays.filter((birthday) => birthday !== celebration)}
      getKey={(birthday) => birthday.memberId}
      renderItem={(birthday) => (
        <Card variant="flush">
          <BirthdayRow birthday={birthday} />
        </Card>
      )}
      empty={
        !celebration && (
          <EmptyState illustration="calendar" title={t('empty.title')} message={t('empty.message')} />
        )
      }
    >
      {celebration && <CelebrationCard birthday={celebration} />}
    </ListScreen>
  );
}
