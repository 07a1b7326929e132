import type { AppRole } from '@/store/api';

import { createLazyScreen } from './createLazyScreen';
import { ROUTE_DEFINITIONS } from './routeDefinitions';

export const ROUTES = ROUTE_DEFINITIONS.map((route) => ({ ...route, component: createLazyScreen(route) }));

export type Route = (typeof ROUTES)[number];

/** Returns the routes declared for `audience`. A role's routes do not include those declared for `user`. */
export function getRoutes(audience: AppRole | 'anonymous' | 'user'): Route[] {
  return ROUTES.filter(({ roles }) =>
    typeof roles === 'string' ? roles === audience : roles.some((role) => role === audience),
  );
}
