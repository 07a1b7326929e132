import { useEffect } from 'react';

import { api, type AttendanceDay } from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';
import { usePagedList } from '@/store/usePagedList';
import { useCanManageMember } from '@/store/useSession';

/** Days that depend on marking come first, then those of members who could have punched, then days off. */
function getSortRank({ category, correctedBy }: AttendanceDay): number {
  if (category === 'notMarked' || correctedBy !== null) return 0;
  return category === 'notYetIn' || category === 'absent' ? 1 : 2;
}

/** Returns every day of `date` that has no punch and that the caller may mark. */
export function useMarkableDays(date: string) {
  const canManageMember = useCanManageMember();
  const query = usePagedList(api.endpoints.listTeamAttendance, { date, ...ALL_RECORDS });
  const { loadMore, currentData, error } = query;

  // Marking everyone at once must include the later pages.
  useEffect(() => {
    if (currentData?.nextCursor && !error) loadMore();
  }, [currentData, error, loadMore]);

  const days = (currentData?.items ?? [])
    .filter((day) => day.punches.length === 0 && canManageMember(day.memberId))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
  return { query, days };
}
