import { skipToken } from '@reduxjs/toolkit/query';

import { combineQueries } from '@/shared/components/queryResult';
import {
  useListDeletionRequestsQuery,
  useListLeaveApprovalsQuery,
  useListPendingCorrectionRequestsQuery,
} from '@/store/api';
import { useIsOwner } from '@/store/useSession';

/** The oldest requests of each kind. Any beyond the limit arrive as these are decided. */
const PAGE = { limit: 500 };

const EMPTY_RESULT = { currentData: { items: [] }, isFetching: false, refetch: () => undefined };

/** Loads every kind of request that the current manager can decide. */
export function usePendingRequests() {
  const leave = useListLeaveApprovalsQuery(PAGE);
  const correction = useListPendingCorrectionRequestsQuery(PAGE);
  const isOwner = useIsOwner();
  const deletion = useListDeletionRequestsQuery(isOwner ? { ...PAGE, status: 'pending' } : skipToken);
  return combineQueries({ leave, correction, deletion: isOwner ? deletion : EMPTY_RESULT });
}

export type PendingRequests = NonNullable<ReturnType<typeof usePendingRequests>['currentData']>;

export type RequestKind = keyof PendingRequests;
