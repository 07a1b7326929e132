import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/shared/components/Columns';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { MonthSwitcher } from '@/shared/components/MonthSwitcher';
import type { QueryResult } from '@/shared/components/queryResult';
import { QueryState } from '@/shared/components/QueryState';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { ListSkeleton, Skeleton } from '@/shared/components/Skeleton';
import { Row, Stack } from '@/shared/components/Stack';
import { StatTile } from '@/shared/components/StatTile';
import { useFormat } from '@/shared/format/useFormat';
import { radii } from '@/shared/theme/tokens';
import type { AttendanceCounts, AttendanceDay, AttendanceList } from '@/store/api';

import { CATEGORY_APPEARANCE } from '../dayAppearance';
import { useDaySummary } from '../hooks/useDaySummary';
import { AttendanceCalendar } from './AttendanceCalendar';
import { DayPills } from './DayPill';

const TILE_ROWS = [
  ['present', 'late', 'halfDay'],
  ['absent', 'onLeave'],
] as const;

interface MonthAttendanceProps {
  /** Undefined for the current member. */
  memberId?: string;
  month: string;
  onChangeMonth: (month: string) => void;
  query: QueryResult<AttendanceList>;
}

/** One member's month: the calendar, its totals and the daily log. */
export function MonthAttendance({ memberId, month, onChangeMonth, query }: MonthAttendanceProps) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const openDay = (date: string) =>
    navigation.navigate('AttendanceDay', memberId ? { date, memberId } : { date });

  return (
    <>
      <MonthSwitcher month={month} onChange={onChangeMonth} />
      <QueryState query={query} skeleton={<MonthSkeleton />}>
        {({ items, counts }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="calendar"
              title={t('month.empty.title')}
              message={t('month.empty.message')}
            />
          ) : (
            <Columns>
              <AttendanceCalendar month={month} days={items} onSelectDate={openDay} />
              <>
                <MonthTotals counts={counts} />
                <DailyLog days={items} onSelectDate={openDay} />
              </>
            </Columns>
          )
        }
      </QueryState>
    </>
  );
}

function MonthSkeleton() {
  return (
    <Stack>
      <Skeleton height={360} radius={radii.leadCard} />
      <ListSkeleton rowCount={2} />
    </Stack>
  );
}

function MonthTotals({ counts }: { counts: AttendanceCounts }) {
  const { t } = useTranslation('attendance');
  const [firstRow, secondRow] = TILE_ROWS.map((statuses) =>
    statuses.map((status) => (
      <StatTile
        key={status}
        label={t(`categories.${status}`)}
        value={counts[status]}
        tone={CATEGORY_APPEARANCE[status].tone}
      />
    )),
  );
  return (
    <Stack gap="sm">
      <Row gap="sm" align="stretch">
        {firstRow}
      </Row>
      <Row gap="sm" align="stretch">
        {secondRow}
        <StatTile label={t('month.hours')} value={Math.round(counts.workedMin / 60)} />
      </Row>
    </Stack>
  );
}

function DailyLog({ days, onSelectDate }: { days: AttendanceDay[]; onSelectDate: (date: string) => void }) {
  const { t } = useTranslation('attendance');
  const { formatDateWithWeekday } = useFormat();
  const getSummary = useDaySummary();
  const loggedDays = days.filter((day) => day.inAt ?? day.correctedBy ?? day.status === 'absent').reverse();

  if (loggedDays.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('month.dailyLog')} />
      <ListGroup>
        {loggedDays.map((day) => (
          <ListRow
            key={day.date}
            title={formatDateWithWeekday(day.date)}
            subtitle={getSummary(day)}
            trailing={<DayPills day={day} />}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </ListGroup>
    </>
  );
}
