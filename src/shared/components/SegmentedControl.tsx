import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, shadows, sizes, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { CountBadge } from './CountBadge';
import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onHeader?: boolean;
}

/** Two or three short options of equal width. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  onHeader = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedColor = useTheme().isDark ? 'onPrimary' : 'primary';
  const unselectedColor = onHeader ? 'onHeader' : 'textSecondary';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onHeader && styles.headerTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="smallStrong" color={isSelected ? selectedColor : unselectedColor} align="center">
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: radii.card, backgroundColor: colors.track },
  headerTrack: { backgroundColor: colors.headerOverlay },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  // In the dark theme a card is darker than the track, and would look like the unselected segment.
  selected: { backgroundColor: isDark ? colors.primary : colors.card, ...shadows.card },
}));
