import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

/** Returns `override`, or a function that goes back unless the screen is the first of its stack. */
export function useBackAction(override?: () => void): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (override) return override;
  // canGoBack() is also true on the root of every tab but the first.
  if (!navigation || navigation.getState().routes[0]?.key === route?.key) return undefined;
  return () => navigation.goBack();
}
