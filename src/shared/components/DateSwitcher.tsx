import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, formatDate, getToday } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';

import { DatePicker } from './DatePicker';
import { PeriodSwitcher } from './PeriodSwitcher';

interface DateSwitcherProps {
  /** "YYYY-MM-DD", as are `min`, `max` and `today`. */
  date: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  today?: string;
}

export const DateSwitcher = memo(function DateSwitcher({
  date,
  onChange,
  min,
  max,
  today = getToday(),
}: DateSwitcherProps) {
  const { t } = useTranslation('common');
  const { formatDateWithWeekday } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PeriodSwitcher
        title={date === today ? `${t('calendar.today')}, ${formatDate(date)}` : formatDateWithWeekday(date)}
        onPressTitle={() => setIsPickerOpen(true)}
        previous={{
          label: t('calendar.previousDay'),
          onPress: () => onChange(addDays(date, -1)),
          disabled: min !== undefined && date <= min,
        }}
        next={{
          label: t('calendar.nextDay'),
          onPress: () => onChange(addDays(date, 1)),
          disabled: max !== undefined && date >= max,
        }}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('calendar.chooseDate')}
          date={date}
          min={min}
          max={max}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
