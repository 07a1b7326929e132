import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Pill } from '@/shared/components/Pill';
import { Text } from '@/shared/components/Text';
import { useReportedWrite } from '@/shared/components/useReportedWrite';
import { useFormat } from '@/shared/format/useFormat';
import { useSendBirthdayWishMutation, type Birthday } from '@/store/api';

function WishButton({ birthday: { memberId, name, wished } }: { birthday: Birthday }) {
  const { t } = useTranslation('birthdays');
  const { haptics } = useAdapters();
  const reportWrite = useReportedWrite();
  const [sendWish, { isLoading, isSuccess }] = useSendBirthdayWishMutation();

  async function handlePress() {
    if (await reportWrite(sendWish({ id: memberId }), t('wishSent', { name }))) haptics.play('success');
  }

  if (wished || isSuccess) return <Pill label={t('wished')} tone="success" icon="checkmark" />;
  return (
    <Button
      variant="tonal"
      tone="holiday"
      size="small"
      icon="gift-outline"
      label={t('wish')}
      aria-label={t('wishLabel', { name })}
      loading={isLoading}
      onPress={handlePress}
    />
  );
}

/** A colleague's birthday, with a one-tap wish on the day. */
export function BirthdayRow({ birthday }: { birthday: Birthday }) {
  const { t } = useTranslation(['birthdays', 'common']);
  const { formatDayAndMonth } = useFormat();
  const { memberId, name, date, daysUntil } = birthday;
  const avatar = <Avatar name={name} />;

  if (daysUntil === 0) {
    return (
      <ListRow title={name} leading={avatar} trailing={<WishButton key={memberId} birthday={birthday} />}>
        <Text variant="smallStrong" color="holiday">
          {t('today')}
        </Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={daysUntil === 1 ? t('common:calendar.tomorrow') : t('daysUntil', { count: daysUntil })}
      leading={avatar}
      trailing={<Pill label={formatDayAndMonth(date)} />}
    />
  );
}
