import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';

import { MonthPicker } from './MonthPicker';
import { PeriodSwitcher } from './PeriodSwitcher';

interface MonthSwitcherProps {
  /** "YYYY-MM", as are `min` and `max`. */
  month: string;
  onChange: (month: string) => void;
  min?: string;
  max?: string;
}

export function MonthSwitcher({ month, onChange, min, max }: MonthSwitcherProps) {
  const { t } = useTranslation('common');
  const { formatMonth } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PeriodSwitcher
        title={formatMonth(month)}
        onPressTitle={() => setIsPickerOpen(true)}
        previous={{
          label: t('calendar.previousMonth'),
          onPress: () => onChange(addMonths(month, -1)),
          disabled: min !== undefined && month <= min,
        }}
        next={{
          label: t('calendar.nextMonth'),
          onPress: () => onChange(addMonths(month, 1)),
          disabled: max !== undefined && month >= max,
        }}
      />
      {isPickerOpen && (
        <MonthPicker
          title={t('calendar.chooseMonth')}
          month={month}
          min={min}
          max={max}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
