import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/useAdapters';
import type { WorkDay } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectReminders } from '@/store/punchCardSlice';

import type { PunchDay } from '../punch/punchDay';
import { buildReminders } from '../punch/reminders';

/** Keeps the device's scheduled reminders equal to those that `workDays` and the current day call for. */
export function useReminders(workDays: WorkDay[], day: PunchDay | undefined): void {
  const { t } = useTranslation('attendance');
  const { notifications } = useAdapters();
  const isEnabled = useAppSelector(selectReminders);
  const currentDate = day?.workDay?.date;
  const state = day?.state ?? 'notIn';

  useEffect(() => {
    if (!notifications.canSchedule) return;
    const reminders = buildReminders({ workDays, currentDate, state, isEnabled }, t);
    void notifications.replaceScheduled({ id: 'reminders', name: t('reminders.title') }, reminders);
  }, [notifications, workDays, currentDate, state, isEnabled, t]);
}
