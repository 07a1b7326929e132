import { useTranslation } from 'react-i18next';

import { formatTime } from '@/shared/format/date';
import type { AttendanceDay } from '@/store/api';

/** Returns a function that describes a day in one line: its times, or else why it has none. */
export function useDaySummary(): (day: AttendanceDay) => string {
  const { t } = useTranslation('attendance');

  return ({ inAt, outAt, correctedBy, holidayName }) => {
    if (inAt && outAt) return `${formatTime(inAt)} – ${formatTime(outAt)}`;
    if (inAt) return t('summary.inOnly', { time: formatTime(inAt) });
    if (correctedBy) return t('summary.marked');
    return holidayName ?? t('summary.noPunch');
  };
}
