import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/shared/theme/themes';
import { radii, sizes, spacing } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  /** While a promise that it returned is pending, further presses are ignored. */
  onPress: () => unknown;
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  tone?: Tone;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
}

const labelVariants = { small: 'smallStrong', medium: 'bodyStrong', large: 'heading' } as const;
const iconSizes = { small: 18, medium: 20, large: 24 };

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  size = 'medium',
  icon,
  loading = false,
  fill = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors, tints } = useTheme();
  const isNarrow = useIsNarrow();
  // `loading` changes only on a later render, too late for the second press of a double tap.
  const isPending = useRef(false);
  const showsIcon = !loading && !(fill && isNarrow);
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const surfaces = {
    filled: { backgroundColor: colors[tone] },
    tonal: { backgroundColor: tints[tone] },
    outlined: { borderWidth: 1, borderColor: colors[tone] },
    text: { paddingHorizontal: spacing.sm },
  };

  function handlePress() {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        surfaces[variant],
        fill && styles.fill,
        loading && styles.loading,
        style,
      ]}
      {...props}
    >
      {loading && <Spinner color={contentColor} />}
      {showsIcon && icon && <Icon name={icon} size={iconSizes[size]} color={contentColor} />}
      <Text variant={labelVariants[size]} color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.field },
  medium: { minHeight: sizes.field, paddingHorizontal: spacing.lg },
  large: { minHeight: 60, paddingHorizontal: spacing.xl, borderRadius: radii.leadCard },
  fill: { flex: 1 },
  loading: { opacity: 0.85 },
});
