import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({ label, selected = false, count, icon, role = 'button', ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={selected ? 'onPrimary' : 'textSecondary'} />}
      <Text variant="smallStrong" color={selected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="smallStrong" color={selected ? 'onPrimary' : 'textSecondary'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: `${colors.outline}66`,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
