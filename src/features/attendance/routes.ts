import { ALL_ROLES, MANAGER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';
import type { AttendanceCategory } from '@/store/api';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    MyAttendance: undefined;
    Team: undefined;
    TeamAttendance: { date?: string; status?: AttendanceCategory; flagged?: boolean } | undefined;
    AttendanceDay: { date: string; memberId?: string };
    MarkTeam: { date?: string } | undefined;
    CorrectionRequest: { date: string };
  }
}

export const attendanceRoutes: RouteDefinitions = {
  MyAttendance: { path: 'attendance', roles: ALL_ROLES, load: () => import('./screens/MyAttendanceScreen') },
  AttendanceDay: {
    path: 'attendance/:date',
    roles: ALL_ROLES,
    load: () => import('./screens/AttendanceDayScreen'),
  },
  CorrectionRequest: {
    path: 'attendance/:date/correction-request',
    roles: ALL_ROLES,
    presentation: 'modal',
    load: () => import('./screens/CorrectionRequestScreen'),
  },
  Team: { path: 'team', roles: MANAGER_ROLES, load: () => import('./screens/TeamScreen') },
  TeamAttendance: {
    path: 'team/attendance',
    roles: MANAGER_ROLES,
    parse: { flagged: (value) => value === 'true' },
    load: () => import('./screens/TeamAttendanceScreen'),
  },
  MarkTeam: { path: 'team/marking', roles: MANAGER_ROLES, load: () => import('./screens/MarkTeamScreen') },
};
