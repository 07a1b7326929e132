import type { ReactElement } from 'react';

import { CorrectionApprovalCard } from '@/features/attendance/components/CorrectionApprovalCard';
import { LeaveApprovalCard } from '@/features/leave/components/LeaveApprovalCard';
import { DeletionApprovalCard } from '@/features/privacy/components/DeletionApprovalCard';

import type { PendingRequests, RequestKind } from './hooks/usePendingRequests';

interface InboxEntry {
  kind: RequestKind;
  id: string;
  createdAt: string;
  card: ReactElement;
}

function createEntry(
  kind: RequestKind,
  { id, createdAt }: { id: string; createdAt: string },
  card: ReactElement,
): InboxEntry {
  return { kind, id, createdAt, card };
}

/** Merges the requests of every kind, oldest first. */
export function listInboxEntries({ leave, correction, deletion }: PendingRequests): InboxEntry[] {
  return [
    ...leave.items.map((approval) =>
      createEntry('leave', approval.request, <LeaveApprovalCard approval={approval} />),
    ),
    ...correction.items.map((request) =>
      createEntry('correction', request, <CorrectionApprovalCard request={request} />),
    ),
    ...deletion.items.map((request) =>
      createEntry('deletion', request, <DeletionApprovalCard request={request} />),
    ),
  ].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}
