import { useTranslation } from 'react-i18next';

import { Pill } from '@/shared/components/Pill';
import type { AttendanceDay } from '@/store/api';

import { CATEGORY_APPEARANCE } from '../dayAppearance';
import { useDayLabel, type LabelledDay } from '../hooks/useDayLabel';

export function DayPill({ day }: { day: LabelledDay }) {
  const getLabel = useDayLabel();
  return <Pill label={getLabel(day)} tone={CATEGORY_APPEARANCE[day.category].tone} />;
}

function FlaggedPill() {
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
