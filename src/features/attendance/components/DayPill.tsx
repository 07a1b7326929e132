import { useTranslation } from 'react-i18next';

import { Pill } from '@/shared/components/Pill';
import type { AttendanceDay } from '@/store/api';

import { CATEGORY_APPEARANCE } from '../dayAppearance';

export function DayPill({ day }: { day: Pick<AttendanceDay, 'category' | 'halfDayLeave'> }) {
  const { t } = useTranslation('attendance');
  const label = day.halfDayLeave ? t('halfDayLeave') : t(`categories.${day.category}`);
  return <Pill label={label} tone={CATEGORY_APPEARANCE[day.category].tone} />;
}

export function FlaggedPill() {
  const { t } = useTranslation('attendance');
  return <Pill label={t('flagged')} tone="warning" icon="flag" />;
}

/** The status of a day, above a mark if it is flagged. */
export function DayPills({ day }: { day: AttendanceDay }) {
  return (
    <>
      <DayPill day={day} />
      {day.flagged && <FlaggedPill />}
    </>
  );
}
