import { Row, Stack } from '@/shared/components/Stack';
import { useIsWide } from '@/shared/theme/useIsWide';
import type { TeamSummary } from '@/store/api';

import { SetupChecklist } from './SetupChecklist';
import { TodayCard } from './TodayCard';
import { WaitingList } from './WaitingList';

/** The owner's and HR's part of Home. The checklist leads until each step is done or skipped. */
export function TeamOverview({ team, date }: { team: TeamSummary; date: string }) {
  const isWide = useIsWide();
  const hasStaff = team.attendance.total > 0;
  const checklist = team.setupChecklist.length > 0 && <SetupChecklist items={team.setupChecklist} />;
  const today = <TodayCard counts={team.attendance} date={date} />;

  if (!hasStaff) {
    return (
      <>
        {checklist}
        {today}
      </>
    );
  }
  return (
    <>
      {checklist}
      {isWide ? (
        <Row align="stretch">
          <Stack fill>{today}</Stack>
          <Stack fill>
            <WaitingList team={team} />
          </Stack>
        </Row>
      ) : (
        <>
          {today}
          <WaitingList team={team} />
        </>
      )}
    </>
  );
}
