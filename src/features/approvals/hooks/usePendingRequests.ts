import { combineQueries } from '@/shared/components/queryResult';
import { useListLeaveApprovalsQuery, useListPendingCorrectionRequestsQuery } from '@/store/api';

/** The oldest requests of each kind. Any beyond the limit arrive as these are decided. */
const PAGE = { limit: 500 };

/** Loads every kind of request that the current manager can decide. The tab badge and the inbox share its cache. */
export function usePendingRequests() {
  return combineQueries({
    leave: useListLeaveApprovalsQuery(PAGE),
    correction: useListPendingCorrectionRequestsQuery(PAGE),
  });
}

export type PendingRequests = NonNullable<ReturnType<typeof usePendingRequests>['currentData']>;

export type RequestKind = keyof PendingRequests;
