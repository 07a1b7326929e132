import type { AppRole, NotificationKind } from '@/store/api';

import { getDestination, type Destination } from './destination';

const createCurrentMember = (appRole: AppRole) => ({
  id: 'me',
  name: 'Asha',
  appRole,
  companyId: 'company',
  companyName: 'Shop',
});

test.each<[NotificationKind, AppRole, Destination]>([
  ['announcement', 'employee', { name: 'AnnouncementDetail', params: { announcementId: 'target' } }],
  ['leaveRequested', 'hr', { name: 'Approvals' }],
  ['leaveDecided', 'employee', { name: 'MyLeave' }],
  ['leaveCancelled', 'employee', { name: 'MyLeave' }],
  ['leaveCancelled', 'hr', { name: 'TeamCalendar' }],
  ['correctionDecided', 'employee', { name: 'AttendanceDay', params: { date: '2026-06-09' } }],
  ['slipPublished', 'employee', { name: 'Payslip', params: { payslipId: 'target' } }],
  ['payrollDraftReady', 'owner', { name: 'PayrollRun', params: { runId: 'target' } }],
  ['bankAccountChanged', 'owner', { name: 'EmployeeDetail', params: { memberId: 'target' } }],
  ['message', 'employee', { name: 'Notifications' }],
])('%s for %s opens its screen', (kind, role, expected) => {
  const link = { id: 'notification', kind, targetId: 'target', date: '2026-06-09' };

  expect(getDestination(link, createCurrentMember(role))).toEqual(expected);
});

test('a change of the member’s own bank account opens their profile', () => {
  const link = { id: 'notification', kind: 'bankAccountChanged', targetId: 'me' } as const;

  expect(getDestination(link, createCurrentMember('employee'))).toEqual({ name: 'MyProfile' });
});
