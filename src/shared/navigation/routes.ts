import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AppRole } from '@/store/api';

/** The params of every route, by name. Each feature's routes.ts adds its own by declaration merging. */
export interface RouteParams {
  Home: undefined;
}

export type RouteName = keyof RouteParams;

export type RouteParamList = { [Name in RouteName]: RouteParams[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParamList, Name>;

export interface RouteDefinition<Name extends RouteName> {
  /** The URL pattern, such as `employees/:memberId`. Other params become the query string. */
  path: string;
  /** As in the contract: `anonymous` is signed out, and `user` is signed in with or without a company. */
  roles: readonly AppRole[] | 'anonymous' | 'user';
  /** Imports a module whose default export is the screen. */
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>;
  /** Forms open as modal sheets on iOS. */
  presentation?: 'modal';
  /** Converts URL values to the params that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
}

export type RouteDefinitions = { [Name in RouteName]?: RouteDefinition<Name> };

export const ALL_ROLES: readonly AppRole[] = ['owner', 'hr', 'employee'];
export const MANAGER_ROLES: readonly AppRole[] = ['owner', 'hr'];
export const OWNER_ROLES: readonly AppRole[] = ['owner'];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RouteParamList {}
  }
}
