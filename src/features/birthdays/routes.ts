import { ALL_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    Birthdays: undefined;
  }
}

export const birthdaysRoutes: RouteDefinitions = {
  Birthdays: { path: 'birthdays', roles: ALL_ROLES, load: () => import('./screens/BirthdaysScreen') },
};
