import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useApprovalCount } from '@/features/approvals/hooks/useApprovalCount';
import { Avatar } from '@/shared/components/Avatar';
import { Logo } from '@/shared/components/Logo';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { makeStyles } from '@/shared/theme/makeStyles';
import { spacing } from '@/shared/theme/tokens';
import { useCurrentMember } from '@/store/useSession';

import { ROUTES } from './routeTable';
import { TabButton, type TabButtonProps } from './TabButton';
import type { Tab } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  tabs: Tab[];
  isSidebar: boolean;
}

const SIDEBAR_WIDTH = 232;

function ApprovalsTabButton(props: TabButtonProps) {
  return <TabButton {...props} badgeCount={useApprovalCount()} />;
}

function isFormOpen({ routes, index }: BottomTabBarProps['state']): boolean {
  const screenName = routes[index] && getFocusedRouteNameFromRoute(routes[index]);
  return ROUTES.some(({ name, presentation }) => name === screenName && presentation === 'modal');
}

/** The bottom bar, which gives its space to an open form, or the sidebar on wide windows. */
export function TabBar({ tabs, isSidebar, state, navigation, insets }: TabBarProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const member = useCurrentMember();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  // On iOS the form's sheet covers the bar.
  const isHidden = !isSidebar && Platform.OS !== 'ios' && isFormOpen(state);

  useEffect(() => {
    if (isHidden) reportHeight?.(0);
  }, [isHidden, reportHeight]);

  if (isHidden) return null;

  const buttons = tabs.map((tab, index) => {
    const route = state.routes[index];
    const isSelected = index === state.index;
    const Button = tab.root === 'Approvals' ? ApprovalsTabButton : TabButton;

    function selectTab() {
      if (!route) return;
      // The selected tab's stack returns to its first screen on this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <Button key={tab.root} tab={tab} isSelected={isSelected} isSidebar={isSidebar} onPress={selectTab} />
    );
  });

  if (!isSidebar) {
    return (
      <View
        role="tablist"
        onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
        style={[styles.bottomBar, { paddingBottom: insets.bottom }]}
      >
        {buttons}
      </View>
    );
  }

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      <Row style={styles.sidebarRow}>
        <Logo size={36} />
        <Text variant="title">{t('appName')}</Text>
      </Row>
      <Stack role="tablist" gap="xs" fill>
        {buttons}
      </Stack>
      <Row style={styles.sidebarRow}>
        <Avatar name={member.name} size="small" />
        <Stack gap="none" fill>
          <Text variant="smallStrong" numberOfLines={1}>
            {member.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {member.companyName}
          </Text>
        </Stack>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  sidebar: {
    width: SIDEBAR_WIDTH,
    gap: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  sidebarRow: { paddingHorizontal: spacing.sm },
}));
