import { skipToken } from '@reduxjs/toolkit/query';

import { combineQueries } from '@/shared/components/queryResult';
import {
  useListDeletionRequestsQuery,
  useListLeaveApprovalsQuery,
  useListPendingCorrectionRequestsQuery,
} from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';
import { useIsOwner } from '@/store/useSession';

const EMPTY_RESULT = { currentData: { items: [] }, isFetching: false, refetch: () => undefined };

/** Loads the oldest requests of every kind that the current manager can decide. More arrive as these are decided. */
export function usePendingRequests() {
  const leave = useListLeaveApprovalsQuery(ALL_RECORDS);
  const correction = useListPendingCorrectionRequestsQuery(ALL_RECORDS);
  const isOwner = useIsOwner();
  const deletion = useListDeletionRequestsQuery(isOwner ? { ...ALL_RECORDS, status: 'pending' } : skipToken);
  return combineQueries({ leave, correction, deletion: isOwner ? deletion : EMPTY_RESULT });
}

export type PendingRequests = NonNullable<ReturnType<typeof usePendingRequests>['currentData']>;

export type RequestKind = keyof PendingRequests;
