import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';

import { usePendingCompanySetup } from '@/features/auth/hooks/usePendingCompanySetup';
import type { RouteName } from '@/shared/navigation/routes';
import { useIsWide } from '@/shared/theme/useIsWide';
import type { AppRole } from '@/store/api';
import { useCurrentMember } from '@/store/useSession';

import { MemberServices } from '../MemberServices';
import { getRoutes } from './routeTable';
import { NativeStack, renderScreens, SCREEN_OPTIONS } from './screenStack';
import { TabBar } from './TabBar';
import { findTab, getTabRouteName, getTabs } from './tabs';

const BottomTabs = createBottomTabNavigator();

/** Every stack has all of the role's screens except the other tabs' first ones, so Back stays in the tab. */
function TabStack({ root, role }: { root: RouteName; role: AppRole }) {
  const routes = getRoutes(role).filter(({ name }) => name === root || !findTab(role, name));
  return (
    <NativeStack.Navigator initialRouteName={root} screenOptions={SCREEN_OPTIONS}>
      {renderScreens(routes)}
    </NativeStack.Navigator>
  );
}

export function TabNavigator() {
  const { appRole } = useCurrentMember();
  const isWide = useIsWide();
  const tabs = getTabs(appRole);
  usePendingCompanySetup();

  return (
    <>
      <BottomTabs.Navigator
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} isSidebar={isWide} />}
      >
        {tabs.map(({ root }) => (
          <BottomTabs.Screen key={root} name={getTabRouteName(root)}>
            {() => <TabStack root={root} role={appRole} />}
          </BottomTabs.Screen>
        ))}
      </BottomTabs.Navigator>
      <MemberServices />
    </>
  );
}
