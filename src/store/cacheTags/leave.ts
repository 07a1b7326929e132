import type { CacheTag, CacheTags } from './cacheTags';

/** Counted days and balances are derived from these, so a change to any of them changes what leave shows. */
const SETTINGS: CacheTag[] = ['LeaveTypes', 'Company', 'Holidays', 'Shifts', 'Members'];
const BALANCE_SOURCES: CacheTag[] = [...SETTINGS, 'Attendance'];

/** Approved leave decides day statuses and pay. */
const LEAVE_EFFECTS: CacheTag[] = ['Attendance', 'Payroll'];

export const leaveCacheTags: CacheTags = {
  listLeaveBalances: BALANCE_SOURCES,
  getLeaveStatement: BALANCE_SOURCES,
  listLeaveRequests: BALANCE_SOURCES,
  // The Approvals tab stays mounted, and every punch invalidates Attendance.
  listLeaveApprovals: SETTINGS,
  getLeaveCalendar: BALANCE_SOURCES,
  previewLeaveRequest: BALANCE_SOURCES,
  createLeaveRequest: LEAVE_EFFECTS,
  decideLeaveRequest: LEAVE_EFFECTS,
  cancelLeaveRequest: LEAVE_EFFECTS,
};
