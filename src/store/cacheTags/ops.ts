import type { CacheTags } from './cacheTags';

export const opsCacheTags: CacheTags = {
  getPlan: ['Company'],
  redeemReceipt: ['Company'],
  decideDeletionRequest: ['Members', 'Attendance', 'Birthdays', 'Notifications'],
  listAuditEntries: [
    'Advances',
    'Attendance',
    'Company',
    'DeletionRequests',
    'Holidays',
    'Leave',
    'LeaveTypes',
    'Members',
    'Offices',
    'Payroll',
    'PayrollSettings',
    'Shifts',
  ],
};
