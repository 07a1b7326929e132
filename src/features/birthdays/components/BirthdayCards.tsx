import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { SectionHeading } from '@/shared/components/SectionHeading';
import type { Birthday } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { isCelebration } from '../isCelebration';
import { BirthdayRow } from './BirthdayRow';
import { CelebrationCard } from './CelebrationCard';

const MAX_ROW_COUNT = 3;

/** Home's birthday section, with its heading. `birthdays` is soonest first; with none it renders nothing. */
export function BirthdayCards({ birthdays }: { birthdays: readonly Birthday[] }) {
  const { t } = useTranslation(['birthdays', 'common']);
  const navigation = useNavigation();
  const { id: memberId } = useCurrentMember();
  const celebration = birthdays.find((birthday) => isCelebration(birthday, memberId));
  const others = birthdays.filter((birthday) => birthday !== celebration);
  const visible = others.filter(({ daysUntil }, index) => daysUntil === 0 || index < MAX_ROW_COUNT);
  const seeAll = { label: t('common:actions.seeAll'), onPress: () => navigation.navigate('Birthdays') };

  return (
    <>
      {celebration && <CelebrationCard birthday={celebration} />}
      {visible.length > 0 && (
        <>
          <SectionHeading title={t('title')} action={visible.length < others.length ? seeAll : undefined} />
          <ListGroup>
            {visible.map((birthday) => (
              <BirthdayRow key={birthday.memberId} birthday={birthday} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
