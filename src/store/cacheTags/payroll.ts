import type { CacheTags } from './cacheTags';

// The review does not subscribe to attendance, as every punch would recalculate the run. Its screen refetches it.
export const payrollCacheTags: CacheTags = {
  applyPayrollFix: ['Attendance', 'Members'],
  enrolInPf: ['Members'],
  finalisePayrollRun: ['Advances', 'PayrollSettings'],
  updatePayslip: ['Advances'],
  compareRuleSets: ['Members'],
  getMonthSoFar: ['Attendance', 'Leave', 'PayrollSettings'],
  getPayrollDue: ['Company'],
  getPayrollRules: ['Company'],
  listOpeningFigures: ['Members'],
};
