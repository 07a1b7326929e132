import type { TFunction } from 'i18next';

import type { ScheduledNotification } from '@/adapters/notifications';
import { formatTime } from '@/shared/format/date';
import type { PunchState, PunchType, WorkDay } from '@/store/api';

/** Before the shift starts, and after it ends. */
export const REMINDER_MARGIN_MIN = 10;

const MARGIN_MS = REMINDER_MARGIN_MIN * 60_000;

interface ReminderSources {
  workDays: WorkDay[];
  currentDate: string | undefined;
  state: PunchState;
  isEnabled: Record<PunchType, boolean>;
}

/** Returns a punch-in reminder for each working day without a punch, and a punch-out reminder while punched in. */
export function buildReminders(
  { workDays, currentDate, state, isEnabled }: ReminderSources,
  t: TFunction<'attendance'>,
): ScheduledNotification[] {
  return workDays.flatMap(({ date, dayOff, shiftStartsAt, shiftEndsAt }) => {
    const dayState = date === currentDate ? state : 'notIn';
    const type = dayState === 'in' ? 'out' : 'in';
    if (dayOff || dayState === 'out' || !isEnabled[type]) return [];
    const shiftTime = type === 'in' ? shiftStartsAt : shiftEndsAt;
    return {
      id: `punch-${type}-${date}`,
      title: t(`reminders.${type}.title`),
      body: t(`reminders.${type}.body`, { time: formatTime(shiftTime) }),
      timestamp: Date.parse(shiftTime) + (type === 'in' ? -MARGIN_MS : MARGIN_MS),
    };
  });
}
