import type { AuditEntry, DeletionRequest } from '@/store/api';

import { COMPANY_ID, MEMBER_ID } from './sessionFixtures';

export function createDeletionRequest(overrides: Partial<DeletionRequest> = {}): DeletionRequest {
  return {
    id: 'deletion-1',
    companyId: COMPANY_ID,
    memberId: MEMBER_ID,
    memberName: 'Ravi Kumar',
    reason: 'Moving to Pune',
    status: 'pending',
    comment: '',
    createdAt: '2026-06-01T04:30:00Z',
    ...overrides,
  };
}

export function createAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: 'entry-1',
    companyId: COMPANY_ID,
    action: 'salaryChanged',
    category: 'payroll',
    target: 'salary-1',
    actorId: 'hr-1',
    actorName: 'Meera Nair',
    memberId: MEMBER_ID,
    memberName: 'Ravi Kumar',
    at: '2026-06-01T04:30:00Z',
    changes: [
      { field: 'basic', before: '10000000', after: '12000000' },
      { field: 'hra', before: '500000', after: '500000' },
    ],
    ...overrides,
  };
}
