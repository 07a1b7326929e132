import type { CacheTag, CacheTags } from './cacheTags';

/** Day status is derived from these. */
const DAY_SOURCES: CacheTag[] = ['Leave', 'Shifts', 'Holidays', 'Members'];

export const attendanceCacheTags: CacheTags = {
  listAttendance: DAY_SOURCES,
  listTeamAttendance: DAY_SOURCES,
  getAttendanceLog: DAY_SOURCES,
  correctAttendance: ['Leave', 'Payroll'],
  removeCorrection: ['Leave', 'Payroll'],
  decideCorrectionRequest: ['Leave', 'Payroll'],
  acceptAttendanceFlags: ['Payroll'],
};
