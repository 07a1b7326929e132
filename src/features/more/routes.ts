import { ALL_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    More: undefined;
    Appearance: undefined;
  }
}

export const moreRoutes: RouteDefinitions = {
  More: { path: 'more', roles: ALL_ROLES, load: () => import('./screens/MoreScreen') },
  Appearance: {
    path: 'settings/appearance',
    roles: ALL_ROLES,
    load: () => import('./screens/AppearanceScreen'),
  },
};
