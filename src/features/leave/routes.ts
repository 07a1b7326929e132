import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    MyLeave: undefined;
    LeaveApply: { memberId?: string } | undefined;
    LeaveTypes: undefined;
    TeamCalendar: undefined;
  }
}

export const leaveRoutes: RouteDefinitions = {};
