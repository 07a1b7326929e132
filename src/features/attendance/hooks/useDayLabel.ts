import { useTranslation } from 'react-i18next';

import type { AttendanceDay } from '@/store/api';

export type LabelledDay = Pick<AttendanceDay, 'category' | 'halfDayLeave'>;

/** Returns a function that names the status of a day. */
export function useDayLabel(): (day: LabelledDay) => string {
  const { t } = useTranslation('attendance');
  return ({ category, halfDayLeave }) => t(halfDayLeave ? 'halfDayLeave' : `categories.${category}`);
}
