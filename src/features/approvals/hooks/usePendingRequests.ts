import { combineQueries } from '@/shared/components/queryResult';
import { useListLeaveApprovalsQuery, useListPendingCorrectionRequestsQuery } from '@/store/api';

/** The oldest requests of each kind. Any beyond the limit arrive as these are decided. */
const PAGE = { limit: 500 };

/** Loads every kind of request that the current manager can decide. */
export function usePendingRequests() {
  const leave = useListLeaveApprovalsQuery(PAGE);
  const correction = useListPendingCorrectionRequestsQuery(PAGE);
  return combineQueries({ leave, correction });
}

export type PendingRequests = NonNullable<ReturnType<typeof usePendingRequests>['currentData']>;

export type RequestKind = keyof PendingRequests;
