import { PunchCard } from '@/features/attendance/components/PunchCard';
import { PlanBanner } from '@/features/billing/components/PlanBanner';
import { BirthdayCards } from '@/features/birthdays/components/BirthdayCards';
import { Columns } from '@/shared/components/Columns';
import { QueryState } from '@/shared/components/QueryState';
import { Screen } from '@/shared/components/Screen';
import { CardSkeleton, ListSkeleton } from '@/shared/components/Skeleton';
import { type Dashboard, useGetDashboardQuery } from '@/store/api';

import { HomeHeader } from '../components/HomeHeader';
import { LatestAnnouncements } from '../components/LatestAnnouncements';
import { ManualAttendanceCard } from '../components/ManualAttendanceCard';
import { QuickActions } from '../components/QuickActions';
import { TeamOverview } from '../components/TeamOverview';

export default function HomeScreen() {
  const query = useGetDashboardQuery();

  return (
    <Screen header={<HomeHeader dashboard={query.currentData} />} onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={
          <>
            <CardSkeleton lineCount={5} />
            <ListSkeleton rowCount={3} />
          </>
        }
      >
        {(dashboard) => <HomeContent dashboard={dashboard} />}
      </QueryState>
    </Screen>
  );
}

function HomeContent({ dashboard }: { dashboard: Dashboard }) {
  const { punchStatus, team, birthdays, announcements } = dashboard;

  return (
    <>
      <PlanBanner plan={dashboard} />
      <PunchCard status={punchStatus} />
      {!punchStatus && !team && <ManualAttendanceCard />}
      {team && <TeamOverview team={team} date={dashboard.date} />}
      <QuickActions />
      <Columns>
        {birthdays.length > 0 && <BirthdayCards birthdays={birthdays} />}
        {announcements.length > 0 && <LatestAnnouncements announcements={announcements} />}
      </Columns>
    </>
  );
}
