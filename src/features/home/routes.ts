import { ALL_ROLES, type RouteDefinitions } from '@/shared/navigation/routes';

export const homeRoutes: RouteDefinitions = {
  Home: { path: '', roles: ALL_ROLES, load: () => import('./screens/HomeScreen') },
};
