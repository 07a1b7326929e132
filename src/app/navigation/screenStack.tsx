import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Route } from './routeTable';

export const NativeStack = createNativeStackNavigator();

/** Screens render their own header. */
export const SCREEN_OPTIONS = { headerShown: false };

export function renderScreens(routes: Route[]) {
  return routes.map(({ name, component, presentation }) => (
    <NativeStack.Screen
      key={name}
      name={name}
      component={component as ComponentType}
      options={{ presentation }}
    />
  ));
}
