import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { MonthSwitcher } from '@/shared/components/MonthSwitcher';
import { Notice } from '@/shared/components/Notice';
import { Pill } from '@/shared/components/Pill';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { CardSkeleton } from '@/shared/components/Skeleton';
import { formatDateRange, getCurrentMonth, getToday, toMonth } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useGetLeaveCalendarQuery, type LeaveAbsence } from '@/store/api';

import { AbsenceGrid } from '../components/AbsenceGrid';
import { STATUS_TONES } from '../display';
import { useLeaveTypeName } from '../hooks/useLeaveTypeName';

export default function TeamCalendarScreen({ navigation }: ScreenProps<'TeamCalendar'>) {
  const { t } = useTranslation('leave');
  const { formatDateWithWeekday } = useFormat();
  const [date, setDate] = useState(getToday);
  const month = toMonth(date);
  const query = useGetLeaveCalendarQuery({ month });
  const calendar = query.currentData;
  const holidayName = calendar?.days.find((day) => day.date === date)?.holidayName;

  function changeMonth(selected: string) {
    setDate(selected === getCurrentMonth() ? getToday() : `${selected}-01`);
  }

  return (
    <ListScreen
      narrow
      title={t('calendar.title')}
      query={{
        ...query,
        currentData: calendar && { items: calendar.absences.filter(({ dates }) => dates.includes(date)) },
      }}
      getKey={(absence) => absence.requestId}
      renderItem={(absence) => (
        <AbsenceCard
          absence={absence}
          onPress={() => navigation.navigate('EmployeeDetail', { memberId: absence.memberId, tab: 'leave' })}
        />
      )}
      skeleton={<CardSkeleton lineCount={9} />}
      empty={<EmptyState compact illustration="people" title={t('calendar.nobodyAway')} />}
      floatingAction={{
        label: t('recordLeave'),
        onPress: () => navigation.navigate('LeaveRecord', { date }),
      }}
    >
      <MonthSwitcher month={month} onChange={changeMonth} />
      {calendar && (
        <>
          <AbsenceGrid days={calendar.days} selectedDate={date} onSelect={setDate} />
          <SectionHeading title={formatDateWithWeekday(date)} />
        </>
      )}
      {holidayName !== undefined && <Notice tone="holiday" icon="sparkles-outline" message={holidayName} />}
    </ListScreen>
  );
}

function AbsenceCard({ absence, onPress }: { absence: LeaveAbsence; onPress: () => void }) {
  const { t } = useTranslation('leave');
  const typeName = useLeaveTypeName()(absence.typeName);
  const length = absence.halfDay ? t('halfDay') : formatDateRange(absence.from, absence.to);

  return (
    <Card variant="flush">
      <ListRow
        leading={<Avatar name={absence.memberName} />}
        title={absence.memberName}
        subtitle={`${typeName} · ${length}`}
        trailing={
          absence.status === 'pending' && <Pill label={t('statuses.pending')} tone={STATUS_TONES.pending} />
        }
        onPress={onPress}
      />
    </Card>
  );
}
