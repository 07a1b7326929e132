import { useEffect } from 'react';

import { api, type AttendanceDay } from '@/store/api';
import { usePagedList } from '@/store/usePagedList';
import { useCurrentMember } from '@/store/useSession';

const MAX_PAGE_SIZE = 500;

/** Days that depend on marking come first, then those of members who could have punched, then days off. */
function getSortRank({ category, correctedBy }: AttendanceDay): number {
  if (category === 'notMarked' || correctedBy !== null) return 0;
  return category === 'notYetIn' || category === 'absent' ? 1 : 2;
}

/** Returns every day of `date` that has no punch and that the caller may mark. */
export function useMarkableDays(date: string) {
  const member = useCurrentMember();
  const query = usePagedList(api.endpoints.listTeamAttendance, { date, limit: MAX_PAGE_SIZE });
  const { loadMore, currentData, error } = query;

  // Marking everyone at once must include the later pages.
  useEffect(() => {
    if (currentData?.nextCursor && !error) loadMore();
  }, [currentData, error, loadMore]);

  const days = (currentData?.items ?? [])
    .filter((day) => day.punches.length === 0 && (day.memberId !== member.id || member.appRole === 'owner'))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
  return { query, days };
}
