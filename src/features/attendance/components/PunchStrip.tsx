import { useTranslation } from 'react-i18next';

import { HeaderStrip } from '@/shared/components/HeaderStrip';
import { formatTime } from '@/shared/format/date';
import type { AttendanceCategory, PunchStatus } from '@/store/api';

import { CATEGORY_APPEARANCE, NO_TIME } from '../dayAppearance';
import { usePunchDay } from '../hooks/usePunchDay';
import type { PunchDay } from '../punch/punchDay';

/** Returns undefined while the server has not evaluated the day's punches. */
function getCategory({ serverDay, workDay, entries }: PunchDay): AttendanceCategory | undefined {
  if (serverDay?.status) return serverDay.status;
  return workDay?.dayOff ?? (entries.length === 0 ? 'notYetIn' : undefined);
}

/** Today's in time, out time and status, for the header block of Home. */
export function PunchStrip({ status }: { status: PunchStatus }) {
  const { t } = useTranslation('attendance');
  const day = usePunchDay(status);
  const [firstEntry, lastEntry] = [day.entries[0], day.entries.at(-1)];
  const category = getCategory(day);

  return (
    <HeaderStrip
      items={[
        { label: t('inTime'), value: firstEntry ? formatTime(firstEntry.timeMs) : NO_TIME },
        { label: t('outTime'), value: lastEntry?.type === 'out' ? formatTime(lastEntry.timeMs) : NO_TIME },
        category
          ? {
              label: t('status'),
              value: t(`categories.${category}`),
              tone: CATEGORY_APPEARANCE[category].tone,
            }
          : { label: t('status'), value: t('punch.saved') },
      ]}
    />
  );
}
