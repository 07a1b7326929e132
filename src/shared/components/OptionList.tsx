import { View } from 'react-native';

import { makeStyles } from '@/shared/theme/makeStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import type { Option } from './option';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A vertical list of radio options, each with an optional icon and description. */
export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.icon && <IconTile icon={option.icon} size={36} />}
            <Stack gap="none" fill>
              <Text variant="bodyStrong">{option.label}</Text>
              {Boolean(option.description) && (
                <Text variant="small" color="textSecondary">
                  {option.description}
                </Text>
              )}
            </Stack>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
