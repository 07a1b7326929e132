import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components/EmptyState';
import { ListScreen } from '@/shared/components/ListScreen';
import { YearSwitcher } from '@/shared/components/YearSwitcher';
import { getToday, getYear } from '@/shared/format/date';
import { useFormat } from '@/shared/format/useFormat';
import { useDeleteHolidayMutation, useListHolidaysQuery, type Holiday } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';
import { useIsManager } from '@/store/useSession';

import { DateTile } from '../components/DateTile';
import { HolidaySheet } from '../components/HolidaySheet';
import { HolidaySuggestions } from '../components/HolidaySuggestions';
import { RecordCard } from '../components/RecordCard';

export default function HolidaysScreen() {
  const { t } = useTranslation('settings');
  const { formatDateWithWeekday } = useFormat();
  const isManager = useIsManager();
  const today = getToday();
  const [year, setYear] = useState(getYear(today));
  const [openSheet, setOpenSheet] = useState<{ holiday?: Holiday }>();
  const query = useListHolidaysQuery({ year, ...ALL_RECORDS });
  const [deleteHoliday] = useDeleteHolidayMutation();

  const getActions = (holiday: Holiday) => ({
    onEdit: () => setOpenSheet({ holiday }),
    onDelete: () => deleteHoliday({ id: holiday.id }).unwrap(),
    deletionMessage: t('holiday.deletionMessage'),
  });

  return (
    <>
      <ListScreen
        narrow
        title={t('holiday.title')}
        query={query}
        empty={
          <EmptyState
            compact={isManager}
            illustration="calendar"
            title={t('holiday.empty', { year })}
            message={t(isManager ? 'holiday.emptyForManager' : 'holiday.emptyForEmployee')}
          />
        }
        floatingAction={isManager ? { label: t('holiday.add'), onPress: () => setOpenSheet({}) } : undefined}
        getKey={(holiday) => holiday.id}
        renderItem={(holiday) => (
          <RecordCard
            key={holiday.id}
            leading={<DateTile date={holiday.date} tone={holiday.date < today ? 'neutral' : 'holiday'} />}
            title={holiday.name}
            subtitle={formatDateWithWeekday(holiday.date)}
            actions={isManager ? getActions(holiday) : undefined}
          />
        )}
      >
        <YearSwitcher year={year} onChange={setYear} />
        {isManager && <HolidaySuggestions year={year} />}
      </ListScreen>
      {openSheet && (
        <HolidaySheet
          holiday={openSheet.holiday}
          onSaved={({ date }) => setYear(getYear(date))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
