import { ALL_ROLES, MANAGER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    MyLeave: undefined;
    LeaveApply: { memberId?: string } | undefined;
    LeaveRecord: { date?: string } | undefined;
    LeaveStatement: { typeId: string; memberId?: string };
    LeaveTypes: undefined;
    LeaveTypeForm: { typeId?: string } | undefined;
    TeamCalendar: undefined;
  }
}

export const leaveRoutes: RouteDefinitions = {
  MyLeave: { path: 'leave', roles: ALL_ROLES, load: () => import('./screens/MyLeaveScreen') },
  LeaveApply: {
    path: 'leave/apply',
    roles: ALL_ROLES,
    presentation: 'modal',
    load: () => import('./screens/LeaveApplyScreen'),
  },
  LeaveRecord: {
    path: 'leave/record',
    roles: MANAGER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/LeaveRecordScreen'),
  },
  LeaveStatement: {
    path: 'leave/statement/:typeId',
    roles: ALL_ROLES,
    load: () => import('./screens/LeaveStatementScreen'),
  },
  LeaveTypes: { path: 'leave/types', roles: MANAGER_ROLES, load: () => import('./screens/LeaveTypesScreen') },
  LeaveTypeForm: {
    path: 'leave/types/form',
    roles: MANAGER_ROLES,
    presentation: 'modal',
    load: () => import('./screens/LeaveTypeFormScreen'),
  },
  TeamCalendar: {
    path: 'leave/calendar',
    roles: MANAGER_ROLES,
    load: () => import('./screens/TeamCalendarScreen'),
  },
};
