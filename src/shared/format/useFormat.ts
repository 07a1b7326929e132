import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, formatDate, getToday, getWeekday } from './date';
import { groupDigits } from './money';

function createFormatters(t: TFunction<'common'>) {
  function getName(list: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays', index: number): string {
    return t(`calendar.${list}`).split(',')[index] ?? '';
  }

  /** "January", from a month or a date. */
  function formatMonthName(month: string, length: 'long' | 'short' = 'long'): string {
    return getName(length === 'long' ? 'months' : 'shortMonths', Number(month.slice(5, 7)) - 1);
  }

  /** "January 2027" */
  function formatMonth(month: string, length: 'long' | 'short' = 'long'): string {
    return `${formatMonthName(month, length)} ${month.slice(0, 4)}`;
  }

  /** "Sunday", from 0 to 6. */
  function formatWeekday(weekday: number, length: 'long' | 'short' = 'long'): string {
    return getName(length === 'long' ? 'weekdays' : 'shortWeekdays', weekday);
  }

  /** "26 Jan" */
  function formatDayAndMonth(date: string): string {
    return `${Number(date.slice(8))} ${formatMonthName(date, 'short')}`;
  }

  /** "Tue, 26/01/2027" */
  function formatDateWithWeekday(date: string): string {
    return `${formatWeekday(getWeekday(date), 'short')}, ${formatDate(date)}`;
  }

  /** "Today", "Yesterday", "Tomorrow" or DD/MM/YYYY. */
  function formatRelativeDate(date: string, today = getToday()): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('calendar.today');
    if (dayOffset === -1) return t('calendar.yesterday');
    if (dayOffset === 1) return t('calendar.tomorrow');
    return formatDate(date);
  }

  /** "8h 30m" */
  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = Math.floor(totalMinutes % 60);
    if (hours === 0) return t('units.minutes', { minutes });
    if (minutes === 0) return t('units.hours', { hours });
    return t('units.hoursAndMinutes', { hours, minutes });
  }

  /** "1 day", "2.5 days" */
  function formatDays(count: number): string {
    return t('units.days', { count });
  }

  /** "80 m", "2.1 km" */
  function formatDistance(metres: number): string {
    if (Math.round(metres) < 1000) return t('units.metres', { distance: Math.round(metres) });
    const kilometres = Math.round(metres / 100) / 10;
    return t('units.kilometres', {
      distance: kilometres < 100 ? kilometres : groupDigits(Math.round(kilometres)),
    });
  }

  return {
    formatMonthName,
    formatMonth,
    formatWeekday,
    formatDayAndMonth,
    formatDateWithWeekday,
    formatRelativeDate,
    formatDuration,
    formatDays,
    formatDistance,
  };
}

/** Returns the formatters whose output depends on the current language. */
export function useFormat() {
  const { t } = useTranslation('common');
  return useMemo(() => createFormatters(t), [t]);
}
