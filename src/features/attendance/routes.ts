import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    MyAttendance: undefined;
    TeamAttendance: { date?: string; status?: string; flagged?: boolean } | undefined;
    AttendanceDay: { date: string; memberId?: string };
    MarkTeam: { date?: string } | undefined;
    CorrectionRequest: { date: string };
  }
}

export const attendanceRoutes: RouteDefinitions = {};
