import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { DateSwitcher } from '@/shared/components/DateSwitcher';
import { DebouncedSearchField, type SearchFieldHandle } from '@/shared/components/DebouncedSearchField';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { getToday, toMonth } from '@/shared/format/date';
import { api, type AttendanceDay } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';

import { useDaySummary } from '../hooks/useDaySummary';
import { useTeamColumns } from '../hooks/useTeamColumns';
import { DayPills } from './DayPill';
import { MusterRollSheet } from './MusterRollSheet';
import { TeamFilters, type TeamFilter } from './TeamFilters';

/** A team of up to this many is quicker to scroll than to search. */
const MAX_UNSEARCHED_COUNT = 15;

interface TeamAttendanceListProps {
  /** Returns a `HeaderBlock` with `overlap`, given the controls for the end of its title row. */
  renderHeader: (actions: ReactNode) => ReactNode;
  /** Today by default. */
  initialDate?: string;
  initialFilter?: TeamFilter;
}

/** A whole screen: every member's day for one date, with filters. */
export function TeamAttendanceList({
  renderHeader,
  initialDate,
  initialFilter = {},
}: TeamAttendanceListProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useNavigation();
  const columns = useTeamColumns();
  // Undefined follows today across midnight.
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const searchField = useRef<SearchFieldHandle>(null);
  const [isExporting, setIsExporting] = useState(false);
  const date = chosenDate ?? getToday();

  const query = usePagedList(api.endpoints.listTeamAttendance, {
    ...filter,
    date,
    flagged: filter.flagged || undefined,
    search: search || undefined,
  });
  // The last counts stay while another filter loads, so the chips do not move under the finger.
  const [counts, setCounts] = useState(query.currentData?.counts);
  if (query.currentData && query.currentData.counts !== counts) setCounts(query.currentData.counts);
  const [isSearchable, setIsSearchable] = useState(false);
  if (!isSearchable && counts && counts.total > MAX_UNSEARCHED_COUNT) setIsSearchable(true);

  const isFiltered = Boolean(filter.status ?? filter.officeId) || filter.flagged || search !== '';
  const hasMembers = isFiltered || Boolean(counts?.total);
  const openDay = useCallback(
    ({ memberId }: AttendanceDay) => navigation.navigate('AttendanceDay', { date, memberId }),
    [navigation, date],
  );
  const renderDay = useCallback((day: AttendanceDay) => <DayRow day={day} onPress={openDay} />, [openDay]);
  const header = useMemo(
    () =>
      renderHeader(
        <IconButton
          variant="onHeader"
          icon="download-outline"
          label={t('muster.title')}
          onPress={() => setIsExporting(true)}
        />,
      ),
    [renderHeader, t],
  );

  function clearFilters() {
    setFilter({});
    searchField.current?.clear();
  }

  return (
    <>
      <ListScreen
        header={header}
        query={query}
        getKey={(day) => day.memberId}
        table={{ columns, onPressRow: openDay }}
        renderItem={renderDay}
        empty={
          isFiltered ? (
            <EmptyState
              illustration="search"
              title={t('team.noMatches')}
              action={{ label: t('team.showEveryone'), variant: 'tonal', onPress: clearFilters }}
            />
          ) : (
            <NoMembers />
          )
        }
        listFooter={
          hasMembers && (
            <Button
              variant="text"
              icon="download-outline"
              label={t('muster.open')}
              onPress={() => setIsExporting(true)}
            />
          )
        }
        floatingAction={
          hasMembers
            ? {
                icon: 'checkmark-done',
                label: t('marking.title'),
                onPress: () => navigation.navigate('MarkTeam', { date }),
              }
            : undefined
        }
      >
        <Columns>
          <DateSwitcher date={date} max={getToday()} onChange={setChosenDate} />
          {isSearchable && (
            <DebouncedSearchField ref={searchField} onSearch={setSearch} placeholder={t('team.search')} />
          )}
        </Columns>
        {hasMembers && <TeamFilters filter={filter} counts={counts} onChange={setFilter} />}
      </ListScreen>
      {isExporting && <MusterRollSheet initialMonth={toMonth(date)} onClose={() => setIsExporting(false)} />}
    </>
  );
}

interface DayRowProps {
  day: AttendanceDay;
  onPress: (day: AttendanceDay) => void;
}

const DayRow = memo(function DayRow({ day, onPress }: DayRowProps) {
  const getSummary = useDaySummary();
  return (
    <Card variant="flush">
      <ListRow
        leading={<Avatar name={day.memberName} />}
        title={day.memberName}
        subtitle={getSummary(day)}
        trailing={<DayPills day={day} />}
        onPress={() => onPress(day)}
      />
    </Card>
  );
});

function NoMembers() {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="people"
      title={t('team.empty.title')}
      message={t('team.empty.message')}
      action={{
        label: t('team.empty.action'),
        icon: 'add',
        onPress: () => navigation.navigate('EmployeeForm'),
      }}
    />
  );
}
