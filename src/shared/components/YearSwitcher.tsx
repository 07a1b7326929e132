import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from './PeriodSwitcher';

interface YearSwitcherProps {
  year: number;
  onChange: (year: number) => void;
  min?: number;
  max?: number;
}

export function YearSwitcher({ year, onChange, min = -Infinity, max = Infinity }: YearSwitcherProps) {
  const { t } = useTranslation('common');
  return (
    <PeriodSwitcher
      title={String(year)}
      previous={{
        label: t('calendar.previousYear'),
        onPress: () => onChange(year - 1),
        disabled: year <= min,
      }}
      next={{ label: t('calendar.nextYear'), onPress: () => onChange(year + 1), disabled: year >= max }}
    />
  );
}
