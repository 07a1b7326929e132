import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Plan: undefined;
  }
}

export const billingRoutes: RouteDefinitions = {};
