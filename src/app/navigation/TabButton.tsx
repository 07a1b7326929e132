import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { CountBadge } from '@/shared/components/CountBadge';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import type { Tab } from './tabs';

export interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  isSidebar: boolean;
  badgeCount?: number;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, isSidebar, badgeCount = 0, onPress }: TabButtonProps) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const label = t(`tabs.${tab.label}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  const icon = <Icon name={isSelected ? tab.activeIcon : tab.icon} size={22} color={color} />;

  return (
    <Touchable
      // VoiceOver has no trait for a single tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      testID="tab"
      aria-label={badgeCount > 0 ? t('tabWithBadge', { label, badgeCount }) : label}
      onPress={onPress}
      style={isSidebar ? [styles.sidebarButton, isSelected && styles.selected] : styles.bottomButton}
    >
      {isSidebar ? (
        <>
          {icon}
          <Text variant="bodyStrong" color={color} style={styles.sidebarLabel}>
            {label}
          </Text>
          <CountBadge count={badgeCount} />
        </>
      ) : (
        <>
          <View style={[styles.iconPill, isSelected && styles.selected]}>
            {icon}
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </View>
          <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bottomButton: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  iconPill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  badge: { position: 'absolute', top: -spacing.xs, left: 30 },
  sidebarButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  sidebarLabel: { flex: 1 },
  selected: { backgroundColor: colors.primaryContainer },
}));
