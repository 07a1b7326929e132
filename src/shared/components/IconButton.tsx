import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import type { ColorName } from '@/shared/theme/themes';
import { radii, sizes } from '@/shared/theme/tokens';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'filled' | 'onHeader';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'onHeader' ? 'onHeader' : 'text',
  badgeCount = 0,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {},
  filled: { backgroundColor: tints.neutral },
  onHeader: { backgroundColor: colors.headerOverlay },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
