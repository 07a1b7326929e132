import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, shadows, spacing, type Spacing } from '@/shared/theme/tokens';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `lead` is the screen's main card. `flush` has no padding or gap, for rows that bring their own. */
  variant?: 'default' | 'lead' | 'flush';
  gap?: Spacing;
  /** Makes the whole card one button. Its children must then contain no other control. */
  onPress?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ variant = 'default', gap, onPress, onLongPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], gap && { gap: spacing[gap] }, style];
  if (onPress) return <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...props} />;
  return <View role={props['aria-label'] ? 'group' : undefined} style={cardStyle} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card, ...shadows.card },
  default: { padding: spacing.lg, gap: spacing.md },
  lead: { padding: spacing.xl, gap: spacing.md, borderRadius: radii.leadCard },
  flush: {},
}));
