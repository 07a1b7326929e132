import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createNavigationTheme } from '@/shared/theme/navigationTheme';
import { useTheme } from '@/shared/theme/useTheme';
import { useSession } from '@/store/useSession';

import { createLinking, TABS_ROUTE_NAME } from './linking';
import { getRoutes } from './routeTable';
import { NativeStack, renderScreens, SCREEN_OPTIONS } from './screenStack';
import { TabNavigator } from './TabNavigator';
import { findTab, getTabRouteName } from './tabs';

export function RootNavigator() {
  const { t } = useTranslation('common');
  const theme = useTheme();
  const { isSignedIn, member } = useSession();
  const navigationRef = useNavigationContainerRef();
  const role = member?.appRole;
  const linking = useMemo(() => createLinking(isSignedIn, role), [isSignedIn, role]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  /** A tab's first screen is in no other stack, so navigating to it by name arrives here. */
  function switchTab({ payload }: NavigationAction) {
    const { name, params } = (payload ?? {}) as { name?: string; params?: object };
    const tab = role && name ? findTab(role, name) : undefined;
    if (!tab) return;
    const tabParams = { screen: getTabRouteName(tab.root), params: { screen: tab.root, params, pop: true } };
    navigationRef.dispatch(CommonActions.navigate(TABS_ROUTE_NAME, tabParams, { pop: true }));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
      onUnhandledAction={switchTab}
    >
      <NativeStack.Navigator screenOptions={SCREEN_OPTIONS}>
        {/* A new key closes every open screen when the company or the role changes. */}
        <NativeStack.Group navigationKey={`${member?.id}:${role}`}>
          {member && <NativeStack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />}
          {renderScreens(getRoutes(isSignedIn ? 'user' : 'anonymous'))}
        </NativeStack.Group>
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}
