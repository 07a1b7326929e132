import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/shared/components/Avatar';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { contentStyles } from '@/shared/components/ScreenFrame';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useBackAction } from '@/shared/components/useBackAction';
import { makeStyles } from '@/shared/theme/makeStyles';
import { spacing } from '@/shared/theme/tokens';
import type { Member } from '@/store/api';

import { MemberHeader } from './MemberHeader';

/** The scroll offsets between which the compact bar fades in. */
const FADE_START = 40;
const FADE_END = 90;

interface CollapsingScreenProps {
  member: Member;
  /** Controls that stay available in the compact bar. */
  headerRight?: ReactNode;
  /** Controls below the name, which scroll away. */
  headerActions?: ReactNode;
  onRefresh: () => unknown;
  children: ReactNode;
}

/** A member's page, whose large header gives way to a compact bar on scroll. */
export function CollapsingScreen({
  member,
  headerRight,
  headerActions,
  onRefresh,
  children,
}: CollapsingScreenProps) {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useBackAction();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [isCollapsed, setIsCollapsed] = useState(false);
  const opacity = scrollOffset.interpolate({
    inputRange: [FADE_START, FADE_END],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.setValue(nativeEvent.contentOffset.y);
    setIsCollapsed(nativeEvent.contentOffset.y > FADE_START);
  }

  return (
    <View style={styles.page}>
      <Screen
        header={
          <MemberHeader member={member} right={headerRight}>
            {headerActions}
          </MemberHeader>
        }
        onRefresh={onRefresh}
        onScroll={trackScroll}
      >
        {children}
      </Screen>
      {isCollapsed && (
        <Animated.View style={[styles.bar, { opacity, paddingTop: insets.top + spacing.sm }]}>
          <Row style={contentStyles.column}>
            {goBack && (
              <IconButton icon="chevron-back" variant="onHeader" label={t('actions.back')} onPress={goBack} />
            )}
            <Avatar name={member.name} size="small" onHeader />
            <Text variant="heading" color="onHeader" numberOfLines={1} style={styles.name}>
              {member.name}
            </Text>
            {headerRight}
          </Row>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  name: { flex: 1 },
}));
