import { MANAGER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Approvals: undefined;
  }
}

export const approvalsRoutes: RouteDefinitions = {
  Approvals: { path: 'approvals', roles: MANAGER_ROLES, load: () => import('./screens/ApprovalsScreen') },
};
