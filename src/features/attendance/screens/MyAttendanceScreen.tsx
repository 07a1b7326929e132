import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderBlock } from '@/shared/components/HeaderBlock';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { getCurrentMonth } from '@/shared/format/date';
import { useListAttendanceQuery } from '@/store/api';

import { MonthAttendance } from '../components/MonthAttendance';
import { useQueuedPunchCount } from '../hooks/useQueuedPunchCount';

export default function MyAttendanceScreen() {
  const { t } = useTranslation('attendance');
  const [month, setMonth] = useState(getCurrentMonth);
  const query = useListAttendanceQuery({ month });
  const queuedCount = useQueuedPunchCount();

  return (
    <Screen header={<HeaderBlock overlap title={t('month.title')} />} onRefresh={query.refetch}>
      {queuedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('punch.queuedHint', { count: queuedCount })}
        />
      )}
      <MonthAttendance month={month} onChangeMonth={setMonth} query={query} />
    </Screen>
  );
}
