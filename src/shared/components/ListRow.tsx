import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { spacing } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The colour of the icon tile. `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A `Pill`, badge or amount at the end of the row. Must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  /** Further content under the subtitle. */
  children?: ReactNode;
  showChevron?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  value,
  trailing,
  children,
  onPress,
  showChevron = Boolean(onPress) && !trailing,
  onLongPress,
  disabled,
  ...props
}: ListRowProps) {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
        {isNarrow && Boolean(trailing) && <View style={styles.trailingBelow}>{trailing}</View>}
      </View>
      {Boolean(value) && (
        <Text variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {!isNarrow && Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      {showChevron && <Icon name="chevron-forward" size={18} color="outline" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={props.testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => void onPress()}
      onLongPress={onLongPress}
      disabled={disabled}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, minWidth: 0 },
  value: { maxWidth: '40%' },
  trailingBelow: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.xs },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
});
