import type { CacheTags } from './cacheTags';

// Day statuses and leave balances are derived from the schedule and from who is employed.
export const peopleCacheTags: CacheTags = {
  updateCompany: ['Attendance', 'Leave'],
  updateOffice: ['Attendance'],
  updateShift: ['Attendance', 'Leave'],
  createHoliday: ['Attendance', 'Leave'],
  updateHoliday: ['Attendance', 'Leave'],
  deleteHoliday: ['Attendance', 'Leave'],
  createMember: ['Attendance', 'Birthdays'],
  updateMember: ['Attendance', 'Leave', 'Birthdays'],
  updateMemberPreferences: ['Birthdays'],
  deactivateMember: ['Attendance', 'Leave', 'Birthdays'],
  reactivateMember: ['Attendance', 'Leave', 'Birthdays'],
  deleteSalaryStructure: ['Attendance'],
};
