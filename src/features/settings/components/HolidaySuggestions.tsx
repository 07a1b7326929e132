import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/toast';
import { useErrorToast } from '@/shared/components/useErrorToast';
import { useFormat } from '@/shared/format/useFormat';
import { useCreateHolidayMutation, useListHolidaySuggestionsQuery, type HolidayInput } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/settingsSlice';

/** Offers the national holidays of `year` that the company has not added. */
export function HolidaySuggestions({ year }: { year: number }) {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDateWithWeekday } = useFormat();
  const showError = useErrorToast();
  const language = useAppSelector(selectLanguage);
  const { currentData, isFetching } = useListHolidaySuggestionsQuery({ year, language });
  const [createHoliday] = useCreateHolidayMutation();
  const [isAdding, setIsAdding] = useState(false);
  const suggestions = currentData?.items ?? [];
  if (suggestions.length === 0) return null;

  async function addHolidays(holidays: HolidayInput[]) {
    setIsAdding(true);
    try {
      await Promise.all(holidays.map((holidayInput) => createHoliday({ holidayInput }).unwrap()));
      showToast(t('holiday.added', { count: holidays.length }));
    } catch (error) {
      showError(error);
    } finally {
      setIsAdding(false);
    }
  }

  const isBusy = isAdding || isFetching;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('holiday.national')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('holiday.nationalHint')}
        </Text>
      </Stack>
      {suggestions.map((holiday) => (
        <Row key={holiday.date}>
          <Stack gap="none" fill>
            <Text variant="bodyStrong">{holiday.name}</Text>
            <Text variant="small" color="textSecondary">
              {formatDateWithWeekday(holiday.date)}
            </Text>
          </Stack>
          <Button
            variant="text"
            size="small"
            icon="add"
            label={t('common:actions.add')}
            aria-label={t('holiday.addNamed', { name: holiday.name })}
            disabled={isBusy}
            onPress={() => addHolidays([holiday])}
          />
        </Row>
      ))}
      {suggestions.length > 1 && (
        <Button
          variant="tonal"
          label={t('holiday.addAll')}
          disabled={isBusy}
          loading={isAdding}
          onPress={() => addHolidays(suggestions)}
        />
      )}
    </Card>
  );
}
