import { act } from '@testing-library/react-native';

import { api, type Dashboard, type TeamSummary } from '@/store/api';
import type { AppStore } from '@/store/store';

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

/** Caches a Home whose plan has expired, which makes the app read-only. */
export function expirePlan(store: AppStore): void {
  const value = createDashboard({ planStatus: 'expired', planDaysLeft: undefined });
  act(
    () =>
      void store.dispatch(
        api.util.upsertQueryEntries([{ endpointName: 'getDashboard', arg: undefined, value }]),
      ),
  );
}
