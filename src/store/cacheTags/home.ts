import type { CacheTags } from './cacheTags';

export const homeCacheTags: CacheTags = {
  getDashboard: [
    'Announcements',
    'Attendance',
    'Birthdays',
    'Company',
    'DeletionRequests',
    'Holidays',
    'Leave',
    'LeaveTypes',
    'Members',
    'Notifications',
    'Offices',
    'Payroll',
    'PayrollSettings',
    'Shifts',
  ],
};
