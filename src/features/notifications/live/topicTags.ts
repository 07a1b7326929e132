import type { CacheTag } from '@/store/cacheTags/cacheTags';

/** The cached data that each live topic makes stale. */
export const TAGS_BY_TOPIC = {
  announcements: ['Announcements'],
  approvals: ['Leave', 'Attendance', 'DeletionRequests'],
  attendance: ['Attendance'],
  birthdays: ['Birthdays'],
  company: ['Company', 'Offices'],
  feedback: ['Feedback'],
  leave: ['Leave', 'LeaveTypes'],
  members: ['Members', 'Birthdays', 'Attendance'],
  notifications: ['Notifications'],
  payroll: ['Payroll', 'PayrollSettings', 'Advances'],
  payslips: ['Payroll', 'Advances'],
  schedule: ['Shifts', 'Holidays'],
} satisfies Record<string, CacheTag[]>;

export type LiveTopic = keyof typeof TAGS_BY_TOPIC;
