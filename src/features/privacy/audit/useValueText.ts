import { useTranslation } from 'react-i18next';

import { useStateOptions } from '@/features/settings/hooks/useStateOptions';
import { formatDate, formatTimeOfDay } from '@/shared/format/date';
import { formatMoney } from '@/shared/format/money';
import { useFormat } from '@/shared/format/useFormat';
import type { AuditField } from '@/store/api';

import { FIELD_FORMATS, type ValueFormat } from './fields';

/** Where other screens keep the texts of a field's options. The rest are under `audit.values`. */
const OPTION_TEXTS: Partial<Record<AuditField, string>> = {
  appRole: 'common:roles',
  attendanceMode: 'employees:attendanceModes',
  gender: 'employees:genders',
  language: 'common:languages',
  locale: 'common:languages',
  locationPolicy: 'employees:locationPolicies',
  paymentMode: 'employees:paymentModes',
  status: 'attendance:categories',
};

/** Returns a function that writes a recorded value as the app's other screens do. */
export function useValueText(): (field: AuditField, value: string) => string {
  const { t } = useTranslation('privacy');
  const { formatMonth, formatDays, formatDuration, formatDistance, formatWeekday } = useFormat();
  const states = useStateOptions();

  function formatOption(value: string, field: AuditField) {
    if (field === 'state') return states.find((state) => state.value === value)?.label ?? value;
    const keys = [OPTION_TEXTS[field] ?? [], 'audit.values'].flat().map((prefix) => `${prefix}.${value}`);
    return t(keys, { defaultValue: value });
  }

  const formatters: Record<ValueFormat, (value: string, field: AuditField) => string> = {
    text: (value) => value,
    boolean: formatOption,
    option: formatOption,
    money: (value) => formatMoney(Number(value)),
    rate: (value) => `${Math.round(Number(value) * 10_000) / 100}%`,
    date: (value) => formatDate(value),
    month: (value) => formatMonth(value),
    time: (value) => formatTimeOfDay(value),
    days: (value) => formatDays(Number(value)),
    duration: (value) => formatDuration(Number(value)),
    distance: (value) => formatDistance(Number(value)),
    weekdays: (value) =>
      (value.match(/\d/g) ?? []).map((weekday) => formatWeekday(Number(weekday))).join(', '),
  };

  // A newer server can send a field that this version of the app has no format for.
  return (field, value) =>
    (value && formatters[FIELD_FORMATS[field] ?? 'text'](value, field)) || t('audit.blank');
}
