import type { Dashboard, TeamSummary } from '@/store/api';

export function createTeamSummary(overrides: Partial<TeamSummary> = {}): TeamSummary {
  return {
    attendance: {
      total: 10,
      present: 6,
      late: 2,
      halfDay: 0,
      absent: 0,
      onLeave: 1,
      weekOff: 0,
      holiday: 0,
      notYetIn: 1,
      notMarked: 0,
      flagged: 0,
      workedMin: 0,
    },
    pending: { leave: 0, corrections: 0, deletions: 0 },
    payrollDue: { month: '2026-06', payday: '2026-06-28', daysLeft: 19, runId: null },
    setupChecklist: [],
    ...overrides,
  };
}

export function createDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    date: '2026-06-09',
    companyName: 'Rao General Store',
    planStatus: 'active',
    planEndsAt: '2027-06-01T00:00:00Z',
    planDaysLeft: 357,
    unreadNotificationCount: 0,
    birthdays: [],
    announcements: [],
    ...overrides,
  };
}
