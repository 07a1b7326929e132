import { announcementsRoutes } from '@/features/announcements/routes';
import { approvalsRoutes } from '@/features/approvals/routes';
import { attendanceRoutes } from '@/features/attendance/routes';
import { authRoutes } from '@/features/auth/routes';
import { billingRoutes } from '@/features/billing/routes';
import { birthdaysRoutes } from '@/features/birthdays/routes';
import { employeesRoutes } from '@/features/employees/routes';
import { feedbackRoutes } from '@/features/feedback/routes';
import { homeRoutes } from '@/features/home/routes';
import { leaveRoutes } from '@/features/leave/routes';
import { moreRoutes } from '@/features/more/routes';
import { notificationsRoutes } from '@/features/notifications/routes';
import { payrollRoutes } from '@/features/payroll/routes';
import { payslipsRoutes } from '@/features/payslips/routes';
import { privacyRoutes } from '@/features/privacy/routes';
import { settingsRoutes } from '@/features/settings/routes';
import type { RouteDefinition, RouteDefinitions, RouteName } from '@/shared/navigation/routes';

/** `tabRoots` are the tabs, in order of preference, in which a URL opens the feature's screens. */
const FEATURES: { routes: RouteDefinitions; tabRoots: RouteName[] }[] = [
  { routes: authRoutes, tabRoots: [] },
  { routes: homeRoutes, tabRoots: ['Home'] },
  { routes: announcementsRoutes, tabRoots: ['Home'] },
  { routes: birthdaysRoutes, tabRoots: ['Home'] },
  { routes: notificationsRoutes, tabRoots: ['Home'] },
  { routes: employeesRoutes, tabRoots: ['Team', 'More'] },
  { routes: attendanceRoutes, tabRoots: ['MyAttendance', 'Team'] },
  { routes: leaveRoutes, tabRoots: ['MyLeave', 'More'] },
  { routes: approvalsRoutes, tabRoots: ['Approvals'] },
  { routes: payrollRoutes, tabRoots: ['PayrollRuns', 'MySalary'] },
  { routes: payslipsRoutes, tabRoots: ['MySalary', 'PayrollRuns'] },
  { routes: moreRoutes, tabRoots: ['More'] },
  { routes: settingsRoutes, tabRoots: ['More'] },
  { routes: feedbackRoutes, tabRoots: ['More'] },
  { routes: billingRoutes, tabRoots: ['More'] },
  { routes: privacyRoutes, tabRoots: ['More'] },
];

/** Imports nothing from React Native, so that the end-to-end tests can read it in Node. */
export const ROUTE_DEFINITIONS = FEATURES.flatMap(({ routes, tabRoots }) =>
  (Object.entries(routes) as [RouteName, RouteDefinition<RouteName>][]).map(([name, definition]) => ({
    ...definition,
    name,
    tabRoots,
  })),
);
