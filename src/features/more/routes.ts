import type { RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    More: undefined;
    Appearance: undefined;
  }
}

export const moreRoutes: RouteDefinitions = {};
