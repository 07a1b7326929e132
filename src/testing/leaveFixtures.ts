import type {
  LeaveApproval,
  LeaveBalance,
  LeaveBalanceList,
  LeavePeriod,
  LeaveRequest,
  LeaveType,
} from '@/store/api';

import { COMPANY_ID, MEMBER_ID } from './sessionFixtures';

export const LEAVE_PERIOD: LeavePeriod = { year: 2026, from: '2026-01-01', to: '2026-12-31' };

export function createLeaveBalance(overrides: Partial<LeaveBalance> = {}): LeaveBalance {
  return {
    typeId: 'casual',
    name: 'Casual',
    paid: true,
    entitlement: 12,
    balance: 9,
    available: 7,
    used: 3,
    pending: 2,
    ...overrides,
  };
}

/** Casual leave with 9 of 12 days left, and unlimited unpaid leave. */
export function createLeaveBalanceList(): LeaveBalanceList {
  const unpaid = createLeaveBalance({
    typeId: 'unpaid',
    name: 'Unpaid',
    paid: false,
    entitlement: null,
    balance: null,
    available: null,
    used: 1,
    pending: 0,
  });
  return { items: [createLeaveBalance(), unpaid], nextCursor: null, period: LEAVE_PERIOD };
}

export function createLeaveType(overrides: Partial<LeaveType> = {}): LeaveType {
  return {
    id: 'casual',
    companyId: COMPANY_ID,
    name: 'Casual',
    paid: true,
    unlimited: false,
    annualQuota: 12,
    accrual: 'yearly',
    prorateForJoiners: false,
    carryForwardLimit: 0,
    ...overrides,
  };
}

export function createLeaveRequest(overrides: Partial<LeaveRequest> = {}): LeaveRequest {
  return {
    id: 'request-1',
    memberId: MEMBER_ID,
    typeId: 'casual',
    typeName: 'Casual',
    paid: true,
    from: '2026-06-08',
    to: '2026-06-09',
    halfDay: false,
    days: 2,
    reason: 'Family function',
    status: 'pending',
    decidedBy: null,
    comment: null,
    createdAt: '2026-06-01T04:30:00Z',
    canCancel: true,
    ...overrides,
  };
}

export function createLeaveApproval(overrides: Partial<LeaveApproval> = {}): LeaveApproval {
  return {
    request: createLeaveRequest(),
    memberName: 'Ravi Kumar',
    department: 'Sales',
    balance: 9,
    awayCount: 0,
    awayNames: [],
    ...overrides,
  };
}
