import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Approvals: undefined;
  }
}

export const approvalsRoutes: RouteDefinitions = {};
