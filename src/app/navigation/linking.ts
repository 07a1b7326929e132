import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { RouteParamList } from '@/shared/navigation/routes';
import type { AppRole } from '@/store/api';

import { getRoutes, ROUTES, type Route } from './routeTable';
import { findTab, getTabRouteName } from './tabs';

type State = PartialState<NavigationState>;

export const TABS_ROUTE_NAME = 'Tabs';

/** A screen can be open in any tab's stack, so a URL names only the screen and not the navigators around it. */
function createFlatConfig(routes: Route[]) {
  return { screens: Object.fromEntries(routes.map(({ name, path, parse }) => [name, { path, parse }])) };
}

const FLAT_CONFIG = createFlatConfig(ROUTES);

function createTabState(route: Route, params: object | undefined, role: AppRole): State {
  const root = [route.name, ...route.tabRoots].find((name) => findTab(role, name)) ?? 'Home';
  const screen = { name: route.name, params };
  const stack = { routes: root === route.name ? [screen] : [{ name: root }, screen] };
  return {
    routes: [{ name: TABS_ROUTE_NAME, state: { routes: [{ name: getTabRouteName(root), state: stack }] } }],
  };
}

/** Returns undefined, which opens the first screen, when the path is unknown or not for this user. */
function parsePath(path: string, isSignedIn: boolean, role: AppRole | undefined): State | undefined {
  if (!isSignedIn) return undefined;
  const routes = [...getRoutes('user'), ...(role ? getRoutes(role) : [])];
  const match = getStateFromPath(path, createFlatConfig(routes))?.routes[0];
  const route = routes.find(({ name }) => name === match?.name);
  if (!match || !route) return undefined;
  if (role && route.roles !== 'user') return createTabState(route, match.params, role);

  const firstName = role ? TABS_ROUTE_NAME : 'CompanyChooser';
  const screen = { name: route.name, params: match.params };
  return { routes: route.name === firstName ? [screen] : [{ name: firstName }, screen] };
}

function formatPath(state: NavigationState | State): string {
  const focusedRoute = findFocusedRoute(state);
  const route = ROUTES.find(({ name }) => name === focusedRoute?.name);
  if (!route) return '/';
  // The params of the sign-in screens hold a mobile number or e-mail, which stays out of the history.
  const params = route.roles === 'anonymous' ? undefined : focusedRoute?.params;
  return getPathFromState({ routes: [{ name: route.name, params }] }, FLAT_CONFIG);
}

export function createLinking(isSignedIn: boolean, role: AppRole | undefined) {
  return {
    prefixes: ['kaamkaaj://'],
    getStateFromPath: (path: string) => parsePath(path, isSignedIn, role),
    getPathFromState: formatPath,
  } satisfies LinkingOptions<RouteParamList>;
}
