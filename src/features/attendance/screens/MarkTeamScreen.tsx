import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { DateSwitcher } from '@/shared/components/DateSwitcher';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import { Notice } from '@/shared/components/Notice';
import { ReadOnlyNotice } from '@/shared/components/ReadOnlyNotice';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { getToday } from '@/shared/format/date';
import { confirmDiscard } from '@/shared/forms/confirmDiscard';
import { useErrorText } from '@/shared/i18n/useErrorText';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useCorrectAttendanceMutation } from '@/store/api';
import { useIsReadOnly } from '@/store/useIsReadOnly';

import { MarkingRow, type Mark } from '../components/MarkingRow';
import { useMarkableDays } from '../hooks/useMarkableDays';

export default function MarkTeamScreen({ route, navigation }: ScreenProps<'MarkTeam'>) {
  const { t } = useTranslation('attendance');
  const { t: tCommon } = useTranslation('common');
  const getErrorText = useErrorText();
  const isReadOnly = useIsReadOnly();
  const [date, setDate] = useState(route.params?.date ?? getToday());
  const [marks, setMarks] = useState<Record<string, Mark | undefined>>({});
  const [correctAttendance, { isLoading, isSuccess, error, reset }] = useCorrectAttendanceMutation();
  const { query, days } = useMarkableDays(date);

  const items = days.flatMap(({ memberId }) => {
    const status = marks[memberId];
    return status ? [{ memberId, date, status }] : [];
  });
  const unmarkedDays = days.filter((day) => day.category === 'notMarked' && !marks[day.memberId]);

  usePreventRemove(items.length > 0 && !isSuccess, ({ data }) => {
    void confirmDiscard(tCommon).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // In an effect, so that the prompt above is already off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function changeDate(nextDate: string) {
    if (items.length > 0 && !(await confirmDiscard(tCommon))) return;
    setMarks({});
    reset();
    setDate(nextDate);
  }

  function markRestPresent() {
    setMarks({
      ...marks,
      ...Object.fromEntries(unmarkedDays.map((day) => [day.memberId, 'present' as const])),
    });
  }

  async function saveMarks() {
    const result = await correctAttendance({ correctionBatch: { items } });
    if (!result.error) showToast(t('marking.saved', { count: items.length }));
  }

  const footer = (
    <>
      {isReadOnly && <ReadOnlyNotice />}
      {error !== undefined && <Notice tone="danger" message={getErrorText(error)} />}
      <Button
        label={items.length > 0 ? t('marking.save', { count: items.length }) : tCommon('actions.save')}
        disabled={items.length === 0 || isReadOnly}
        loading={isLoading}
        onPress={saveMarks}
      />
    </>
  );

  return (
    <ListScreen
      narrow
      title={t('marking.title')}
      query={query}
      items={days}
      getKey={(day) => day.memberId}
      renderItem={(day) => (
        <MarkingRow
          day={day}
          mark={marks[day.memberId]}
          onChange={(mark) => setMarks((current) => ({ ...current, [day.memberId]: mark }))}
        />
      )}
      empty={
        <EmptyState
          illustration="done"
          title={t('marking.empty.title')}
          message={t('marking.empty.message')}
        />
      }
      footer={days.length > 0 && footer}
    >
      <DateSwitcher date={date} max={getToday()} onChange={(nextDate) => void changeDate(nextDate)} />
      {days.length > 0 && (
        <Text variant="small" color="textSecondary">
          {t('marking.intro')}
        </Text>
      )}
      {days.some((day) => day.category === 'notMarked') && (
        <Button
          variant="tonal"
          icon="checkmark-done"
          label={t('marking.restPresent')}
          disabled={unmarkedDays.length === 0}
          onPress={markRestPresent}
        />
      )}
    </ListScreen>
  );
}
