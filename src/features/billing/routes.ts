import { OWNER_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Plan: undefined;
  }
}

export const billingRoutes: RouteDefinitions = {
  Plan: { path: 'plan', roles: OWNER_ROLES, load: () => import('./screens/PlanScreen') },
};
